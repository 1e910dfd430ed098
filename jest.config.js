const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
];

const sharedOptions = {
  testEnvironment: '<rootDir>/tests/support/environment.js',
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
    '^@tests/(.*)$': '<rootDir>/tests/support/$1',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
    '/node_modules/react-native-worklets/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

const PLATFORM_TESTS = ['**/tests/{acceptance,screens}/*.test.*', '**/platform/__tests__/*.test.*'];

module.exports = {
  // The first test of a file includes transforming the app when the cache is cold.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.*', ...PLATFORM_TESTS.map((pattern) => `!${pattern}`)],
    },
    { ...sharedOptions, displayName: 'ios', preset: 'jest-expo/ios', testMatch: PLATFORM_TESTS },
    {
      ...sharedOptions,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: PLATFORM_TESTS,
    },
  ],
};
