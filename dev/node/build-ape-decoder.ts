import { execFile } from 'node:child_process';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, renameSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import once from 'lodash/once';

// npm runs every script in the project root. A bundled script has no useful __dirname.
const MODULE_DIRECTORY = resolve('modules/ape-decoder');
const OUTPUT_DIRECTORY = resolve('build/ape-decoder');
const DEFAULT_COMPILER = process.env.CXX ?? 'c++';
const COMMON_FLAGS = ['-std=c++20', '-Wall', '-Wextra', '-pthread'];
/** The default x86-64 target has only SSE2. The default Arm target already has Neon. */
const TARGET_FLAGS = process.arch === 'x64' ? ['-march=native'] : [];

export const SANITIZER_FLAGS = [
  '-fsanitize=address,undefined',
  '-fno-sanitize-recover=all',
  '-D_GLIBCXX_ASSERTIONS',
];

export interface BuildOptions {
  /** The subdirectory of the module whose sources are linked with the core. */
  entryDirectory: 'cli' | 'fuzz';
  flags: string[];
  compiler?: string;
}

export async function runCompiler(flags: string[], compiler = DEFAULT_COMPILER): Promise<void> {
  try {
    await promisify(execFile)(compiler, [...COMMON_FLAGS, ...flags]);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
    throw new Error(`The APE decoder needs a C++20 compiler, and ${compiler} is not on PATH`);
  }
}

/** Returns the executable's path. Compiles only if a source or an option has changed. */
export async function buildApeProgram(options: BuildOptions): Promise<string> {
  const { entryDirectory, flags, compiler = DEFAULT_COMPILER } = options;
  const paths = ['core', entryDirectory]
    .map((name) => join(MODULE_DIRECTORY, name))
    .flatMap((directory) => readdirSync(directory).map((name) => join(directory, name)));
  const buildInputs = [compiler, ...flags, ...paths.map((path) => readFileSync(path, 'utf8'))];
  const hash = createHash('sha256').update(JSON.stringify(buildInputs)).digest('hex');
  const executablePath = join(OUTPUT_DIRECTORY, `${entryDirectory}-${hash.slice(0, 12)}`);
  if (existsSync(executablePath)) return executablePath;

  // Another process may be building or running the same executable.
  const temporaryPath = join(OUTPUT_DIRECTORY, randomUUID());
  const sourcePaths = paths.filter((path) => path.endsWith('.cpp'));
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  await runCompiler([...flags, ...sourcePaths, '-o', temporaryPath], compiler);
  renameSync(temporaryPath, executablePath);
  return executablePath;
}

export const buildApeCli = once(() =>
  buildApeProgram({ entryDirectory: 'cli', flags: ['-O3', ...TARGET_FLAGS] }),
);
