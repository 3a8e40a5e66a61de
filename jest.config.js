const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/output/', '<rootDir>/dev/dist/'],
  // Jest's sandbox makes each global lookup slow, and the pixel loops call Math per pixel.
  sandboxInjectedGlobals: ['Math'],
};

module.exports = {
  testTimeout: 120_000,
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
      moduleNameMapper: {
        ...sharedOptions.moduleNameMapper,
        // As in Metro, the sources: Babel finds no gesture worklets in the precompiled files.
        '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
        '^react-native-gesture-handler/jest-utils$': 'react-native-gesture-handler/src/jestUtils',
      },
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupScreenTests.js'],
    },
  ],
};
