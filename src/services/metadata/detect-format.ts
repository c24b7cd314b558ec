import { fileTypeFromBuffer } from 'file-type';

import { ImportError } from '@/domain/import/import-error';
import type { AudioFormat } from '@/domain/track';
import type { RandomAccessFile } from '@/services/files/file-storage';

import { findApeStream } from './ape-sections';
import { findMp3Frame } from './mp3-frames';

const SIGNATURE_BYTE_COUNT = 4100;
const ID3_HEADER_BYTE_COUNT = 10;
const ID3_FOOTER_FLAG = 0x10;

const FORMATS_BY_DETECTED_EXTENSION: Record<string, AudioFormat> = {
  flac: 'flac',
  opus: 'opus',
  ogg: 'ogg',
  m4a: 'm4a',
  m4b: 'm4a',
  mp4: 'm4a',
  '3gp': 'm4a',
  wav: 'wav',
};

export interface DetectedFormat {
  format: AudioFormat;
  /** Where the container or the first MP3 frame starts, after any ID3v2 tags. */
  audioOffset: number;
}

async function skipId3Tags(file: RandomAccessFile, position: number): Promise<number> {
  const header = await file.readBytes(position, ID3_HEADER_BYTE_COUNT);
  if (String.fromCharCode(...header.subarray(0, 3)) !== 'ID3') return position;
  const bodyByteCount = header.subarray(6).reduce((size, byte) => size * 128 + (byte & 0x7f), 0);
  const footerByteCount = (header[5] ?? 0) & ID3_FOOTER_FLAG ? ID3_HEADER_BYTE_COUNT : 0;
  return skipId3Tags(file, position + ID3_HEADER_BYTE_COUNT + bodyByteCount + footerByteCount);
}

/** Identifies the format from the content alone. Throws ImportError if it is not supported. */
export async function detectFormat(file: RandomAccessFile): Promise<DetectedFormat> {
  const audioOffset = await skipId3Tags(file, 0);
  const apePosition = await findApeStream(file, audioOffset);
  if (apePosition !== null) return { format: 'ape', audioOffset: apePosition };

  const signature = await file.readBytes(audioOffset, SIGNATURE_BYTE_COUNT);
  const fileType = await fileTypeFromBuffer(signature).catch((cause: unknown) => {
    // file-type looks inside an archive with DecompressionStream, which Hermes lacks.
    throw new ImportError('notAudio', { cause });
  });
  const format = fileType && FORMATS_BY_DETECTED_EXTENSION[fileType.ext];
  if (format) return { format, audioOffset };

  if (fileType && fileType.ext !== 'mp3') {
    const isMedia = /^(audio|video)\/|asf$/.test(fileType.mime);
    throw new ImportError(isMedia ? 'unsupportedFormat' : 'notAudio');
  }

  // MP3 has no signature, and taggers and stream recorders leave other bytes before its frames.
  const framePosition = await findMp3Frame(file, audioOffset);
  if (framePosition !== null) return { format: 'mp3', audioOffset: framePosition };
  throw new ImportError(fileType || audioOffset > 0 ? 'damaged' : 'notAudio');
}
