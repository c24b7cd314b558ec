import { cleanText } from '@/domain/text/normalize';
import { TextFileError } from '@/domain/text/text-file-error';

import { BAND_FREQUENCIES_HZ, BAND_Q } from './filters';
import { formatFrequency } from './format';
import { type EqGains, MAX_GAIN_DB } from './gains';

const NUMBER = String.raw`([-+]?\d+(?:[.,]\d+)?)`;
const FILTER_PREFIX_PATTERN = /^Filter ?\d* ?: ?/i;
const FILTER_PATTERN = new RegExp(
  `^(ON|OFF) (\\w+) Fc ${NUMBER} ?Hz Gain ${NUMBER} ?dB Q ${NUMBER}(?: |$)`,
  'i',
);

// Other tools write the two lowest bands as 31.25, 31.5 or 32 Hz, and as 62.5, 63 or 64 Hz.
const RELATIVE_FREQUENCY_TOLERANCE = 0.035;
const Q_TOLERANCE = 0.05;

const CHOOSE_FILE_ADVICE = 'Choose the AutoEq file whose name ends in “FixedBandEQ.txt”.';

interface Band {
  frequencyHz: number;
  gainDb: number;
}

function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}

function findBandFrequency(frequencyHz: number): number | undefined {
  return BAND_FREQUENCIES_HZ.find(
    (bandHz) => Math.abs(frequencyHz / bandHz - 1) <= RELATIVE_FREQUENCY_TOLERANCE,
  );
}

/** Parses a filter such as "ON PK Fc 31 Hz Gain 5.8 dB Q 1.41". A note may follow. */
function parseBand(filterText: string, lineNumber: number): Band {
  const match = FILTER_PATTERN.exec(filterText);
  if (!match) {
    throw new TextFileError(
      `Line ${lineNumber} should look like “Filter 1: ON PK Fc 31 Hz Gain 5.8 dB Q 1.41”.`,
    );
  }
  const [, state = '', type = '', frequencyText = '', gainText = '', qText = ''] = match;
  const frequencyHz = findBandFrequency(parseDecimal(frequencyText));
  const hasBandQ = Math.abs(parseDecimal(qText) - BAND_Q) <= Q_TOLERANCE;
  if (type.toUpperCase() !== 'PK' || frequencyHz === undefined || !hasBandQ) {
    throw new TextFileError(
      `This is a parametric profile: line ${lineNumber} (${type}, ${frequencyText} Hz, Q ${qText}) isn’t one of the ten bands. ${CHOOSE_FILE_ADVICE}`,
    );
  }
  const gainDb = state.toUpperCase() === 'ON' ? parseDecimal(gainText) : 0;
  if (Math.abs(gainDb) > MAX_GAIN_DB) {
    throw new TextFileError(
      `Line ${lineNumber} has a gain of ${gainText} dB. The equalizer goes from −${MAX_GAIN_DB} to +${MAX_GAIN_DB} dB.`,
    );
  }
  return { frequencyHz, gainDb };
}

function parseGainsByFrequency(text: string): Map<number, number> {
  const gainsByFrequency = new Map<number, number>();
  text.split(/\r\n|\r|\n/).forEach((rawLine, lineIndex) => {
    const line = cleanText(rawLine);
    if (!FILTER_PREFIX_PATTERN.test(line)) return;
    const lineNumber = lineIndex + 1;
    const { frequencyHz, gainDb } = parseBand(line.replace(FILTER_PREFIX_PATTERN, ''), lineNumber);
    if (gainsByFrequency.has(frequencyHz)) {
      throw new TextFileError(
        `Line ${lineNumber} sets the ${formatFrequency(frequencyHz)} band a second time.`,
      );
    }
    gainsByFrequency.set(frequencyHz, gainDb);
  });
  return gainsByFrequency;
}

/**
 * Parses an AutoEq FixedBandEQ.txt, or throws a TextFileError. Lines other than filters are
 * ignored, including Preamp, because the equalizer computes its own attenuation.
 */
export function parseHeadphoneProfile(text: string): EqGains {
  const gainsByFrequency = parseGainsByFrequency(text);
  if (gainsByFrequency.size === 0) {
    throw new TextFileError(`This file isn’t a ten-band profile. ${CHOOSE_FILE_ADVICE}`);
  }
  const bands = BAND_FREQUENCIES_HZ.map((frequencyHz) => {
    const gainDb = gainsByFrequency.get(frequencyHz);
    if (gainDb !== undefined) return gainDb;
    throw new TextFileError(
      `This profile has no ${formatFrequency(frequencyHz)} band. It needs all ten.`,
    );
  });
  return { bands, bass: 0, treble: 0 };
}

/** Returns "Acme HP 1" for "Acme HP 1 FixedBandEQ.txt". */
export function getHeadphoneName(fileName: string): string {
  const name = fileName.replace(/\.txt$/i, '').replace(/[ _-]*FixedBandEQ/i, '');
  return cleanText(name) || 'Headphones';
}
