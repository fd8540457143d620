import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const testFiles = ['test/**', '**/*.test.{ts,tsx}'];

/** Forbids `files` to import from `directories`, dev/ or test/, and to import `packages`. */
function restrictImports(files, directories, packages = []) {
  const forbidden = [...directories, 'dev', 'test'].join('|');
  const patterns = [
    { regex: `^(\\.\\./)+(${forbidden})/`, message: 'See "Layers" in docs/architecture.md.' },
  ];
  return {
    files,
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns, paths: packages }] },
  };
}

const entryLayers = ['http', 'socket', 'jobs'];

/** A group may import only the groups after it. */
const workflowGroups = [
  'search',
  'people',
  'listings',
  'bookings',
  'chat',
  'accounts',
  'alerts',
  'media',
  'places',
  'operations',
];

const WILDCARD_COLUMNS = String.raw`/(SELECT|RETURNING)\s+\*|\w\.\*|,\s+\*/`;

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '.data/', 'test-results/', '**/expo-env.d.ts']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.config.{js,cjs}', 'mobile/*.js', 'test/phone/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['mobile/src/**', 'dev/app/**/*.tsx'],
    ignores: ['**/*.css'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  restrictImports(['contract/**/*.ts'], ['server', 'mobile']),
  restrictImports(['mobile/**/*.{ts,tsx}'], ['server']),
  restrictImports(['server/**/*.ts'], ['mobile']),
  restrictImports(['server/src/{http,socket,jobs}/**/*.ts'], ['queries', 'adapters'], ['pg']),
  workflowGroups.map((group, index) =>
    restrictImports(
      [`server/src/workflows/${group}/**/*.ts`],
      [...entryLayers, 'adapters', ...workflowGroups.slice(0, index)],
      ['express', 'pg'],
    ),
  ),
  restrictImports(
    ['server/src/{database,place-names,queries,ports}/**/*.ts'],
    [...entryLayers, 'adapters', 'workflows'],
  ),
  {
    files: ['server/src/queries/**/*.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${WILDCARD_COLUMNS}], TemplateElement[value.raw=${WILDCARD_COLUMNS}]`,
          message: 'Name the columns: a prepared statement with * fails once a column is added.',
        },
      ],
    },
  },
);
