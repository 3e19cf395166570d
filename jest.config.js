const UNTRANSPILED_PACKAGES = [
  '.*react-native.*',
  'expo.*',
  '@expo',
  '@react-navigation',
  '@gluestack-ui',
  '@shopify',
  'nativewind',
  'crypto-es',
  'standard-navigation',
];

const sharedOptions = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/catalog/', '<rootDir>/dist/'],
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
};

module.exports = {
  testTimeout: 120_000,
  // Each screen suite loads all of React Native, so a long-lived worker would run out of heap.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/platform/'],
      transform: {
        '\\.m?[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
      setupFiles: ['<rootDir>/test/setup/hermes-globals.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      moduleNameMapper: {
        ...sharedOptions.moduleNameMapper,
        // As in Metro: the worklets plugin needs the source of the gesture callbacks.
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      },
      resolver: 'react-native-worklets/jest/resolver',
      testMatch: ['**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/test/setup/hermes-globals.ts',
      ],
      setupFilesAfterEnv: ['<rootDir>/test/setup/screens.ts'],
    },
  ],
};
