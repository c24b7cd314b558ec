import { configureAdminSdk } from '@dev/backend/emulator-environment';
import { fetchSettings } from '@dev/backend/fetch-settings';
import { createServerContext } from '@functions/create-server-context';
import type { ServerContext } from '@functions/server-context';

import { createMetadata } from './uploads';
import type { TestUser } from './users';

let context: ServerContext;

beforeAll(async () => {
  configureAdminSdk();
  context = createServerContext(await fetchSettings());
});

afterAll(() => context.firestore.terminate());

/** Lets a test run the functions' code in its own process, with the clock `elapsedMs` ahead. */
export function getContext(elapsedMs = 0): ServerContext {
  return { ...context, getTime: () => Date.now() + elapsedMs };
}

export function toCaller({ userId, claims }: TestUser) {
  return { userId, isPremium: claims.premium === true, signedInAt: claims.auth_time * 1000 };
}

export async function hasObject(user: TestUser, key: string, part = 'audio') {
  return (await context.objectStorage.getByteCount(`${user.userId}/${key}.${part}`)) !== null;
}

export function setUsage(user: TestUser, usage: object) {
  return context.firestore.doc(`users/${user.userId}`).set(usage);
}

/** Writes the records file0, file1 and so on, without objects. Each three share an upload time. */
export async function seedFileRecords({ userId }: TestUser, fileCount: number) {
  const batch = context.firestore.batch();
  for (let index = 0; index < fileCount; index++) {
    const key = `file${index}`;
    batch.create(context.firestore.doc(`users/${userId}/files/${key}`), {
      state: 'stored',
      upload: { userId, key, metadata: createMetadata(), urlExpiresAt: 0 },
      uploadedAt: Math.floor(index / 3),
    });
  }
  await batch.commit();
}
