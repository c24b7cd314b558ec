import { copyFileSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { build } from 'esbuild';

import { DEV_HOST } from '@dev/server/listen-host';
import { writeDevStationIndex } from '@dev/stations/write-dev-index';
import type { Settings } from '@functions/settings';

import { EMULATOR_PORTS } from './emulator-config';
import { EMULATOR_DIRECTORY, ROOT_DIRECTORY } from './emulator-environment';
import { getBundleOptions } from '../../scripts/functions-bundle';

const OUTPUT_DIRECTORY = join(EMULATOR_DIRECTORY, 'functions');
const COPIED_PATHS = ['firestore.rules', 'firestore.indexes.json', 'functions/package.json'];

// The Firebase CLI takes an emulator's host only from firebase.json.
function writeFirebaseConfig(): void {
  const config = JSON.parse(readFileSync(join(ROOT_DIRECTORY, 'firebase.json'), 'utf8'));
  config.emulators = { ui: { enabled: false } };
  for (const [name, port] of Object.entries(EMULATOR_PORTS)) {
    config.emulators[name] = { host: DEV_HOST, port };
  }
  writeFileSync(join(EMULATOR_DIRECTORY, 'firebase.json'), JSON.stringify(config, null, 2));
}

function writeDotenvFile(fileName: string, variables: Record<string, string>): void {
  const lines = Object.entries(variables).map(([name, value]) => `${name}=${value}\n`);
  writeFileSync(join(OUTPUT_DIRECTORY, fileName), lines.join(''));
}

/** Builds the emulators' copy of the project, so that no dev key or data is written to functions/. */
export async function prepareEmulators(settings: Settings): Promise<void> {
  rmSync(EMULATOR_DIRECTORY, { recursive: true, force: true });
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const path of COPIED_PATHS) {
    copyFileSync(join(ROOT_DIRECTORY, path), join(EMULATOR_DIRECTORY, path));
  }
  writeFirebaseConfig();

  const { STORAGE_SECRET_ACCESS_KEY, ...parameters } = settings;
  writeDotenvFile('.env.local', parameters);
  writeDotenvFile('.secret.local', { STORAGE_SECRET_ACCESS_KEY });

  writeDevStationIndex(join(OUTPUT_DIRECTORY, 'data'));
  await build(getBundleOptions(OUTPUT_DIRECTORY));
}
