import expo from 'eslint-config-expo/flat.js';
import hooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const forbid = (message, ...regexes) => ({
  'no-restricted-imports': ['error', { patterns: regexes.map((regex) => ({ regex, message })) }],
});
const TOOLING = '^(\\.\\./)+(dev|test|bench)/';
const ONE_WAY = 'Imports point one way: dev, test and bench → apps → packages.';
const PHONE = ['apps/mobile/**', 'dev/mobile/**'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'test-results', '**/*-env.d.ts']),
  { files: ['**/*.{ts,tsx,js,cjs}'], ignores: PHONE, extends: [typescript.configs.recommended] },
  {
    files: PHONE,
    extends: [expo],
    // The type checker covers these, and far faster.
    rules: Object.fromEntries(
      ['namespace', 'no-unresolved', 'default', 'export', 'no-named-as-default', 'no-named-as-default-member'].map(
        (rule) => [`import/${rule}`, 'off'],
      ),
    ),
  },
  { files: ['apps/office/**'], extends: [hooks.configs['recommended-latest']] },
  {
    files: ['{apps,packages,dev,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      eqeqeq: 'error',
    },
  },
  {
    files: ['apps/**'],
    rules: { 'no-console': 'error', ...forbid(ONE_WAY, TOOLING, '^@lukoshko/(server|mobile|office)') },
  },
  { files: ['packages/**'], rules: forbid(ONE_WAY, TOOLING, '/apps/', '^@lukoshko/(server|mobile|office)') },
  {
    files: ['apps/mobile/src/{app,components}/**'],
    rules: forbid('Data flows from an api module through a hook to a screen.', TOOLING, '/api/modules/', '/adapters/'),
  },
  { files: ['**/*.cjs', 'test/screens/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
