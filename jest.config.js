const shared = {
  roots: ['<rootDir>/test'],
  transform: { '\\.m?[jt]sx?$': 'babel-jest' },
  transformIgnorePatterns: ['/node_modules/(?!(nanoevents|d3-array|internmap|@shopify/react-native-skia)/)'],
};

module.exports = {
  testTimeout: 30_000,
  maxWorkers: '100%',
  projects: [
    {
      ...shared,
      displayName: 'unit',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/test/drawing/'],
    },
    {
      ...shared,
      displayName: 'drawing',
      testMatch: ['**/test/drawing/**/*.test.ts'],
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      setupFilesAfterEnv: ['@shopify/react-native-skia/jestSetup.js', '<rootDir>/test/drawing/setup.ts'],
    },
  ],
};
