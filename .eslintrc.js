const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-biometrics',
  'react-native-get-random-values',
  'react-native-keychain',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-share',
  'react-native-zip-archive',
];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const GLOBALS_MISSING_IN_HERMES = ['TextDecoder', 'structuredClone', 'Buffer'];
const NETWORK_MESSAGE = 'The app makes no network calls.';

const developmentCode = {
  group: ['**/dev/**', '**/test/**', '**/e2e/**'],
  message: 'src/ must build with dev/ and test/ deleted.',
};
const deviceLibraries = {
  group: [...DEVICE_LIBRARIES, '@nativeModules/*'],
  message: 'Reach the device through useServices() or the thunk context.',
};
const moduleInternals = {
  group: ['@modules/*/*'],
  message: "Import a module's public API from its index.ts.",
};

const forbidLayers = layers => ({
  group: layers.map(layer => `@${layer}/*`),
  allowTypeImports: true,
  message: 'Imports point downward: screens and store, modules, shared code.',
});

const restrictImports = (files, patterns) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        patterns: [developmentCode, moduleInternals, ...patterns],
        paths: [
          {
            name: 'date-fns',
            message:
              "Import from 'date-fns/<function>': Metro bundles the whole index.",
          },
          {
            name: '@dr.pogodin/react-native-fs',
            importNames: ['downloadFile', 'uploadFiles'],
            message: NETWORK_MESSAGE,
          },
        ],
      },
    ],
  },
});

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['android', 'ios', '/screenshots', '.cache', '!.*.js'],
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
    'import/resolver': {typescript: {}},
    'import/ignore': ['node_modules'],
  },
  rules: {
    'react/react-in-jsx-scope': 'off',
    'eslint-comments/require-description': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/consistent-type-imports': [
          'error',
          {fixStyle: 'inline-type-imports', disallowTypeAnnotations: false},
        ],
      },
    },
    {
      files: ['*.mjs'],
      env: {node: true, es2022: true},
      parserOptions: {ecmaVersion: 2022, sourceType: 'module'},
    },
    {
      files: ['src/**', 'dev/**'],
      rules: {
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    {
      files: ['src/**'],
      rules: {
        // Logs outlive the app's encryption, so nothing is logged.
        'no-console': 'error',
        'import/no-cycle': ['error', {ignoreExternal: true}],
        'no-restricted-globals': [
          'error',
          ...NETWORK_GLOBALS.map(name => ({name, message: NETWORK_MESSAGE})),
          ...GLOBALS_MISSING_IN_HERMES.map(name => ({
            name,
            message: `Hermes has no ${name}.`,
          })),
        ],
        'no-restricted-syntax': [
          'error',
          {selector: 'Literal[value=/^https?:/]', message: NETWORK_MESSAGE},
        ],
      },
    },
    restrictImports(
      ['src/**'],
      [
        deviceLibraries,
        forbidLayers(['modules', 'navigation', 'screens', 'store']),
      ],
    ),
    restrictImports(
      ['src/modules/**'],
      [deviceLibraries, forbidLayers(['navigation', 'screens', 'store'])],
    ),
    restrictImports(
      ['src/store/**'],
      [deviceLibraries, forbidLayers(['navigation', 'screens'])],
    ),
    restrictImports(
      ['src/screens/**'],
      [deviceLibraries, forbidLayers(['navigation'])],
    ),
    restrictImports(
      ['src/App.tsx', 'src/navigation/**', 'src/startup/**'],
      [deviceLibraries],
    ),
    restrictImports(
      ['src/nativeModules/**'],
      [forbidLayers(['modules', 'navigation', 'screens', 'store'])],
    ),
  ],
};
