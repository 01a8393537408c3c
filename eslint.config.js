import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const forbidImports = (group, message) => ({ 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] });

export default [
  { ignores: ['**/dist/', '**/.expo/', 'data/', 'demo-data/'] },
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['*.js', '{server,scripts,bench,e2e}/**', 'rules/test/**', '*/*.config.js'],
    languageOptions: { globals: globals.node },
  },
  {
    // Browser tests pass functions to the page.
    files: ['{e2e,bench}/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['rules/**'],
    languageOptions: { globals: { URL: 'readonly' } },
    rules: forbidImports(['**/server/**', '**/mobile/**', '**/client/**'], 'The rules import nothing else of ours.'),
  },
  {
    files: ['{mobile,client}/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: { ...globals.browser, __DEV__: 'readonly', process: 'readonly', require: 'readonly' },
    },
    settings: { react: { version: '19' } },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react/no-unescaped-entities': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      ...forbidImports(['**/server/**'], 'The apps reach the server over HTTP only.'),
    },
  },
  {
    files: ['mobile/tests/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    rules: { 'no-restricted-imports': 'off' },
  },
];
