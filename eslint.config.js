const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A directory may import only from the directories after it. */
const LAYERS = ['app', 'components', 'hooks', 'contexts', 'stores', 'lib'];
const BASE_DIRECTORIES = ['locales', 'types', 'utils', 'constants'];
const SHIPPED_FILES = ['index.ts', `{${[...LAYERS, ...BASE_DIRECTORIES, 'services', 'modules']}}/**/*.{ts,tsx}`];

const DEVICE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  'expo-file-system',
  'expo-haptics',
  'expo-linking',
  'expo-localization',
  'expo-media-library',
  'expo-network',
  'expo-sharing',
];

const THROWING_IMPORTS = [
  {
    name: 'expo-media-library',
    importNames: ['getAssetsAsync', 'getAssetInfoAsync', 'deleteAssetsAsync'],
    message: 'These functions throw in SDK 58. Use Query and Asset.',
  },
  { name: 'expo-media-library/legacy', message: 'Legacy asset ids differ from the ids of Query and Asset.' },
  {
    name: 'expo-file-system',
    importNames: ['copyAsync', 'deleteAsync'],
    message: 'These functions throw in SDK 58. Import them from expo-file-system/legacy.',
  },
];

const TEXT_PROP_PATTERN = /^(aria-label|accessibility(Label|Hint)|caption|detail|label|message|subtitle|title)$/;

const SYNTAX_RESTRICTIONS = [
  { selector: 'JSXText[value=/[a-z]/i]', message: 'Text that users see belongs in the catalogues.' },
  {
    selector: `JSXAttribute[name.name=${TEXT_PROP_PATTERN}] > Literal, Property[key.name=${TEXT_PROP_PATTERN}] > Literal`,
    message: 'Text that users see belongs in the catalogues.',
  },
  { selector: 'MemberExpression[property.name="toSorted"]', message: 'Hermes has no Array.prototype.toSorted.' },
  { selector: 'MemberExpression[property.name="PluralRules"]', message: 'Hermes has no Intl.PluralRules.' },
  {
    selector: 'MemberExpression[object.name="Asset"][property.name="delete"]',
    message: 'Asset.delete is permanent on Android. Use trashAssets.',
  },
  { selector: 'Literal[value="web"]', message: 'Browser-specific code belongs in dev/.' },
];

const COLOR_RESTRICTION = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
  message: 'Colour values belong in constants/theme.ts.',
};

function restrictImports(files, forbiddenDirectories, forbiddenPackages = DEVICE_PACKAGES) {
  const group = [...forbiddenDirectories, 'dev', 'test'].map((directory) => `@/${directory}`);
  const patterns = [
    { group: [...group, ...forbiddenPackages], message: 'See the import rules in docs/architecture.md.' },
    { group: ['../*'], message: 'Use an @/ path outside the current directory.' },
  ];
  return { files: [files], rules: { 'no-restricted-imports': ['error', { paths: THROWING_IMPORTS, patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'coverage', 'test-results', 'playwright-report']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
        },
      ],
      // TypeScript already reports what these rules check, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: SHIPPED_FILES, rules: { 'no-restricted-syntax': ['error', ...SYNTAX_RESTRICTIONS, COLOR_RESTRICTION] } },
  { files: ['constants/theme.ts'], rules: { 'no-restricted-syntax': ['error', ...SYNTAX_RESTRICTIONS] } },
  ...LAYERS.map((layer, index) => restrictImports(`${layer}/**`, [...LAYERS.slice(0, index), 'services', 'modules'])),
  restrictImports(`{${BASE_DIRECTORIES}}/**`, [...LAYERS, 'services', 'modules']),
  restrictImports('{services,modules}/**', LAYERS, []),
  restrictImports('index.ts', []),
]);
