import {parse} from '@bacons/xcode/json';
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {existsSync, readFileSync, readdirSync, rmSync} from 'node:fs';
import {basename, join} from 'node:path';

interface XcodeObject {
  isa: string;
  files?: string[];
  fileRef?: string;
  path?: string;
}

const CODEGEN_FOLDER = 'dist/codegen';

const read = (path: string) => readFileSync(path, 'utf8');
const node = (...args: string[]) =>
  execFileSync(process.execPath, args, {encoding: 'utf8'});
const folderOf = (name: string) => join('node_modules', name);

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

const checkCodegen = () => {
  rmSync(CODEGEN_FOLDER, {recursive: true, force: true});
  node(
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ...['-p', '.', '-t', 'ios', '-o', CODEGEN_FOLDER, '-f'],
  );
  const written = readdirSync(CODEGEN_FOLDER, {recursive: true}).join('\n');
  for (const name of nativeLibraries) {
    const {codegenConfig: config} = JSON.parse(
      read(join(folderOf(name), 'package.json')),
    );
    if (config && !config.includesGeneratedCode) {
      assert(written.includes(config.name), `Codegen left out ${name}`);
    }
  }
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
  const listed = read('ios/KanbanTaskFocus/Info.plist').match(
    /(?<=fonts\/).*\.ttf/g,
  );
  const fonts = readdirSync('assets/fonts').filter(name =>
    name.endsWith('.ttf'),
  );
  assert.deepEqual(listed?.sort(), fonts.sort(), 'UIAppFonts is out of date');
};

checkAutolinking();
checkCodegen();
checkXcodeProject();
console.log(`${nativeLibraries.length} native libraries are linked.`);
