const { availableParallelism } = require('node:os');
const expoPreset = require('jest-expo/jest-preset');

const babel = expoPreset.transform['\\.[jt]sx?$'];

module.exports = {
  testTimeout: 60_000,
  // A test file runs up to two busy backends of 11 connections each; PostgreSQL's default is 100.
  maxWorkers: Math.min(4, availableParallelism()),
  projects: [
    {
      displayName: 'node',
      roots: ['core', 'backend', 'dev/backend', 'scripts', 'tests'].map(
        (dir) => `<rootDir>/${dir}`,
      ),
      testMatch: ['**/*.test.ts'],
      transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      transformIgnorePatterns: ['/node_modules/(?!jose/)'],
    },
    {
      displayName: 'app',
      preset: 'jest-expo',
      roots: ['app', 'phone', 'dev/app'].map((dir) => `<rootDir>/${dir}`),
      testMatch: ['**/*.test.ts?(x)'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/tests/support/nativeModules.ts',
      ],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/app/src/$1' },
      transform: { '\\.mjs$': babel },
      transformIgnorePatterns: [
        '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@gorhom|@kingstinct|lucide-react-native|standard-navigation))',
        ...expoPreset.transformIgnorePatterns.slice(1),
      ],
    },
  ],
};
