const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Screens and native ports (*.test.tsx), once as iOS and once as Android. */
module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/native/setup.ts'],
    // any-ascii ships only as an ES module.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', '(?!(any-ascii|')),
    moduleNameMapper: {
      '\\.svg$': '<rootDir>/tests/native/svgPicture.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@tests/(.*)$': '<rootDir>/tests/$1',
    },
  })),
};
