import { uploadAvatar } from '@care/dev-server/uploads';
import { buildFileContent } from '@care/domain/test/build-file';
import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, typeText } from '../../../test/interactions.ts';
import { dropRequests } from '../../../test/network-faults.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';
import { encodeBase64 } from '../documents/base64.ts';

const PHOTO_FILE = { fileName: 'photo.jpg', content: buildFileContent('jpeg', 50) };

function waitForCachedImages(device, expectedContents) {
  return waitFor(async () => {
    const images = await device.listRows('cachedImages');
    expect(images.map(({ imageBase64 }) => imageBase64)).toEqual(
      expectedContents.map(encodeBase64),
    );
  });
}

async function fillChildSetup() {
  const { server, createUser } = await createTestContext();
  const device = await createDevice(server, await createUser());
  device.services.media.fileToPick = PHOTO_FILE;
  await renderApp(device);
  await typeText("Child's name", 'Noor');
  await pressButton('Choose photo');
  await screen.findByRole('button', { name: 'Remove photo' });
  return device;
}

async function openProfileWithAvatar() {
  const { server, owner, child } = await createTestContext();
  const previousAvatar = buildFileContent('png', 50);
  await uploadAvatar(owner, child.id, previousAvatar);
  const device = await createDevice(server, owner);
  await renderApp(device, '/child-profile');
  await waitForCachedImages(device, [previousAvatar]);
  return device;
}

test("the photo picked in Child setup becomes the child's avatar", async () => {
  const device = await fillChildSetup();

  await pressButton('Save');

  await waitForCachedImages(device, [PHOTO_FILE.content]);
});

test('a failed avatar upload still adds the child, and says so', async () => {
  const device = await fillChildSetup();
  dropRequests(device, /avatar/);

  await pressButton('Save');

  expect(await screen.findByText(/The photo didn't upload/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Noor. Switch child' })).toBeVisible();
});

test("a member's device caches the avatar before any screen shows it", async () => {
  const { server, owner, child, createMember } = await createTestContext();
  await uploadAvatar(owner, child.id, PHOTO_FILE.content);

  const device = await createDevice(server, await createMember({ profile: 'view' }));

  await waitForCachedImages(device, [PHOTO_FILE.content]);
});

test('a new photo replaces the cached avatar', async () => {
  const device = await openProfileWithAvatar();
  device.services.media.fileToPick = PHOTO_FILE;

  await pressButton('Take photo');

  await waitForCachedImages(device, [PHOTO_FILE.content]);
});

test('removing the photo deletes the cached avatar', async () => {
  const device = await openProfileWithAvatar();

  await pressButton('Remove photo');
  await pressButton('Yes, remove it');

  await waitForCachedImages(device, []);
});
