const EMULATOR_TEST_PATTERN = '\\.emulator\\.test\\.ts$';

// These packages publish ES modules, Flow or TypeScript, which Node cannot load untransformed.
const TRANSFORMED_PACKAGES = [
  'uuid',
  'p-map',
  'jose',
  'plist',
  'immer',
  'react-redux',
  'react-error-boundary',
  '@reduxjs',
  '@gorhom',
  '@shopify',
  '@notifee',
  '@react-navigation',
  'standard-navigation',
  '@?react-native[^/]*',
];

function ignoreAllExcept(packageNames) {
  return [`node_modules/(?!(${packageNames.join('|')})/)`];
}

const sharedConfig = {
  testEnvironment: '<rootDir>/dev/jest/TimeZoneEnvironment.js',
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/functions/lib/'],
  transformIgnorePatterns: ignoreAllExcept(TRANSFORMED_PACKAGES),
};

module.exports = {
  testTimeout: 60_000,
  // On two cores Jest would otherwise run every file in one process, whose memory only grows.
  maxWorkers: 2,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testMatch: ['<rootDir>/{src,dev,functions,scripts,native,benchmarks}/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/src/platform/', EMULATOR_TEST_PATTERN],
    },
    {
      ...sharedConfig,
      displayName: 'screen',
      preset: '@react-native/jest-preset',
      testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
      testMatch: ['<rootDir>/{src,dev}/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', EMULATOR_TEST_PATTERN],
      resolver: 'react-native-reanimated/jest/resolver.js',
      // The worklets plugin must compile these libraries from source, as it does under Metro.
      moduleNameMapper: {
        '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
        '^react-native-gesture-handler/ReanimatedSwipeable$':
          '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
        '^react-native-zoom-toolkit$': '<rootDir>/node_modules/react-native-zoom-toolkit/src',
      },
      // Under React Native's export conditions, Firebase resolves to ES modules too.
      transformIgnorePatterns: ignoreAllExcept([...TRANSFORMED_PACKAGES, '@?firebase']),
      transform: {
        '\\.mjs$': 'babel-jest',
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
      setupFilesAfterEnv: [
        '<rootDir>/dev/jest/setUpScreenTests.ts',
        '<rootDir>/dev/jest/failOnConsoleOutput.ts',
      ],
    },
    {
      ...sharedConfig,
      displayName: 'emulator',
      testMatch: ['<rootDir>/**/*.emulator.test.ts'],
    },
  ],
};
