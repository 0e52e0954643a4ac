const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// SQLite runs as WebAssembly in the browser, where Inter is bundled too.
config.resolver.assetExts.push('wasm', 'woff2');

module.exports = config;
