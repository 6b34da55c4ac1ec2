import {parse} from '@bacons/xcode/json';
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync, readdirSync, rmSync} from 'node:fs';
import {basename, dirname, extname, join} from 'node:path';

interface XcodeObject {
  isa: string;
  files?: string[];
  fileRef?: string;
  path?: string;
}

const CODEGEN_FOLDER = 'dist/codegen';
const INFO_PLIST = 'ios/KanbanTaskFocus/Info.plist';

const read = (path: string) => readFileSync(path, 'utf8');
const node = (...args: string[]) =>
  execFileSync(process.execPath, args, {encoding: 'utf8'});
const folderOf = (name: string) => join('node_modules', name);
const filesIn = (folder: string) =>
  readdirSync(folder, {recursive: true, encoding: 'utf8'})
    .filter(path => extname(path))
    .map(path => join(folder, path));
const captures = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map(match => match[1]);

const nativeLibraries = Object.keys(
  JSON.parse(read('package.json')).dependencies,
).filter(name => existsSync(join(folderOf(name), 'android')));

const checkAutolinking = () => {
  const {dependencies} = JSON.parse(
    node('node_modules/react-native/cli.js', 'config'),
  );
  for (const name of nativeLibraries) {
    for (const platform of ['android', 'ios']) {
      assert(
        dependencies[name]?.platforms[platform],
        `${name} is not linked on ${platform}`,
      );
    }
  }
};

const checkCodegen = (platform: 'android' | 'ios') => {
  const folder = join(CODEGEN_FOLDER, platform);
  rmSync(folder, {recursive: true, force: true});
  node(
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ...['-p', '.', '-t', platform, '-o', folder, '-f'],
  );
  const written = filesIn(folder);
  for (const name of nativeLibraries) {
    const {codegenConfig: config} = JSON.parse(
      read(join(folderOf(name), 'package.json')),
    );
    if (config && !config.includesGeneratedCode) {
      // A library whose specs are not found still gets its files, but empty.
      const declares = (path: string) =>
        path.includes(config.name) &&
        path.endsWith('.h') &&
        /^(@protocol|class .*(SpecJSI|Props)\b)/m.test(read(path));
      assert(written.some(declares), `${platform} codegen left out ${name}`);
    }
  }
};

/** Each as `type/name`. A value that only the night has would be missing by day. */
const androidResources = () =>
  filesIn('android/app/src/main/res').flatMap(path => {
    const folder = basename(dirname(path));
    return folder === 'values'
      ? [...read(path).matchAll(/<(\w+) name="(\w+)"/g)].map(
          ([, type, name]) => `${type}/${name}`,
        )
      : `${folder.split('-')[0]}/${basename(path, extname(path))}`;
  });

const checkAndroidResources = () => {
  const namedInXml = filesIn('android/app/src')
    .filter(path => path.endsWith('.xml'))
    // Those that start with abc_ are AppCompat's.
    .flatMap(path => captures(read(path), /[">]@(\w+\/(?!abc_)\w+)/g));
  const namedInCode = (file: string, type: string, pattern: RegExp) => {
    const names = captures(read(join('src/native', file)), pattern);
    assert(names.length > 0, `${file} names no ${type} resource`);
    return names.map(name => `${type}/${name}`);
  };
  const existing = androidResources();
  for (const resource of [
    ...namedInXml,
    ...namedInCode('alerts.ts', 'drawable', /smallIcon: '(\w+)/g),
    ...namedInCode('alerts.ts', 'raw', /sound: '(\w+)/g),
    ...namedInCode('chime.ts', 'raw', /new Sound\('(\w+)/g),
  ]) {
    assert(existing.includes(resource), `Android lacks @${resource}`);
  }
};

const checkAndroidPrivacy = () => {
  assert.match(
    read('android/app/src/release/AndroidManifest.xml'),
    /permission\.INTERNET" tools:node="remove"/,
    'An Android release could use the network',
  );
  assert.match(
    read('android/app/src/main/AndroidManifest.xml'),
    /allowBackup="false"\s+android:dataExtractionRules=/,
    'Android could back up or transfer content',
  );
};

const checkXcodeProject = () => {
  const objects = parse(read('ios/KanbanTaskFocus.xcodeproj/project.pbxproj'))
    .objects as unknown as Record<string, XcodeObject>;
  const paths = Object.values(objects)
    .filter(({isa}) => /^PBX(Resources|Sources)BuildPhase$/.test(isa))
    .flatMap(({files}) => files!)
    .map(id => join('ios', objects[objects[id].fileRef!].path!));
  for (const path of paths) {
    assert(existsSync(path), `Xcode builds ${path}, which is missing`);
  }
  for (const name of ['fonts', 'chime.wav', 'PrivacyInfo.xcprivacy']) {
    assert(
      paths.some(path => basename(path) === name),
      `Xcode does not copy ${name}`,
    );
  }
  const [sceneDelegate] = captures(
    read(INFO_PLIST),
    /UISceneDelegateClassName<\/key>\s*<string>.*\.(\w+)</g,
  );
  assert(
    paths
      .filter(path => path.endsWith('.swift'))
      .some(path => read(path).includes(`class ${sceneDelegate}:`)),
    'Info.plist names no scene delegate that Xcode builds',
  );
  const listed = read(INFO_PLIST).match(/(?<=fonts\/).*\.ttf/g);
  const fonts = readdirSync('assets/fonts').filter(name =>
    name.endsWith('.ttf'),
  );
  assert.deepEqual(listed?.sort(), fonts.sort(), 'UIAppFonts is out of date');
};

checkAutolinking();
checkCodegen('android');
checkCodegen('ios');
checkAndroidResources();
checkAndroidPrivacy();
checkXcodeProject();
console.log(`${nativeLibraries.length} native libraries are linked.`);
