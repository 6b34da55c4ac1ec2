import * as fs from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

// Stands in for @dr.pogodin/react-native-fs, on a real temporary folder.
export const DocumentDirectoryPath = fs.mkdtempSync(
  join(tmpdir(), 'documents-'),
);

// A sibling on a phone. Here it is inside, so that one clean-up removes both.
export const CachesDirectoryPath = join(DocumentDirectoryPath, 'caches');

export const mkdir = jest.fn(async path => {
  fs.mkdirSync(path, {recursive: true});
});

// As on a phone, each of these rejects if its folder or file is missing.
export const writeFile = jest.fn(async (path, text, encoding = 'utf8') =>
  fs.writeFileSync(path, text, encoding),
);

export const unlink = async path => fs.rmSync(path, {recursive: true});

export const readDir = async folder =>
  fs.readdirSync(folder).map(name => {
    const path = join(folder, name);
    return {name, path, mtime: fs.statSync(path).mtime};
  });
