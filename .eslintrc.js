const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NO_NETWORK = 'The app makes no network calls.';

const DISK_LIBRARY = {
  name: 'react-native-fs',
  message: 'Files are reached through src/api/disk.',
};

/** Keeps a folder of `src/` from importing what the map does not allow it. */
const layer = (folder, banned, paths = [DISK_LIBRARY]) => ({
  files: [`src/${folder}/**`],
  rules: {
    'no-restricted-imports': [
      'error',
      {
        paths,
        patterns: [{group: banned, message: 'See the map in AGENTS.md.'}],
      },
    ],
  },
});
const ours = (...folders) => folders.map(folder => `../**/${folder}/*`);

const OUTER = ours('stores', 'components', 'screens');

/** Each job of `src/api/`, and the one file through which it is called. */
const ENTRIES = {
  intake: 'Intake',
  pixels: 'Pixels',
  archive: 'Repository',
  backup: 'Backups',
  sharing: 'Sharing',
  words: 'Words',
};
const JOBS = Object.keys(ENTRIES);
const entriesOf = (...jobs) => jobs.map(job => `!../**/${job}/${ENTRIES[job]}`);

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
    layer('stores', [
      ...ours('components', 'screens', 'disk', ...JOBS),
      ...entriesOf(...JOBS),
    ]),
    layer('api', [...OUTER, ...ours(...JOBS)]),
    layer('api/disk', [...OUTER, ...ours(...JOBS)], []),
    layer('api/backup', [
      ...OUTER,
      ...ours(...JOBS),
      ...entriesOf('archive', 'pixels'),
      ...['fields', 'image_check', 'layout'].map(
        file => `!../**/archive/${file}`,
      ),
    ]),
    layer('api/{sharing,words}', [
      ...OUTER,
      ...ours(...JOBS),
      ...entriesOf('archive', 'pixels'),
    ]),
    layer('canvas', ['react', 'react-native', ...ours('api'), ...OUTER]),
    layer('utils', [...ours('api', 'canvas'), ...OUTER]),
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
