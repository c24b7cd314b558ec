import { HOUR_MS, MINUTE_MS } from '@/domain/clock/durations';
import { runCleanup } from '@functions/cleanup';
import { handleCreateUpload } from '@functions/files/create-upload';
import { handleDeleteCloudFile } from '@functions/files/delete-cloud-file';

import { callFunctionOrThrow } from './support/emulators';
import { getContext, hasObject, toCaller } from './support/server-context';
import {
  createMetadata,
  getUsage,
  putBytes,
  reserveUpload,
  transferFile,
  uploadFile,
} from './support/uploads';
import { createUser } from './support/users';

let user;

beforeEach(async () => {
  user = await createUser({ isPremium: true });
});

test('a reservation is kept for five hours', async () => {
  await reserveUpload(user);

  await runCleanup(getContext(5 * HOUR_MS));

  expect(await getUsage(user)).toMatchObject({ reservedByteCount: 1000 });
});

test('an abandoned reservation is released after six hours', async () => {
  await reserveUpload(user);

  await runCleanup(getContext(6 * HOUR_MS));

  expect(await getUsage(user)).toMatchObject({ reservedByteCount: 0 });
});

test('an abandoned reservation’s object is deleted', async () => {
  const { key } = await transferFile(user);

  await runCleanup(getContext(6 * HOUR_MS));

  expect(await hasObject(user, key)).toBe(false);
});

test('createUpload releases the caller’s expired reservations', async () => {
  await reserveUpload(user);

  await handleCreateUpload(
    getContext(6 * HOUR_MS),
    toCaller(user),
    createMetadata({ byteCount: 7 }),
  );

  expect(await getUsage(user)).toMatchObject({ reservedByteCount: 7 });
});

test('a file that was deleted and uploaded again survives every cleanup', async () => {
  const { key, audio } = await uploadFile(user);
  await callFunctionOrThrow(user, 'deleteCloudFile', { key });
  await uploadFile(user, { audio });

  await runCleanup(getContext(6 * HOUR_MS));
  await runCleanup(getContext(30 * HOUR_MS));

  expect(await hasObject(user, key)).toBe(true);
});

test('deleting a file whose upload URL has expired frees its bytes at once', async () => {
  const { key } = await uploadFile(user);

  const { usage } = await handleDeleteCloudFile(getContext(15 * MINUTE_MS), toCaller(user), {
    key,
  });

  expect(usage).toMatchObject({ fileCount: 0, usedByteCount: 0, reservedByteCount: 0 });
});

test('an object replayed after a delete is removed when its upload URL expires', async () => {
  const { key, audio, audioTarget } = await uploadFile(user);
  await callFunctionOrThrow(user, 'deleteCloudFile', { key });
  expect((await putBytes(audioTarget, audio)).status).toBe(200);

  await runCleanup(getContext(15 * MINUTE_MS));

  expect(await hasObject(user, key)).toBe(false);
  expect(await getUsage(user)).toMatchObject({ usedByteCount: 0, reservedByteCount: 0 });
});

test('an object that arrives after its reservation has expired is deleted a day later', async () => {
  const { key, audio, audioTarget } = await reserveUpload(user);
  await runCleanup(getContext(6 * HOUR_MS));
  expect((await putBytes(audioTarget, audio)).status).toBe(200);

  await runCleanup(getContext(30 * HOUR_MS));

  expect(await hasObject(user, key)).toBe(false);
});

test('a delete that the storage refuses keeps the file listed', async () => {
  const { key } = await uploadFile(user);
  const context = getContext();
  const deleteObject = () => Promise.reject(new Error('Storage is unreachable'));
  context.objectStorage = { ...context.objectStorage, deleteObject };

  await expect(handleDeleteCloudFile(context, toCaller(user), { key })).rejects.toThrow();

  expect(await getUsage(user)).toMatchObject({ fileCount: 1, usedByteCount: 1000 });
});
