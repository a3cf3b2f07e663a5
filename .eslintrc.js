const TEST_FILES = ['*.test.ts', '*.test.tsx', 'test/**'];

const UI_DIRECTORIES = [
  'screens',
  'components',
  'navigation',
  'context',
  'hooks',
];

// A directory of src/ may import only those before it.
const LAYERS = [
  'types',
  'domain',
  'services',
  'i18n',
  'store',
  'theme',
  'context',
  'hooks',
  'components',
];

// These import each other: a navigator renders screens, which use its route types.
const TOP_LAYERS = ['screens', 'navigation'];

// For each library that only runs on a phone, its files in src/services/phone/.
const NATIVE_LIBRARY_FILES = {
  '@notifee/react-native': ['notifier'],
  '@react-native-async-storage/async-storage': ['storage'],
  '@react-native-documents/picker': ['files'],
  '@sentry/react-native': ['crashReporter'],
  'react-native-background-fetch': ['backgroundTasks'],
  'react-native-fs': ['files'],
  'react-native-haptic-feedback': ['haptics'],
  'react-native-keychain': ['biometrics', 'secureStorage'],
  'react-native-localize': ['locale'],
  'react-native-share': ['files'],
  'tallyjar-native': [
    'billing',
    'biometrics',
    'createPhoneServices',
    'screenPrivacy',
  ],
};

const IMPORT_ZONES = [
  {target: ['src', 'index.js'], from: ['dev', 'test', 'scripts', 'bench']},
  ...LAYERS.map((layer, index) => ({
    target: `src/${layer}`,
    from: [...LAYERS.slice(index + 1), ...TOP_LAYERS].map(
      name => `src/${name}`,
    ),
    message: 'See LAYERS in .eslintrc.js.',
  })),
  {
    target: [
      'src/*.{ts,tsx}',
      'src/services/*.ts',
      'src/!(services)/**',
      'src/services/!(phone)/**',
    ],
    from: 'src/services/phone',
    message: 'Only the phone entries import the phone services.',
  },
];

function restrictLibraries({phoneFileName, patterns = []} = {}) {
  const paths = Object.entries(NATIVE_LIBRARY_FILES)
    .filter(([, fileNames]) => !fileNames.includes(phoneFileName))
    .map(([name]) => ({name, message: 'Use the matching member of Services.'}));
  return {'no-restricted-imports': ['error', {paths, patterns}]};
}

const SOURCE_SYNTAX_RESTRICTIONS = [
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'The browser preview is configured in dev/preview.',
  },
];

const COLOR_LITERAL_RESTRICTION = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}|(rgb|hsl)a?\\(.*|white|black)$/i]',
  message: 'Take the colour from the theme.',
};

// The browser preview and Jest accept what is an error on a phone.
const RAW_TEXT_RESTRICTION = {
  selector:
    'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > :matches(Literal[raw!="null"], TemplateLiteral)',
  message: 'A string child must be inside a Text element.',
};

const USER_TEXT_ATTRIBUTES = [
  'accessibilityHint',
  'accessibilityLabel',
  'aria-label',
  'description',
  'label',
  'message',
  'placeholder',
  'subtitle',
  'title',
].join('|');

const LITERAL_TEXT_RESTRICTION = {
  selector: `JSXAttribute[name.name=/^(${USER_TEXT_ATTRIBUTES})$/] > Literal[value=/[a-z]{2}/]`,
  message: 'Translate the text with t().',
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['i18next', 'import'],
  ignorePatterns: ['android', 'coverage', 'ios', '/server', 'src/types/api'],
  reportUnusedDisableDirectives: true,
  settings: {
    'import/resolver': {node: {extensions: ['.js', '.ts', '.tsx']}},
  },
  rules: {
    'no-warning-comments': ['error', {terms: ['todo', 'fixme']}],
    // Styles that depend on the theme or on data are written inline.
    'react-native/no-inline-styles': 'off',
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['*.js'],
      env: {node: true},
    },
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/ban-ts-comment': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          {argsIgnorePattern: '^_', ignoreRestSiblings: true},
        ],
        'no-undef': 'off',
        'no-unused-vars': 'off',
      },
    },
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
      },
    },
    {
      files: ['index.js', 'src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-restricted-paths': ['error', {zones: IMPORT_ZONES}],
        'no-console': 'error',
        'no-restricted-syntax': ['error', ...SOURCE_SYNTAX_RESTRICTIONS],
        ...restrictLibraries(),
      },
    },
    ...[...new Set(Object.values(NATIVE_LIBRARY_FILES).flat())].map(
      phoneFileName => ({
        files: [`src/services/phone/${phoneFileName}.ts`],
        rules: restrictLibraries({phoneFileName}),
      }),
    ),
    {
      files: ['src/domain/**', 'src/types/**'],
      rules: restrictLibraries({
        patterns: ['react', 'react-*', '@react-*/*', '@rneui/*', '@shopify/*'],
      }),
    },
    {
      files: UI_DIRECTORIES.map(directory => `src/${directory}/**`),
      excludedFiles: TEST_FILES,
      rules: {
        'i18next/no-literal-string': [
          'error',
          // Text without letters, such as a separator, needs no translation.
          {words: {exclude: [/^\P{Letter}+$/u]}},
        ],
        'no-restricted-syntax': [
          'error',
          ...SOURCE_SYNTAX_RESTRICTIONS,
          COLOR_LITERAL_RESTRICTION,
          LITERAL_TEXT_RESTRICTION,
          RAW_TEXT_RESTRICTION,
        ],
      },
    },
  ],
};
