// zustand's browser build mentions import.meta, which a plain script may not.
module.exports = {
  presets: [
    ['babel-preset-expo', { jsxImportSource: 'nativewind', unstable_transformImportMeta: true }],
    'nativewind/babel',
  ],
};
