const reactNativeConfig = require('@react-native/eslint-config/flat');

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'build/',
      'test-results/',
      'vendor/',
      '**/*.gen.ts',
    ],
  },
  ...reactNativeConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {'@typescript-eslint/no-explicit-any': 'error'},
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: [
                '**/dev/**',
                '**/platform/native',
                '**/platform/native/*',
              ],
              message: 'Only an entry point chooses the platform services.',
            },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy', 'formatRange'].map(property => ({
          property,
          message: HERMES_MESSAGE,
        })),
        ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Segmenter'].map(
          property => ({object: 'Intl', property, message: HERMES_MESSAGE}),
        ),
      ],
    },
  },
];
