import compact from 'lodash/compact';
import once from 'lodash/once';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';

import { type PickedFile, removeFileExtension } from '@/domain/import/import-plan';
import { IMPORTED_FOLDER } from '@/domain/library/collection';
import { getIdentityKey } from '@/domain/text/normalize';
import { TextFileError } from '@/domain/text/text-file-error';
import type { Database } from '@/services/database/database';
import { selectJson } from '@/services/database/json-sql';

interface AudioFile extends Pick<PickedFile, 'folder' | 'name'> {
  /** Null if the file's import failed. */
  contentHash: string | null;
}

/** Each file is listed under its name with and without the extension. */
type FileIndex = Map<string, AudioFile[]>;

/** Finds the audio that a CUE sheet or a lyrics file belongs to, during one import. */
export interface AudioFileFinder {
  addSelectedFile(file: AudioFile): void;
  /**
   * Returns the content hashes for the first of `names` that a file in `folder` has: a selected
   * file, or else a library file. Rejects with a TextFileError if the name is ambiguous.
   */
  findContentHashes(folder: string, names: string[]): Promise<string[]>;
}

function getFileKey(folder: string, name: string): string {
  return `${getIdentityKey(folder)}/${getIdentityKey(name)}`;
}

function addFile(index: FileIndex, folder: string, file: AudioFile): void {
  for (const name of [file.name, removeFileExtension(file.name)]) {
    const key = getFileKey(folder, name);
    if (!index.has(key)) index.set(key, []);
    index.get(key)?.push(file);
  }
}

function findFiles(index: FileIndex, folder: string, names: string[]): AudioFile[] {
  const files = names.map((name) => index.get(getFileKey(folder, name))).find(Boolean);
  return uniqBy(files, 'contentHash');
}

async function selectLibraryIndex(database: Database): Promise<FileIndex> {
  const files = await selectJson<AudioFile[]>(
    database,
    `SELECT json_group_array(
       json_object('folder', folder, 'name', fileName, 'contentHash', contentHash)) AS json
     FROM visibleTracks WHERE contentHash NOT NULL`,
  );
  const index: FileIndex = new Map();
  for (const file of files) {
    addFile(index, file.folder, file);
    // A file that was picked by itself has no real folder, so its audio can be anywhere.
    addFile(index, IMPORTED_FOLDER, file);
  }
  return index;
}

function getContentHashes(files: AudioFile[], isAmbiguous: boolean): string[] {
  if (isAmbiguous) {
    throw new TextFileError('Several songs have this file name. Import it together with its song.');
  }
  return compact(files.map(({ contentHash }) => contentHash));
}

export function createAudioFileFinder(database: Database): AudioFileFinder {
  const selectionIndex: FileIndex = new Map();
  const getLibraryIndex = once(() => selectLibraryIndex(database));
  return {
    addSelectedFile: (file) => addFile(selectionIndex, file.folder, file),

    async findContentHashes(folder, names) {
      const selectedFiles = findFiles(selectionIndex, folder, names);
      if (selectedFiles.length > 0) {
        // Neighbours that differ only in their extension are one recording in several formats.
        const nameCount = uniq(selectedFiles.map(({ name }) => name)).length;
        return getContentHashes(selectedFiles, nameCount < selectedFiles.length);
      }
      const libraryFiles = findFiles(await getLibraryIndex(), folder, names);
      return getContentHashes(libraryFiles, libraryFiles.length > 1);
    },
  };
}
