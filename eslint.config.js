const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const NOT_SOURCE = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**', 'conformance/**', 'simulation/**', 'bench/**'];

const UI = { regex: '^(react|expo|@expo|@react-|@shopify|zustand)', message: 'This layer also runs under Node.' };
const NODE = { regex: '^node:|^better-sqlite3$|^@route-sales/sql/node$', message: 'This layer also runs on a phone.' };
const SERVER = { regex: '(^|/)server/', message: 'The phone reaches the server only over HTTP.' };
const upward = (folders) => ({
  regex: `^[@.].*/(${folders})(/|$)`,
  message: 'Imports point one way: screens → hooks → data → core ← server.',
});

function layer(files, ...patterns) {
  return { files, ignores: NOT_SOURCE, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  { ignores: ['dist', 'android', 'ios', '.expo', 'test-results', 'playwright-report', '**/.work'] },
  expo,
  {
    rules: {
      // tsc checks these, and faster.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: NOT_SOURCE,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  layer(['packages/core/**/*.ts'], UI, NODE, SERVER, { regex: '^@/|^kysely|^@route-sales/', message: 'Core is pure.' }),
  layer(['server/**/*.ts'], UI, { regex: '^@/', message: 'The server shares only the packages with the phone.' }),
  layer(['src/**/*.{ts,tsx}'], NODE, SERVER),
  layer(['src/components/**/*.{ts,tsx}', 'src/services/**/*.{ts,tsx}'], NODE, SERVER, upward('features')),
  layer(['src/features/*/data/**/*.ts'], UI, NODE, SERVER, upward('screens|components|hooks|store|navigation')),
  layer(['src/features/*/hooks/**/*.{ts,tsx}'], NODE, SERVER, upward('screens')),
  layer(['src/features/*/{screens,components}/**/*.{ts,tsx}'], NODE, SERVER, {
    ...upward('data|database'),
    allowTypeImports: true,
  }),
  {
    files: ['src/**/*.tsx'],
    ignores: NOT_SOURCE,
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Take colours from the palette.' },
      ],
    },
  },
]);
