// `npm run functions:build`: writes what `firebase deploy` uploads from functions/.
import { build } from 'esbuild';

import { FUNCTIONS_DIRECTORY, getBundleOptions } from './functions-bundle';

async function buildFunctions(): Promise<void> {
  await build(getBundleOptions(FUNCTIONS_DIRECTORY));
}

buildFunctions().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
