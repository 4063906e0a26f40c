// A zone with a UTC offset and daylight saving time exposes code that confuses local time and UTC.
process.env.TZ = 'Europe/Berlin';

const SOURCE_ALIAS = { '^@/(.*)$': '<rootDir>/$1' };

// Metro resolves gesture-handler to its source. Its prebuilt files lack the worklet transform.
const GESTURE_HANDLER_SOURCE = '<rootDir>/node_modules/react-native-gesture-handler/src';
const GESTURE_HANDLER_ALIASES = {
  '^react-native-gesture-handler$': `${GESTURE_HANDLER_SOURCE}/index.ts`,
  '^react-native-gesture-handler/ReanimatedSwipeable$': `${GESTURE_HANDLER_SOURCE}/components/ReanimatedSwipeable`,
  '^react-native-gesture-handler/jest-utils$': `${GESTURE_HANDLER_SOURCE}/jestUtils`,
};

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/app/**/*.test.tsx', '<rootDir>/test/services/device.test.ts'],
    // The preset's Babel caller, with the React Compiler on as in app.json.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    resolver: 'react-native-worklets/jest/resolver',
    moduleNameMapper: { ...SOURCE_ALIAS, ...GESTURE_HANDLER_ALIASES },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/setup/libraryMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup/consoleGuard.ts'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/{domain,storage,services}/**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/test/services/device.test.ts'],
      moduleNameMapper: SOURCE_ALIAS,
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
