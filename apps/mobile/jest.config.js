const preset = require('jest-expo/jest-preset');

const [defaultIgnorePattern, ...otherIgnorePatterns] = preset.transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  // lucide-react-native resolves to .mjs files under the react-native export condition.
  transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [defaultIgnorePattern.replace('(?!(', '(?!(lucide-react-native|'), ...otherIgnorePatterns],
  // The first test of a file also pays for transforming React Native, which loads its modules lazily.
  testTimeout: 60_000,
};
