const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@shopify/flash-list',
  'nativewind',
  'standard-navigation',
];

// Directories of those packages that are CommonJS already. Babel is most of a first run's time.
const COMPILED_DIRECTORIES = [
  '/react-native/Libraries/Renderer/implementations/',
  '/expo-router/build/react-navigation/(core|native|routers)/',
  '/react-native-(svg|screens|safe-area-context)/lib/commonjs/',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.test.tsx'],
    fakeTimers: {
      enableGlobally: true,
      advanceTimers: true,
      doNotFake: ['nextTick', 'setImmediate'],
    },
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/phone/setup.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/mobile/src/$1',
      // Metro and Reanimated's own mock load `src`. Its `main` field would add a second copy.
      '^react-native-reanimated$': 'react-native-reanimated/src/index',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      ...COMPILED_DIRECTORIES,
    ],
    transform: {
      '\\.[jt]sx?$': [
        require.resolve('./test/phone/babel-transformer.cjs'),
        {
          configFile: require.resolve('./mobile/babel.config.js'),
          plugins: ['dynamic-import-node'],
          caller: { name: 'metro', bundler: 'metro', engine: 'hermes', platform },
          inputSourceMap: false,
        },
      ],
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/test/phone/server/global-setup.cjs',
  globalTeardown: '<rootDir>/test/phone/server/global-teardown.cjs',
  // On an empty cache, a second worker would transform the same files at the same time.
  maxWorkers: 1,
  // On an empty cache, the first test also waits for Babel to transform the app's screens.
  testTimeout: 300_000,
};
