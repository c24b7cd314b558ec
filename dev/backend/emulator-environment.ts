import { join } from 'node:path';

import { DEV_SERVER_PORT } from '@dev/dev-server-port';
import { DEV_HOST } from '@dev/server/listen-host';

import { DEV_PROJECT_ID, EMULATOR_PORTS } from './emulator-config';

export const ROOT_DIRECTORY = join(__dirname, '../..');

/** The emulators' own Firebase project directory. A deploy reads nothing from it. */
export const EMULATOR_DIRECTORY = join(ROOT_DIRECTORY, 'build/emulators');

export const DEV_SERVER_ORIGIN = `http://${DEV_HOST}:${DEV_SERVER_PORT}`;

/** Points the Admin SDK at the emulators, and stops it from probing for a metadata server. */
export function configureAdminSdk(): void {
  Object.assign(process.env, {
    GCLOUD_PROJECT: DEV_PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${DEV_HOST}:${EMULATOR_PORTS.auth}`,
    FIRESTORE_EMULATOR_HOST: `${DEV_HOST}:${EMULATOR_PORTS.firestore}`,
    METADATA_SERVER_DETECTION: 'none',
  });
}
