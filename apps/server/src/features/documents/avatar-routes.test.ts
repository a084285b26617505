import { uploadAvatar } from '@care/dev-server/uploads';
import { endpoints } from '@care/domain/api/endpoints';
import { MAXIMUM_AVATAR_BYTES } from '@care/domain/documents/file-rules';
import { buildFileContent } from '@care/domain/test/build-file';
import { expect, test } from 'vitest';

import { createDocumentContext, PDF_CONTENT } from '../../../test/document-context.ts';

const AVATAR = buildFileContent('jpeg');

async function createAvatarContext() {
  const context = await createDocumentContext();
  const { owner, child } = context;
  await uploadAvatar(owner, child.id, AVATAR);

  return {
    ...context,
    createAvatarUrl: (user) =>
      context.createDownloadUrl(
        { childId: child.id },
        { user, endpoint: endpoints.createAvatarUrl },
      ),
    getAvatarKey: async () => (await owner.getManifest()).children[0].avatarKey,
  };
}

test('a member without any right downloads the avatar', async () => {
  const { createMember, createAvatarUrl } = await createAvatarContext();

  const response = await fetch(await createAvatarUrl(await createMember({})));

  expect(await response.bytes()).toEqual(AVATAR);
});

test('an avatar URL stops working when its user is revoked', async () => {
  const { createMember, createAvatarUrl, revokeMember } = await createAvatarContext();
  const member = await createMember({});
  const avatarUrl = await createAvatarUrl(member);

  await revokeMember(member);

  expect((await fetch(avatarUrl)).status).toBe(403);
});

test('a non-member gets no avatar URL', async () => {
  const { createUser, createAvatarUrl } = await createAvatarContext();

  await expect(createAvatarUrl(await createUser())).rejects.toThrow('FORBIDDEN');
});

test('a member with vault:edit cannot change the avatar', async () => {
  const { child, createMember } = await createDocumentContext();
  const member = await createMember({ vault: 'edit' });

  await expect(uploadAvatar(member, child.id, AVATAR)).rejects.toThrow('FORBIDDEN');
});

test.each([
  ['a PDF', 'UNSUPPORTED_FILE_TYPE', PDF_CONTENT],
  ['an image over 1 MB', 'FILE_TOO_LARGE', buildFileContent('jpeg', MAXIMUM_AVATAR_BYTES + 1)],
])('refuses %s with %s', async (_name, errorCode, content) => {
  const { owner, child } = await createDocumentContext();

  await expect(uploadAvatar(owner, child.id, content)).rejects.toThrow(errorCode);
});

test('a new avatar deletes the previous file', async () => {
  const context = await createAvatarContext();

  await uploadAvatar(context.owner, context.child.id, buildFileContent('png'));
  await context.runQueuedJobs();

  expect(await context.listStorageKeys()).toEqual([await context.getAvatarKey()]);
});

test('deleting the avatar clears avatarKey', async () => {
  const { owner, child, getAvatarKey } = await createAvatarContext();

  await owner.sendRequest(endpoints.deleteAvatar, { params: { childId: child.id } });

  expect(await getAvatarKey()).toBeNull();
});

test('deleting the avatar deletes its file', async () => {
  const { owner, child, runQueuedJobs, listStorageKeys } = await createAvatarContext();

  await owner.sendRequest(endpoints.deleteAvatar, { params: { childId: child.id } });
  await runQueuedJobs();

  expect(await listStorageKeys()).toEqual([]);
});
