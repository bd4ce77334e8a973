const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NO_NETWORK = 'The app makes no network calls.';

/** Keeps each folder of `src/` from importing the folders above it. */
const layer = (folder, banned) => ({
  files: [`src/${folder}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {patterns: [{group: banned, message: 'See the map in AGENTS.md.'}]},
    ],
  },
});
const ours = (...folders) => folders.map(folder => `../**/${folder}/*`);

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: {es2022: true},
  ignorePatterns: ['dist/', 'vendor/', 'android/', 'ios/', '!.*.js'],
  overrides: [
    {
      files: ['src/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...NETWORK_GLOBALS.map(name => ({name, message: NO_NETWORK})),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            ...NETWORK_GLOBALS,
            'sendBeacon',
            'downloadFile',
            'uploadFiles',
            'fromURI',
          ].map(property => ({property, message: NO_NETWORK})),
        ],
      },
    },
    layer('screens', ours('api')),
    layer('components', ours('api', 'screens')),
    layer('stores', ours('components', 'screens')),
    layer('api', ours('stores', 'components', 'screens')),
    layer('canvas', [
      'react',
      'react-native',
      ...ours('api', 'stores', 'components', 'screens'),
    ]),
    layer('utils', ours('api', 'canvas', 'stores', 'components', 'screens')),
    {
      files: ['*.web.js', '*.worker.js', 'web/**', 'e2e/**', 'bench/**'],
      env: {browser: true},
    },
    {
      files: ['*.mjs'],
      env: {node: true},
      parser: 'espree',
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {files: ['__tests__/**'], env: {jest: true, node: true}},
  ],
};
