const androidPreset = require('jest-expo/android/jest-preset');

module.exports = {
  preset: 'jest-expo/android',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // Metro bundles the sources of these packages. Babel finds no worklets in their CommonJS builds.
    '^react-native-(gesture-handler|draggable-flatlist)$': 'react-native-$1/src',
    '^react-native-gesture-handler/(ReanimatedSwipeable)$':
      'react-native-gesture-handler/src/components/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/(android|build|dist)/'],
  transformIgnorePatterns: androidPreset.transformIgnorePatterns,
  testTimeout: 60_000,
};
