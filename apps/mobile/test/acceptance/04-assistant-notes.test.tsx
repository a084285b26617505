import { screen, waitFor } from '@testing-library/react-native';

import { openChat, sendMessage } from '../chat.ts';
import { pressButton, pressControl } from '../interactions.ts';

test('an update becomes a sleep and a mood card, and Save puts both in Notes', async () => {
  const { owner, child } = await openChat();

  await sendMessage('slept badly, up at 3am, grumpy at breakfast');
  await pressButton('Save sleep note');
  await pressButton('Save mood note');
  await pressButton('Back');
  await pressControl('tab', 'Notes');

  await screen.findByText('Any date');
  expect(await screen.findByText('Slept badly, up at 3am')).toBeVisible();
  expect(await screen.findByText('Grumpy at breakfast')).toBeVisible();
  await waitFor(async () => {
    expect((await owner.pullRecords('notes', child.id)).body.records).toMatchObject([
      { category: 'sleep', source: 'assistant' },
      { category: 'mood', source: 'assistant' },
    ]);
  });
});
