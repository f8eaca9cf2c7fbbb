// Dependencies that ship ES modules or untranspiled React Native source.
const TRANSFORMED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'lucide-react-native',
  'immer',
  'react-redux',
  '@reduxjs/toolkit',
  'ensure-string',
  '@exodus/bytes',
];

const sharedOptions = {
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGE_PREFIXES.join('|')})`],
};

const createPlatformProject = (platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver.js',
  // Metro reads these packages' sources. In their CommonJS builds, worklets capture whole modules.
  moduleNameMapper: {
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
    '^react-native-gesture-handler$': 'react-native-gesture-handler/src',
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setUpReactNative.ts'],
  testMatch: ['<rootDir>/{src,test}/**/*.test.tsx', '<rootDir>/src/services/expo/*.test.ts'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test,plugins}/**/*.test.{ts,js}'],
      testPathIgnorePatterns: ['<rootDir>/src/services/expo/'],
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
