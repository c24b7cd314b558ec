import type { WriteControls } from '@/services/playback/growing-file';

export interface ApeDecodeTask extends WriteControls {
  inputUri: string;
  outputUri: string;
  /** The output begins at the sample nearest to this position. */
  startSec: number;
}

export interface ApeDecoder {
  /** Writes a WAV file. Rejects with the C++ core's message, which convertApeError interprets. */
  decodeFile(task: ApeDecodeTask): Promise<void>;
}
