const { availableParallelism } = require('node:os');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// SQLite runs as WebAssembly in the browser, where Inter is bundled too.
config.resolver.assetExts.push('wasm', 'woff2');
// A module runs when it is first used, which keeps what the first screen doesn't need out of start-up.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});
// By default Metro leaves a core idle, which on a small machine is half of it.
config.maxWorkers = Math.min(availableParallelism(), 8);

module.exports = config;
