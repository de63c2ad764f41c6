const presets = {
  ios: require('jest-expo/ios/jest-preset'),
  android: require('jest-expo/android/jest-preset'),
};

function project(platform, testMatch) {
  const { watchPlugins, ...preset } = presets[platform];
  const caller = { name: 'metro', bundler: 'jest', platform, engine: 'hermes' };
  const appBabel = {
    configFile: require.resolve('./mobile/babel.config.js'),
    caller: { ...caller, supportsReactCompiler: true },
  };
  const libraryBabel = {
    configFile: require.resolve('./tests/support/jest/libraries.babel.cjs'),
    caller: { ...caller, isNodeModule: true },
  };
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/mobile', '<rootDir>/tests'],
    testMatch,
    clearMocks: true,
    testEnvironment: '<rootDir>/tests/support/jest/environment.cjs',
    resolver: '<rootDir>/tests/support/jest/resolver.cjs',
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest/native-mocks.ts'],
    // These large parts are published already compiled.
    transformIgnorePatterns: [
      ...preset.transformIgnorePatterns,
      '/expo-router/build/.+\\.js$',
      '/expo/virtual/streams\\.js$',
      '/lib/commonjs/.+\\.js$',
      '/react-native/Libraries/Renderer/implementations/',
    ],
    transform: {
      '/node_modules/.+\\.[jt]sx?$': ['babel-jest', libraryBabel],
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', appBabel],
      '\\.css$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
  };
}

module.exports = {
  projects: [
    project('android', ['**/*.test.tsx']),
    // The app differs on iOS only in its navigation, its overlays and its device adapters.
    project('ios', [
      '<rootDir>/tests/acceptance/*.test.tsx',
      '<rootDir>/tests/app/overlays.test.tsx',
      '<rootDir>/mobile/device/**/*.test.tsx',
    ]),
  ],
  // On two cores Jest would choose one worker, which often waits for the server.
  maxWorkers: 2,
  // The first screen of a run waits for Babel to compile React Native.
  testTimeout: 180_000,
};
