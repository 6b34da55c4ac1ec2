// The app's own settings, for bundling both phones in turn. The bundles are the same.
const config = require('../../metro.config');

module.exports = {
  ...config,
  // More workers would each have to warm Babel up, which is more work in all.
  maxWorkers: 1,
  transformerPath: require.resolve('./metroTransformer'),
  transformer: {
    ...config.transformer,
    appTransformerPath: config.transformerPath,
  },
};
