import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

import { DEV_HOST } from '@dev/server/listen-host';

import { EMULATOR_PORTS } from './emulator-config';

async function checkPortIsFree(port: number): Promise<void> {
  const server = createServer().listen(port, DEV_HOST);
  await once(server, 'listening');
  await once(server.close(), 'close');
}

/** Checking the ports first keeps a second launch from replacing the files of a running one. */
export async function checkPrerequisites(): Promise<void> {
  if (spawnSync('command -v firebase', { shell: true }).status !== 0) {
    throw new Error('the Firebase CLI is not on PATH');
  }
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java is not on PATH, and the Firestore emulator needs it');
  }
  await Promise.all(Object.values(EMULATOR_PORTS).map(checkPortIsFree));
}
