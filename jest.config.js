const forNode = {
  babelrc: false,
  configFile: false,
  presets: [['@babel/preset-env', { targets: { node: 'current' } }], '@babel/preset-typescript'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{protocol,server,phone,native,faults}/**/*.test.ts'],
      transform: { '\\.m?[jt]s$': ['babel-jest', forNode] },
      transformIgnorePatterns: ['node_modules/(?!@rapideditor/)'],
    },
    {
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      transform: { '\\.[jt]sx?$': ['babel-jest', { configFile: './mobile/babel.config.js' }] },
      transformIgnorePatterns: ['node_modules/(?!(@?react-native|@react-navigation))'],
    },
  ],
};
