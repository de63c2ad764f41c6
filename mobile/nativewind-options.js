module.exports = {
  input: require.resolve('./theme/global.css'),
  // NativeWind's default of 14 would draw everything at 87.5% of its designed size.
  inlineRem: 16,
  // tsconfig.json already names NativeWind's types.
  disableTypeScriptGeneration: true,
};
