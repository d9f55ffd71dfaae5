const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const simpleImportSort = require('eslint-plugin-simple-import-sort');

/** A feature imports only from features in later layers. */
const FEATURE_LAYERS = [
  ['map', 'settings'],
  ['import'],
  ['project-file'],
  ['cell-reading', 'sharing'],
  ['site-search'],
  ['network', 'routes'],
  ['sites'],
  ['link', 'map-options', 'places'],
  ['obstacles'],
  ['coverage'],
  ['parameters'],
  ['connection'],
  ['project'],
  ['app-settings', 'panels'],
];

const featureZones = FEATURE_LAYERS.flatMap((layer, layerIndex) =>
  layer.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [feature, ...FEATURE_LAYERS.slice(layerIndex + 1).flat()],
  }))
);

const importZones = [
  { target: ['./src', './index.tsx'], from: ['./dev', './server', './test'] },
  { target: './server/src', from: ['./src', './dev', './test'] },
  {
    target: './server/src/{coverage,link,pairs,site-search}/**',
    from: './server/src/{http,workers}/**',
  },
  {
    target: './server/src/terrain',
    from: './server/src',
    except: ['terrain', 'concurrency'],
  },
  { target: './protocol/src', from: ['./src', './dev', './server', './test'] },
  { target: './src/core', from: './src', except: ['core'] },
  { target: './src/device', from: './src', except: ['core', 'device'] },
  { target: './src/features', from: './src', except: ['core', 'features'] },
  { target: './src/app', from: './src/device' },
  ...featureZones,
];

const NATIVE_ONLY_MODULES = [
  '@rnmapbox/maps',
  '@react-native-community/netinfo',
  'react-native-mmkv',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-print',
  'expo-sharing',
];

const RESTRICTED_PACKAGES = [
  ...NATIVE_ONLY_MODULES,
  // Its root export adds 2 MB to the bundle.
  { name: 'lucide-react-native', allowTypeImports: true },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'dev/preview/public', 'android', 'ios'] },
  expoConfig,
  prettierConfig,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: importZones },
      ],
    },
  },
  {
    files: ['*.js', '**/metro.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['src/**'],
    ignores: ['src/device/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: RESTRICTED_PACKAGES }],
    },
  },
  {
    files: ['src/features/*/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          // These options replace those above instead of adding to them.
          paths: RESTRICTED_PACKAGES,
          patterns: [
            'react',
            'react-native*',
            'expo*',
            '**/data/*',
            '**/presentation/*',
          ],
        },
      ],
    },
  },
]);
