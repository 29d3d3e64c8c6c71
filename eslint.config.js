const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/testing/**'];

/** A directory imports only from its own layer and from the layers after it. */
const LAYERS = [
  ['app', 'src/root'],
  ['src/features'],
  ['src/api', 'src/components'],
  ['src/stores', 'src/services', 'src/i18n'],
  ['src/lib', 'src/theme'],
];

const featureNames = readdirSync('src/features', { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map((entry) => entry.name);

const importZones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1).flat(),
    // The generated API types contain no code, so every layer may use them.
    except: ['schema.ts'],
    message: 'Imports point from app to features to api and components to stores, services and i18n to lib and theme.',
  })),
  ...featureNames.map((name) => ({
    target: `src/features/${name}`,
    from: 'src/features',
    except: [name],
    message: 'Features do not import each other; move the shared code to a lower layer.',
  })),
  { target: LAYERS.flat(), from: 'src/device', message: 'Only index.tsx imports src/device; call useServices().' },
  { target: 'src/device', from: LAYERS.slice(0, 3).flat(), message: 'An adapter does not depend on the app.' },
  {
    target: ['index.tsx', 'app', 'src'],
    from: ['dev', 'e2e', 'scripts', 'src/testing'],
    message: 'Production code does not import development or test code.',
  },
];

module.exports = defineConfig([
  globalIgnores(['build', 'server', 'ios', 'android', '**/.expo', '**/expo-env.d.ts', 'src/api/schema.ts']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-deprecated': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/no-unnecessary-type-assertion': 'error',
      '@typescript-eslint/only-throw-error': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      // TypeScript checks these, and the plugin would parse every dependency to repeat the check.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.tsx', 'app/**', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
    },
  },
  {
    // Playwright reads a fixture's dependencies from its destructuring pattern, which may be empty.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off' },
  },
]);
