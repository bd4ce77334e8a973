const PUBLISHED_AS_MODULES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@shopify',
  '@bam.tech',
  'image-dimensions',
  'lucide-react-native',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testEnvironment: '@shopify/react-native-skia/jestEnv.js',
  resolver: 'react-native-reanimated/jest/resolver.js',
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  setupFiles: [
    '@shopify/react-native-skia/jestSetup.js',
    'react-native-gesture-handler/jestSetup.js',
    '<rootDir>/__tests__/support/seed.js',
  ],
  // A global is slow to reach from Jest's sandbox, and geometry is full of this one.
  sandboxInjectedGlobals: ['Math'],
  testTimeout: 60000,
  transform: {'\\.m?js$': 'babel-jest'},
  transformIgnorePatterns: [
    `node_modules/(?!(${PUBLISHED_AS_MODULES.join('|')})/)`,
  ],
};
