import defaults from 'lodash/defaults';
import { type IAudioMetadata, parseFromTokenizer } from 'music-metadata';

import { ImportError } from '@/domain/import/import-error';
import type { RawTags } from '@/domain/import/interpret-tags';
import type { AudioFormat, AudioProperties } from '@/domain/track';
import type { RandomAccessFile } from '@/services/files/file-storage';

import { detectFormat } from './detect-format';
import { extractTags } from './extract-tags';
import { FileTokenizer } from './file-tokenizer';
import { createBufferedFile, sliceFile } from './file-views';
import { readLength } from './read-length';

export interface FileMetadata {
  rawTags: RawTags;
  properties: AudioProperties;
  artwork: Uint8Array | null;
}

async function parseTags(file: RandomAccessFile, format: AudioFormat): Promise<IAudioMetadata> {
  try {
    return await parseFromTokenizer(new FileTokenizer(file, format));
  } catch (error) {
    throw new ImportError('damaged', { cause: error });
  }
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
  const { format, audioOffset } = detectedFormat;

  // Only the MP3 and FLAC parsers accept an ID3v2 prefix. For the others it is parsed separately.
  const hasForeignPrefix = audioOffset > 0 && format !== 'mp3' && format !== 'flac';
  const metadata = await parseTags(hasForeignPrefix ? sliceFile(file, audioOffset) : file, format);
  const tagSets = hasForeignPrefix ? [metadata, await parseTags(file, 'mp3')] : [metadata];

  const stream = metadata.format;
  if (format === 'm4a' && !stream.hasAudio && stream.hasVideo) throw new ImportError('notAudio');
  const isLossless = stream.lossless || format === 'wav';
  return {
    rawTags: defaults({}, ...tagSets.map(extractTags)),
    artwork: findCover(tagSets),
    properties: {
      format,
      ...(await readLength(file, detectedFormat, stream)),
      bitDepth: isLossless ? (stream.bitsPerSample ?? null) : null,
      bitrateKbps: stream.bitrate ? Math.round(stream.bitrate / 1000) : null,
    },
  };
}
