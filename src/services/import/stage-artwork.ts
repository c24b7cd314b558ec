import { fileTypeFromBuffer } from 'file-type';

import { ARTWORK_EXTENSIONS, getArtworkPath } from '@/domain/artwork';
import type { PickedFile } from '@/domain/import/import-plan';
import type { AppServices } from '@/services/app-services';
import type { FileStorage } from '@/services/files/file-storage';
import { readPickedFile } from '@/services/files/read-picked-file';
import { createStagingPath, type StagedFile } from '@/services/library/library-storage';

const MAX_COVER_BYTE_COUNT = 20_000_000;

/** Returns null if `bytes` is not an image that a phone can display. */
export async function stageArtwork(
  fileStorage: FileStorage,
  bytes: Uint8Array,
): Promise<StagedFile | null> {
  const fileType = await fileTypeFromBuffer(bytes);
  const extension = ARTWORK_EXTENSIONS.find((candidate) => candidate === fileType?.ext);
  if (!extension) return null;
  const path = getArtworkPath({ contentHash: await fileStorage.hashBytes(bytes), extension });
  const stagingPath = createStagingPath();
  try {
    await fileStorage.writeFile(stagingPath, bytes);
  } catch (error) {
    await fileStorage.deleteFile(stagingPath);
    throw error;
  }
  return { stagingPath, path };
}

/** Prefers `embeddedCover` to `coverFile`. Resolves to null if the track has no usable cover. */
export type StageCover = (
  embeddedCover: Uint8Array | null,
  coverFile: PickedFile | null,
) => Promise<StagedFile | null>;

/** Stages each cover once, however many tracks have it. Use one for each commit. */
export function createCoverStager({
  fileStorage,
  logger,
}: Pick<AppServices, 'fileStorage' | 'logger'>): StageCover {
  /** By content hash for an embedded cover, and by URI for a cover file. */
  const stagedCovers = new Map<string, StagedFile | null>();

  /** A cover that cannot be read is no reason to refuse the music. */
  async function readCoverFile(coverFile: PickedFile | null): Promise<Uint8Array | null> {
    if (!coverFile || coverFile.byteCount > MAX_COVER_BYTE_COUNT) return null;
    try {
      return await readPickedFile(fileStorage, coverFile);
    } catch (error) {
      logger.logError(error);
      return null;
    }
  }

  return async (embeddedCover, coverFile) => {
    const key = embeddedCover ? await fileStorage.hashBytes(embeddedCover) : coverFile?.uri;
    if (key === undefined) return null;
    if (!stagedCovers.has(key)) {
      const bytes = embeddedCover ?? (await readCoverFile(coverFile));
      stagedCovers.set(key, bytes && (await stageArtwork(fileStorage, bytes)));
    }
    return stagedCovers.get(key) ?? null;
  };
}
