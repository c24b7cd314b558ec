import { join } from 'node:path';

export function getFixturePath(relativePath: string) {
  return join(__dirname, '../fixtures', relativePath);
}

export function getLibraryCasePath(relativePath: string) {
  return getFixturePath(`library-cases/Music/${relativePath}`);
}

/** Three MP3 files and one FLAC file. */
export const TAGGED_FILES = [
  {
    path: getLibraryCasePath('Adam Voss/Greatest Hits/01.mp3'),
    title: 'Adam Voss Theme',
    artist: 'Adam Voss',
  },
  {
    path: getLibraryCasePath('Émile Roux/Greatest Hits/01.mp3'),
    title: 'Émile Roux Theme',
    artist: 'Émile Roux',
  },
  {
    path: getLibraryCasePath('Equal tags/50% off #1 [live].mp3'),
    title: 'Interlude',
    artist: 'AM/FM',
  },
  {
    path: getLibraryCasePath('Night Box/CD1/1.flac'),
    title: 'Movement Z',
    artist: 'The Tide Ensemble',
  },
];
