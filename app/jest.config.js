const iosPreset = require('jest-expo/ios/jest-preset');
const androidPreset = require('jest-expo/android/jest-preset');

process.env.TZ = 'Europe/London';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'heroui-native',
  'uniwind',
  'lucide-react-native',
  'gifted-charts-core',
  'github-slugger',
  'marked',
  'uuid',
];
const transformIgnorePatterns = [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`];

const pathAliases = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@content/(.*)$': '<rootDir>/content/$1',
  '^@dev/(.*)$': '<rootDir>/dev/$1',
};

// Screens and native adapters run under each platform's preset. Other code needs no React Native.
const PLATFORM_TEST_PATTERNS = ['\\.test\\.tsx$', '/platform/native/.*\\.test\\.ts$'];

/** Compiles for Hermes, as Metro does. The default target is ES5, which is slower in both phases. */
function createBabelTransform(platform) {
  return ['babel-jest', { caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform } }];
}

function createPlatformProject(platform, preset) {
  const { watchPlugins, ...projectOptions } = preset;
  return {
    ...projectOptions,
    displayName: platform,
    testMatch: undefined,
    testRegex: PLATFORM_TEST_PATTERNS,
    resolver: 'react-native-worklets/jest/resolver',
    fakeTimers: { enableGlobally: true },
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpPlatformTests.ts'],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': createBabelTransform(platform),
      '\\.mjs$': createBabelTransform(platform),
    },
    transformIgnorePatterns,
    moduleNameMapper: {
      '\\.css$': '<rootDir>/dev/testing/emptyModule.ts',
      // The CommonJS build of this package throws on import.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts',
      ...pathAliases,
    },
  };
}

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: '<rootDir>/dev/testing/timeZoneEnvironment.js',
      testRegex: '\\.test\\.ts$',
      testPathIgnorePatterns: ['/node_modules/', ...PLATFORM_TEST_PATTERNS],
      transform: { '\\.[jt]sx?$': createBabelTransform() },
      transformIgnorePatterns,
      moduleNameMapper: pathAliases,
    },
    createPlatformProject('ios', iosPreset),
    createPlatformProject('android', androidPreset),
  ],
};
