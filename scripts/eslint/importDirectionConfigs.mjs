import { readdirSync } from 'node:fs';

/** A layer may import only the layers after it. */
const LAYERS = [
  'App',
  'navigation',
  'features',
  'hooks',
  'redux',
  'db',
  'services',
  'domain',
];
const UI_DIRECTORIES = ['components', 'theme'];
const STORE_AWARE_LAYERS = LAYERS.slice(0, LAYERS.indexOf('services'));
const FEATURE_NAMES = readdirSync(
  new URL('../../app/features', import.meta.url),
);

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
    regex: `^(@app|\\.\\.?)/(${directories.join('|')})(/|$)`,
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
  createPortableConfig(
    'app/features',
    forbidLayersAbove('navigation'),
    {
      regex: '^@app/navigation/(?!routeTypes$)',
      message: 'A feature imports only routeTypes from app/navigation.',
    },
    {
      regex: `^@app/features/[^/]+/|^\\.\\./(${FEATURE_NAMES.join('|')})(/|$)`,
      message: 'Import another feature as @app/features/<name>.',
    },
  ),
  ...['navigation', 'hooks'].map(layer =>
    createPortableConfig(`app/${layer}`, forbidLayersAbove(layer)),
  ),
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
      regex: '^(node:|@?(expo|react|redux))',
      message: 'app/domain holds pure rules.',
    },
  ),
  ...[...UI_DIRECTORIES, 'constants'].map(directory =>
    createPortableConfig(
      `app/${directory}`,
      forbidDirectories(STORE_AWARE_LAYERS),
    ),
  ),
  createConfig('app/adapters', [forbidDirectories(STORE_AWARE_LAYERS)]),
];
