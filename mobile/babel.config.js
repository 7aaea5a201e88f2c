const { version } = require('@babel/runtime/package.json');

module.exports = {
  // Told the runtime's version, Babel imports its newer helpers and does not copy them into each file.
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime: version }]],
  // zod re-exports namespaces. The worklets plugin must come last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
