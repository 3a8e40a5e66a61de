module.exports = {
  rootDir: '../..',
  roots: ['<rootDir>/test/browser'],
  testMatch: ['**/*.test.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  testEnvironment: '<rootDir>/test/support/hostRealmEnvironment.js',
  globalSetup: '<rootDir>/test/browser/support/globalSetup.ts',
  maxWorkers: 1,
  testTimeout: 300_000,
};
