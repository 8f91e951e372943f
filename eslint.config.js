const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'e2e'];

/** Each layer may import only from itself and the layers after it. */
const LAYERS = [
  ['navigation', 'screens'],
  ['components'],
  ['hooks'],
  ['contexts', 'state', 'adapters', 'modules'],
  ['lib', 'domain'],
];

const layerZones = LAYERS.map((directories, index) => ({
  target: directories,
  from: [...LAYERS.slice(0, index).flat(), ...DEVELOPMENT_DIRECTORIES],
  // The API's types, under adapters/, are the vocabulary of every layer.
  except: ['./api/generated/types.gen.ts'],
}));

module.exports = defineConfig([
  globalIgnores(['adapters/api/generated', 'server', 'android', 'ios', '**/dist', '**/public']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: 'tsconfig.json' } },
      // The entry points under dev/ have a package.json, but use the root's packages.
      'import/external-module-folders': [`${__dirname}/node_modules`],
    },
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['index.ts', 'App.tsx'], from: DEVELOPMENT_DIRECTORIES },
          ],
        },
      ],
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // tsc checks these, and they are the slowest rules because they parse every dependency.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{components,screens,navigation,hooks}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Take colours from lib/theme.',
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
