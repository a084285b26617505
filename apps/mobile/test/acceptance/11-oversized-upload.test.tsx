import { MEGABYTE } from '@care/domain/bytes/units';
import { buildFileContent } from '@care/domain/test/build-file';
import { screen } from '@testing-library/react-native';

import { pressButton } from '../interactions.ts';
import { renderApp } from '../render-app.tsx';
import { createTestContext } from '../test-context.ts';
import { createDevice } from '../test-device.ts';

test('a 30 MB file is rejected with a size message, before anything is sent', async () => {
  const { server, owner } = await createTestContext();
  const device = await createDevice(server, owner);
  const { media, network } = device.services;
  media.fileToPick = { fileName: 'scan.pdf', content: buildFileContent('pdf', 30 * MEGABYTE) };
  await renderApp(device, '/documents');

  await pressButton('Add document');
  await pressButton(/Choose a file/);

  expect(await screen.findByText('This file is too large. The limit is 25 MB.')).toBeVisible();
  expect(network.requests.filter((request) => request.includes('upload'))).toEqual([]);
});
