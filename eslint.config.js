const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.{test,check}.{ts,tsx}', 'e2e/**', 'dev/testing/**'];

/** The directories that each directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['features', 'components', 'services', 'core'],
  features: ['components', 'services', 'core'],
  components: ['core'],
  services: ['core'],
  core: [],
  pipeline: ['core'],
  server: ['core'],
};
const LAYERS = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'bench', 'e2e'];

const importZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./${layer}`,
  from: LAYERS.filter((other) => other !== layer && !allowedLayers.includes(other)).map(
    (other) => `./${other}`,
  ),
  message: `${layer}/ may import only: ${[layer, ...allowedLayers].join(', ')}.`,
}));

function restrictImports(regex, message) {
  return { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] };
}

module.exports = defineConfig([
  globalIgnores(['android/', 'ios/', 'build/', '**/.expo/']),
  expoConfig,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      // The compiler checks these, and each one parses every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal', position: 'after' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...importZones, { target: './index.ts', from: './dev' }] },
      ],
    },
  },
  {
    files: ['app/**', 'features/**'],
    ignores: TEST_FILES,
    rules: restrictImports('^@/services/.*(/expo-|device-services)', 'Get the implementation from Services.'),
  },
  {
    files: ['pipeline/**', 'server/**'],
    rules: restrictImports(
      '^(react|expo)(-|$)|^@/core/(theme/theme-provider|.*/use-)',
      'Node code imports only React-free modules.',
    ),
  },
]);
