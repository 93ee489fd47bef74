const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**', 'test/**'];

/** Directories of `src/`, lowest layer first. A layer may not import from a later one. */
const LAYERS = [
  ['domain'],
  ['database', 'services', 'theme'],
  ['stores', 'hooks', 'components', 'forms'],
  ['screens'],
];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: toSourcePaths(layer),
  from: toSourcePaths(LAYERS.slice(index + 1).flat()),
  message: 'Imports run from screens down to domain, never upwards.',
}));

module.exports = defineConfig([
  { ignores: ['dist', 'coverage', 'ios', 'android', 'test-results', '**/.expo'] },
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      'import/internal-regex': '^@(dev|test)?/',
    },
    rules: {
      'import/order': [
        'error',
        { groups: ['builtin', 'external', 'internal', 'parent', 'sibling'] },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-default-export': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: toSourcePaths(LAYERS.slice(0, 2).flat()), from: './src/navigation' },
            { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './scripts'] },
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'fetch', 'XMLHttpRequest', 'WebSocket'],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo/*', 'tamagui'] },
      ],
    },
  },
  { files: ['src/**/*.tsx'], ignores: TEST_FILES, rules: { 'max-lines': ['error', 200] } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
