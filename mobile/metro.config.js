const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const ours = {
  // The protocol package and most libraries live in the workspace's root.
  watchFolders: [path.resolve(__dirname, '..')],
  // Hermes reads UTF-8, which is half the size of escapes.
  transformer: { minifierConfig: { output: { ascii_only: false } } },
};

module.exports = withSentryConfig(mergeConfig(getDefaultConfig(__dirname), ours), {
  includeWebReplay: false,
  includeWebFeedback: false,
  optionsFile: false,
});
