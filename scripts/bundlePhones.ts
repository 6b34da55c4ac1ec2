import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, mkdtempSync, readFileSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join, relative, sep} from 'node:path';

const HERMESC_BY_SYSTEM: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const hermesc = join(
  'node_modules/hermes-compiler/hermesc',
  HERMESC_BY_SYSTEM[process.platform] ?? 'linux64-bin/hermesc',
);

const BROWSER_ONLY =
  /^src\/.*\.web\.|^(web|editor)\/|node_modules\/(react-dom|react-native-web|@sqlite\.org|prosemirror-view)\//;

const refuseBrowserCode = (sourceMap: string) => {
  const {sources}: {sources: string[]} = JSON.parse(
    readFileSync(sourceMap, 'utf8'),
  );
  const paths = sources.map(path => relative('.', path).replaceAll(sep, '/'));
  assert(paths.includes('App.tsx'), `${sourceMap} does not list the app`);
  const found = paths.filter(path => BROWSER_ONLY.test(path));
  assert.deepEqual(found, [], `Browser-only code in ${sourceMap}`);
};

const sharedModules = mkdtempSync(join(tmpdir(), 'phone-modules-'));
process.on('exit', () => rmSync(sharedModules, {recursive: true}));

const run = (program: string, ...args: string[]) =>
  execFileSync(program, args, {
    stdio: 'inherit',
    env: {...process.env, SHARED_MODULES_DIR: sharedModules},
  });

// As the release builds do it: Metro without minifying, then hermesc. They also
// optimise, which takes four times as long and turns down no more code.
for (const platform of ['android', 'ios']) {
  const folder = join('dist', platform);
  const bundle = join(folder, 'index.bundle');
  const bytecode = join(folder, 'index.hbc');
  mkdirSync(folder, {recursive: true});
  run(
    process.execPath,
    ...['node_modules/react-native/cli.js', 'bundle', '--platform', platform],
    ...['--config', 'test/compiling/metro.config.js'],
    ...['--dev', 'false', '--minify', 'false', '--entry-file', 'index.js'],
    ...['--bundle-output', bundle, '--assets-dest', folder],
    ...['--sourcemap-output', `${bundle}.map`],
  );
  refuseBrowserCode(`${bundle}.map`);
  run(hermesc, '-emit-binary', '-O0', '-w', '-out', bytecode, bundle);
  console.log(`${bundle} compiles to Hermes bytecode`);
}
