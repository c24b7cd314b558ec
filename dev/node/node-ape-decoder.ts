import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import type { ApeDecoder, ApeDecodeTask } from '@/services/ape/ape-decoder';

import { buildApeCli } from './build-ape-decoder';

/** Runs the real core in a child process. It decodes to the end of the file without pausing. */
export const nodeApeDecoder = {
  async decodeFile(task: Omit<ApeDecodeTask, 'onProgress' | 'waitForDemand'>): Promise<void> {
    const { inputUri, outputUri, startSec, signal } = task;
    const paths = [fileURLToPath(inputUri), fileURLToPath(outputUri)];
    await promisify(execFile)(await buildApeCli(), ['--start', String(startSec), ...paths], {
      signal,
    }).catch((cause: Error & { stderr?: string }) => {
      throw new Error(cause.stderr?.trim() || cause.message, { cause });
    });
  },
} satisfies ApeDecoder;
