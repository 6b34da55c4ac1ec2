const {getDefaultConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './src/theme/global.css',
  // As in a browser, so that a class means the same size in both.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
