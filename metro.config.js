const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// The key is written into the code, and Metro's cache would otherwise carry an earlier build's key into this one.
config.cacheVersion = process.env.EXPO_PUBLIC_LICENCE_PUBLIC_KEY ?? config.cacheVersion;

module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
