const iosPreset = require('jest-expo/ios/jest-preset');

const babelOptions = { configFile: require.resolve('./babel.config') };

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
};

// React's scheduler reads a global after a test file ends. Projects that share a worker must agree on this.
const testEnvironmentOptions = { globalsCleanup: 'off' };

/** Tests that need no React Native: run once, in Node. */
const logicProject = {
  displayName: 'logic',
  rootDir: __dirname,
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/../../packages'],
  testRegex: '\\.test\\.ts$',
  testPathIgnorePatterns: ['/src/platform/'],
  testEnvironment: '<rootDir>/test/environments/logic-environment.js',
  transform: { '\\.[jt]sx?$': ['babel-jest', babelOptions] },
  moduleNameMapper,
  setupFiles: ['<rootDir>/test/setup-storage.ts'],
  restoreMocks: true,
  // Reading a global through Jest's sandbox is slow, so these are passed to each module as arguments.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Map', 'Math', 'Number', 'Object', 'Reflect', 'Set', 'String', 'Symbol'],
  testEnvironmentOptions,
};

/**
 * Screen and adapter tests: run on each platform.
 * @param {'ios' | 'android'} platform
 * @returns {import('jest').Config}
 */
function createPlatformProject(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform };
  const transformer = ['babel-jest', { ...babelOptions, caller }];
  // The app's own source goes through React Compiler, as in a build, so that tests see the same re-renders.
  const sourceTransformer = ['babel-jest', { ...babelOptions, caller: { ...caller, supportsReactCompiler: true } }];

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: ['<rootDir>/src/**/*.test.tsx', '<rootDir>/src/platform/**/*.test.ts'],
    testEnvironment: '<rootDir>/test/environments/platform-environment.js',
    resolver: 'react-native-reanimated/jest/resolver',
    transform: {
      '/apps/mobile/src/.*(?<!\\.test)\\.tsx?$': sourceTransformer,
      '\\.[jt]sx?$': transformer,
      '\\.mjs$': transformer,
    },
    testEnvironmentOptions: { ...iosPreset.testEnvironmentOptions, ...testEnvironmentOptions },
    transformIgnorePatterns: iosPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('|expo|', '|expo|lucide-react-native|'),
    ),
    moduleNameMapper,
    setupFiles: ['<rootDir>/test/setup-storage.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/setup-native.ts'],
  };
}

module.exports = {
  projects: [logicProject, createPlatformProject('ios'), createPlatformProject('android')],
  // The default leaves one of two cores idle.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1.5GB',
  // The first test of a file transforms the app, which takes up to two minutes with a cold cache.
  testTimeout: 180_000,
};
