// Reading a global is slow in Jest's sandbox, and React, Kysely and zod read these constantly.
const sandboxInjectedGlobals = [
  'Array',
  'Error',
  'JSON',
  'Math',
  'Number',
  'Object',
  'String',
  'Symbol',
];

const nodeTransformer = [
  'babel-jest',
  {
    configFile: false,
    presets: [
      ['@babel/preset-env', {targets: {node: 'current'}}],
      '@babel/preset-typescript',
    ],
  },
];

const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  sandboxInjectedGlobals,
  roots: ['common', 'server', 'dev', 'scripts'],
  testMatch: ['**/*.test.ts', '!**/integration/**'],
  transform: {'\\.ts$': nodeTransformer},
};

// It needs nginx and Kannel.
const integrationProject = {
  ...nodeProject,
  displayName: 'integration',
  testMatch: ['**/integration/*.test.ts'],
};

const appProject = {
  displayName: 'app',
  preset: '@react-native/jest-preset',
  sandboxInjectedGlobals,
  roots: ['src'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: './dev/testing/app/resolver.js',
  globalSetup: './dev/testing/app/compileStyles.js',
  setupFilesAfterEnv: ['./dev/testing/app/setUpEnvironment.ts'],
  transform: {
    // These do not need React Native's much slower preset.
    '/server/src/|/node_modules/recoil/': nodeTransformer,
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@notifee|@bugsnag|nativewind|recoil))',
  ],
};

module.exports = {
  projects: [nodeProject, appProject, integrationProject],
  globalSetup: './dev/testing/createSchemaTemplate.ts',
  globalTeardown: './dev/testing/dropSchemaTemplate.ts',
  testTimeout: 60_000,
  // Each worker's server has its own pool; PostgreSQL allows 100 connections by default.
  maxWorkers: 4,
};
