const { createMetroConfig } = require('../mobile/createMetroConfig.cjs');

const config = createMetroConfig(__dirname);
// The browser build of expo-sqlite is a WebAssembly file.
config.resolver.assetExts.push('wasm');

module.exports = config;
