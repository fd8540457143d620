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
    files: ['**/*.config.{js,cjs}', 'test/phone/**'],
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
  restrictImports(
    ['server/src/workflows/**/*.ts'],
    [...entryLayers, 'adapters'],
    ['express', 'pg'],
  ),
  restrictImports(
    ['server/src/{queries,ports}/**/*.ts'],
    [...entryLayers, 'adapters', 'workflows'],
  ),
);
