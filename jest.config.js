// Dates are formatted in the device's zone, so the tests pin the one that the app's users are in.
process.env.TZ = 'Asia/Ho_Chi_Minh';

function createProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,tests}/**/*.{steps,test}.{ts,tsx}'],
    globalSetup: '<rootDir>/tests/support/globalSetup.ts',
    globalTeardown: '<rootDir>/tests/support/globalTeardown.ts',
    testEnvironment: '<rootDir>/tests/support/environment.js',
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['<rootDir>/tests/support/mockNativeModules.ts'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupTests.ts'],
    modulePathIgnorePatterns: ['<rootDir>/server/bin', '<rootDir>/(dev/)?dist'],
    moduleNameMapper: {
      // Metro loads these sources too. The worklets plugin cannot compile their CommonJS builds.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      '\\.css$': '<rootDir>/tests/support/emptyModule.js',
    },
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      '/node_modules/(?!(react-native|@react-native|expo|@expo|standard-navigation|nativewind|lucide-react-native|@shopify/flash-list|@gorhom|marked|@cucumber|uuid|uqr))',
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  testTimeout: 180_000,
  // The default leaves a core unused, which on two cores runs one file at a time.
  maxWorkers: '100%',
  // Each project has its own transform cache, so every further one compiles React Native again.
  projects: ['ios', 'android'].map(createProject),
};
