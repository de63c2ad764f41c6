// How Jest compiles React Native's libraries. The app's own code uses mobile/babel.config.js.
module.exports = {
  presets: [
    [
      'babel-preset-expo',
      {
        // Most of a library is never used, so each part is loaded only when it is first needed.
        lazyImports: () => true,
        // Reanimated is mocked, so nothing runs on a UI thread.
        reanimated: false,
      },
    ],
  ],
};
