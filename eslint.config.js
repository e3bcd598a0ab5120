const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const APP_SOURCE = 'apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];

// A layer may import only the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'data', 'lib'];

const SOURCE_IMPORT_RESTRICTIONS = [
  { regex: '(^|/)dev/', message: 'Nothing in dev/ ships.' },
  {
    regex: '^lucide-react-native$',
    allowTypeImports: true,
    message: 'Import one icon: lucide-react-native/icons/NAME.',
  },
  { regex: '^lodash$', message: 'Import one function: lodash/NAME.' },
];

const ADAPTER_RESTRICTION = { regex: 'platform/expo', message: 'Only index.tsx imports the Expo adapters.' };
const PARENT_RESTRICTION = { regex: '^\\.\\./\\.\\./', message: 'Import from another feature or layer through @/.' };
const REACT_RESTRICTION = { regex: '^(react|react-native|expo-router)$', message: 'This layer does not use React.' };
const DATA_RESTRICTION = { regex: '^@/data/', allowTypeImports: true, message: 'Components reach data through hooks.' };

const EXTRA_LAYER_RESTRICTIONS = {
  app: [DATA_RESTRICTION],
  components: [DATA_RESTRICTION],
  hooks: [],
  data: [REACT_RESTRICTION],
  lib: [REACT_RESTRICTION],
};

/**
 * @param {string[]} files
 * @param {object[]} patterns
 * @returns {import('eslint').Linter.Config}
 */
function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [...SOURCE_IMPORT_RESTRICTIONS, ...patterns] }] },
  };
}

const layerConfigs = LAYERS.map((layer, index) =>
  restrictImports(
    [`${APP_SOURCE}/${layer}/**/*.{ts,tsx}`],
    [
      ADAPTER_RESTRICTION,
      PARENT_RESTRICTION,
      ...EXTRA_LAYER_RESTRICTIONS[layer],
      ...LAYERS.slice(0, index).map((upperLayer) => ({
        regex: `^@/${upperLayer}/`,
        message: `Imports run one way: ${LAYERS.join(' → ')}.`,
      })),
    ],
  ),
);

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/migrations/', '**/expo-env.d.ts', 'apps/mobile/{android,ios}/']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'no-nested-ternary': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@/**', group: 'internal' },
            { pattern: '@{setlight,test}/**', group: 'external' },
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
      // The type checker and the bundler resolve imports; these rules would parse every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: [`${APP_SOURCE}/**/*.{ts,tsx}`, 'packages/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          { object: 'crypto' },
        ].map((restriction) => ({ ...restriction, message: 'Hermes may lack it.' })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name=/^(map|filter|find|some|every|flatMap|reduce|forEach|toArray)$/]',
          message: 'Hermes may lack iterator methods. Spread the iterator into an array.',
        },
      ],
    },
  },
  restrictImports(['apps/**/*.{ts,tsx}', 'packages/**/*.ts'], []),
  restrictImports(
    [`${APP_SOURCE}/{constants,platform}/**/*.{ts,tsx}`],
    [{ regex: '^@/(app|components|hooks|data)/', message: 'constants/ and platform/ import no other layer.' }],
  ),
  layerConfigs,
]);
