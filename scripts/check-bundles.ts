// Exports the production bundles and fails if one contains a file from dev/ or test/.
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const OUTPUT_DIRECTORY = 'build/bundles';
const PLATFORMS = ['android', 'ios'];
const APP_SOURCE_PATTERN = /^\/?src\//;
const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test)\//;

function readBundleSources(platform: string): string[] {
  const directory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name) =>
        (JSON.parse(readFileSync(join(directory, name), 'utf8')) as { sources: string[] }).sources,
    );
}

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

for (const platform of PLATFORMS) {
  const sources = readBundleSources(platform);
  if (!sources.some((source) => APP_SOURCE_PATTERN.test(source))) {
    throw new Error(`The ${platform} source map has no path that matches ${APP_SOURCE_PATTERN}`);
  }
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/ or test/`);
}
