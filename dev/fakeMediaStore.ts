import sumBy from 'lodash/sumBy';
import uniqueId from 'lodash/uniqueId';

import { CloudError, type CloudFailureReason } from '@/domain/cloud/cloud-error';
import { CLOUD_LIMITS } from '@/domain/cloud/cloud-file';
import type { AppServices } from '@/services/app-services';
import type { TransferOptions } from '@/services/cloud/file-transfer';
import type { MediaStore } from '@/services/cloud/media-store';
import type { FileStorage } from '@/services/files/file-storage';
import { scheduleTimeout } from '@/services/scheduler/scheduler';
import type { CloudFile, CloudFileMetadata, CloudUsage } from '@functions/api-types';

export const MEDIA_STORE_MODES = ['normal', 'slow', 'offline', 'refusing'] as const;

/** In the slow mode, a transfer takes ten seconds. */
const SLOW_STEP_COUNT = 10;
const SLOW_STEP_DURATION_MS = 1000;

export type MediaStoreMode = (typeof MEDIA_STORE_MODES)[number];

/** What a server would hold. Fake media stores that share one act as several phones. */
export interface FakeCloud {
  directory: FileStorage;
  filesByUserId: Map<string, CloudFile[]>;
}

export interface FakeMediaStore extends MediaStore {
  cloud: FakeCloud;
  /** `refusing` answers each upload as if the quota were used up. */
  setMode(mode: MediaStoreMode): void;
}

interface Account {
  userId: string;
  isPremium: boolean;
}

function getStoredByteCount({ byteCount, artwork }: CloudFileMetadata): number {
  return byteCount + (artwork?.byteCount ?? 0);
}

function createError(reason: CloudFailureReason): CloudError {
  return new CloudError(reason, `The fake media store failed with reason "${reason}"`);
}

/** Keeps files in a local directory and their index in memory. */
export function createFakeMediaStore(
  {
    authService,
    fileStorage,
    scheduler,
  }: Pick<AppServices, 'authService' | 'fileStorage' | 'scheduler'>,
  cloud: FakeCloud,
): FakeMediaStore {
  const { directory, filesByUserId } = cloud;
  let mode: MediaStoreMode = 'normal';

  async function getAccount(): Promise<Account> {
    const token = await authService.getToken().catch(() => null);
    if (mode === 'offline' || !token) throw createError('network');
    return { userId: String(token.claims.sub), isPremium: token.claims.premium === true };
  }

  function getFiles({ userId }: Account): CloudFile[] {
    return filesByUserId.get(userId) ?? [];
  }

  function getFile(account: Account, key: string): CloudFile {
    const file = getFiles(account).find((candidate) => candidate.key === key);
    if (!file) throw createError('notFound');
    return file;
  }

  function getUsage(account: Account): CloudUsage {
    return {
      fileCount: getFiles(account).length,
      usedByteCount: sumBy(getFiles(account), getStoredByteCount),
      reservedByteCount: 0,
      quotaByteCount: account.isPremium ? CLOUD_LIMITS.quotaByteCount : 0,
    };
  }

  function assertUploadAllowed(account: Account, metadata: CloudFileMetadata): void {
    if (!account.isPremium) throw createError('premiumRequired');
    if (metadata.byteCount > CLOUD_LIMITS.maxFileByteCount) throw createError('fileTooLarge');
    const { usedByteCount, quotaByteCount } = getUsage(account);
    const isFull = usedByteCount + getStoredByteCount(metadata) > quotaByteCount;
    if (isFull || mode === 'refusing') throw createError('storageFull');
  }

  async function simulateTransfer(
    byteCount: number,
    { signal, onProgress }: TransferOptions,
  ): Promise<void> {
    for (let stepNumber = 1; stepNumber <= SLOW_STEP_COUNT; stepNumber++) {
      if (mode === 'slow') {
        await new Promise<void>((resolve) =>
          scheduleTimeout(scheduler, SLOW_STEP_DURATION_MS, resolve),
        );
      }
      if (signal?.aborted || mode === 'offline') throw createError('network');
      onProgress?.(Math.round((byteCount * stepNumber) / SLOW_STEP_COUNT));
    }
  }

  return {
    cloud,

    setMode(value) {
      mode = value;
    },

    async list() {
      const account = await getAccount();
      return { files: getFiles(account), usage: getUsage(account) };
    },

    async upload(_trackId, { path, artworkPath, metadata }, onProgress, signal) {
      const account = await getAccount();
      assertUploadAllowed(account, metadata);
      const storedFile = getFiles(account).find(
        (file) => file.contentHash === metadata.contentHash,
      );
      if (storedFile) return { file: storedFile, usage: getUsage(account) };

      await simulateTransfer(metadata.byteCount, { signal, onProgress });
      const file = { ...metadata, key: uniqueId('file'), uploadedAt: scheduler.getCurrentTimeMs() };
      await directory.copyFile(fileStorage.getUri(path), `audio/${file.key}`);
      if (artworkPath) {
        await directory.copyFile(fileStorage.getUri(artworkPath), `artwork/${file.key}`);
      }
      filesByUserId.set(account.userId, [file, ...getFiles(account)]);
      return { file, usage: getUsage(account) };
    },

    async getStreamUrl(key) {
      return directory.getUri(`audio/${getFile(await getAccount(), key).key}`);
    },

    async download(key, { content, path, ...options }) {
      const file = getFile(await getAccount(), key);
      if (content === 'audio') await simulateTransfer(file.byteCount, options);
      if (!(await directory.hasFile(`${content}/${key}`))) throw createError('notFound');
      await fileStorage.copyFile(directory.getUri(`${content}/${key}`), path);
    },

    async deleteFile(key) {
      const account = await getAccount();
      const file = getFile(account, key);
      filesByUserId.set(
        account.userId,
        getFiles(account).filter((candidate) => candidate !== file),
      );
      await directory.deleteFile(`audio/${key}`);
      await directory.deleteFile(`artwork/${key}`);
      return getUsage(account);
    },
  };
}
