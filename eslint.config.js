const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/testing/**'];

const DEV_IMPORT = {
  group: ['**/dev/**'],
  message: 'Release code must not import dev/. Pass the dependency in through Adapters.',
};
const ICON_BARREL_IMPORT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'The package root adds 2 MB. Import lucide-react-native/icons/<name>.',
};
const MODAL_IMPORT = {
  regex: '^react-native-modal$',
  message: 'Use the Sheet component.',
};
const HTTP_CLIENT_IMPORT = {
  regex: '^axios$|/api/client$',
  message: 'Components and screens reach the server through src/hooks.',
};
const ENDPOINT_IMPORT = {
  regex: '^@/api$',
  importNamePattern: '^(api$|use)',
  message: HTTP_CLIENT_IMPORT.message,
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'android/',
    'coverage/',
    'ios/',
    'playwright-report/',
    'server/',
    'src/api/generated/',
    'test-results/',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.config.{js,cjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['jest.setup.js'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
  restrictImports(['index.tsx', 'src/**'], [DEV_IMPORT, ICON_BARREL_IMPORT, MODAL_IMPORT]),
  restrictImports(
    ['src/components/**', 'src/screens/**'],
    [DEV_IMPORT, ICON_BARREL_IMPORT, MODAL_IMPORT, HTTP_CLIENT_IMPORT, ENDPOINT_IMPORT],
  ),
  restrictImports(
    ['src/components/ui/Sheet.tsx'],
    [DEV_IMPORT, ICON_BARREL_IMPORT, HTTP_CLIENT_IMPORT, ENDPOINT_IMPORT],
  ),
  {
    files: ['src/**'],
    ignores: ['src/constants/theme.ts', ...TEST_FILES],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^#([0-9a-f]{6}|[0-9a-f]{8})$/i]',
          message: 'Colors belong in src/constants/theme.ts.',
        },
      ],
    },
  },
]);
