const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

// This folder is an npm workspace. Otherwise Expo would serve from here, and not find the app's lazy parts.
const root = path.dirname(__dirname);
const config = getDefaultConfig(__dirname);
config.watchFolders = [root];

module.exports = withNativeWind(config, {
  input: path.join(root, 'global.css'),
  configPath: path.join(__dirname, 'tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
