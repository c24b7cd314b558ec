import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import { nanoid } from 'nanoid/non-secure';

import type { AppServices } from '@/services/app-services';
import { createTaskQueue } from '@/services/async/task-queue';
import type { StoredFile } from '@/services/files/file-storage';

import { createGrowingFile, type GrowingFile, type WriteControls } from './growing-file';

const MAX_CACHE_BYTE_COUNT = 1_000_000_000;
const COMPLETE_DIRECTORY = 'playback';
/** A file stays here until its last reader has finished, so that its URI does not change. */
const PARTIAL_DIRECTORY = 'playback-partial';

export interface CacheRequest {
  /** Requests with one key share one file. With null, the file is deleted when it is released. */
  key: string | null;
  extension: string;
  /** Called unless the file is cached or is already being written. */
  writeFile(path: string, controls: WriteControls): Promise<void>;
}

export interface CacheFile extends Omit<GrowingFile, 'abort'> {
  getUri(): string;
  /** Call once. The last release aborts an incomplete write and deletes its file. */
  release(): void;
}

interface CacheEntry {
  completePath: string | null;
  partialPath: string;
  /** The one of the two paths that holds the data. */
  path: string;
  file: GrowingFile;
  readerCount: number;
}

type CacheServices = Pick<AppServices, 'cacheStorage' | 'logger' | 'scheduler'>;

/** Holds downloaded and decoded audio. It never deletes a file that is in use. */
export class PlaybackCache {
  private readonly services: CacheServices;
  private readonly maxByteCount: number;
  private readonly enqueueTask = createTaskQueue();
  private readonly entries = new Set<CacheEntry>();
  private readonly releaseTimesMs = new Map<string, number>();

  constructor(services: CacheServices, maxByteCount = MAX_CACHE_BYTE_COUNT) {
    this.services = services;
    this.maxByteCount = maxByteCount;
  }

  acquireFile(request: CacheRequest): CacheFile {
    const { cacheStorage, logger } = this.services;
    const { key, extension } = request;
    const completePath = key === null ? null : `${COMPLETE_DIRECTORY}/${key}.${extension}`;
    const entry = this.findSharedEntry(completePath) ?? this.addEntry(completePath, request);
    entry.readerCount++;
    return {
      ...entry.file,
      getUri: () => entry.file.getState().uri ?? cacheStorage.getUri(entry.path),
      release: () => {
        entry.readerCount--;
        if (entry.readerCount === 0) this.removeEntry(entry).catch(logger.logError);
      },
    };
  }

  /** Includes the files that are in use. */
  getByteCount(): Promise<number> {
    return this.enqueueTask(async () => sumBy(await this.listFiles(), 'byteCount'));
  }

  clearFiles(): Promise<void> {
    return this.trimFiles(0);
  }

  /** Deletes abandoned partial files, then the least recently used files over `maxByteCount`. */
  trimFiles(maxByteCount = this.maxByteCount): Promise<void> {
    const { cacheStorage } = this.services;
    return this.enqueueTask(async () => {
      for (const { path } of await cacheStorage.listFiles(PARTIAL_DIRECTORY)) {
        if (!this.isInUse(path)) await cacheStorage.deleteFile(path);
      }
      const files = sortBy(
        await this.listFiles(),
        ({ path, modifiedAt }) => this.releaseTimesMs.get(path) ?? modifiedAt,
      );
      let totalByteCount = sumBy(files, 'byteCount');
      for (const { path, byteCount } of files) {
        if (totalByteCount <= maxByteCount) return;
        if (this.isInUse(path)) continue;
        await cacheStorage.deleteFile(path);
        totalByteCount -= byteCount;
      }
    });
  }

  private async listFiles(): Promise<StoredFile[]> {
    const { cacheStorage } = this.services;
    const completeFiles = await cacheStorage.listFiles(COMPLETE_DIRECTORY);
    return [...completeFiles, ...(await cacheStorage.listFiles(PARTIAL_DIRECTORY))];
  }

  private isInUse(path: string): boolean {
    return [...this.entries].some((entry) =>
      [entry.completePath, entry.partialPath].includes(path),
    );
  }

  private findSharedEntry(completePath: string | null): CacheEntry | undefined {
    if (completePath === null) return undefined;
    return [...this.entries].find(
      (entry) =>
        entry.completePath === completePath &&
        entry.readerCount > 0 &&
        entry.file.getState().status !== 'failed',
    );
  }

  private addEntry(completePath: string | null, request: CacheRequest): CacheEntry {
    const { cacheStorage } = this.services;
    const partialPath = `${PARTIAL_DIRECTORY}/${nanoid()}.${request.extension}`;
    const file = createGrowingFile(async (controls) => {
      if (completePath && (await this.enqueueTask(() => cacheStorage.hasFile(completePath)))) {
        entry.path = completePath;
        return;
      }
      await cacheStorage.writeFile(partialPath, new Uint8Array(0));
      if (!controls.signal.aborted) await request.writeFile(partialPath, controls);
    });
    const entry = { completePath, partialPath, path: partialPath, file, readerCount: 0 };
    this.entries.add(entry);
    return entry;
  }

  private async removeEntry(entry: CacheEntry): Promise<void> {
    const { cacheStorage, scheduler } = this.services;
    const { completePath, partialPath, file } = entry;
    try {
      if (completePath && file.getState().status === 'complete') {
        this.releaseTimesMs.set(completePath, scheduler.getCurrentTimeMs());
        await this.enqueueTask(async () => {
          const isNewFile = await cacheStorage.hasFile(partialPath);
          if (isNewFile) await cacheStorage.moveFile(partialPath, completePath);
        });
      } else {
        await file.abort();
      }
    } finally {
      this.entries.delete(entry);
    }
    await this.trimFiles();
  }
}
