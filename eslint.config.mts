import js from '@eslint/js';
import type { ESLint } from 'eslint';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { hermesApis } from './dev/lint/hermes-apis.mjs';

const TESTS = ['test/**', '**/*.test.{ts,tsx}'];
const NOT_ON_A_PHONE = [
  'Buffer',
  'crypto',
  'document',
  'DisposableStack',
  'FinalizationRegistry',
  'Float16Array',
  'Iterator',
  'localStorage',
  'navigator',
  'WebAssembly',
  'window',
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.cache/', '.dev-data/', 'ios/', 'android/']),
  { linterOptions: { noInlineConfig: true } },
  js.configs.recommended,
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', __filename: 'readonly', process: 'readonly' },
    },
    rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    plugins: { 'react-hooks': { rules: reactHooks.rules } },
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 250],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['index.ts', '{src,modules}/**/*.{ts,tsx}'],
    ignores: TESTS,
    // typescript-eslint and ESLint each declare their own type for a rule.
    plugins: { phone: { rules: { 'hermes-apis': hermesApis } } as unknown as ESLint.Plugin },
    rules: {
      'phone/hermes-apis': 'error',
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NOT_ON_A_PHONE.map((name) => ({ name, message: 'A phone does not have it.' })),
        ...['fetch', 'WebSocket', 'XMLHttpRequest'].map((name) => ({
          name,
          message: 'The app makes no network calls.',
        })),
      ],
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      // A fake answers at once through an interface that is asynchronous.
      '@typescript-eslint/require-await': 'off',
      // Matchers such as `expect.any` have the type `any`.
      '@typescript-eslint/no-unsafe-assignment': 'off',
    },
  },
);
