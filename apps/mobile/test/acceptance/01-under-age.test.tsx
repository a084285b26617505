import { screen } from '@testing-library/react-native';

import { submitEligibility } from '../forms.ts';
import { renderApp } from '../render-app.tsx';
import { createTestContext } from '../test-context.ts';
import { createDevice } from '../test-device.ts';

test('a user born 16 years ago sees "not available" and gets no account', async () => {
  const { server, owner } = await createTestContext({ now: '2027-02-01T15:00:00Z' });
  await renderApp(await createDevice(server));

  await submitEligibility('2011-02-01');

  expect(await screen.findByText('Not available in your region/age')).toBeVisible();
  expect(await server.evaluate('executeSql', 'select id from users')).toEqual([
    { id: owner.userId },
  ]);
});
