const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: {
    // Metro finds `zod/mini` as CommonJS, so `zod` as ESM would be a second copy.
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        name === 'zod' ? {...context, isESMImport: false} : context,
        name,
        platform,
      ),
  },
});

module.exports = withNativeWind(config, {
  input: './src/theme/global.css',
  // As in a browser, so that a class means the same size in both.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
