import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createTemporaryDirectory } from '@test/support/temporary-directory';

const WAV_HEADER_BYTE_COUNT = 44;
const TIMEOUT_MS = 30_000;

const directory = createTemporaryDirectory();
export const INPUT_PATH = join(directory, 'input.ape');
export const OUTPUT_PATH = join(directory, 'output.wav');

export function runDecoder(executablePath: string, input: Buffer, options: string[] = []) {
  writeFileSync(INPUT_PATH, input);
  rmSync(OUTPUT_PATH, { force: true });
  const { status, stderr } = spawnSync(executablePath, [...options, INPUT_PATH, OUTPUT_PATH], {
    encoding: 'utf8',
    timeout: TIMEOUT_MS,
  });
  const output = existsSync(OUTPUT_PATH) ? readFileSync(OUTPUT_PATH) : null;
  return { status, stderr, output, pcm: output?.subarray(WAV_HEADER_BYTE_COUNT) };
}
