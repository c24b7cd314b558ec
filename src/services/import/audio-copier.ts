import noop from 'lodash/noop';

import { ImportError, MAX_IMPORT_BYTE_COUNT } from '@/domain/import/import-error';
import type { PickedFile } from '@/domain/import/import-plan';
import type { FileStorage } from '@/services/files/file-storage';
import { hasFreeSpace } from '@/services/files/free-space';
import { createStagingPath } from '@/services/library/library-storage';

/** A cancelled import waits for the copy that runs ahead, so that copy must be short. */
const MAX_LOOKAHEAD_BYTE_COUNT = 100_000_000;

/** Copies each file to the staging directory while the previous one is being read. */
export interface AudioCopier {
  /** Resolves to the staging path of the next file, which then belongs to the caller. */
  takeNextCopy(): Promise<string>;
  /** Deletes the copy that was made ahead, if there is one. */
  discardLookahead(): Promise<void>;
}

async function copyPickedFile(fileStorage: FileStorage, file: PickedFile): Promise<string> {
  if (file.byteCount === 0) throw new ImportError('empty');
  if (file.byteCount > MAX_IMPORT_BYTE_COUNT) throw new ImportError('tooLarge');
  if (!(await hasFreeSpace(fileStorage, file.byteCount))) throw new ImportError('noSpace');
  const stagingPath = createStagingPath();
  try {
    await fileStorage.copyFile(file.uri, stagingPath);
    return stagingPath;
  } catch (error) {
    const reason = (await hasFreeSpace(fileStorage, 0)) ? 'unreadable' : 'noSpace';
    await fileStorage.deleteFile(stagingPath);
    throw new ImportError(reason, { cause: error });
  }
}

export function createAudioCopier(
  fileStorage: FileStorage,
  files: readonly PickedFile[],
): AudioCopier {
  let nextIndex = 0;
  let lookahead: Promise<string> | null = null;

  return {
    async takeNextCopy() {
      const file = files[nextIndex++];
      if (!file) throw new RangeError(`All ${files.length} files have been taken`);
      const copy = lookahead ?? copyPickedFile(fileStorage, file);
      lookahead = null;
      const stagingPath = await copy;

      const nextFile = files[nextIndex];
      if (nextFile && nextFile.byteCount <= MAX_LOOKAHEAD_BYTE_COUNT) {
        lookahead = copyPickedFile(fileStorage, nextFile);
        // The next call reports a failure.
        lookahead.catch(noop);
      }
      return stagingPath;
    },

    async discardLookahead() {
      await lookahead?.then((stagingPath) => fileStorage.deleteFile(stagingPath), noop);
    },
  };
}
