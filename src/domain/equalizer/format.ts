import round from 'lodash/round';

/** "+2", "−5.5", "0". */
export function formatGain(gainDb: number): string {
  const magnitudeDb = round(Math.abs(gainDb), 1);
  if (magnitudeDb === 0) return '0';
  return `${gainDb > 0 ? '+' : '−'}${magnitudeDb}`;
}

/** "+2 dB". */
export function formatDecibels(gainDb: number): string {
  return `${formatGain(gainDb)} dB`;
}

/** "125 Hz", "8 kHz". */
export function formatFrequency(frequencyHz: number): string {
  return frequencyHz < 1000 ? `${frequencyHz} Hz` : `${frequencyHz / 1000} kHz`;
}

/** "125", "8k". */
export function formatShortFrequency(frequencyHz: number): string {
  return frequencyHz < 1000 ? `${frequencyHz}` : `${frequencyHz / 1000}k`;
}
