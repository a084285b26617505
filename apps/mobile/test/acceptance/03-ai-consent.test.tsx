import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../interactions.ts';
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

  await waitFor(() => expect(screen.queryByText('Allow AI features?')).not.toBeOnTheScreen());
  expect(await screen.findByRole('button', { name: 'Tell the assistant' })).toBeVisible();
  expect(device.services.network.requests.join('\n')).not.toMatch(/chat-messages|\/ai-/);
  expect(await server.evaluate('aiClient.requests')).toEqual([]);
});
