// Bundles each test file with Metro's resolution order for Android. Called by run.sh.
const path = require('node:path');

const esbuild = require('esbuild');

const PLATFORM = 'android';
const EXTENSIONS = ['.ts', '.tsx', '.mjs', '.js', '.jsx', '.json', '.cjs'];

// The host runs no React Native runtime, so it supplies the parts that the audio library imports.
const HOST_MODULES = {
  'react-native': 'react-native.ts',
  'react-native-worklets': 'react-native-worklets.cjs',
  'react-native-worklets/package.json': 'react-native-worklets.cjs',
};

const hostModulePlugin = {
  name: 'host-modules',
  setup(build) {
    build.onResolve({ filter: /^react-native/ }, ({ path: moduleName }) => {
      const fileName = HOST_MODULES[moduleName];
      return fileName ? { path: path.join(__dirname, 'runtime', fileName) } : null;
    });
  },
};

const [outputDirectory, ...entryPoints] = process.argv.slice(2);

esbuild
  .build({
    entryPoints,
    outdir: outputDirectory,
    entryNames: '[name]',
    outExtension: { '.js': '.mjs' },
    bundle: true,
    external: ['sql.js', 'node-web-audio-api'],
    platform: 'node',
    target: 'node20',
    format: 'esm',
    sourcemap: 'inline',
    logLevel: 'error',
    jsx: 'automatic',
    mainFields: ['react-native', 'main'],
    conditions: ['react-native'],
    resolveExtensions: EXTENSIONS.flatMap((extension) => [
      `.${PLATFORM}${extension}`,
      `.native${extension}`,
      extension,
    ]),
    loader: { '.js': 'jsx', '.png': 'empty' },
    define: { __DEV__: 'false', 'process.env.EXPO_OS': JSON.stringify(PLATFORM) },
    banner: {
      js: `import { createRequire as __createRequire } from 'node:module';
const require = __createRequire(import.meta.url);`,
    },
    plugins: [hostModulePlugin],
  })
  .catch(() => process.exit(1));
