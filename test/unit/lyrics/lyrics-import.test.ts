import { readFileSync } from 'node:fs';

import { selectLyrics } from '@/services/lyrics/lyrics-repository';
import { createApeTag, createId3v2Tag, readApeFixture } from '@test/support/ape';
import { getFixturePath } from '@test/support/fixtures';
import {
  DISC_FILES,
  DISC_IMAGE,
  DISC_SHEET,
  importAsDirectory,
  importAsFiles,
  selectAllTracks,
  TEXT_VARIANTS,
} from '@test/support/sidecars';
import { launchTestApp } from '@test/support/test-app';

const APE_FILE = readApeFixture('four-short-frames.ape');
const LRC_TEXT = readFileSync(getFixturePath('sidecars/disc.lrc'), 'utf8');
const LRC_LINES = [
  { timeMs: 1000, text: 'Cast off the line' },
  { timeMs: 4000, text: 'Into the dark' },
  { timeMs: 22_000, text: 'Un café, s’il vous plaît' },
];
const LRC_LYRICS = { kind: 'synchronized', lines: LRC_LINES };

let app;
beforeEach(async () => {
  app = await launchTestApp();
});

async function selectAllLyrics() {
  const tracks = await selectAllTracks(app);
  return Promise.all(tracks.map(({ id }) => selectLyrics(app.services.database, id)));
}

function addApeTag(items) {
  return Buffer.concat([APE_FILE, createApeTag(items)]);
}

describe('an .lrc file', () => {
  test.each(['song.lrc', 'SONG.LRC', 'song.flac.lrc'])(
    'named %s pairs with song.flac',
    async (name) => {
      await importAsDirectory(app, {
        [name]: LRC_TEXT,
        'other.ape': APE_FILE,
        'song.flac': DISC_IMAGE,
      });

      expect(await selectAllLyrics()).toEqual([null, LRC_LYRICS]);
    },
  );

  test.each(TEXT_VARIANTS)('with %s gives the same lyrics', async (_name, createVariant) => {
    await importAsFiles(app, { 'song.lrc': createVariant(LRC_TEXT), 'song.flac': DISC_IMAGE });

    expect(await selectAllLyrics()).toEqual([LRC_LYRICS]);
  });

  test('that is picked alone is attached to the library track with its name', async () => {
    await importAsDirectory(app, { 'Album/song.flac': DISC_IMAGE });

    await importAsFiles(app, { 'song.lrc': LRC_TEXT });

    expect(await selectAllLyrics()).toEqual([LRC_LYRICS]);
  });

  test('that is picked with its song ignores a library track with the same name', async () => {
    await importAsDirectory(app, { 'song.ape': APE_FILE });

    await importAsFiles(app, { 'song.lrc': LRC_TEXT, 'song.flac': DISC_IMAGE });

    expect(await selectAllLyrics()).toEqual([LRC_LYRICS, null]);
  });

  test.each([
    ['No song with the same file name was found.', { 'other.lrc': LRC_TEXT }],
    [
      'Several songs have this file name. Import it together with its song.',
      { '01.lrc': LRC_TEXT },
    ],
    ['It has no words.', { '01.lrc': '' }],
    [
      'This file isn’t UTF-8 text. Save it as UTF-8 and try again.',
      { '01.lrc': Buffer.from('Un café', 'latin1') },
    ],
  ])('is reported with "%s"', async (expectedCause, files) => {
    await importAsDirectory(app, { 'A/01.flac': DISC_IMAGE, 'B/01.ape': APE_FILE });

    expect(await importAsFiles(app, files)).toMatchObject({
      failures: [],
      warnings: [{ message: `Lyrics not added. ${expectedCause}` }],
    });
  });

  test('replaces embedded lyrics', async () => {
    await importAsFiles(app, {
      'song.ape': addApeTag({ Lyrics: 'Embedded' }),
      'song.lrc': LRC_TEXT,
    });

    expect(await selectAllLyrics()).toEqual([LRC_LYRICS]);
  });

  test('is deleted with its track', async () => {
    await importAsFiles(app, { 'song.lrc': LRC_TEXT, 'song.flac': DISC_IMAGE });
    const [{ id }] = await selectAllTracks(app);

    await app.libraryStore.getState().deleteTracks([id]);

    expect(await selectLyrics(app.services.database, id)).toBeNull();
  });
});

describe('the lyrics of a disc image', () => {
  const EXPECTED_LYRICS = [
    { lines: LRC_LINES.slice(0, 2) },
    { lines: [{ timeMs: 2000, text: 'Un café, s’il vous plaît' }] },
    null,
  ];

  test('are divided among its tracks', async () => {
    await importAsFiles(app, { ...DISC_FILES, 'disc.lrc': LRC_TEXT });

    expect(await selectAllLyrics()).toMatchObject(EXPECTED_LYRICS);
  });

  test('are divided when its sheet arrives later', async () => {
    await importAsFiles(app, { 'disc.flac': DISC_IMAGE, 'disc.lrc': LRC_TEXT });

    await importAsFiles(app, { 'album.cue': DISC_SHEET });

    expect(await selectAllLyrics()).toMatchObject(EXPECTED_LYRICS);
  });
});

describe('embedded lyrics', () => {
  const USLT = 'eng\0One two\nThree';
  const TIMED_LYRICS = {
    kind: 'synchronized',
    lines: [
      { timeMs: 10, text: 'One two' },
      { timeMs: 90, text: 'Three' },
    ],
  };

  /** Each time must be below 128, so that it is one byte of text. */
  function createSyltBody(textsByTimeMs) {
    const entries = Object.entries(textsByTimeMs).map(
      ([timeMs, text]) => `${text}\0\0\0\0${String.fromCharCode(Number(timeMs))}`,
    );
    return `eng\x02\x01\0${entries.join('')}`;
  }

  test.each([
    ['USLT', { USLT }, { kind: 'plain', text: 'One two\nThree' }],
    ['USLT that holds LRC', { USLT: 'eng\0[00:00.01]One two\n[00:00.09]Three' }, TIMED_LYRICS],
    [
      'SYLT beside USLT',
      { USLT, SYLT: createSyltBody({ 10: 'One two', 90: 'Three' }) },
      TIMED_LYRICS,
    ],
    [
      'SYLT by syllable',
      { SYLT: createSyltBody({ 10: 'One', 50: ' two', 90: '\nThree' }) },
      TIMED_LYRICS,
    ],
  ])('are read from %s', async (_name, frames, expectedLyrics) => {
    await importAsFiles(app, { 'song.flac': Buffer.concat([createId3v2Tag(frames), DISC_IMAGE]) });

    expect(await selectAllLyrics()).toEqual([expectedLyrics]);
  });

  test('keep every time of a repeated line', async () => {
    await importAsFiles(app, { 'song.ape': addApeTag({ Lyrics: '[00:01.00][00:02.00]Chorus' }) });

    expect(await selectAllLyrics()).toMatchObject([
      { lines: [{ timeMs: 1000 }, { timeMs: 2000 }] },
    ]);
  });

  test('that are too long do not fail the song', async () => {
    await importAsFiles(app, { 'song.ape': addApeTag({ Lyrics: 'A\n'.repeat(3000) }) });

    expect(await selectAllLyrics()).toEqual([null]);
  });
});
