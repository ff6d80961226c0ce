const fs = require('node:fs');
const path = require('node:path');

const TEST_FILES = ['**/__tests__/**', 'src/**/testing/**'];

const FEATURE_NAMES = fs
  .readdirSync(path.join(__dirname, 'src/features'), { withFileTypes: true })
  .filter(entry => entry.isDirectory())
  .map(entry => entry.name);

/** For each directory of src/, the directories that it must not import. */
const FORBIDDEN_LAYERS = {
  features: ['app'],
  data: ['app', 'features'],
  domain: ['app', 'features', 'data', 'services', 'shared', 'i18n'],
  services: ['app', 'features', 'data'],
  content: ['app', 'features', 'data'],
  shared: ['app', 'features'],
  i18n: ['app', 'features'],
};

const IMPORT_ZONES = [
  ...Object.entries(FORBIDDEN_LAYERS).map(([layer, forbiddenLayers]) => ({
    target: `src/${layer}`,
    from: forbiddenLayers.map(name => `src/${name}`),
    message: 'Imports run one way: app → features → data → domain.',
  })),
  ...FEATURE_NAMES.map(name => ({
    target: `src/features/${name}`,
    from: 'src/features',
    except: [name, ...FEATURE_NAMES.map(other => `${other}/index.ts`)],
    message: 'Import another feature through its index.ts.',
  })),
  {
    target: ['src', 'index.js'],
    from: ['dev', 'e2e', 'scripts'],
    message: 'The phone app must build without development code.',
  },
];

const DATE_FNS_ROOT_IMPORTS = ['date-fns', 'date-fns/locale'].map(name => ({
  name,
  message: 'Metro does not tree-shake. Import by subpath: date-fns/addDays.',
}));

const DOM_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'localStorage',
  'sessionStorage',
  'indexedDB',
].map(name => ({ name, message: 'The phone has no DOM.' }));

const HERMES_MESSAGE = 'Hermes lacks this built-in.';

const MISSING_HERMES_GLOBALS = ['crypto'].map(name => ({
  name,
  message: HERMES_MESSAGE,
}));

const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map(property => ({ object: 'Intl', property })),
].map(restriction => ({ ...restriction, message: HERMES_MESSAGE }));

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'coverage/', 'vendor/'],
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js'] } },
  },
  rules: {
    'no-restricted-imports': ['error', { paths: DATE_FNS_ROOT_IMPORTS }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['dev/**', 'e2e/**', 'scripts/**'],
      env: { browser: true, node: true },
    },
    {
      files: ['dev/testing/**', 'src/**/testing/**'],
      env: { jest: true },
    },
    {
      files: ['src/**', 'index.js'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-restricted-paths': [
          'error',
          { basePath: __dirname, zones: IMPORT_ZONES },
        ],
        'no-restricted-globals': [
          'error',
          ...DOM_GLOBALS,
          ...MISSING_HERMES_GLOBALS,
        ],
        'no-restricted-properties': ['error', ...MISSING_HERMES_PROPERTIES],
      },
    },
    {
      files: ['src/domain/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: DATE_FNS_ROOT_IMPORTS,
            patterns: [
              {
                group: ['react', 'react-*', '@react-*', '@tanstack', 'zustand'],
                message: 'Domain rules are plain functions without React.',
              },
            ],
          },
        ],
      },
    },
  ],
};
