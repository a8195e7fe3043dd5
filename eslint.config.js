const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const importSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

/** Each layer may import those after it. */
const layers = ['app', 'components', 'hooks', 'context', 'store', 'lib', 'domain'];
const tooling = ['dev', 'test', 'bench'];
const tests = ['**/*.test.{ts,tsx}', 'test/**'];

const folders = (names) => `^@/(${names.join('|')})(/|$)`;
const above = (layer) => folders([...layers.slice(0, layers.indexOf(layer)), 'server', ...tooling]);

const forbidImports = (files, ...patterns) => ({
  files: [files],
  ignores: tests,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [
          { regex: '^\\.\\./\\.\\./', message: 'Import from another top-level folder with @/.' },
          ...patterns.map((regex) => ({
            regex,
            message: 'Imports point one way: see docs/architecture.md.',
          })),
        ],
      },
    ],
  },
});

const climbsOut = `^\\.\\./(${[...layers, 'server', ...tooling].join('|')})/`;
const colour = '/#[0-9a-f]{6}\\b|^#[0-9a-f]{3,8}$|\\b(rgb|hsl)a?\\(/i';
const colourMessage = 'Colours are defined once, in constants/colors.ts.';

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.*/', 'test-results', 'playwright-report']),
  expo,
  {
    plugins: { 'import-sort': importSort },
    rules: {
      'import-sort/imports': 'error',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // The compiler checks these, and far quicker.
      ...Object.fromEntries(
        [
          'default',
          'export',
          'named',
          'namespace',
          'no-named-as-default',
          'no-named-as-default-member',
          'no-unresolved',
        ].map((rule) => [`import/${rule}`, 'off']),
      ),
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: { '@typescript-eslint/no-non-null-assertion': 'error' },
  },

  ...layers.map((layer) => forbidImports(`${layer}/**`, above(layer), climbsOut)),
  forbidImports('index.tsx', above('app'), '^\\./'),
  forbidImports('components/ui/**', above('components'), '^@/components/', '^\\.\\./'),
  forbidImports('components/workbench/**', above('components'), '^@/components/(?!ui/|workbench/)'),
  forbidImports('domain/**', above('domain'), climbsOut, '^(react|expo|zustand|axios|node:)'),
  forbidImports('server/**', folders([...layers.slice(0, -1), ...tooling]), climbsOut),
  forbidImports('{constants,locales}/**', '^(?!\\./)'),

  {
    ignores: ['constants/colors.ts', 'eslint.config.js'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${colour}]`, message: colourMessage },
        { selector: `TemplateElement[value.raw=${colour}]`, message: colourMessage },
      ],
    },
  },
  {
    files: ['{app,components}/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['.*[lL]abel', '.*[tT]itle', 'text', 'placeholder', 'note', 'detail', 'error', 'alt'],
          },
          callees: { exclude: ['.*'] },
        },
      ],
    },
  },
);
