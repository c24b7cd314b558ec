import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { selectTracksWhere } from '@/services/library/track-repository';

import { getFixturePath } from './fixtures';
import { runImport, selectDirectory, selectFiles } from './import';
import { createTemporaryDirectory } from './temporary-directory';
import type { TestApp } from './test-app';

type FileContents = Record<string, string | Buffer>;

/** One untagged minute at 44.1 kHz. */
export const DISC_IMAGE = readFileSync(getFixturePath('sidecars/disc.flac'));
/** Names "disc.wav". Its second and third tracks start at 20 s and 45.2 s. */
export const DISC_SHEET = readFileSync(getFixturePath('sidecars/disc.cue'), 'utf8');
export const DISC_TITLES = ['Departure', 'Café on Deck', 'Arrival'];
export const DISC_FILES = { 'album.cue': DISC_SHEET, 'disc.flac': DISC_IMAGE };

/** Returns a new directory named "Music" that holds `files`. */
export function writeFiles(files: FileContents) {
  const directory = join(createTemporaryDirectory(), 'Music');
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(join(directory, path)), { recursive: true });
    writeFileSync(join(directory, path), content);
  }
  return directory;
}

export function importAsDirectory(app: TestApp, files: FileContents) {
  return runImport(app, selectDirectory(writeFiles(files)));
}

export function importAsFiles(app: TestApp, files: FileContents) {
  const directory = writeFiles(files);
  return runImport(app, selectFiles(...Object.keys(files).map((path) => join(directory, path))));
}

/** Returns every track, local or not, in the order of their files and their starts in them. */
export function selectAllTracks({ services }: TestApp) {
  return selectTracksWhere(services.database, 'TRUE ORDER BY folder, fileName, segmentStartSample');
}

export async function selectAllTitles(app: TestApp) {
  return (await selectAllTracks(app)).map(({ title }) => title);
}

/** The ways of saving a text file that must not change its meaning. */
export const TEXT_VARIANTS = Object.entries({
  'a byte order mark': (text: string) => `\ufeff${text}`,
  CRLF: (text: string) => text.replaceAll('\n', '\r\n'),
  CR: (text: string) => text.replaceAll('\n', '\r'),
  'blank lines': (text: string) => `\n${text.replaceAll('\n', '\n \n')}`,
  'stray spaces': (text: string) => text.replaceAll(' ', ' \t').replaceAll('\n', ' \n '),
  'keywords in another case': (text: string) =>
    text
      .replace(/\b[A-Z_]{3,}\b/g, (keyword) => keyword.toLowerCase())
      .replace(/\[\w+:/g, (keyword) => keyword.toUpperCase()),
});
