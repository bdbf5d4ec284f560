const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

const TEST_FILES = ['test/**', '**/__tests__/**'];

/** Each directory, with the directories that it must not import from. */
const FORBIDDEN_IMPORTS = {
  domain: ['mobile', 'functions', 'dev', 'test'],
  functions: ['mobile', 'dev', 'test'],
  mobile: ['functions', 'dev', 'test'],
  dev: ['test'],
  'mobile/app': ['mobile/services', 'mobile/store'],
  'mobile/components': ['mobile/app', 'mobile/services', 'mobile/store'],
  'mobile/hooks': ['mobile/app', 'mobile/components'],
  'mobile/store': ['mobile/app', 'mobile/components', 'mobile/hooks'],
  'mobile/services': ['mobile/app', 'mobile/components', 'mobile/hooks', 'mobile/store'],
};

const APIS_MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  ...['NumberFormat', 'supportedValuesOf', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((api) => ({ ...api, message: 'Hermes lacks this API or implements it only in part.' }));

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'dev/.run',
    'dev/.data',
    'test-results',
    'mobile/android',
    'mobile/ios',
  ]),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@tallybay/**', group: 'external' },
            { pattern: '@/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'import/no-named-as-default': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-empty': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({ target, from })) },
      ],
    },
  },
  {
    files: ['domain/**', 'mobile/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-properties': ['error', ...APIS_MISSING_IN_HERMES] },
  },
  {
    files: ['mobile/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react',
          importNames: ['useDeferredValue', 'useTransition', 'startTransition'],
          message:
            'An interrupted render leaves FlashList with indexes outside its data. Use useDebouncedValue.',
        },
      ],
    },
  },
  {
    files: ['domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'firebase*', 'node:*'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'The domain takes the current time as a parameter.',
        },
      ],
    },
  },
  {
    files: ['functions/**', 'mobile/**'],
    ignores: ['functions/src/core/database.ts', 'mobile/services/firestore.service.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression:matches([callee.name=/^(where|orderBy)$/], [callee.property.name=/^(where|orderBy)$/])',
          message: 'Declare the query in domain/src/queries.ts, where the index test finds it.',
        },
      ],
    },
  },
]);
