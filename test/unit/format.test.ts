import {
  formatAudioProperties,
  formatByteCount,
  formatQuantity,
  formatDuration,
  formatPlaybackTime,
} from '@/domain/text/format';

test.each([
  [1, '1 song'],
  [1284, '1,284 songs'],
])('a count of %d is "%s"', (count, expectedText) => {
  expect(formatQuantity(count, 'song')).toBe(expectedText);
});

test.each([
  [187_900, '3:07'],
  [3_723_000, '1:02:03'],
])('a position of %d ms is "%s"', (timeMs, expectedText) => {
  expect(formatPlaybackTime(timeMs)).toBe(expectedText);
});

test.each([
  [45_000, '45 sec'],
  [3_599_000, '1 hr'],
  [9_060_000, '2 hr 31 min'],
  [310_000_000, '86 hr'],
])('a duration of %d ms is "%s"', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

test.each([
  [0, '0 bytes'],
  [184_200_000, '184 MB'],
  [3_210_000_000, '3.2 GB'],
])('%d bytes is "%s"', (byteCount, expectedText) => {
  expect(formatByteCount(byteCount)).toBe(expectedText);
});

test('lossless audio is described by its bit depth and sample rate', () => {
  expect(formatAudioProperties({ format: 'flac', bitDepth: 24, sampleRate: 96_000 })).toBe(
    'FLAC · 24-bit · 96 kHz',
  );
});
