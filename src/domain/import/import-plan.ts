import sortBy from 'lodash/sortBy';

import { getAlbumFolder } from '@/domain/library/discs';
import { getSortKey } from '@/domain/text/normalize';
import { AUDIO_FORMATS } from '@/domain/track';

// Audio that the app cannot play is listed too, so that the import report names it.
const AUDIO_EXTENSIONS = new Set<string>([
  ...AUDIO_FORMATS,
  ...['oga', 'm4b', 'wave', 'aac', 'aif', 'aiff', 'dsf', 'm4p', 'mka', 'mpc', 'wma', 'wv'],
]);

const COVER_NAME_PATTERN = /^(cover|folder|front)\.(jpe?g|png)$/i;

/** A file outside the app's storage. */
export interface PickedFile {
  uri: string;
  name: string;
  /** The Track.folder that the file is imported into. */
  folder: string;
  byteCount: number;
}

/** `files`: the user chose each file. `directory`: the files are a directory's contents. */
export type SelectionKind = 'files' | 'directory';

export interface ImportTask {
  file: PickedFile;
  /** The image to use if the file has no embedded artwork. */
  coverFile: PickedFile | null;
}

export function isHiddenName(name: string): boolean {
  return name.startsWith('.');
}

export function getFileExtension(name: string): string {
  return /\.([^.]+)$/.exec(name)?.[1]?.toLowerCase() ?? '';
}

export function removeFileExtension(name: string): string {
  return name.replace(/(.)\.[^.]+$/, '$1');
}

function isVisibleFile(file: PickedFile): boolean {
  // The first segment is the directory that the user picked, which counts even if it is hidden.
  return ![...file.folder.split('/').slice(1), file.name].some(isHiddenName);
}

/** Chooses the files to import, in natural order, and pairs each with its directory's cover. */
export function planImport(kind: SelectionKind, files: readonly PickedFile[]): ImportTask[] {
  if (kind === 'files') return files.map((file) => ({ file, coverFile: null }));

  const visibleFiles = sortBy(files.filter(isVisibleFile), (file) =>
    getSortKey(`${file.folder}/${removeFileExtension(file.name)}`),
  );
  const coverFiles = visibleFiles.filter((file) => COVER_NAME_PATTERN.test(file.name));
  const coversByFolder = new Map(coverFiles.reverse().map((file) => [file.folder, file]));
  return visibleFiles
    .filter((file) => AUDIO_EXTENSIONS.has(getFileExtension(file.name)))
    .map((file) => ({
      file,
      coverFile:
        coversByFolder.get(file.folder) ?? coversByFolder.get(getAlbumFolder(file.folder)) ?? null,
    }));
}
