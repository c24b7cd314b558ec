import compact from 'lodash/compact';
import defaults from 'lodash/defaults';
import { type IAudioMetadata, parseFromTokenizer } from 'music-metadata';

import { ImportError } from '@/domain/import/import-error';
import type { RawTags } from '@/domain/import/interpret-tags';
import { interpretReplayGain } from '@/domain/import/replay-gain-tags';
import type { Lyrics } from '@/domain/lyrics/lyrics';
import type { AudioFormat, AudioProperties, ReplayGain } from '@/domain/track';
import type { RandomAccessFile } from '@/services/files/file-storage';

import { readApeSections } from './ape-sections';
import { type DetectedFormat, detectFormat } from './detect-format';
import { extractLyrics } from './extract-lyrics';
import { extractTags } from './extract-tags';
import { FileTokenizer } from './file-tokenizer';
import { createBufferedFile, sliceFile, truncateFile } from './file-views';
import { findTagText, listNativeTags } from './native-tags';
import { readLength } from './read-length';

export interface FileMetadata {
  rawTags: RawTags;
  properties: AudioProperties;
  replayGain: ReplayGain;
  lyrics: Lyrics | null;
  artwork: Uint8Array | null;
}

async function parseTags(file: RandomAccessFile, format: AudioFormat): Promise<IAudioMetadata> {
  try {
    return await parseFromTokenizer(new FileTokenizer(file, format));
  } catch (error) {
    throw new ImportError('damaged', { cause: error });
  }
}

/** Returns the container's own metadata, then that of any ID3 tags around it, by precedence. */
async function parseTagSets(
  file: RandomAccessFile,
  { format, audioOffset }: DetectedFormat,
): Promise<[IAudioMetadata, ...IAudioMetadata[]]> {
  // Only these two parsers read ID3 tags around the audio.
  if (format === 'mp3' || format === 'flac') return [await parseTags(file, format)];
  const stream = sliceFile(file, audioOffset);
  const { container, id3v1Tag } =
    format === 'ape' ? await readApeSections(stream) : { container: stream, id3v1Tag: null };
  const id3v2Tag = audioOffset > 0 ? truncateFile(file, audioOffset) : null;
  return [
    await parseTags(container, format),
    ...compact([
      id3v2Tag && (await parseTags(id3v2Tag, 'mp3')),
      id3v1Tag && (await parseTags(id3v1Tag, 'mp3')),
    ]),
  ];
}

function findCover(tagSets: IAudioMetadata[]): Uint8Array | null {
  const pictures = tagSets.flatMap(({ common }) => common.picture ?? []);
  const frontCover = pictures.find(({ type }) => type?.toLowerCase().includes('front'));
  return (frontCover ?? pictures[0])?.data ?? null;
}

/** Reads with bounded memory. Throws ImportError if `sourceFile` is not supported audio. */
export async function readMetadata(sourceFile: RandomAccessFile): Promise<FileMetadata> {
  const file = createBufferedFile(sourceFile);
  const detectedFormat = await detectFormat(file);
  const { format } = detectedFormat;
  const tagSets = await parseTagSets(file, detectedFormat);

  const stream = tagSets[0].format;
  if (format === 'm4a' && !stream.hasAudio && stream.hasVideo) throw new ImportError('notAudio');
  const isLossless = stream.lossless || format === 'wav';
  const nativeTags = listNativeTags(tagSets);
  return {
    rawTags: defaults({}, ...tagSets.map(extractTags)),
    replayGain: interpretReplayGain((name) => findTagText(nativeTags, name)),
    lyrics: extractLyrics(nativeTags),
    artwork: findCover(tagSets),
    properties: {
      format,
      ...(await readLength(file, detectedFormat, stream)),
      bitDepth: isLossless ? (stream.bitsPerSample ?? null) : null,
      bitrateKbps: stream.bitrate ? Math.round(stream.bitrate / 1000) : null,
    },
  };
}
