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

function createProject(platform, testMatch) {
  // React Compiler runs in tests as it does in the app, so tests see the same re-renders.
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { '\\.m?[jt]sx?$': ['babel-jest', { caller }] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    modulePathIgnorePatterns: ['<rootDir>/build/'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@(assets|dev|test)/(.*)$': '<rootDir>/$1/$2',
    },
  };
}

// Tests that render (.tsx) run on both platforms. Logic tests (.ts) are platform-independent.
module.exports = {
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['**/*.test.ts', '**/*.test.tsx']),
    createProject('android', ['**/*.test.tsx']),
  ],
};
