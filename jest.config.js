const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@kingstinct',
  'expo',
  '@expo',
  'standard-navigation',
  'immer',
  'react-redux',
  'd3-',
  'internmap',
  'p-limit',
  'p-timeout',
  'yocto-queue',
];

const commonConfig = {
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@(assets|dev|test)/(.*)$': '<rootDir>/$1/$2',
  },
};

// Tests that render (.tsx) run on both platforms. Logic tests (.ts) are platform-independent.
module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...commonConfig, preset: 'jest-expo/ios', testMatch: ['**/*.test.ts', '**/*.test.tsx'] },
    { ...commonConfig, preset: 'jest-expo/android', testMatch: ['**/*.test.tsx'] },
  ],
};
