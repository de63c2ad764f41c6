const presets = {
  ios: require('jest-expo/ios/jest-preset'),
  android: require('jest-expo/android/jest-preset'),
};

function project(platform) {
  const { watchPlugins, ...preset } = presets[platform];
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  const babel = { configFile: require.resolve('./mobile/babel.config.js'), caller };
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/mobile', '<rootDir>/tests'],
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '<rootDir>/tests/support/jest/environment.cjs',
    resolver: '<rootDir>/tests/support/jest/resolver.cjs',
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest/native-mocks.ts'],
    transform: {
      // Metro, too, keeps React Compiler out of libraries.
      '/node_modules/.+\\.[jt]sx?$': [
        'babel-jest',
        { ...babel, caller: { ...caller, isNodeModule: true } },
      ],
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', babel],
      '\\.css$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  // The first screen of a run waits for Babel to compile React Native.
  testTimeout: 120_000,
};
