const { getDefaultConfig } = require('expo/metro-config');
const { withStyles } = require('../../apps/mobile/metro-styles');
const { extra } = require('./app.config');

// A web build inlines the app's config, and Metro's cache wouldn't notice a new API address.
module.exports = withStyles({ ...getDefaultConfig(__dirname), cacheVersion: JSON.stringify(extra) });
