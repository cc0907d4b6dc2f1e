// Dates are formatted in the device's zone, so the tests pin the one that the app's users are in.
process.env.TZ = 'Asia/Ho_Chi_Minh';

function createProject(platform, overrides) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/tests/support/environment.js',
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['<rootDir>/tests/support/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupTests.ts'],
    modulePathIgnorePatterns: ['<rootDir>/server/bin', '<rootDir>/(dev/)?dist'],
    moduleNameMapper: {
      // Metro loads this source too. In the CommonJS build the worklets capture whole modules.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '\\.css$': '<rootDir>/tests/support/emptyModule.js',
    },
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|nativewind|lucide-react-native|@shopify/flash-list|@gorhom|marked|@cucumber|uuid|uqr))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    ...overrides,
  };
}

// Jest runs a project's globalSetup only when one of its tests is selected, so the unit tests
// beside the source start no server.
const unitTests = { testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'] };
const serverTests = {
  testMatch: ['<rootDir>/tests/**/*.{steps,test}.{ts,tsx}'],
  globalSetup: '<rootDir>/tests/support/globalSetup.ts',
  globalTeardown: '<rootDir>/tests/support/globalTeardown.ts',
};

module.exports = {
  testTimeout: 180_000,
  projects: ['ios', 'android'].flatMap((platform) => [
    createProject(platform, unitTests),
    createProject(platform, serverTests),
  ]),
};
