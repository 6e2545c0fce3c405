const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
// Metro's cache is shared across checkouts, and a DOM component's output holds its absolute path.
config.cacheVersion = __dirname;

module.exports = config;
