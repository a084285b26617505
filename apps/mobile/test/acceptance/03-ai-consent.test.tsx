import { screen } from '@testing-library/react-native';

import { pressButton, waitForTextRemoval } from '../interactions.ts';
import { renderApp } from '../render-app.tsx';
import { createTestContext } from '../test-context.ts';
import { createDevice } from '../test-device.ts';

test('"Not now" on the consent sheet returns Home with nothing sent', async () => {
  const { server, owner } = await createTestContext();
  const device = await createDevice(server, owner);
  await renderApp(device);

  await pressButton('Tell the assistant');
  expect(await screen.findByText(/AI company Anthropic/)).toBeVisible();
  await pressButton('Not now');

  await waitForTextRemoval('Allow AI features?');
  expect(await screen.findByRole('button', { name: 'Tell the assistant' })).toBeVisible();
  expect(device.services.network.requests.join('\n')).not.toMatch(/chat-messages|\/ai-/);
  expect(await server.evaluate('aiClient.requests')).toEqual([]);
});
