/** Packages that ship ES modules or untranspiled React Native source. Each entry is a name prefix. */
const TRANSFORMED_PACKAGES = [
  '@bacons',
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify',
  'expo',
  'iconv-lite',
  'is-network-error',
  'kdbush',
  'koroman',
  'node-pg-migrate',
  'p-retry',
  'react-native',
  'sql-template-tag',
  'standard-navigation',
  'supercluster',
];

/** Code that calls native modules runs under both phone presets. */
const NATIVE_TESTS = ['<rootDir>/services/**/*.test.{ts,tsx}', '<rootDir>/components/map/**/*.test.tsx'];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createPhoneProject(platform, testMatch) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: {
      ...sharedConfig.moduleNameMapper,
      '^react-native-gesture-handler$': '<rootDir>/node_modules/react-native-gesture-handler/src',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        '<rootDir>/node_modules/react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: [
      '<rootDir>/dev/testing/mock-native-modules.ts',
      '<rootDir>/dev/testing/configure-screen-tests.ts',
    ],
    testMatch,
  };
}

module.exports = {
  // The first screen test of a run compiles React Native.
  testTimeout: 90_000,
  // Jest reports a worker that takes over 500 ms to exit, which freeing a heap of 1 GB does.
  workerIdleMemoryLimit: '500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/services/'],
    },
    createPhoneProject('ios', [...NATIVE_TESTS, '<rootDir>/**/*.test.tsx']),
    createPhoneProject('android', NATIVE_TESTS),
  ],
};
