const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** Each layer may import only the layers after it. */
const LAYERS = [['screens'], ['components'], ['hooks'], ['services'], ['database', 'platform'], ['domain']];
const toSourcePath = (directory) => `./src/${directory}`;
const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map(toSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(toSourcePath),
}));

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    '.cache',
    'android',
    'ios',
    'src/services/api/schema.d.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended.map(({ plugins: _plugins, ...config }) => config)],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'no-empty': 'error',
      // TypeScript reports these, and the plugin's own checks parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './src', from: ['./dev', './test', './bench'] }] },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'ObjectExpression > Property[key.name=/^((margin|padding|border)(Left|Right)|left$|right$)/]',
          message: 'Use the start and end properties, which mirror in right-to-left layouts.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*', '@nozbe/*'] }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
