const { withNativeWind } = require('nativewind/metro');

// NativeWind resolves its paths from the current folder, so Expo always runs from this one.
exports.withStyles = (config) =>
  withNativeWind(config, { input: './src/constants/tailwind.css', inlineRem: 16, disableTypeScriptGeneration: true });
