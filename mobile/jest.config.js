const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

const PUBLISHED_AS_ES_MODULES = [
  '(@?react-native|@?expo|@react-navigation|standard-navigation)',
  '(@reduxjs|react-redux|redux|reselect|immer)',
  '(@sentry|@shopify/flash-list)',
].join('|');

const project = ({ watchPlugins, ...preset }) => ({
  ...preset,
  // `*.test.ts` files need no renderer and run in vitest.
  testMatch: ['<rootDir>/src/**/*.test.tsx'],
  resolver: require.resolve('react-native-worklets/jest/resolver.js'),
  moduleNameMapper: { ...preset.moduleNameMapper, '^@testing/(.*)$': '<rootDir>/testing/$1' },
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${PUBLISHED_AS_ES_MODULES})`,
    ...preset.transformIgnorePatterns.slice(1),
  ],
});

module.exports = {
  projects: [getIOSPreset(), getAndroidPreset()].map(project),
  testTimeout: 120_000,
};
