const preset = require('jest-expo/ios/jest-preset');

/** Jest runs only the tests that render the app as iOS would. Everything else runs in Vitest or a browser. */
module.exports = {
  preset: 'jest-expo/ios',
  roots: ['<rootDir>/test/native'],
  testTimeout: 120_000,
  // A worker that has loaded the whole app can take longer to exit than the half second that Jest allows it.
  maxWorkers: 1,
  setupFiles: [
    ...preset.setupFiles,
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/native/setup.js',
  ],
  moduleNameMapper: { '\\.css$': '<rootDir>/test/native/noStyles.js', '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@?expo|@react-navigation|@noble|@exodus|@streamparser|color|ensure-string|nativewind|p-limit|yocto-queue|standard-navigation))',
  ],
};
