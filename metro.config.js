const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default config, plus the debug id that pairs a bundle with its source map.
module.exports = getSentryExpoConfig(__dirname);
