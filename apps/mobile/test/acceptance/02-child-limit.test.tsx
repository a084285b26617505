import { screen } from '@testing-library/react-native';

import { pressButton } from '../interactions.ts';
import { renderApp } from '../render-app.tsx';
import { createTestContext } from '../test-context.ts';
import { createDevice } from '../test-device.ts';

test('on the free plan with one child, Add child opens the Plans screen', async () => {
  const { server, owner } = await createTestContext();
  await renderApp(await createDevice(server, owner));

  await pressButton('Maya. Switch child');
  await pressButton('Add child');

  expect(await screen.findByRole('heading', { name: 'Plans' })).toBeVisible();
  expect(screen.getByText('The Free plan covers 1 child.')).toBeVisible();
});
