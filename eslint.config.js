const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**', 'tests/**', 'server/tests/**'];

/** App directories, outermost first. A layer may import only from itself and the layers after it. */
const APP_LAYERS = [
  ['app'],
  ['components'],
  ['shared'],
  ['hooks'],
  ['services', 'store'],
  ['helpers', 'constants', 'locales'],
];
const NON_APP_DIRECTORIES = ['dev', 'server', 'e2e', 'tests', 'benchmarks'];

function createImportZone(targetDirectories, forbiddenDirectories) {
  return {
    target: targetDirectories.map((directory) => `./${directory}`),
    from: forbiddenDirectories.map((directory) => `./${directory}`),
    // Every layer may use the API's types. The path is relative to `services`.
    except: ['./api/generated.ts'],
  };
}

const importZones = [
  createImportZone(['index.ts'], NON_APP_DIRECTORIES),
  createImportZone(['server/src'], ['dev', 'server/tests', ...APP_LAYERS.flat()]),
  ...APP_LAYERS.map((layer, index) =>
    createImportZone(layer, [...NON_APP_DIRECTORIES, ...APP_LAYERS.slice(0, index).flat()]),
  ),
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/', 'services/api/generated.ts']),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    // TypeScript checks these, and the rules parse every imported package to do so.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    // The return type of an API hook is inferred from the generated client.
    files: ['hooks/apis/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
  {
    files: ['server/src/**/*.ts'],
    languageOptions: { parser: typescriptEslint.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  {
    files: ['server/**', 'dev/**', 'e2e/**', 'benchmarks/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    // Playwright fixtures receive a callback named `use`.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
