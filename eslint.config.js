const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { importZones } = require('./eslint.import-zones');

const TEST_FILES = ['**/__tests__/**', 'test/**'];
const COLOR_PATTERN = '/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\\(.*|white|black)$/i';

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'apps/mobile/{ios,android}/',
    'screenshots/',
    '**/test-results/',
  ]),
  expoConfig,
  {
    settings: {
      'import/resolver': {
        typescript: {
          project: ['apps/mobile/tsconfig.json', 'dev/tsconfig.json', 'test/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
    },
    rules: {
      'max-lines': ['error', 300],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [
            { pattern: '{@,@test}/**', group: 'internal' },
            { pattern: '@cytally/**', group: 'external' },
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
        },
      ],
      // The compiler checks these, and the rules parse every imported package to repeat that.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['{apps,packages,functions}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }] },
  },
  {
    files: ['apps/mobile/{app,src}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'apps/mobile/src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${COLOR_PATTERN}]`, message: 'Use a color from the theme.' },
      ],
    },
  },
  {
    files: TEST_FILES,
    rules: { 'import/no-unresolved': ['error', { ignore: ['^@/', '^@test/'] }] },
  },
]);
