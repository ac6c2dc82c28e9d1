import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const RELEASE_CODE = ['./src', './functions', './App.js', './index.js'];

/** Each layer may import only from the layers after it. */
const APP_LAYERS = [
  './src/screens',
  './src/components',
  './src/hooks',
  './src/store',
  './src/services',
  './src/utils',
  './src/constants',
];

const importZones = [
  ...APP_LAYERS.slice(1).map((target, index) => ({ target, from: APP_LAYERS.slice(0, index + 1) })),
  { target: RELEASE_CODE, from: ['./dev', './test', './bench'] },
  { target: './functions', from: './src' },
  { target: './test/simulation/model', from: './functions' },
  { target: ['./src', './functions/domain'], from: './functions', except: ['./domain'] },
];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const apisMissingInHermes = [
  ...['toSorted', 'formatToParts'].map((property) => ({ property })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...['supportedValuesOf', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((api) => ({ ...api, message: HERMES_MESSAGE }));

const barrelImports = ['date-fns', '@expo/vector-icons'].map((name) => ({
  name,
  message: 'Import a subpath: Metro bundles the whole package otherwise.',
}));

function restrictImports(regex, message) {
  return { 'no-restricted-imports': ['error', { paths: barrelImports, patterns: [{ regex, message }] }] };
}

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', '.dev-data', 'screenshots', 'test-results', 'playwright-report']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    // Parsing dependencies for their exports dominates lint time and fails on React Native's Flow syntax.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/named': 'error',
      'import/namespace': 'off',
      'import/default': 'error',
      'no-nested-ternary': 'error',
      curly: ['error', 'multi-line'],
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'max-lines': ['error', 300],
    },
  },
  { files: ['{functions,dev,test,bench,scripts}/**', '*.config.*'], languageOptions: { globals: globals.node } },
  { files: ['**/*.test.js', 'test/{phone,server,rules,support}/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['src/**', 'functions/domain/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'no-restricted-properties': ['error', ...apisMissingInHermes],
      'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**'],
    rules: restrictImports('^firebase/', 'Only src/services may import Firebase.'),
  },
  {
    files: ['src/**'],
    ignores: ['src/constants/palette.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]', message: 'Use src/constants/palette.js.' },
      ],
    },
  },
  {
    files: ['functions/domain/**'],
    ignores: ['**/*.test.js'],
    rules: {
      ...restrictImports('^(react|firebase|expo|node:)', 'The domain must stay free of platform dependencies.'),
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'The domain receives `now` as a parameter.',
        },
      ],
    },
  },
]);
