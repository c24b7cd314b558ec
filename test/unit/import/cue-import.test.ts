import { readFileSync } from 'node:fs';

import { createApeTag, readApeFixture } from '@test/support/ape';
import { createCueSheet } from '@test/support/cue-sheet';
import { getLibraryCasePath } from '@test/support/fixtures';
import { listStoredPaths, runImport, selectDirectory } from '@test/support/import';
import { selectLibraryTracks } from '@test/support/library';
import {
  DISC_FILES,
  DISC_IMAGE,
  DISC_SHEET,
  DISC_TITLES,
  importAsDirectory,
  importAsFiles,
  selectAllTitles,
  selectAllTracks,
  TEXT_VARIANTS,
  writeFiles,
} from '@test/support/sidecars';
import { launchTestApp } from '@test/support/test-app';

const APE_IMAGE = readApeFixture('tone-1khz.ape');
const TAGGED_FLAC = readFileSync(getLibraryCasePath('Night Box/CD1/1.flac'));
const TWO_PART_SHEET = createCueSheet('disc.wav', ['00:00:00', '00:01:00']);

let app;
beforeEach(async () => {
  app = await launchTestApp();
});

async function deleteTitles(titles) {
  const tracks = (await selectAllTracks(app)).filter(({ title }) => titles.includes(title));
  await app.libraryStore.getState().deleteTracks(tracks.map(({ id }) => id));
}

describe('an image with its sheet', () => {
  beforeEach(() => importAsDirectory(app, DISC_FILES));

  test('becomes tracks with the tags of the sheet', async () => {
    const albumTags = {
      album: 'Night Crossing',
      albumArtist: 'Émile Roux',
      genre: 'Chamber Jazz',
      year: 1998,
    };

    expect(await selectAllTracks(app)).toMatchObject([
      { ...albumTags, trackNumber: 1, title: 'Departure', artist: 'Émile Roux' },
      { ...albumTags, trackNumber: 2, title: 'Café on Deck', artist: 'Ines Varrow' },
      { ...albumTags, trackNumber: 3, title: 'Arrival', artist: 'Émile Roux' },
    ]);
  });

  test('loses no sample to a pregap', async () => {
    expect(await selectAllTracks(app)).toMatchObject([
      { segmentStartSample: 0, sampleCount: 882_000, durationMs: 20_000 },
      { segmentStartSample: 882_000, sampleCount: 1_111_320, durationMs: 25_200 },
      { segmentStartSample: 1_993_320, sampleCount: 652_680, durationMs: 14_800 },
    ]);
  });

  test('takes ReplayGain from the sheet', async () => {
    expect((await selectAllTracks(app))[1]).toMatchObject({
      trackGainDb: -6,
      trackPeak: 0.9,
      albumGainDb: -7.5,
      albumPeak: 0.98,
    });
  });

  test('is stored once', async () => {
    expect(await listStoredPaths(app)).toHaveLength(1);
  });

  test('stays stored while one of its tracks remains', async () => {
    await deleteTitles(['Departure', 'Arrival']);

    expect(await listStoredPaths(app)).toHaveLength(1);
  });

  test('is deleted with its last track', async () => {
    await deleteTitles(['Departure', 'Arrival']);

    await deleteTitles(['Café on Deck']);

    expect(await listStoredPaths(app)).toEqual([]);
  });

  test('is skipped when it is imported again', async () => {
    expect(await importAsDirectory(app, DISC_FILES)).toMatchObject({
      importedCount: 0,
      skippedCount: 2,
    });
  });

  test('gets a deleted track back when it is imported again', async () => {
    await deleteTitles(['Departure']);

    await importAsDirectory(app, DISC_FILES);

    expect(await selectAllTitles(app)).toEqual(DISC_TITLES);
  });

  test('takes a corrected title without changing the track id', async () => {
    const [{ id }] = await selectAllTracks(app);

    await importAsFiles(app, { 'album.cue': DISC_SHEET.replace('Departure', 'Leaving') });

    expect((await selectAllTracks(app))[0]).toMatchObject({ id, title: 'Leaving' });
  });

  test('refuses a second sheet with other positions', async () => {
    const { warnings } = await importAsFiles(app, { 'other.cue': TWO_PART_SHEET });

    expect(warnings[0].message).toContain('“disc.flac” is already split differently.');
  });
});

test.each(TEXT_VARIANTS)('a sheet with %s gives the same tracks', async (_name, createVariant) => {
  const cleanApp = await launchTestApp();
  await importAsDirectory(cleanApp, DISC_FILES);
  const expectedTracks = (await selectAllTracks(cleanApp)).map((track) => ({
    ...track,
    id: expect.any(String),
  }));

  await importAsDirectory(app, { ...DISC_FILES, 'album.cue': createVariant(DISC_SHEET) });

  expect(await selectAllTracks(app)).toEqual(expectedTracks);
});

test('the track gain of an image becomes the album gain of its tracks', async () => {
  const image = Buffer.concat([APE_IMAGE, createApeTag({ REPLAYGAIN_TRACK_GAIN: '-4.00 dB' })]);

  await importAsDirectory(app, { 'disc.ape': image, 'disc.cue': TWO_PART_SHEET });

  expect(await selectAllTracks(app)).toMatchObject(
    Array(2).fill({ trackGainDb: null, albumGainDb: -4 }),
  );
});

test('a folder lists the tracks of a numbered image in the order of the disc', async () => {
  const files = { '1998.flac': DISC_IMAGE, '1998.cue': DISC_SHEET };
  await importAsDirectory(app, files);
  await deleteTitles(['Departure']);
  await importAsDirectory(app, files);

  const tracks = await selectLibraryTracks(app, { kind: 'folder', id: 'Music' });

  expect(tracks.map(({ title }) => title)).toEqual(DISC_TITLES);
});

describe('a sheet with several files', () => {
  const PER_TRACK_SHEET = ['1.wav', '2.wav']
    .map((name) => createCueSheet(name, ['00:00:10']))
    .join('\n');
  const PER_TRACK_FILES = {
    '1.flac': TAGGED_FLAC,
    '2.flac': DISC_IMAGE,
    'album.cue': PER_TRACK_SHEET,
  };

  test('leaves each one-track file whole', async () => {
    await importAsDirectory(app, PER_TRACK_FILES);

    expect(await selectAllTracks(app)).toMatchObject(Array(2).fill({ segmentStartSample: null }));
  });

  test('gives its titles only to untagged files', async () => {
    await importAsDirectory(app, PER_TRACK_FILES);

    expect(await selectAllTitles(app)).toEqual(['Movement Z', 'Part 1']);
  });

  test('splits each file that has several tracks', async () => {
    const sheet = ['a.wav', 'b.wav']
      .map((name) => createCueSheet(name, ['00:00:00', '00:01:00']))
      .join('\n');

    await importAsDirectory(app, { 'a.ape': APE_IMAGE, 'b.flac': DISC_IMAGE, 'album.cue': sheet });

    expect(await selectAllTracks(app)).toHaveLength(4);
  });
});

describe.each([
  ['in Latin-1', Buffer.from(DISC_SHEET, 'latin1'), 'isn’t UTF-8 text'],
  ['in UTF-16', Buffer.from(TWO_PART_SHEET, 'utf16le'), 'isn’t UTF-8 text'],
  ['that is empty', '', 'lists no audio tracks'],
  ['of a longer disc', createCueSheet('disc.wav', ['00:00:00', '01:00:00']), 'beyond the end'],
])('a sheet %s', (_name, sheet, expectedCause) => {
  beforeEach(() => importAsDirectory(app, { ...DISC_FILES, 'album.cue': sheet }));

  test('leaves the image as one track', async () => {
    expect(await selectAllTracks(app)).toMatchObject([{ title: 'disc', durationMs: 60_000 }]);
  });

  test('is a warning that says why', () => {
    expect(app.importStore.getState()).toMatchObject({
      failures: [],
      warnings: [{ file: { name: 'album.cue' }, message: expect.stringContaining(expectedCause) }],
    });
  });
});

test('a sheet over 50 MB is refused', async () => {
  const selection = selectDirectory(writeFiles({ 'album.cue': DISC_SHEET }));
  selection.files[0].byteCount = 50_000_001;

  const { warnings } = await runImport(app, selection);

  expect(warnings[0].message).toBe('CUE sheet not used. This file is larger than 50 MB.');
});
