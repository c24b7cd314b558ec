const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const SHARED_DIRECTORIES = ['src', 'assets', 'modules', 'test'];

const config = getDefaultConfig(__dirname);
config.watchFolders.push(...SHARED_DIRECTORIES.map((name) => path.join(__dirname, '..', name)));
// expo-sqlite runs on WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
