const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const release = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts = release.resolver.assetExts;
config.transformer.getTransformOptions = release.transformer.getTransformOptions;
config.maxWorkers = release.maxWorkers;
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
