const expo = require('eslint-config-expo/flat');
const jest = require('eslint-plugin-jest');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const folders = (...names) => names.map((name) => `./src/${name}`);
const core = folders('domain', 'catalog');
const support = folders('ui', 'text', 'storage', 'services');

// Imports run one way: routes → features → support → core.
const forbiddenImports = [
  { target: './src', from: ['./dev', './bench', './scripts'] },
  { target: './src/**/!(*.test).{ts,tsx}', from: './test' },
  { target: [...core, ...support, ...folders('features', 'app', 'App.tsx')], from: './src/device' },
  { target: [...core, ...support, ...folders('features', 'device')], from: './src/app' },
  { target: [...core, ...support, './src/device'], from: './src/features' },
  { target: core, from: support },
];

const networkGlobals = ['fetch', 'XMLHttpRequest', 'WebSocket'];
const browserGlobals = ['window', 'document', 'navigator', 'localStorage', 'self'];

module.exports = defineConfig([
  { ignores: ['dist', 'android', 'ios', '**/.expo'] },
  expo,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-floating-promises': [
        'error',
        { allowForKnownSafeCalls: [{ from: 'package', package: 'node:test', name: 'test' }] },
      ],
      // A press handler may be async; each one reports its own failure.
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      // An async function without await turns a library's throw into a rejection.
      '@typescript-eslint/require-await': 'off',
      'import/no-restricted-paths': ['error', { zones: forbiddenImports }],
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
      ],
    },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': ['error', ...networkGlobals, ...browserGlobals],
      'no-restricted-properties': ['error', ...networkGlobals.map((property) => ({ property }))],
      'no-restricted-imports': ['error', 'expo/fetch', 'react-dom', 'react-native-web'],
    },
  },
  {
    files: ['src/domain/**', 'src/catalog/**'],
    ignores: ['**/*.test.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|expo)' }] }] },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    extends: [jest.configs['flat/recommended']],
  },
]);
