const untranspiledPackages = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@dr.pogodin',
  'standard-navigation',
  'uuid',
];
const transformIgnorePatterns = [
  `node_modules/(?!(${untranspiledPackages.join('|')})/)`,
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/__tests__/{rules,storage,project}/**/*.test.js'],
      setupFiles: ['<rootDir>/__tests__/support/seedProperties.js'],
      transformIgnorePatterns,
    },
    {
      displayName: 'native',
      testMatch: ['<rootDir>/__tests__/native/**/*.test.js'],
      setupFiles: ['<rootDir>/__tests__/support/seedProperties.js'],
      transformIgnorePatterns,
    },
    {
      displayName: 'crash',
      testMatch: ['<rootDir>/__tests__/crash/**/*.test.js'],
    },
    {
      displayName: 'phone',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/__tests__/phone/**/*.test.js'],
      setupFiles: ['<rootDir>/__tests__/support/phoneSetup.js'],
      transformIgnorePatterns,
    },
  ],
};
