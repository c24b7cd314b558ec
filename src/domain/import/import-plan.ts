import sortBy from 'lodash/sortBy';

import { getAlbumFolder } from '@/domain/library/discs';
import { getSortKey } from '@/domain/text/normalize';
import { AUDIO_FORMATS } from '@/domain/track';

// Audio that the app cannot play is listed too, so that the import report names it.
const AUDIO_EXTENSIONS = new Set<string>([
  ...AUDIO_FORMATS,
  ...['oga', 'm4b', 'wave', 'aac', 'aif', 'aiff', 'dsf', 'm4p', 'mka', 'mpc', 'wma', 'wv'],
]);

const SIDECAR_KINDS = new Map<string, SidecarKind>([
  ['cue', 'cueSheet'],
  ['lrc', 'lyrics'],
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

/** A sidecar is a text file that describes an audio file. */
export type SidecarKind = 'cueSheet' | 'lyrics';

export interface ImportTask {
  kind: 'audio' | SidecarKind;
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

export function isSidecarFile(file: PickedFile): boolean {
  return SIDECAR_KINDS.has(getFileExtension(file.name));
}

function createTask(file: PickedFile, coverFile?: PickedFile): ImportTask {
  const kind = SIDECAR_KINDS.get(getFileExtension(file.name)) ?? 'audio';
  return { kind, file, coverFile: coverFile ?? null };
}

/**
 * Chooses the files to import, in natural order, and pairs each with its directory's cover.
 * A folder's sidecars follow its audio.
 */
export function planImport(kind: SelectionKind, files: readonly PickedFile[]): ImportTask[] {
  if (kind === 'files') return sortBy(files, isSidecarFile).map((file) => createTask(file));

  const visibleFiles = sortBy(files.filter(isVisibleFile), [
    (file) => getSortKey(file.folder),
    isSidecarFile,
    (file) => getSortKey(removeFileExtension(file.name)),
  ]);
  const coverFiles = visibleFiles.filter((file) => COVER_NAME_PATTERN.test(file.name));
  const coversByFolder = new Map(coverFiles.reverse().map((file) => [file.folder, file]));
  const findCover = ({ folder }: PickedFile): PickedFile | undefined =>
    coversByFolder.get(folder) ?? coversByFolder.get(getAlbumFolder(folder));
  return visibleFiles
    .filter((file) => AUDIO_EXTENSIONS.has(getFileExtension(file.name)) || isSidecarFile(file))
    .map((file) => createTask(file, findCover(file)));
}
