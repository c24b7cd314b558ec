import { join } from 'node:path';

import type { BuildOptions } from 'esbuild';

export const FUNCTIONS_DIRECTORY = join(__dirname, '../functions');

/**
 * A deploy uploads one directory, without the workspace's other sources or its lockfile. So the
 * bundle holds everything but the Firebase SDKs, which the runtime loads from node_modules.
 */
export function getBundleOptions(outputDirectory: string): BuildOptions {
  return {
    entryPoints: [join(FUNCTIONS_DIRECTORY, 'src/index.ts')],
    outfile: join(outputDirectory, 'lib/index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: ['firebase-admin', 'firebase-functions'],
    logLevel: 'warning',
  };
}
