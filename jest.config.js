module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      resolver: '<rootDir>/jest.resolver.js',
      testMatch: ['<rootDir>/{packages,apps}/*/test/**/*.test.ts'],
    },
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      resolver: '<rootDir>/jest.resolver.js',
      testMatch: ['<rootDir>/apps/mobile/test/**/*.test.tsx'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      // These packages ship modules that Jest has to transform.
      transformIgnorePatterns: [
        'node_modules/(?!@?react-native|@react-navigation|standard-navigation)',
      ],
    },
  ],
};
