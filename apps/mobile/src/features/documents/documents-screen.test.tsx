import { uploadAvatar, uploadDocument } from '@care/dev-server/uploads';
import { NO_RIGHTS } from '@care/domain/memberships/rights';
import { buildFileContent } from '@care/domain/test/build-file';
import { screen, waitFor } from '@testing-library/react-native';

import { encodeBase64 } from './base64.ts';
import {
  pressButton,
  pressControl,
  typeText,
  waitForTextRemoval,
} from '../../../test/interactions.ts';
import { interceptRequests } from '../../../test/network-faults.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';

const PDF = { title: 'Évaluation', kind: 'report', content: buildFileContent('pdf') };
const PHOTO = {
  title: 'Bus form',
  kind: 'form',
  content: buildFileContent('jpeg'),
  thumbnailBase64: encodeBase64(buildFileContent('jpeg', 50)),
};

/** Shows the documents PDF and PHOTO to the owner or, with `rights`, to a member. */
async function openDocuments(rights) {
  const { server, owner, child, createMember } = await createTestContext();
  await uploadDocument(owner, child.id, PDF);
  await uploadDocument(owner, child.id, PHOTO);
  await uploadAvatar(owner, child.id, PHOTO.content);
  const device = await createDevice(server, rights ? await createMember(rights) : owner);
  await renderApp(device, '/more');
  await pressButton(/Vault/);
  await screen.findByText(PDF.title);
  return { server, device, files: device.services.files };
}

function waitForCachedImageCount(device, imageCount) {
  return waitFor(async () => {
    const images = await device.listRows('cachedImages');
    expect(images).toHaveLength(imageCount);
  });
}

test('the kind filter hides the other kinds', async () => {
  await openDocuments();

  await pressControl('radio', 'Form');

  await waitForTextRemoval(PDF.title);
  expect(screen.getByText(PHOTO.title)).toBeOnTheScreen();
});

test('search matches a title without its accents', async () => {
  await openDocuments();

  await typeText('Search by title', 'eval');

  await waitForTextRemoval(PHOTO.title);
  expect(screen.getByText(PDF.title)).toBeOnTheScreen();
});

test.each([
  ['Évaluation.pdf', 'application/pdf', PDF],
  ['Bus form.jpg', 'image/jpeg', PHOTO],
])('the viewer shares %s as %s', async (fileName, mimeType, { title, content }) => {
  const { files } = await openDocuments();

  await pressButton(new RegExp(title));
  await pressButton('Share');

  expect(files.sharedFiles).toEqual([{ fileName, mimeType, content }]);
});

test('closing the viewer deletes the downloaded file', async () => {
  const { files } = await openDocuments();
  await pressButton(/Évaluation/);
  await screen.findByLabelText('PDF');

  await pressButton('Back');

  await waitFor(() => expect(files.filesByUri.size).toBe(0));
});

test('a document that failed to open offline opens on a retry', async () => {
  const { device } = await openDocuments();
  device.setOnline(false);
  await pressButton(/Évaluation/);
  await screen.findByText(/We couldn't connect/);

  device.setOnline(true);
  await pressButton('Try again');

  expect(await screen.findByLabelText('PDF')).toBeOnTheScreen();
});

test('an edited title shows in the viewer', async () => {
  await openDocuments();
  await pressButton(/Évaluation/);

  await pressButton('Edit details');
  await typeText('Title', 'Speech assessment');
  await pressButton('Save');

  expect(await screen.findByRole('heading', { name: 'Speech assessment' })).toBeVisible();
});

test('a confirmed deletion removes the document from the grid', async () => {
  await openDocuments();
  await pressButton(/Évaluation/);

  await pressButton('Delete document');
  await pressButton('Delete');

  expect(await screen.findByText(PHOTO.title)).toBeOnTheScreen();
  await waitForTextRemoval(PDF.title);
});

test('a deletion that has been sent cannot be cancelled', async () => {
  const { device } = await openDocuments();
  interceptRequests(device, /^DELETE /, () => new Promise(() => {}));
  await pressButton(/Évaluation/);

  await pressButton('Delete document');
  await pressButton('Delete');

  expect(await screen.findByRole('button', { name: 'Cancel', disabled: true })).toBeOnTheScreen();
});

test('a member with vault:view gets no button that adds, edits or deletes', async () => {
  await openDocuments({ vault: 'view' });
  expect(screen.queryByRole('button', { name: 'Add document' })).not.toBeOnTheScreen();

  await pressButton(/Évaluation/);
  await screen.findByLabelText('PDF');

  expect(screen.queryByRole('button', { name: /Edit|Delete/ })).not.toBeOnTheScreen();
});

test('revocation deletes the cached thumbnail and avatar', async () => {
  const { server, device } = await openDocuments({ vault: 'view' });
  await waitForCachedImageCount(device, 2);

  await server.evaluate('executeSql', "update memberships set status = 'revoked'");
  await device.runSync();

  await waitForCachedImageCount(device, 0);
});

test('losing vault:view deletes the cached thumbnail and keeps the avatar', async () => {
  const { server, device } = await openDocuments({ vault: 'view' });
  await waitForCachedImageCount(device, 2);

  await server.evaluate('executeSql', 'update memberships set rights = $1', [NO_RIGHTS]);
  await device.runSync();

  const images = await device.listRows('cachedImages');
  expect(images).toMatchObject([{ storageKey: expect.stringContaining('avatar') }]);
});

test('signing out deletes the temporary files', async () => {
  const { server, owner } = await createTestContext();
  const { sessionManager, services } = await createDevice(server, owner);
  services.files.addFile({ fileName: 'IEP.pdf', content: PDF.content });

  await sessionManager.signOut();

  expect(services.files.filesByUri.size).toBe(0);
});
