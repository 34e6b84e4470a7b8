const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's defaults, plus the debug id by which Sentry pairs a bundle with its source map.
const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });

// Babel's module transform, as in a bare React Native app. Expo's own makes a getter per export.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

// We import react-hook-form and its zod resolver requires it, which would bundle both its builds.
const { resolveRequest } = config.resolver;
config.resolver.resolveRequest = (context, name, platform) =>
  resolveRequest(
    name === 'react-hook-form' ? { ...context, isESMImport: true } : context,
    name,
    platform,
  );

module.exports = config;
