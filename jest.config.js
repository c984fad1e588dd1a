// Packages that resolve to ES modules, TypeScript or JSX, by prefix of their name.
const uncompiledPackages = [
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  'expo-checkbox',
  'immer',
  'p-limit',
  'react-native',
  'react-redux',
  'toastify-react-native',
  'yaml',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [`node_modules/(?!${uncompiledPackages.join('|')})`],
  // With a cold cache, a file's first test also compiles React Native's lazily loaded modules.
  testTimeout: 60_000,
};
