// Expo's development server calls Promise.withResolvers, which Node 20 lacks.
require("core-js/actual/promise/with-resolvers");
const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];
config.resolver.assetExts.push("wasm");
// The model, generated audio and the browser's files change often and are never imported.
config.resolver.blockList.push(new RegExp(`${path.basename(path.dirname(__dirname))}/\\.cache/`));

module.exports = config;
