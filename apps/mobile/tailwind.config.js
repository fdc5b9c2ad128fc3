module.exports = {
  content: ['./src/**/*.{ts,tsx}'],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: { colors: { transparent: 'transparent', ...require('@lukoshko/core/palette.json') } },
};
