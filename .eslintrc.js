/** A feature imports only features of earlier layers, which rules out cycles between them. */
const FEATURE_LAYERS = [
  ['profile'],
  ['routes'],
  ['walk'],
  ['achievements', 'pets'],
  ['planner', 'guardian', 'auth'],
  ['stops', 'sharing', 'library'],
  ['wearable'],
  ['home', 'onboarding', 'settings'],
];

const SHARED_DIRECTORIES = [
  'api',
  'components',
  'i18n',
  'lib',
  'platform',
  'services',
  'storage',
  'theme',
].map(name => `src/${name}`);
const COMPOSITION_DIRECTORIES = ['src/app', 'src/navigation'];

const getFeaturePath = name => `src/features/${name}`;

const featureZones = FEATURE_LAYERS.flatMap((layer, layerIndex) =>
  layer.flatMap(name => [
    {
      from: getFeaturePath(name),
      target: [
        ...SHARED_DIRECTORIES,
        ...FEATURE_LAYERS.slice(0, layerIndex + 1)
          .flat()
          .filter(otherName => otherName !== name)
          .map(getFeaturePath),
      ],
      message: `Only features of later layers may import ${name}. Compose the two in src/navigation.`,
    },
    {
      from: getFeaturePath(name),
      target: [
        ...COMPOSITION_DIRECTORIES,
        ...FEATURE_LAYERS.slice(layerIndex + 1)
          .flat()
          .map(getFeaturePath),
      ],
      except: ['./index.ts'],
      message: `Import ${name} through its index.ts.`,
    },
  ]),
);

const productionZones = [
  ...featureZones,
  {
    from: ['dev', 'test', 'e2e', 'bench'],
    target: ['src', 'web', 'index.js', 'index.wear.js'],
    message: 'Production code must build without the development directories.',
  },
  {
    from: 'src/platform/native',
    target: [
      ...COMPOSITION_DIRECTORIES,
      'src/features',
      ...SHARED_DIRECTORIES.filter(directory => directory !== 'src/platform'),
    ],
    message:
      'Only entry points import native adapters. Use the services object.',
  },
  {
    from: COMPOSITION_DIRECTORIES,
    target: SHARED_DIRECTORIES,
    message: 'Shared code must not depend on the screens that it serves.',
  },
];

const TEST_FILES = [
  '**/__tests__/**',
  '*.test.*',
  '*.stories.tsx',
  '*.fixtures.*',
];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: [
    'build/',
    'server/',
    'src/api/schema.ts',
    'storybook.requires.js',
  ],
  settings: { 'import/resolver': { typescript: true } },
  rules: {
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      {
        groups: [['builtin', 'external'], 'parent', ['sibling', 'index']],
        alphabetize: { order: 'asc', caseInsensitive: true },
        'newlines-between': 'never',
      },
    ],
    // Bit flags are part of the corridor format and of the Bluetooth heart-rate protocol.
    'no-bitwise': 'off',
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint/eslint-plugin'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['src/**', 'web/**', 'index*.js'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-restricted-paths': [
          'error',
          { basePath: __dirname, zones: productionZones },
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-globals': [
          'error',
          'window',
          'document',
          'navigator',
          'location',
          'localStorage',
        ],
        'no-restricted-imports': [
          'error',
          {
            paths: [
              { name: 'react-dom', message: 'The app has no DOM.' },
              { name: 'react-native-web', message: 'The app has no DOM.' },
              {
                name: 'date-fns',
                message: 'Import date-fns/NAME, which keeps the bundle small.',
              },
            ],
          },
        ],
        'no-restricted-syntax': [
          'error',
          {
            selector:
              "BinaryExpression[left.property.name='OS'][right.value='web']",
            message:
              'The app has no browser-only code. Put the difference in dev/.',
          },
          {
            selector:
              "ImportDeclaration[source.value='lucide-react-native'][importKind='value']",
            message:
              'Import lucide-react-native/icons/NAME, which keeps the bundle small.',
          },
        ],
      },
    },
    {
      files: ['src/features/**', 'src/lib/**', 'src/components/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-properties': [
          'error',
          { object: 'Date', property: 'now', message: 'Use services.clock.' },
        ],
      },
    },
    {
      files: ['dev/preview/**', 'dev/simulator/**', 'web/**'],
      // These render DOM elements, whose `style` is not a React Native style.
      rules: { 'react-native/no-inline-styles': 'off' },
    },
  ],
};
