const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer of src/ may import only itself and the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'services',
  'stores',
  'repositories',
  'api',
  'platform',
  'i18n',
  'theme',
  'lib',
];

function createLayerConfig(layer, index) {
  const patterns = [
    { regex: '^\\.\\./\\.\\./', message: 'Import other directories of src/ through @/.' },
    { regex: '^(\\.\\./)+(dev|e2e)/', message: 'src/ must build without dev/ and e2e/.' },
  ];
  if (index > 0) {
    patterns.push({
      regex: `^(@|\\.\\.)/(?!navigation/types$|api/schema$)(${LAYERS.slice(0, index).join('|')})/`,
      message: `src/${layer} may import only the layers below it.`,
    });
  }
  if (layer === 'lib') {
    patterns.push({ regex: '^(react|expo|@expo|@react)', message: 'src/lib holds pure rules.' });
  }
  return {
    files: [`src/${layer}/**`],
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores([
    'dist',
    'dist-web',
    'dev/public',
    '**/.expo',
    'android',
    'ios',
    'server',
    'test-results',
    'src/api/schema.ts',
  ]),
  expoConfig,
  {
    rules: {
      // tsc reports the same errors, and these rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['{src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['test/**/*.js'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
  ...LAYERS.map(createLayerConfig),
]);
