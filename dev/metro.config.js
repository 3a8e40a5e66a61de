const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

/** Expo watches only the workspaces, so without these an edit to the app would not reload. */
const APP_DIRECTORIES = ['app', 'assets', 'components', 'lib', 'test/support'];

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('onnx', 'wasm');
config.watchFolders.push(...APP_DIRECTORIES.map((name) => path.join(__dirname, '..', name)));

module.exports = config;
