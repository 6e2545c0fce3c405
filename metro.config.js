const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
// Metro's cache is shared across checkouts, and a DOM component's output holds its absolute path.
config.cacheVersion = __dirname;
// A module runs when it is first used, so a launch does not pay for screens, schemas and readers that it may never need.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
