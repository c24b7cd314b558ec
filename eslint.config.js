const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

// A layer imports only from the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'providers', 'stores', 'services', 'domain'];

const SOURCE_FILES = ['index.ts', '{src,dev,modules,functions/src,scripts,bench}/**/*.{ts,tsx}'];

const APP_IMPORT_RESTRICTIONS = [
  { regex: '^@(dev|test)/', message: 'The app receives stand-ins through AppServices.' },
  { regex: '^@functions/', allowTypeImports: true, message: 'Import only types from functions.' },
  { regex: '^\\.\\./', message: 'Use a path alias outside the current directory.' },
  { regex: '^(lodash|@expo/vector-icons)$', message: 'Import the single module instead.' },
];

const DOMAIN_IMPORT_RESTRICTION = {
  regex: '^(@?react|@?expo|@?firebase|zustand)',
  message: 'The domain layer is pure TypeScript.',
};

function createLayerConfig(layer, layerIndex) {
  const higherLayers = ['bootstrap', ...LAYERS.slice(0, layerIndex)];
  const patterns = [
    ...APP_IMPORT_RESTRICTIONS,
    { regex: `^@/(${higherLayers.join('|')})/`, message: `${layer} imports only lower layers.` },
    ...(layer === 'domain' ? [DOMAIN_IMPORT_RESTRICTION] : []),
  ];
  return {
    files: [`src/${layer}/**/*.{ts,tsx}`],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['build', 'android', 'ios', 'functions/lib', '**/.expo']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,assets,dev,functions,modules,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}', '{test,scripts,bench,functions}/**/*.ts'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
    rules: { 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: SOURCE_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: './tsconfig.json' },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: APP_IMPORT_RESTRICTIONS }],
    },
  },
  {
    // This rule walks the whole import graph for each file, so it covers only what ships.
    files: ['{src,modules,functions/src}/**/*.{ts,tsx}'],
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  LAYERS.map(createLayerConfig),
]);
