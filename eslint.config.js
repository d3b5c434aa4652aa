const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const within = (...folders) => folders.map((folder) => `./src/${folder}`);

/** Imports run one way: screens, then components, then stores, then db, then lib. */
const zones = [
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './bench', './tools'] },
  { target: within('components'), from: within('screens') },
  { target: within('stores'), from: within('screens', 'components', 'navigation') },
  { target: within('db'), from: './src', except: ['./db', './lib'] },
  { target: within('lib'), from: './src', except: ['./lib'] },
  {
    target: within('screens', 'components', 'stores', 'navigation'),
    from: within('services/phone'),
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'ios', 'android', 'test-results']),
  expo,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // Metro finds bundled files through require.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'process'],
    },
  },
  {
    files: ['src/lib/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'node:*'] }] },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
