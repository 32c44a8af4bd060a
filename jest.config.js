const UNTRANSPILED_PACKAGE_PREFIXES = [
  '@dr.pogodin',
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  '@shopify/flash-list',
  'color',
  'expo',
  'immer',
  'p-limit',
  'react-native',
  'react-redux',
  'standard-navigation',
  'uuid',
  'yocto-queue',
];

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['app', 'dev', 'test'],
    testMatch,
    // Reading a global is slow in Jest's sandbox, and React reads these for each element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'Symbol'],
    testEnvironment: '<rootDir>/test/setup/environment.js',
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: [
      '<rootDir>/test/setup/libraries.ts',
      '<rootDir>/test/setup/hooks.ts',
    ],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  // The first screen test of a run also waits for Babel to compile React Native.
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('ios', ['**/*.test.ts?(x)']),
    // Only screens and adapters depend on the platform.
    createProject('android', ['**/*.test.tsx', '**/app/adapters/**/*.test.ts']),
  ],
};
