/** Packages that publish ES modules or JSX for React Native, matched by prefix. */
const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@hookform',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'expo',
  'immer',
  'nanoid',
  'react-native',
  'react-redux',
  'standard-navigation',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/(server|e2e|benchmarks|dist|dev/fakes)/'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/tests/support/mockNativeModules.tsx'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupTests.ts'],
  };
}

module.exports = { projects: [createProject('ios'), createProject('android')], testTimeout: 60_000 };
