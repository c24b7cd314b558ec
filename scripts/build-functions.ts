// `npm run functions:build`: writes what `firebase deploy` uploads from functions/.
import { join } from 'node:path';

import { build } from 'esbuild';

import { loadCatalogue, MISSING_DUMP_MESSAGE } from '@functions/stations/catalogue/load-catalogue';
import { writeStationIndex } from '@functions/stations/index-files';
import { createStationIndex } from '@functions/stations/station-index';

import { FUNCTIONS_DIRECTORY, getBundleOptions } from './functions-bundle';

async function buildFunctions(): Promise<void> {
  const stations = loadCatalogue();
  if (!stations) throw new Error(MISSING_DUMP_MESSAGE);
  writeStationIndex(join(FUNCTIONS_DIRECTORY, 'data'), createStationIndex(stations));
  await build(getBundleOptions(FUNCTIONS_DIRECTORY));
}

buildFunctions().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
