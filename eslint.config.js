import expo from 'eslint-config-expo/flat.js';
import boundaries from 'eslint-plugin-boundaries';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { hermesBans } from './scripts/lint/hermes.js';
import { importBoundaries, onlyPureImports } from './scripts/lint/boundaries.js';

const tests = ['**/*.test.{ts,tsx}', '**/{tests,testing}/**'];
const phoneCode = ['packages/{domain,client,scripture,content}/src/**', 'apps/mobile/src/**'];

export default defineConfig(
  globalIgnores(['**/{dist,generated,.expo,.cache,test-results}/', 'apps/mobile/{android,ios}/', 'data/']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules', 'generated'] },
    rules: {
      // The type checker does these, and far faster.
      ...Object.fromEntries(
        [
          'namespace',
          'named',
          'default',
          'export',
          'no-unresolved',
          'no-named-as-default',
          'no-named-as-default-member',
        ].map((rule) => [`import/${rule}`, 'off']),
      ),
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescript.configs.strict.at(-1).rules,
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...tests, '**/*.config.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  { files: tests, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['{packages,apps/server,tests,bench,scripts}/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  { files: phoneCode, ignores: [...tests, '**/*.web.ts'], rules: hermesBans },
  { files: ['packages/{domain,client}/src/**'], ignores: tests, rules: onlyPureImports },
  { files: ['apps/{mobile,server}/src/**'], ignores: tests, plugins: { boundaries }, ...importBoundaries },
);
