const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  roots: ['common', 'server', 'dev', 'scripts'],
  testMatch: ['**/*.test.ts'],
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

module.exports = {
  projects: [nodeProject],
  testTimeout: 60_000,
  // Each worker's server has its own pool; PostgreSQL allows 100 connections by default.
  maxWorkers: 3,
};
