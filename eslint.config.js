const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** Directories of src/, from the top down. A layer imports only the layers after it. */
const LAYERS = [
  'roots',
  'app',
  'navigation',
  'screens',
  'components',
  'store',
  'storage',
  'services',
  'constants',
  'domain',
];

const TEST_FILES = ['**/__tests__/**', 'e2e/**'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  })),
  { target: './src/components', from: ['./src/store', './src/storage', './src/services'] },
  {
    target: [
      ...LAYERS.filter((layer) => layer !== 'services').map((layer) => `./src/${layer}`),
      './src/services/*.{ts,tsx}',
      './dev',
    ],
    from: ['./src/services/device', './modules'],
  },
  { target: ['./src', './index.ts', './modules', './plugins'], from: './dev' },
];

module.exports = defineConfig([
  { ignores: ['android/', 'build/', 'dist/', '**/.expo/', 'test-results/'] },
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'groupBy'].map((property) => ({
          property,
          message: `Hermes does not implement ${property}.`,
        })),
        { property: 'localeCompare', message: 'Reuse one Intl.Collator.' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/{screens,components,store,storage,services,constants}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['expo-router', 'expo-router/*'] }],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['@/*', 'react', 'react-*', 'expo*'] }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
]);
