const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/output/', '<rootDir>/dev/dist/'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testEnvironment: '<rootDir>/test/support/hostRealmEnvironment.js',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/browser/'],
    },
    {
      ...sharedOptions,
      displayName: 'screens',
      preset: 'jest-expo/android',
      testMatch: ['**/*.test.tsx'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    },
  ],
};
