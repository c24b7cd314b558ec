import { readApeFixture } from '@test/support/ape';
import { createCueSheet } from '@test/support/cue-sheet';
import {
  DISC_FILES,
  DISC_IMAGE,
  DISC_SHEET,
  DISC_TITLES,
  importAsDirectory,
  importAsFiles,
  selectAllTitles,
} from '@test/support/sidecars';
import { launchTestApp } from '@test/support/test-app';

const APE_IMAGE = readApeFixture('tone-1khz.ape');
const TWO_PART_SHEET = createCueSheet('disc.wav', ['00:00:00', '00:01:00']);

let app;
beforeEach(async () => {
  app = await launchTestApp();
});

test.each([
  ['disc.ape', 'album.cue'],
  ['DISC.APE', 'ALBUM.CUE'],
  ['renamed.ape', 'renamed.cue'],
  ['renamed.ape', 'renamed.ape.cue'],
])('a sheet that names disc.wav finds %s when it is called %s', async (imageName, sheetName) => {
  await importAsDirectory(app, { [imageName]: APE_IMAGE, [sheetName]: TWO_PART_SHEET });

  expect(await selectAllTitles(app)).toEqual(['Part 1', 'Part 2']);
});

test('a sheet that is picked before its image pairs with it', async () => {
  await importAsFiles(app, DISC_FILES);

  expect(await selectAllTitles(app)).toEqual(DISC_TITLES);
});

test('a sheet that is picked alone splits the image in the library', async () => {
  await importAsDirectory(app, { 'Rips/disc.flac': DISC_IMAGE });

  await importAsFiles(app, { 'album.cue': DISC_SHEET });

  expect(await selectAllTitles(app)).toEqual(DISC_TITLES);
});

test('a sheet splits an image that the library has under another name', async () => {
  await importAsFiles(app, { 'old name.flac': DISC_IMAGE });

  await importAsDirectory(app, DISC_FILES);

  expect(await selectAllTitles(app)).toEqual(DISC_TITLES);
});

test('a sheet does not take an image from another folder', async () => {
  const { warnings } = await importAsDirectory(app, {
    'A/disc.flac': DISC_IMAGE,
    'B/album.cue': DISC_SHEET,
  });

  expect(warnings[0].message).toContain('Its audio file “disc.wav” wasn’t found.');
});

test('a sheet whose own image fails does not take one from the library', async () => {
  await importAsDirectory(app, { 'disc.flac': DISC_IMAGE });

  await importAsFiles(app, { 'disc.ape': '', 'album.cue': DISC_SHEET });

  expect(await selectAllTitles(app)).toEqual(['disc']);
});
