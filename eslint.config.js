import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescript from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', '**/test/**'];
const serverInfrastructure = [
  'database',
  'files',
  'http',
  'jobs',
  'mail',
  'monitoring',
  'notifications',
  'region',
  'sync',
];
const appInfrastructure = ['api', 'database', 'device', 'services', 'session', 'sync', 'ui'];

const devOnlyImports = {
  group: ['@care/dev-*', '**/test/**'],
  message: 'Only tests import dev/ or test/.',
};
const nodeImports = { group: ['node:*', '@care/server/*'], message: 'This code runs on Hermes.' };

export default defineConfig(
  globalIgnores(['**/.expo/', '**/dist/', '**/android/', '**/ios/', '**/expo-env.d.ts']),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'], 'import/cache': { lifetime: Infinity } },
    rules: {
      // The rule would otherwise compute the strongly connected components again for each file.
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling']],
          'newlines-between': 'always',
        },
      ],
      // TypeScript and the test runs check these, without parsing every dependency again.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...testFiles, 'vitest.config.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      ...Object.assign({}, ...typescript.configs.recommendedTypeChecked.map(({ rules }) => rules)),
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['{apps,packages}/*/src/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-imports': ['error', { patterns: [devOnlyImports] }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: serverInfrastructure.map((name) => `apps/server/src/${name}`),
              from: ['apps/server/src/features', 'apps/server/src/context.ts'],
            },
            {
              target: appInfrastructure.map((name) => `apps/mobile/src/${name}`),
              from: 'apps/mobile/src/features',
            },
            { target: 'apps/mobile/src/!(device)/**', from: 'apps/mobile/src/device' },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Program > VariableDeclaration[kind="let"]',
          message: 'No module-level mutable state.',
        },
        { selector: 'ExportAllDeclaration', message: 'No barrel files.' },
      ],
    },
  },
  {
    // These APIs pass the type check, Jest and Chromium, but Hermes does not have them.
    files: ['apps/mobile/src/**', 'packages/domain/src/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-imports': ['error', { patterns: [devOnlyImports, nodeImports] }],
      'no-restricted-globals': [
        'error',
        'Temporal',
        'crypto',
        'window',
        'document',
        'localStorage',
        'Buffer',
        '__DEV__',
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted' },
        { object: 'Array', property: 'fromAsync' },
        { object: 'RegExp', property: 'escape' },
        { object: 'Intl', allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'] },
      ],
    },
  },
  {
    // Only Metro inlines environment variables.
    files: ['{apps,dev}/server/**', 'bench/**', ...testFiles],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: { __dirname: 'readonly', jest: 'readonly', afterEach: 'readonly' },
    },
  },
);
