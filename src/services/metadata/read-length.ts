import type { IFormat } from 'music-metadata';

import { ImportError } from '@/domain/import/import-error';
import type { AudioProperties } from '@/domain/track';
import type { RandomAccessFile } from '@/services/files/file-storage';

import type { DetectedFormat } from './detect-format';
import { sliceFile } from './file-views';
import { readMp3Length } from './mp3-frames';
import { readOggLength } from './ogg-length';

// Opus always decodes at this rate, whatever input rate its header reports.
const OPUS_SAMPLE_RATE = 48_000;

type AudioLength = Pick<AudioProperties, 'durationMs' | 'sampleRate' | 'sampleCount'>;

/** A `sampleCount` of 0 means that the file states no length, as when it was encoded to a pipe. */
function createLength(sampleCount: number, sampleRate: number, isExact = true): AudioLength {
  const durationMs = Math.round((sampleCount / sampleRate) * 1000);
  return { durationMs, sampleRate, sampleCount: isExact && sampleCount > 0 ? sampleCount : null };
}

export async function readLength(
  file: RandomAccessFile,
  { format, audioOffset }: DetectedFormat,
  { sampleRate: statedSampleRate, duration = 0, lossless }: IFormat,
): Promise<AudioLength> {
  if (format === 'mp3') {
    const mp3Length = await readMp3Length(file, audioOffset);
    return createLength(mp3Length.sampleCount, mp3Length.sampleRate);
  }
  const sampleRate = format === 'opus' ? OPUS_SAMPLE_RATE : statedSampleRate;
  if (!sampleRate) throw new ImportError('damaged');
  if (format === 'ogg' || format === 'opus') {
    const { sampleCount, isExact } = await readOggLength(sliceFile(file, audioOffset), format);
    return createLength(sampleCount, sampleRate, isExact);
  }
  if (!Number.isFinite(duration)) throw new ImportError('damaged');
  // The length of AAC includes encoder delay and padding, so it is not the decoded length.
  const isAac = format === 'm4a' && !lossless;
  return createLength(Math.round(duration * sampleRate), sampleRate, !isAac);
}
