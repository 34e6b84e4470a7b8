const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's defaults, plus the debug id by which Sentry pairs a bundle with its source map.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// Babel's module transform, as in a bare React Native app. Expo's own makes a getter per export.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
