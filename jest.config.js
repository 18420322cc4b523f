const packagesToTransform = [
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@sentry',
  'crypto-es',
  'expo',
  '@expo',
  'react-native',
  'standard-navigation',
  'three/',
];

/** @type {import('jest').Config} */
module.exports = {
  preset: 'jest-expo',
  roots: [
    '<rootDir>/src',
    '<rootDir>/dev',
    '<rootDir>/viewer',
    '<rootDir>/scripts',
  ],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  clearMocks: true,
  // The first render in a test file transforms React Native's lazily loaded modules.
  testTimeout: 60_000,
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${packagesToTransform.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
  ],
  moduleNameMapper: {
    // Metro loads this through its `react-native` field; its compiled output lacks worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    // The CommonJS entry requires an ES module, which Jest cannot load.
    '^three$': '<rootDir>/node_modules/three/build/three.module.js',
  },
};
