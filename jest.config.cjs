const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@shopify/flash-list',
  'nativewind',
  'standard-navigation',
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
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/src/$1' },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        {
          configFile: require.resolve('./mobile/babel.config.js'),
          plugins: ['dynamic-import-node'],
          caller: { name: 'metro', bundler: 'metro', platform },
        },
      ],
    },
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 180_000 };
