const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withStyles } = require('./metro-styles');

// Expo's own config, plus the ids that tie a crash report to its source map.
module.exports = withStyles(getSentryExpoConfig(__dirname, { includeWebReplay: false }));
