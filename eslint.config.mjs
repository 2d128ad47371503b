import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const PACKAGE_NAMES = ['domain', 'mobile', 'portal', 'server', 'dev'];

/** Production code in `packageName` imports no other package than `domain`, and no test code. */
function restrictImports(packageName) {
  const forbiddenNames = PACKAGE_NAMES.filter((name) => name !== packageName && name !== 'domain').join('|');
  const patterns = [
    {
      regex: `^(@veilogg/|(\\.\\./)+)(${forbiddenNames})(/|$)|/test/`,
      message: `${packageName} may import only its own source and @veilogg/domain.`,
    },
  ];
  if (packageName === 'domain') patterns.push({ regex: '^[^.]', message: 'domain has no dependencies.' });
  return {
    files: [`${packageName}/src/**`, `${packageName}/index.ts`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/generated/', 'dev/output/', 'e2e/test-results/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...typescriptConfigs.strict.at(-1).rules,
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      // The type checker reports these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['server/**', 'e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  // Playwright requires an object pattern as the first parameter of a fixture, also an empty one.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  ...['domain', 'mobile', 'portal', 'server'].map(restrictImports),
]);
