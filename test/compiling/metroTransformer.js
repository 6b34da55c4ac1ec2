// Metro keeps compiled files apart by platform. But all that it does with the
// platform is to fill in `Platform.OS` and `Platform.select`, so a module that
// never names `Platform` is compiled for one phone and reused for the other.
const {createHash} = require('node:crypto');
const {existsSync, readFileSync, writeFileSync} = require('node:fs');
const {join} = require('node:path');

exports.transform = async (config, root, filename, source, options) => {
  const {transform} = require(config.appTransformerPath);
  const compile = () => transform(config, root, filename, source, options);
  if (options.type !== 'module' || /\bPlatform\b/.test(source)) {
    return compile();
  }
  const key = createHash('sha1').update(filename).update(source).digest('hex');
  const kept = join(process.env.SHARED_MODULES_DIR, key);
  if (existsSync(kept)) {
    return JSON.parse(readFileSync(kept, 'utf8'));
  }
  const compiled = await compile();
  writeFileSync(kept, JSON.stringify(compiled));
  return compiled;
};
