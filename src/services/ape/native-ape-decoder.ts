import { convertFileUriToPath } from '@/services/files/file-uri';
import NativeApeDecoder from '@modules/ape-decoder/spec/NativeApeDecoder';

import type { ApeDecoder } from './ape-decoder';

/** Decodes frame by frame on demand, so a disc image is decoded only as far as it is played. */
export const nativeApeDecoder: ApeDecoder = {
  async decodeFile({ inputUri, outputUri, startSec, signal, onProgress, waitForDemand }) {
    const jobId = NativeApeDecoder.createJob(
      convertFileUriToPath(inputUri),
      convertFileUriToPath(outputUri),
      startSec,
    );
    const closeJob = (): void => NativeApeDecoder.closeJob(jobId);
    signal.addEventListener('abort', closeJob);
    try {
      while (!signal.aborted) {
        const { endSec, isComplete } = await NativeApeDecoder.decodeNextFrame(jobId);
        onProgress({ endSec });
        if (isComplete) return;
        await waitForDemand();
      }
    } finally {
      signal.removeEventListener('abort', closeJob);
      closeJob();
    }
  },
};
