// `npm run ape:fuzz -- [libFuzzer options]`: fuzzes the APE decoder. Needs Clang with libFuzzer.
import { spawnSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';

import { buildApeProgram, SANITIZER_FLAGS } from '@dev/node/build-ape-decoder';

const CORPUS_DIRECTORY = 'build/ape-decoder/corpus';
const SEED_DIRECTORY = 'test/fixtures/ape';
const IGNORE_LIST_PATH = 'modules/ape-decoder/fuzz/coverage-ignorelist.txt';
const DEFAULT_OPTIONS = [
  '-max_total_time=600',
  '-max_len=4096',
  '-timeout=20',
  '-entropic_scale_per_exec_time=1',
  // Just above the largest frame that the container accepts.
  '-malloc_limit_mb=130',
  '-artifact_prefix=build/ape-decoder/',
];

async function runFuzzer(): Promise<void> {
  const fuzzerPath = await buildApeProgram({
    entryDirectory: 'fuzz',
    compiler: 'clang++',
    flags: [
      '-O2',
      '-g',
      '-fsanitize=fuzzer',
      `-fsanitize-coverage-ignorelist=${IGNORE_LIST_PATH}`,
      ...SANITIZER_FLAGS,
    ],
  });
  mkdirSync(CORPUS_DIRECTORY, { recursive: true });
  const options = [...DEFAULT_OPTIONS, ...process.argv.slice(2), CORPUS_DIRECTORY, SEED_DIRECTORY];
  process.exitCode = spawnSync(fuzzerPath, options, { stdio: 'inherit' }).status ?? 1;
}

runFuzzer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
