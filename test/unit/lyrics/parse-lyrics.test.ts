import { getLineIndexAt } from '@/domain/lyrics/lyrics';
import { parseLyrics } from '@/domain/lyrics/parse-lyrics';

/** Returns each line's text by its time. */
function parseLines(text) {
  return Object.fromEntries(parseLyrics(text).lines.map((line) => [line.timeMs, line.text]));
}

test.each([
  '[00:01.50]',
  '[0:01.5]',
  '[00:01.500]',
  '[00:01:50]',
  '[00:01,50]',
  '\u200f[00:01.50]',
])('%s is 1.5 s', (timeTag) => {
  expect(parseLines(`${timeTag}One`)).toEqual({ 1500: 'One' });
});

test('a line with several times is repeated in the order of time', () => {
  const { lines } = parseLyrics('[00:01.00][00:03.00]Chorus\n[00:02.00]Verse');

  expect(lines.map(({ text }) => text)).toEqual(['Chorus', 'Verse', 'Chorus']);
});

test.each([
  ['+500', 1500],
  ['-500', 2500],
])('an offset of %s moves a line from 2000 to %i ms', (offset, expectedTimeMs) => {
  expect(parseLines(`[offset:${offset}]\n[00:02.00]One`)).toEqual({ [expectedTimeMs]: 'One' });
});

test('the times of single words are removed', () => {
  expect(parseLines('[00:00.00]<00:00.00>One<00:00.40> <00:00.50>two')).toEqual({ 0: 'One two' });
});

test('a translation joins the line that has its time', () => {
  expect(parseLines('[00:01.00]夜の歌\n[00:01.00]Night song')).toEqual({
    1000: '夜の歌\nNight song',
  });
});

test('only a pause of at least 5 s becomes an instrumental break', () => {
  const lines = parseLines('[00:01]One\n[00:02]\n[00:06.99]Two\n[00:08]\n[00:09]\n[00:13]Three');

  expect(lines).toEqual({ 1000: 'One', 6990: 'Two', 8000: '', 13_000: 'Three' });
});

test('a long introduction is an instrumental break', () => {
  expect(parseLines('[00:20.00]One')).toEqual({ 0: '', 20_000: 'One' });
});

test('text without times is plain lyrics that keep their verses', () => {
  expect(parseLyrics('[ti:Song]\r\n\r\n[Chorus: Ines]\r\n One \r\n\r\n\r\nTwo\r\n')).toEqual({
    kind: 'plain',
    text: '[Chorus: Ines]\nOne\n\nTwo',
  });
});

test.each(['[00:00.00]A\nB\nC\nD', '[00:00.00]A\n[00:00.00]B\n[00:00.00]C\n[00:00.00]D'])(
  '%j has too few times to follow, so it is plain',
  (text) => {
    expect(parseLyrics(text)).toEqual({ kind: 'plain', text: 'A\nB\nC\nD' });
  },
);

test.each(['', ' \n', '[ti:Song]\n[00:01.00]'])('%j has no lyrics', (text) => {
  expect(parseLyrics(text)).toBeNull();
});

test.each([
  ['2,001 lines', 'A\n'.repeat(2001)],
  ['200,001 characters', 'A'.repeat(200_001)],
  ['a long line with many times', '[00:01]'.repeat(1000) + 'A'.repeat(1000)],
])('refuses %s', (_name, text) => {
  expect(() => parseLyrics(text)).toThrow('It’s too long to be lyrics.');
});

test.each([
  [999, -1],
  [1000, 0],
  [1999, 0],
  [60_000, 1],
])('at %i ms the current line has index %i', (positionMs, expectedIndex) => {
  const { lines } = parseLyrics('[00:01]One\n[00:02]Two');

  expect(getLineIndexAt(lines, positionMs)).toBe(expectedIndex);
});
