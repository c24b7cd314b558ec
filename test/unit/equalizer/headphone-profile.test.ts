import { readFileSync } from 'node:fs';

import { getHeadphoneName, parseHeadphoneProfile } from '@/domain/equalizer/headphone-profile';
import {
  FIXED_BAND_PROFILE_PATH,
  PARAMETRIC_PROFILE_PATH,
  PROFILE_BANDS,
} from '@test/support/headphone-profiles';

const PROFILE = readFileSync(FIXED_BAND_PROFILE_PATH, 'utf8');

test('reads the ten bands of an AutoEq file', () => {
  expect(parseHeadphoneProfile(PROFILE)).toEqual({ bands: PROFILE_BANDS, bass: 0, treble: 0 });
});

test.each([
  ['CRLF line ends', PROFILE.replaceAll('\n', '\r\n')],
  ['CR line ends', PROFILE.replaceAll('\n', '\r')],
  ['decimal commas', PROFILE.replaceAll('.', ',')],
  ['tabs and extra spaces', PROFILE.replaceAll(' ', ' \t ')],
  ['lower case', PROFILE.toLowerCase()],
  ['plus signs', PROFILE.replace(/Gain (?=\d)/g, 'Gain +')],
  ['a note after a filter', PROFILE.replace('Q 1.41', 'Q 1.41 # più bassi')],
  ['a title', `Filter Settings file\n\n${PROFILE}`],
  ['a filter that is commented out', `# Filter 1: ON PK Fc 31 Hz Gain 9 dB Q 1.41\n${PROFILE}`],
  ['its lines in reverse order', PROFILE.split('\n').reverse().join('\n')],
  [
    'the ISO frequencies 31.5 and 63 Hz',
    PROFILE.replace('31 Hz', '31.5 Hz').replace('62 Hz', '63 Hz'),
  ],
])('reads a file with %s', (_description, text) => {
  expect(parseHeadphoneProfile(text).bands).toEqual(PROFILE_BANDS);
});

test('a filter that is OFF has 0 dB', () => {
  expect(parseHeadphoneProfile(PROFILE.replace('1: ON', '1: OFF')).bands[0]).toBe(0);
});

test('accepts a gain at the limit', () => {
  expect(parseHeadphoneProfile(PROFILE.replace('5.8', '-12.0')).bands[0]).toBe(-12);
});

test.each([
  [
    'a parametric file',
    readFileSync(PARAMETRIC_PROFILE_PATH, 'utf8'),
    'This is a parametric profile: line 2 (LSC, 105 Hz, Q 0.70)',
  ],
  [
    'a frequency between two bands',
    PROFILE.replace('500 Hz', '700 Hz'),
    'line 6 (PK, 700 Hz, Q 1.41)',
  ],
  ['another Q', PROFILE.replace('Q 1.41', 'Q 2.00'), 'line 2 (PK, 31 Hz, Q 2.00)'],
  ['a gain above the range', PROFILE.replace('5.8', '12.1'), 'Line 2 has a gain of 12.1 dB'],
  ['a gain below the range', PROFILE.replace('-10.6', '-19.5'), 'Line 11 has a gain of -19.5 dB'],
  ['a gain that is not a number', PROFILE.replace('2.3', 'NaN'), 'Line 3 should look like'],
  ['a missing band', PROFILE.replace(/Filter 10.*/, ''), 'This profile has no 16 kHz band'],
  ['a repeated band', PROFILE + PROFILE, 'Line 13 sets the 31 Hz band a second time'],
  ['a GraphicEQ file', 'GraphicEQ: 20 -0.3; 21 -0.4', 'This file isn’t a ten-band profile'],
  ['an empty file', '', 'This file isn’t a ten-band profile'],
])('names the cause for %s', (_description, text, expectedMessage) => {
  expect(() => parseHeadphoneProfile(text)).toThrow(expectedMessage);
});

test.each([
  ['Acme HP 1 FixedBandEQ.txt', 'Acme HP 1'],
  ['acme_fixedbandeq.TXT', 'acme'],
  ['Studio v1.2.txt', 'Studio v1.2'],
  ['FixedBandEQ.txt', 'Headphones'],
])('the file "%s" names its preset "%s"', (fileName, expectedName) => {
  expect(getHeadphoneName(fileName)).toBe(expectedName);
});
