import compact from 'lodash/compact';

import { AUDIO_FORMATS, type AudioProperties } from '@/domain/track';

const BYTE_UNITS = ['bytes', 'kB', 'MB', 'GB'];
const MIXED_CASE_FORMAT_LABELS: Record<string, string> = { opus: 'Opus', ogg: 'Ogg' };

const integerFormat = new Intl.NumberFormat('en');
const dateFormat = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'long',
  year: 'numeric',
});

/** "11 January 2027", in the phone's locale. */
export function formatDate(timeMs: number): string {
  return dateFormat.format(timeMs);
}

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

/** "1 song", "1,284 songs". */
export function formatQuantity(count: number, noun: string, pluralNoun = `${noun}s`): string {
  return `${formatInteger(count)} ${count === 1 ? noun : pluralNoun}`;
}

/** "3:07", "1:02:03". */
export function formatPlaybackTime(timeMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(timeMs / 1000));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** "45 sec", "34 min", "2 hr 31 min", and only hours from "10 hr". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  if (totalSeconds < 60) return `${totalSeconds} sec`;
  const totalMinutes = Math.round(totalSeconds / 60);
  if (totalMinutes < 60) return `${totalMinutes} min`;
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return hours >= 10 || minutes === 0 ? `${formatInteger(hours)} hr` : `${hours} hr ${minutes} min`;
}

/** "184 MB", "3.2 GB", in the decimal units that phones display. */
export function formatByteCount(byteCount: number): string {
  const exponent = Math.floor(Math.log10(Math.max(1, byteCount)) / 3);
  const unitIndex = Math.min(exponent, BYTE_UNITS.length - 1);
  const value = byteCount / 1000 ** unitIndex;
  return `${Number(value.toFixed(value < 10 ? 1 : 0))} ${BYTE_UNITS[unitIndex]}`;
}

/** Joins the parts that are present: "8 songs · 34 min". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return compact(parts).join(' · ');
}

export function getFormatLabel(format: string): string {
  return MIXED_CASE_FORMAT_LABELS[format] ?? format.toUpperCase();
}

/** "FLAC · 24-bit · 96 kHz" for lossless audio, "MP3 · 320 kbps" for lossy audio. */
export function formatAudioProperties(properties: AudioProperties): string {
  const { format, bitDepth, sampleRate, bitrateKbps } = properties;
  if (bitDepth !== null && sampleRate !== null) {
    return joinDetails(getFormatLabel(format), `${bitDepth}-bit`, `${sampleRate / 1000} kHz`);
  }
  return joinDetails(getFormatLabel(format), bitrateKbps !== null && `${bitrateKbps} kbps`);
}

export const SUPPORTED_FORMAT_LABELS = AUDIO_FORMATS.map(getFormatLabel);

/** "8 songs · 34 min". */
export function formatTrackTotals(totals: { trackCount: number; durationMs: number }): string {
  const { trackCount, durationMs } = totals;
  return joinDetails(
    formatQuantity(trackCount, 'song'),
    durationMs > 0 && formatDuration(durationMs),
  );
}
