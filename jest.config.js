const { availableParallelism } = require('node:os');

const forNode = {
  babelrc: false,
  configFile: false,
  presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
};

const inNode = {
  testEnvironment: 'node',
  transform: { '\\.m?[jt]s$': ['babel-jest', forNode] },
  transformIgnorePatterns: ['node_modules/(?!@rapideditor/)'],
};

module.exports = {
  testTimeout: 60_000,
  // Workers mostly wait for PostgreSQL, so no core is kept free. More could use up its connections.
  maxWorkers: Math.min(availableParallelism(), 4),
  projects: [
    {
      ...inNode,
      displayName: 'node',
      testMatch: ['<rootDir>/test/{protocol,server,phone,native}/**/*.test.ts'],
    },
    {
      ...inNode,
      displayName: 'processes',
      globalSetup: '<rootDir>/test/support/buildServer.js',
      testMatch: ['<rootDir>/test/faults/**/*.test.ts'],
    },
    {
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      transform: { '\\.[jt]sx?$': ['babel-jest', { configFile: './mobile/babel.config.js' }] },
      transformIgnorePatterns: [
        'node_modules/(?!(@?react-native|@react-navigation|standard-navigation|uuid))',
      ],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
    },
  ],
};
