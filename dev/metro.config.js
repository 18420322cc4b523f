const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('woff2');
// Expo watches only the npm workspaces, and src/ is not one.
config.watchFolders.push(path.resolve(__dirname, '../src'));

module.exports = config;
