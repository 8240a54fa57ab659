const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  '@formatjs',
  '@shopify/flash-list',
  'uuid',
];

module.exports = {
  preset: 'jest-expo',
  testEnvironment: './test/setup/environment.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/{src,test,dev,scripts}/**/*.test.{ts,tsx}'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // The precompiled build lacks the worklet transform.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  modulePathIgnorePatterns: ['<rootDir>/server'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./test/setup/nativeModules.ts'],
  testTimeout: 60_000,
  // A worker retains about 25 MB for each test file, and a larger one takes too long to exit.
  workerIdleMemoryLimit: '400MB',
};
