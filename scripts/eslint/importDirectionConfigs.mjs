/** A layer may import only the layers after it. */
const LAYERS = [
  'navigation',
  'features',
  'hooks',
  'redux',
  'db',
  'services',
  'domain',
];
const UI_DIRECTORIES = ['components', 'theme'];
const STORE_AWARE_LAYERS = ['navigation', 'features', 'hooks', 'redux', 'db'];

const NATIVE_ONLY_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@expo/react-native-action-sheet',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    '@sentry/*',
    'expo-camera',
    'expo-image-manipulator',
    'expo-localization',
    'expo-notifications',
    'expo-splash-screen',
    'react-native-device-info',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-nitro-sqlite',
    'react-native-share',
    'react-native-zip-archive',
  ],
  message: 'Only app/adapters imports native-only libraries.',
};

const COMMON_PATTERNS = [
  {
    regex: '(^@|\\.\\./)(dev|test)/',
    message: 'app/ never imports dev/ or test/.',
  },
  { regex: '^\\.\\./\\.\\./', message: 'Use an @app/ path.' },
  {
    regex: '^date-fns$',
    message: 'Import date-fns/<function>: Metro does not tree-shake.',
  },
];

function forbidDirectories(directories) {
  return {
    regex: `^(@app|\\.\\.?)/(${directories.join('|')})(?!/routeTypes$)(/|$)`,
    message: 'This import violates the layer order in docs/architecture.md.',
  };
}

function forbidLayersAbove(layer) {
  return forbidDirectories(LAYERS.slice(0, LAYERS.indexOf(layer)));
}

function createConfig(directory, patterns) {
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [...COMMON_PATTERNS, ...patterns] },
      ],
    },
  };
}

function createPortableConfig(directory, ...patterns) {
  return createConfig(directory, [
    NATIVE_ONLY_LIBRARIES,
    forbidDirectories(['adapters']),
    ...patterns,
  ]);
}

export const importDirectionConfigs = [
  createPortableConfig('app'),
  createPortableConfig('app/features', forbidLayersAbove('features'), {
    regex: '^@app/features/[^/]+/',
    message: 'Import another feature through its index.ts.',
  }),
  createPortableConfig('app/hooks', forbidLayersAbove('hooks')),
  ...['redux', 'db', 'services'].map(layer =>
    createPortableConfig(
      `app/${layer}`,
      forbidLayersAbove(layer),
      forbidDirectories(UI_DIRECTORIES),
    ),
  ),
  createPortableConfig(
    'app/domain',
    forbidLayersAbove('domain'),
    forbidDirectories(UI_DIRECTORIES),
    {
      regex: '^@?(react|expo)',
      message: 'app/domain holds pure rules.',
    },
  ),
  ...UI_DIRECTORIES.map(directory =>
    createPortableConfig(
      `app/${directory}`,
      forbidDirectories(STORE_AWARE_LAYERS),
    ),
  ),
  createConfig('app/adapters', [forbidDirectories(STORE_AWARE_LAYERS)]),
];
