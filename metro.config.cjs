const { getDefaultConfig } = require("expo/metro-config");

// Without this, expo-router adds a 1 MB icon font on Android for native tabs, which are not used.
process.env.EXPO_ROUTER_DISABLE_NATIVE_TABS_MD = "1";

module.exports = getDefaultConfig(__dirname);
