const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, "../..")];
// The barcode decoder is served as an asset.
config.resolver.assetExts.push("wasm");

module.exports = config;
