const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Packages that ship ES modules or raw TypeScript, besides those that the preset lists. */
const UNTRANSPILED_PACKAGES = [
  '@rnmapbox',
  'ccount',
  'character-entities',
  'lucide-react-native',
  'stringify-entities',
  'toastify-react-native',
  'xast',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  testEnvironment: '<rootDir>/test/support/node-fetch-environment.js',
  testTimeout: 60_000,
  resolver: 'react-native-worklets/jest/resolver.js',
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`)
  ),
};
