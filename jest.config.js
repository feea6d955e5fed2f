const { availableParallelism } = require('node:os');
const expoPreset = require('jest-expo/jest-preset');

const SOURCE_PATTERN = '\\.[jt]sx?$';

const reactNativeOptions = {
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/tests/support/nativeModules.ts',
  ],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/app/src/$1' },
  // Only JavaScript is skipped, so any package's images and TypeScript sources are transformed.
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@gorhom|@kingstinct|lucide-react-native|standard-navigation)).*\\.[cm]?js$',
    ...expoPreset.transformIgnorePatterns.slice(1),
  ],
};

/** Runs the whole app as `platform`. A file named `*.test.<platform>.ts` runs only there. */
function createNativeProject(platform) {
  const preset = `jest-expo/${platform}`;
  const [, babelOptions] = require(`${preset}/jest-preset`).transform[SOURCE_PATTERN];
  const configFile = require.resolve('./tests/native/support/babel.config');
  const babel = ['babel-jest', { ...babelOptions, configFile }];
  return {
    ...reactNativeOptions,
    displayName: platform,
    preset,
    roots: ['<rootDir>/tests/native'],
    resolver: '<rootDir>/tests/native/support/resolver.js',
    testEnvironment: '<rootDir>/tests/native/support/environment.js',
    setupFilesAfterEnv: ['<rootDir>/tests/native/support/setup.ts'],
    transform: { [SOURCE_PATTERN]: babel, '\\.mjs$': babel },
    // Timers follow real time, but a test can set the date and no timer outlives its test file.
    fakeTimers: {
      enableGlobally: true,
      advanceTimers: true,
      doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'clearImmediate'],
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  // A test file runs up to two busy backends of 11 connections each; PostgreSQL's default is 100.
  maxWorkers: Math.min(4, availableParallelism()),
  // A worker otherwise grows to several GB, and then needs more than Jest's 500 ms to exit.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      displayName: 'node',
      roots: ['core', 'backend', 'dev/backend', 'scripts', 'tests'].map(
        (dir) => `<rootDir>/${dir}`,
      ),
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/native/'],
      transform: { '\\.[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      transformIgnorePatterns: ['/node_modules/(?!jose/)'],
    },
    {
      ...reactNativeOptions,
      displayName: 'app',
      preset: 'jest-expo',
      roots: ['app', 'phone', 'dev/app'].map((dir) => `<rootDir>/${dir}`),
      testMatch: ['**/*.test.ts?(x)'],
      transform: { '\\.mjs$': expoPreset.transform[SOURCE_PATTERN] },
    },
    createNativeProject('ios'),
    createNativeProject('android'),
  ],
};
