const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const releaseConfig = require('../../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions;

// The app's source and its packages are in the repository root.
config.watchFolders = [path.resolve(__dirname, '../..')];

module.exports = config;
