import js from '@eslint/js'
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript'
import i18next from 'eslint-plugin-i18next'
import { importX } from 'eslint-plugin-import-x'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig } from 'eslint/config'
import globals from 'globals'
import ts from 'typescript-eslint'

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**']

const mayNotImport = (files, group, message, paths = []) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }], paths }] },
})

const inText = (pattern, message) => [
  { selector: `Literal[value=${pattern}]`, message },
  { selector: `TemplateElement[value.raw=${pattern}]`, message },
]

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', 'data*', 'drizzle', '**/*.d.ts'] },
  js.configs.recommended,
  ts.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: 'mobile/tsconfig.json' }),
      ],
    },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['mobile/*.js', 'mobile/**/*.test.tsx', 'mobile/testing/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },

  mayNotImport(
    ['src/db/**'],
    ['**/books/*', '**/features/**', '**/http/*'],
    'The database layer knows nothing above it.',
  ),
  mayNotImport(
    ['src/books/**'],
    ['**/features/**', '**/http/*'],
    'Features use the books, never the reverse.',
  ),
  mayNotImport(['src/http/**'], ['**/features/**'], 'Only app.ts and cli.ts know the features.'),
  mayNotImport(
    ['packages/core/**'],
    ['@textile/*', 'node:*', 'react*', '../../*'],
    'Core is pure, and runs on phone and server.',
  ),
  mayNotImport(
    ['packages/client/**'],
    ['node:*', 'react*', 'expo*', '../../*'],
    'The client knows neither React nor the device.',
  ),
  mayNotImport(
    ['mobile/{app,features}/**'],
    ['**/src/**', 'expo-print', 'expo-sharing', 'expo-secure-store', 'expo-file-system'],
    'The server is reached through the client, and the device through lib/.',
    [
      {
        name: 'react-native',
        importNames: ['Alert', 'Text', 'TextInput'],
        message: 'Use the controls in components/ui: they work on both phone and web.',
      },
    ],
  ),
  mayNotImport(
    ['mobile/{components,lib}/**'],
    ['**/src/**', '@/features/**'],
    'Features use shared parts, never the reverse.',
  ),

  {
    files: ['mobile/{app,features,components,lib}/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { i18next, 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'label',
              'title',
              'subtitle',
              'hint',
              'placeholder',
              'message',
              'empty',
              'aria-label',
            ],
          },
          'object-properties': { include: ['label', 'title', 'subtitle', 'hint', 'message'] },
          callees: { include: ['notify'] },
        },
      ],
      'no-restricted-syntax': [
        'error',
        ...inText('/#[0-9a-fA-F]{6}\\b|rgba?\\(/', 'Take colours from theme/tokens.ts.'),
        {
          selector:
            'JSXAttribute[name.name="className"] Literal[value=/(^| )(leading-|tabular-nums)/]',
          message: 'This class is wrong on a phone: use `style`.',
        },
      ],
    },
  },
)
