const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/app/**/__tests__/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/testing/phone/setup.js'],
  moduleNameMapper,
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|@shopify|make-plural|@exodus))',
  ],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{lib,locales,scripts}/**/__tests__/*.test.js'],
      transformIgnorePatterns: ['/node_modules/(?!(expo/virtual|make-plural|@exodus))'],
      moduleNameMapper,
    },
    phone('ios'),
    phone('android'),
  ],
};
