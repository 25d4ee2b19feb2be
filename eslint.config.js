const js = require('@eslint/js');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

const NATIVE_ONLY_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@lodev09/react-native-true-sheet',
  '@notifee/react-native',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/*',
  '@sayem314/react-native-keep-awake',
  'react-native-bootsplash',
  'react-native-date-picker',
  'react-native-haptic-feedback',
  'react-native-localize',
  'react-native-share',
  'react-native-video',
];

/** Forbids imports of the given sibling directories and libraries, and of dev/, in `files`. */
function restrictImports(files, directories, libraries) {
  const patterns = [
    {
      regex: `^(\\.\\./)+(src/)?(${['dev', ...directories].join('|')})/`,
      message: 'Imports go one way: screens → components, hooks, store → services → features.',
    },
    ...libraries.map(library => ({
      group: [library],
      message: 'This layer may not use this library; go through a service.',
    })),
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const INTERFACE_LAYERS = ['app', 'navigation', 'screens', 'components', 'hooks', 'store'];
const SERVICE_IMPLEMENTATIONS = ['services/native', 'services/firebase'];
const SERVICE_LIBRARIES = [...NATIVE_ONLY_LIBRARIES, 'firebase/*'];

const MISSING_IN_HERMES = 'Hermes does not implement this.';

module.exports = typescript.config(
  { ignores: ['android', 'ios', 'build', '.cache', 'functions/lib', 'vendor'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      eqeqeq: 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...['TextDecoder', 'crypto', 'structuredClone', 'Buffer'].map(name => ({
          name,
          message: MISSING_IN_HERMES,
        })),
        ...['window', 'document', 'localStorage', 'navigator'].map(name => ({
          name,
          message: 'Browser code belongs in dev/.',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(property => ({
          object: 'Intl',
          property,
          message: MISSING_IN_HERMES,
        })),
        { property: 'toSorted', message: MISSING_IN_HERMES },
        { property: 'groupBy', message: MISSING_IN_HERMES },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*)$/]',
          message: 'Colour literals belong in src/theme/.',
        },
      ],
    },
  },
  restrictImports(['index.js', 'content/**'], [], []),
  restrictImports(['functions/src/**'], [...INTERFACE_LAYERS, 'services'], []),
  restrictImports(['src/**'], SERVICE_IMPLEMENTATIONS, SERVICE_LIBRARIES),
  restrictImports(['src/screens/**'], ['app', ...SERVICE_IMPLEMENTATIONS], SERVICE_LIBRARIES),
  restrictImports(
    ['src/{components,hooks,store,theme,i18n}/**'],
    ['app', 'navigation', 'screens', ...SERVICE_IMPLEMENTATIONS],
    SERVICE_LIBRARIES,
  ),
  restrictImports(['src/services/**'], INTERFACE_LAYERS, NATIVE_ONLY_LIBRARIES),
  restrictImports(['src/services/native/**'], INTERFACE_LAYERS, []),
  restrictImports(
    ['src/features/**'],
    [...INTERFACE_LAYERS, 'services', 'theme', 'i18n'],
    [...SERVICE_LIBRARIES, 'react', 'react-native'],
  ),
);
