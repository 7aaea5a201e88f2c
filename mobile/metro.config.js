const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

// The protocol package and most libraries live in the workspace's root.
const workspace = { watchFolders: [path.resolve(__dirname, '..')] };

module.exports = withSentryConfig(mergeConfig(getDefaultConfig(__dirname), workspace), {
  includeWebReplay: false,
  includeWebFeedback: false,
  optionsFile: false,
});
