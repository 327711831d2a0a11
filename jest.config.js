const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  roots: ['common', 'server', 'dev', 'scripts'],
  testMatch: ['**/*.test.ts', '!**/integration/**'],
  transform: {
    '\\.ts$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', {targets: {node: 'current'}}],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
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
  roots: ['src'],
  testMatch: ['**/*.test.ts?(x)'],
  resolver: './dev/testing/app/resolver.js',
  globalSetup: './dev/testing/app/compileStyles.js',
  setupFilesAfterEnv: ['./dev/testing/app/setUpEnvironment.ts'],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@notifee|@bugsnag|nativewind|recoil))',
  ],
};

module.exports = {
  projects: [nodeProject, appProject, integrationProject],
  testTimeout: 60_000,
  // Each worker's server has its own pool; PostgreSQL allows 100 connections by default.
  maxWorkers: 4,
};
