const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const NATIVE_PACKAGES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-async-storage/async-storage',
  '@react-native-documents/picker',
  'expo-clipboard',
  'expo-crypto',
  'expo-haptics',
  'expo-localization',
  'expo-media-library',
  'expo-network',
  'react-native-image-picker',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-zip-archive',
];

const REACT_PACKAGES = [
  'react',
  'react-native',
  'react-i18next',
  '@tanstack/react-query',
  'zustand',
];

function listDirectories(...names) {
  return names.map(name => `./src/${name}`);
}

const INTERFACE_LAYERS = listDirectories(
  'pages',
  'components',
  'navigations',
  'providers',
  'hooks',
  'store',
);
const BASE_LAYERS = listDirectories('libs', 'schema', 'types');

/** Files in `target` must not import from `from`. */
const IMPORT_ZONES = [
  { target: ['./src', './App.tsx', './index.ts'], from: ['./dev', './test', './e2e', './bench'] },
  {
    target: [
      './App.tsx',
      './dev',
      ...INTERFACE_LAYERS,
      ...BASE_LAYERS,
      ...listDirectories('service', 'models'),
    ],
    from: ['./src/platform', './modules'],
  },
  { target: INTERFACE_LAYERS, from: './src/models' },
  { target: listDirectories('components', 'hooks', 'store'), from: './src/pages' },
  {
    target: [...BASE_LAYERS, ...listDirectories('service', 'models', 'platform')],
    from: INTERFACE_LAYERS,
  },
  { target: [...BASE_LAYERS, ...listDirectories('models', 'platform')], from: './src/service' },
  { target: BASE_LAYERS, from: './src/models' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.dev-data', 'test-results', 'ios', '**/*.generated.*']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // The compiler checks these, and they parse every imported package.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // The catalog has its own dependencies, which the root install omits.
    files: ['catalog/**'],
    rules: { 'import/no-unresolved': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['App.tsx', 'src/**'],
    ignores: [...TEST_FILES, 'src/platform/**'],
    rules: { 'no-restricted-imports': ['error', ...NATIVE_PACKAGES] },
  },
  {
    files: ['src/{service,models,libs,schema}/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', ...NATIVE_PACKAGES, ...REACT_PACKAGES] },
  },
]);
