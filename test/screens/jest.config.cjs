const path = require('node:path');

const rootDir = path.resolve(__dirname, '../..');
const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@flyerhq',
  '@gorhom',
  '@sentry',
  '@shopify',
  'nativewind',
  'jsbarcode',
];

module.exports = {
  maxWorkers: 2,
  // The first test pays for transforming React Native.
  testTimeout: 300_000,
  projects: ['ios', 'android'].map((platform) => {
    const { transform } = require(`jest-expo/${platform}/jest-preset`);
    const scripts = '\\.[jt]sx?$';
    return {
      rootDir,
      preset: `jest-expo/${platform}`,
      roots: ['<rootDir>/test/screens'],
      testMatch: ['**/*.test.tsx'],
      transform: {
        [scripts]: [
          'babel-jest',
          { caller: transform[scripts][1].caller, configFile: `${rootDir}/apps/mobile/babel.config.js` },
        ],
      },
      transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
      moduleNameMapper: {
        '\\.css$': '<rootDir>/test/screens/support/styles.cjs',
        '^@/(.*)$': '<rootDir>/apps/mobile/src/$1',
      },
      setupFilesAfterEnv: ['<rootDir>/test/screens/support/native-modules.tsx'],
    };
  }),
};
