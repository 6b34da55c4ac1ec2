// Jest keeps compiled files apart by project, so iOS and Android would each
// compile all of React Native. Babel is not told the platform, so they can share.
const babel = require('babel-jest').createTransformer();

const compiled = new Map();

module.exports = {
  ...babel,
  process: (source, path, options) => {
    const key = babel.getCacheKey(source, path, {...options, configString: ''});
    if (!compiled.has(key)) {
      compiled.set(key, babel.process(source, path, options));
    }
    return compiled.get(key);
  },
};
