module.exports = {
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
  // zod's entry points use `export * as`, which the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
