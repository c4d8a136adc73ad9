import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { PHONE_RULES } from './eslint.phone.js';

const DEVELOPMENT_ONLY = ['**/dev/**', '**/test/**', '@chalkline/dev*'];
const SERVER_PACKAGES = ['@chalkline/backend*', '@chalkline/engine*'];
const MOBILE_UI = ['**/screens/**', '**/components/**', '**/navigation/**'];

/** Forbids `files` to import `patterns`, or anything from dev/ and test/. */
function restrictImports(files, patterns) {
  const group = [...DEVELOPMENT_ONLY, ...patterns];
  const message = 'Imports run one way: see docs/architecture.md.';
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

export default [
  { ignores: ['**/dist/', '**/.expo/', '**/.data/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,cjs}'],
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['**/*.{js,jsx,cjs}'],
    ignores: ['mobile/src/**', 'domain/src/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['**/*.jsx'],
    ...react.configs.flat.recommended,
    settings: { react: { version: '19' } },
  },
  { files: ['**/*.jsx'], ...react.configs.flat['jsx-runtime'] },
  { files: ['**/*.jsx'], rules: { 'react/prop-types': 'off' } },
  { files: ['{mobile,dev}/**/*.{js,jsx}'], ...reactHooks.configs['recommended-latest'] },
  { files: ['mobile/**/*.{js,jsx}'], languageOptions: { globals: globals['shared-node-browser'] } },
  { files: ['mobile/**/*.{js,jsx}', 'domain/src/**/*.js'], rules: PHONE_RULES },
  {
    files: ['dev/{preview,screenshots}/**/*.{js,jsx}', 'test/preview/**/*.js'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['{test,bench}/**/*.{js,jsx,cjs}'], languageOptions: { globals: globals.jest } },

  restrictImports(['domain/src/**/*.js'], [...SERVER_PACKAGES, 'node:*', 'react*', 'expo*']),
  restrictImports(['engine/{src,cli}/**/*.js'], ['@chalkline/backend*']),
  restrictImports(['backend/src/**/*.js'], []),
  restrictImports(['backend/src/api/**/*.js'], ['**/repositories/**', '**/workers/**']),
  restrictImports(['backend/src/services/**/*.js'], ['**/api/**', '**/workers/**']),
  restrictImports(['backend/src/repositories/**/*.js'], ['**/api/**', '**/services/**']),
  restrictImports(['backend/src/workers/**/*.js'], ['**/api/**', '**/repositories/**']),
  restrictImports(['mobile/*.{js,jsx}', 'mobile/{src,billing}/**/*.{js,jsx}'], SERVER_PACKAGES),
  restrictImports(
    ['mobile/src/{screens,components,navigation}/**/*.{js,jsx}'],
    [
      ...SERVER_PACKAGES,
      '../**/db/*',
      '../**/sync/*',
      '../**/recording/*',
      '../**/pictures/*',
      '../**/archive/*',
      '../**/device/*',
    ],
  ),
  restrictImports(['mobile/src/store/**/*.{js,jsx}'], [...SERVER_PACKAGES, ...MOBILE_UI]),
  restrictImports(
    ['mobile/src/{sync,recording,pictures,spreadsheets,archive}/**/*.js'],
    [...SERVER_PACKAGES, ...MOBILE_UI, '**/store/**'],
  ),
  restrictImports(
    ['mobile/src/{db,device}/**/*.{js,jsx}'],
    [...SERVER_PACKAGES, ...MOBILE_UI, '**/store/**', '../**/sync/*', '../**/recording/*'],
  ),
];
