const fs = require('node:fs');
const path = require('node:path');

// Each directory under src/, and the others that it may import.
const ALLOWED_IMPORTS = {
  navigation: ['features', 'sync', 'session', 'api', 'ui', 'theme', 'i18n', 'services', 'lib'],
  features: ['sync', 'session', 'api', 'ui', 'theme', 'i18n', 'services', 'lib'],
  sync: ['session', 'api', 'services', 'lib'],
  session: ['api', 'services', 'lib'],
  api: ['services', 'lib'],
  ui: ['theme', 'i18n', 'services', 'lib'],
  theme: ['lib'],
  i18n: ['lib'],
  services: ['lib'],
  lib: [],
};

const NATIVE_ONLY_PACKAGES = [
  '@bugsnag/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@react-native-documents/*',
  '@react-native-ml-kit/*',
  'react-native-calendar-events',
  'react-native-device-info',
  'react-native-fs',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-receive-sharing-intent',
  'react-native-share',
];

const COLOR_PATTERN = '/#[0-9a-f]{3,8}\\b|\\b(rgb|hsl)a?\\(/i';
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', '**/testing/**'];

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...allowedLayers].map(name => `./${name}`),
}));

const features = fs.readdirSync(path.join(__dirname, 'src/features'));
const featureZones = features.map(feature => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`, ...features.map(name => `./${name}/index.ts`)],
  message: 'A feature uses another only through its index.ts.',
}));

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['build', 'server', 'android', 'ios', 'src/api/generated'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      { groups: ['builtin', 'external', 'parent', ['sibling', 'index']], alphabetize: { order: 'asc' } },
    ],
    'no-void': 'off',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    { files: ['*.mjs'], parserOptions: { ecmaVersion: 'latest', sourceType: 'module' } },
    {
      files: ['src/**', 'App.tsx', 'index.js'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import/no-restricted-paths': [
          'error',
          {
            zones: [...layerZones, ...featureZones, { target: ['./src', './App.tsx', './index.js'], from: './dev' }],
          },
        ],
      },
    },
    {
      files: ['src/**', 'App.tsx'],
      excludedFiles: ['src/services/native/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: [{ name: 'lodash', message: 'Import one function, such as lodash/debounce.' }],
            patterns: [{ group: [...NATIVE_ONLY_PACKAGES, '**/services/native'], message: 'Use useServices().' }],
          },
        ],
      },
    },
    {
      files: ['src/**', 'App.tsx'],
      excludedFiles: ['src/theme/**', ...TEST_FILES],
      rules: {
        'no-restricted-syntax': [
          'error',
          { selector: `Literal[value=${COLOR_PATTERN}]`, message: 'Take colours from the theme.' },
          { selector: `TemplateElement[value.raw=${COLOR_PATTERN}]`, message: 'Take colours from the theme.' },
        ],
      },
    },
  ],
};
