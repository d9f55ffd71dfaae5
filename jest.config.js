const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that ship ES modules or raw TypeScript, besides those that the preset lists. */
const UNTRANSPILED_PACKAGES = [
  '@rnmapbox',
  'ccount',
  'character-entities',
  'geodesy',
  'lucide-react-native',
  'reanimated-color-picker',
  'stringify-entities',
  'toastify-react-native',
  'xast',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  testEnvironment: '<rootDir>/test/support/node-fetch-environment.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/support/native-mocks.ts',
  ],
  testTimeout: 60_000,
  resolver: 'react-native-worklets/jest/resolver.js',
  // The icons are .mjs files, which the preset does not transform.
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`)
  ),
};
