import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const PLATFORMS = ['android', 'ios'];

export interface Bundle {
  platform: string;
  /** Relative to the project root. */
  sourcePaths: string[];
}

function readBundle(platform: string): Bundle {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  const sourcePaths = readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .map((name) => JSON.parse(readFileSync(join(directory, name), 'utf8')) as { sources: string[] })
    .flatMap(({ sources }) => sources.map((source) => source.replace(/^\//, '')));
  return { platform, sourcePaths };
}

/** Exports the production bundles to build/bundles. */
export function exportBundles(): Bundle[] {
  execFileSync(
    'expo',
    [
      ...['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY],
      ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
      // React Native ships no Hermes compiler for Linux on Arm.
      ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : []),
    ],
    { stdio: 'inherit', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  return PLATFORMS.map(readBundle);
}
