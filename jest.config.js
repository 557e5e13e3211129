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

const createProject = (platform, testPattern) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  resolver: 'react-native-reanimated/jest/resolver',
  // Metro's entry point. Gesture Handler imports from it, so Jest's default
  // would load a second copy of Reanimated.
  moduleNameMapper: {
    '^react-native-reanimated$': 'react-native-reanimated/src/index',
  },
  testMatch: [testPattern],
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
});

module.exports = {
  projects: [
    createProject('ios', '**/*.test.{js,ts,tsx}'),
    createProject('android', '<rootDir>/index.test.js'),
  ],
  // React Native loads modules lazily, so on a cold cache the first render
  // includes their transformation.
  testTimeout: 120_000,
};
