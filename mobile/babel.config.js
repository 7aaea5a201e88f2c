module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod re-exports namespaces. The worklets plugin must come last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
};
