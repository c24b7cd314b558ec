import { appendFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import type { ProcessGroup } from '@dev/process-group';

import { DEV_PROJECT_ID, EMULATOR_PORTS } from './emulator-config';
import { EMULATOR_DIRECTORY } from './emulator-environment';

export const EMULATOR_LOG_PATH = join(EMULATOR_DIRECTORY, 'emulators.log');

const READY_MESSAGE = 'All emulators ready';
// After this error the CLI still reports that it is ready.
const LOAD_FAILURE_MESSAGE = 'Failed to load function definition';

const CLI_ARGUMENTS = [
  'emulators:start',
  `--project=${DEV_PROJECT_ID}`,
  `--only=${Object.keys(EMULATOR_PORTS).join(',')}`,
];

const CLI_VARIABLES = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  FUNCTIONS_DISCOVERY_TIMEOUT: '60',
  // Without this, discovery listens on every interface, at a random port that may be Metro's.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
};

/** Calls `onReady` when the emulators accept requests. Rejects when they fail or exit. */
export function runEmulators(
  processGroup: ProcessGroup,
  onReady: () => Promise<void>,
): Promise<never> {
  const cli = processGroup.startOptional('firebase', CLI_ARGUMENTS, {
    cwd: EMULATOR_DIRECTORY,
    env: { ...process.env, ...CLI_VARIABLES },
    stdio: ['ignore', 'pipe', 'pipe'],
    // Keeps Ctrl+C from reaching the CLI twice: a second signal makes it exit without stopping Java.
    detached: true,
  });

  return new Promise((_resolve, reject) => {
    function handleLine(line: string): void {
      appendFileSync(EMULATOR_LOG_PATH, `${line}\n`);
      if (line.includes(LOAD_FAILURE_MESSAGE)) cli.kill();
      if (line.includes(READY_MESSAGE) && !cli.killed) onReady().catch(reject);
    }

    for (const input of [cli.stdout, cli.stderr]) {
      if (input) createInterface({ input }).on('line', handleLine);
    }
    cli.on('error', reject);
    cli.on('close', () => reject(new Error(`the emulators exited; see ${EMULATOR_LOG_PATH}`)));
  });
}
