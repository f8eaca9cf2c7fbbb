const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
// Without the repository root, edits in src/ are served stale.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
