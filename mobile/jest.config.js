// Without this, jest-expo replaces fetch with a silent stub.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const NEEDS_BABEL = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@reduxjs',
  'immer',
  'react-redux',
  'standard-navigation',
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  transformIgnorePatterns: [`/node_modules/(?!${NEEDS_BABEL.join('|')})`],
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 300_000 };
