const untranspiledPackages = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpJest.ts'],
  transformIgnorePatterns: [
    `node_modules/(?!${untranspiledPackages.join('|')})`,
  ],
  testTimeout: 60_000,
};
