import { buildNote } from '@care/domain/test/build-note';
import { screen } from '@testing-library/react-native';

import { interceptRequests } from '../../../test/network-faults.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';

test('the progress of a large pull replaces the offline notice', async () => {
  const { server, owner, child } = await createTestContext();
  const device = await createDevice(server, owner);
  device.setOnline(false);
  await owner.seedRecords(
    'notes',
    child.id,
    Array.from({ length: 200 }, () => buildNote()),
  );
  await renderApp(device);
  await screen.findByText("You're offline");
  const { promise: resumption, resolve: resumePull } = Promise.withResolvers();
  interceptRequests(device, /^GET .*\/notes$/, (sendRequest) => resumption.then(sendRequest));

  device.setOnline(true);
  await screen.findByRole('progressbar', { name: /^Bringing your records/ });
  const offlineNotice = screen.queryByText("You're offline");
  resumePull();

  expect(offlineNotice).toBeNull();
});
