import type { Track } from '@/domain/track';

import type { WriteControls } from './growing-file';

export interface WriteTask extends WriteControls {
  /** An empty file in `cacheStorage`. Append to it: a preallocated file plays as silence. */
  path: string;
  /** The track position of the file's first sample. Always 0 for a download. */
  startSec: number;
}

interface BaseProducer {
  /** The format of the written file. */
  format: string;
  /** Resolves when the file is complete. Reject with a PlaybackError to choose the response. */
  writeFile(task: WriteTask): Promise<void>;
}

/** Starts at the first byte and estimates its progress. Its complete file stays in the cache. */
interface DownloadProducer extends BaseProducer {
  kind: 'download';
  /** Identifies the content, in characters that are valid in a file name. */
  cacheKey: string;
}

/** Starts at any position and reports exact progress. Its file is deleted after use. */
interface DecoderProducer extends BaseProducer {
  kind: 'decoder';
}

export type FileProducer = DownloadProducer | DecoderProducer;

/** Assumes a constant bitrate. The source corrects an overestimate when its data runs out. */
export function estimateEndSec(
  { byteCount, durationMs }: Pick<Track, 'byteCount' | 'durationMs'>,
  writtenByteCount: number,
): number {
  return byteCount > 0 ? (writtenByteCount / byteCount) * (durationMs / 1000) : 0;
}
