import { uploadDocument } from '@care/dev-server/uploads';
import { planLimits } from '@care/domain/plans/plan';
import { buildFileContent } from '@care/domain/test/build-file';
import { screen, waitFor } from '@testing-library/react-native';

import {
  pickDateOrTime,
  pressButton,
  typeText,
  waitForTextRemoval,
} from '../../../test/interactions.ts';
import { dropResponses, interceptRequests } from '../../../test/network-faults.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';

const UPLOAD_PATTERN = /^PUT .*document-uploads/;
const PDF_FILE = { fileName: 'SCAN.PDF', content: buildFileContent('pdf') };

/** Opens the editor for the owner or, with `rights`, for a member. */
async function openEditor(rights) {
  const context = await createTestContext({ now: '2027-02-01T15:00:00Z' });
  const user = rights ? await context.createMember(rights) : context.owner;
  const device = await createDevice(context.server, user);
  device.services.media.fileToPick = PDF_FILE;
  await renderApp(device, '/documents');
  await pressButton('Add document');
  await screen.findByLabelText('Title');
  return { ...context, device };
}

async function chooseFile() {
  await pressButton(/Choose a file/);
  await screen.findByText(PDF_FILE.fileName);
}

async function chooseFileAndSave() {
  await chooseFile();
  await pressButton('Save');
}

test('a suggested title also sets the kind', async () => {
  await openEditor();

  await pressButton('Disability Tax Credit');
  await chooseFileAndSave();

  expect(
    await screen.findByRole('button', { name: /^Disability Tax Credit\. Form/ }),
  ).toBeOnTheScreen();
});

test("choosing another file replaces the title that came from the first file's name", async () => {
  const { device } = await openEditor();
  await chooseFile();
  device.services.media.fileToPick = { ...PDF_FILE, fileName: 'Bus_form.pdf' };

  await pressButton('Choose another file');
  await pressButton(/Choose a file/);

  expect(await screen.findByDisplayValue('Bus form')).toBeVisible();
});

test('a finished upload leaves no copy on the device', async () => {
  const { device } = await openEditor();

  await chooseFileAndSave();
  await screen.findByRole('button', { name: /^SCAN\./ });
  await device.runSync();

  expect(await device.listRows('documentUploadContents')).toEqual([]);
  expect(device.services.files.filesByUri.size).toBe(0);
});

test('saving without a file asks for one', async () => {
  await openEditor();

  await typeText('Title', 'IEP');
  await pressButton('Save');

  expect(await screen.findByText('Add a photo or a file')).toBeVisible();
});

test('a review date creates a calendar task', async () => {
  const { device, child } = await openEditor();

  await pickDateOrTime('Review date', '2027-06-01');
  await chooseFileAndSave();
  await screen.findByRole('button', { name: /^SCAN\./ });

  expect(await device.listRecords('events', child.id)).toMatchObject([
    { type: 'task', title: 'Review: SCAN', startAt: '2027-06-01T13:00:00.000Z' },
  ]);
});

test('a member without calendar:edit gets no review date', async () => {
  await openEditor({ vault: 'edit', calendar: 'view' });

  expect(screen.queryByText(/Review date/)).not.toBeOnTheScreen();
});

test('a refused camera permission offers Settings', async () => {
  const { device } = await openEditor();
  device.services.media.isCameraAllowed = false;

  await pressButton(/Take a photo/);

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeVisible();
});

test('the vault shows the progress of an upload', async () => {
  const { device } = await openEditor();
  interceptRequests(device, UPLOAD_PATTERN, () => new Promise(() => {}));

  await chooseFileAndSave();

  expect(
    await screen.findByRole('progressbar', { name: 'Uploading', value: { now: 50 } }),
  ).toBeOnTheScreen();
});

test('a stopped upload stays as a retryable item', async () => {
  const { device } = await openEditor();
  const { promise: stopPress, resolve: onStopPressed } = Promise.withResolvers();
  interceptRequests(device, UPLOAD_PATTERN, (sendRequest) => stopPress.then(sendRequest));
  await chooseFileAndSave();

  await pressButton('Stop');
  onStopPressed();

  expect(await screen.findByText("This upload didn't finish.")).toBeOnTheScreen();
});

test('signing out aborts a running upload', async () => {
  const { device } = await openEditor();
  const uploadFile = jest.spyOn(device.services.files, 'uploadFile');
  const { promise: signOut, resolve: onSignedOut } = Promise.withResolvers();
  interceptRequests(device, UPLOAD_PATTERN, (sendRequest) => signOut.then(sendRequest));
  await chooseFileAndSave();
  await screen.findByRole('progressbar', { value: { now: 50 } });

  await device.sessionManager.signOut();
  onSignedOut();

  await expect(uploadFile.mock.results[0].value).rejects.toMatchObject({ name: 'AbortError' });
});

test('an upload that a restart interrupted succeeds on a retry', async () => {
  const { device } = await openEditor();
  const restoreNetwork = interceptRequests(device, UPLOAD_PATTERN, () => new Promise(() => {}));
  await chooseFileAndSave();
  await screen.findByRole('progressbar', { value: { now: 50 } });

  restoreNetwork();
  await device.launchApp();
  await renderApp(device, '/documents');
  await pressButton('Try again');

  expect(await screen.findByRole('button', { name: /^SCAN\./ })).toBeOnTheScreen();
});

test('an upload whose response was lost ends as one document', async () => {
  const { device, child } = await openEditor();
  dropResponses(device, UPLOAD_PATTERN);

  await chooseFileAndSave();
  await screen.findByRole('button', { name: /^SCAN\./ });
  await device.runSync();

  await waitFor(() => expect(screen.getAllByText('SCAN')).toHaveLength(1));
  expect(await device.listRecords('documents', child.id)).toHaveLength(1);
});

test("a captive portal's 200 does not count as an upload", async () => {
  const { device } = await openEditor();
  interceptRequests(device, UPLOAD_PATTERN, async () => new Response('<h1>Hotel Wi-Fi</h1>'));

  await chooseFileAndSave();

  expect(await screen.findByText(/We couldn't connect/)).toBeOnTheScreen();
});

test('an upload that a VPN blocked shows a connection error', async () => {
  const { device } = await openEditor();
  interceptRequests(device, /document-uploads$/, async () =>
    Response.json({ errorCode: 'REGION_BLOCKED', reason: 'vpn' }, { status: 403 }),
  );

  await chooseFileAndSave();

  expect(await screen.findByText(/We couldn't connect/)).toBeOnTheScreen();
});

test('a failed upload can be removed', async () => {
  const { device } = await openEditor();
  device.setOnline(false);
  await chooseFileAndSave();

  await pressButton('Remove');
  await pressButton('Remove upload');

  await waitForTextRemoval('Not uploaded');
});

test('a full vault leads to the upgrade prompt', async () => {
  const { server, owner, child } = await openEditor();
  await uploadDocument(owner, child.id, { content: PDF_FILE.content });
  await server.evaluate('executeSql', 'update documents set size_bytes = $1', [
    planLimits.free.storageBytes,
  ]);

  await chooseFileAndSave();

  expect(await screen.findByRole('button', { name: 'Upgrade for more room' })).toBeOnTheScreen();
});
