const UNTRANSPILED_PACKAGES = [
  'react-native[^/]*',
  '@notifee',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'rn-emoji-keyboard',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  testMatch: ['**/*.test.{js,ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/(android|build|ios|server|vendor)/'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
  // React Native loads modules lazily, so on a cold cache the first render
  // includes their transformation.
  testTimeout: 120_000,
};
