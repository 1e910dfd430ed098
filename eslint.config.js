const expoConfig = require('eslint-config-expo/flat');
const boundaries = require('eslint-plugin-boundaries');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/__tests__/**', 'tests/**', 'e2e/**'];

// Each layer may import itself and the layers after it.
const LAYERS = ['app', 'feature', 'feature-service', 'shared', 'i18n', 'services', 'domain'];

const layerPolicies = LAYERS.map((type, index) => ({
  from: { element: { type } },
  allow: { to: { element: { type: LAYERS.slice(type === 'feature' ? index + 1 : index) } } },
}));

const ownFeaturePolicy = {
  from: { element: { type: 'feature-service' } },
  allow: {
    to: { element: { type: 'feature', captured: { name: '{{ from.element.captured.name }}' } } },
  },
};

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_HERMES_APIS = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
];

module.exports = defineConfig([
  globalIgnores(['dist', 'android', 'ios', '**/.expo']),
  expoConfig,
  {
    rules: {
      'max-lines': ['error', 250],
      'no-nested-ternary': 'error',
      // These misreport i18next and papaparse, which document their default export.
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['src/i18n/locales/*'], rules: { 'max-lines': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.tsx', 'app/**', 'src/**'],
    ignores: TEST_FILES,
    plugins: { boundaries },
    settings: {
      'boundaries/elements': [
        { type: 'app', pattern: 'app' },
        { type: 'feature-service', pattern: 'src/features/*/services', capture: ['name'] },
        { type: 'feature', pattern: 'src/features/*', capture: ['name'] },
        ...['shared', 'i18n', 'services', 'domain'].map((type) => ({
          type,
          pattern: `src/${type}`,
        })),
      ],
    },
    rules: {
      'boundaries/dependencies': [
        'error',
        { default: 'disallow', policies: [...layerPolicies, ownFeaturePolicy] },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: ['date-fns', '@expo/vector-icons'],
          patterns: ['@dev/*', '@tests/*', '**/dev/**', '**/tests/**'],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_APIS.map((api) => ({ ...api, message: HERMES_MESSAGE })),
      ],
    },
  },
]);
