const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(dev|test)/(.*)$': '<rootDir>/$1/$2',
};

/** Packages that are published as ES modules, JSX or Flow and need Babel. */
const UNCOMPILED_PACKAGES = [
  'tamagui',
  '@tamagui',
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  '@kayahr',
  'react-error-boundary',
  'standard-navigation',
];
const transformIgnorePatterns = [`/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`];

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 120_000,
  // Each rendered test file loads React Native again, and a worker with a large heap is slow to exit.
  workerIdleMemoryLimit: '800MB',
  collectCoverageFrom: ['src/domain/**/*.ts', '!**/__tests__/**'],
  coverageReporters: ['text-summary', 'html'],
  coverageThreshold: { global: { branches: 95 } },
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/{src,test,dev,plugins}/**/*.test.{ts,js}'],
      setupFiles: ['<rootDir>/test/support/setup-properties.ts'],
      moduleNameMapper,
      transformIgnorePatterns,
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setup-app.ts'],
      moduleNameMapper,
      transformIgnorePatterns,
    },
  ],
};
