import { parseCueSheet } from '@/domain/import/cue-sheet';
import { createCueSheet } from '@test/support/cue-sheet';

const TRACK = 'TRACK 01 AUDIO\nINDEX 01 00:00:00';

test('a time is minutes, seconds and 75ths of a second', () => {
  const { tracks } = parseCueSheet(createCueSheet('a.wav', ['102:03:74']));

  expect(tracks[0].startFrame).toBe(459_299);
});

test.each([
  ['FILE "Side A.wav" WAVE', 'Side A.wav'],
  ['FILE Side A.wav WAVE', 'Side A.wav'],
  ['FILE "Side A.wav"', 'Side A.wav'],
  ['FILE "Side A.wv" WAVPACK', 'Side A.wv'],
  ['FILE "C:\\Rips\\Side A.wav" WAVE', 'Side A.wav'],
])('%s names %s', (line, expectedName) => {
  expect(parseCueSheet(`${line}\n${TRACK}`).tracks[0].fileName).toBe(expectedName);
});

test.each([
  ['TITLE "The 12" Mix"', 'The 12" Mix'],
  ['TITLE No Quotes', 'No Quotes'],
  ['TITLE “Typographic”', 'Typographic'],
  ['REM TITLE "Commented out"', undefined],
])('%s gives the title %s', (line, expectedTitle) => {
  expect(parseCueSheet(`${TRACK}\n${line}`).tracks[0].fields.get('TITLE')).toBe(expectedTitle);
});

test('a data track is left out', () => {
  const { tracks } = parseCueSheet(`${TRACK}\nTRACK 02 MODE1/2352\nINDEX 01 50:00:00`);

  expect(tracks).toHaveLength(1);
});

test('a track whose pregap is in the previous file belongs to the file of its INDEX 01', () => {
  const { tracks } = parseCueSheet(
    `FILE 1.wav WAVE\n${TRACK}\nTRACK 02 AUDIO\nINDEX 00 03:00:00\nFILE 2.wav WAVE\nINDEX 01 00:00:00`,
  );

  expect(tracks.map(({ fileName }) => fileName)).toEqual(['1.wav', '2.wav']);
});

test.each([
  ['It lists no audio tracks.', '<html></html>'],
  ['Line 1: the track has no number.', 'TRACK AUDIO'],
  ['Line 3: track 2 has no INDEX 01.', `${TRACK}\nTRACK 02 AUDIO`],
  ['Line 4: track 1 starts twice.', `${TRACK}\nTRAKC 02 AUDIO\nINDEX 01 01:00:00`],
  ['Line 4: the time isn’t minutes:seconds:frames (0–74).', createCueSheet('a', ['00:01:75'])],
  ['Line 4: the time isn’t minutes:seconds:frames (0–74).', createCueSheet('a', ['3:20'])],
  [
    'Line 7: track 2 doesn’t start after the track before it.',
    createCueSheet('a', ['01:00:00', '00:30:00']),
  ],
  ['It lists more than 99 tracks.', createCueSheet('a', Array(100).fill('00:00:00'))],
  ['It’s too long to be a CUE sheet.', '\n'.repeat(200_001)],
])('refuses a sheet with "%s"', (expectedMessage, text) => {
  expect(() => parseCueSheet(text)).toThrow(expectedMessage);
});
