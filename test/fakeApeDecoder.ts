import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import type { ApeDecodeTask } from '@/services/ape/ape-decoder';

const FRAME_DURATION_SEC = 5;

/** Copies a FakeAudio description, and reports frames on demand as the phone's decoder does. */
export function createFakeApeDecoder() {
  const decoder = {
    /** Every decodeFile call, in order. */
    jobs: [] as { title: string; startSec: number; endSec: number; signal: AbortSignal }[],
    /** The core's error message for each title that fails. */
    errorMessages: {} as Record<string, string>,
    async decodeFile(task: ApeDecodeTask) {
      const { inputUri, outputUri, startSec, signal } = task;
      const { title, durationMs } = JSON.parse(readFileSync(fileURLToPath(inputUri), 'utf8'));
      const job = { title, startSec, endSec: startSec, signal };
      decoder.jobs.push(job);
      if (title in decoder.errorMessages) throw new Error(decoder.errorMessages[title]);
      const output = { title, durationMs: durationMs - startSec * 1000 };
      writeFileSync(fileURLToPath(outputUri), JSON.stringify(output));
      while (!signal.aborted) {
        job.endSec = Math.min(job.endSec + FRAME_DURATION_SEC, durationMs / 1000);
        task.onProgress({ endSec: job.endSec });
        if (job.endSec === durationMs / 1000) return;
        await task.waitForDemand();
      }
    },
  };
  return decoder;
}
