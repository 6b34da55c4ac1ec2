import * as fs from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {Platform} from 'react-native';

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

export const appendFile = jest.fn(async (path, text, encoding = 'utf8') =>
  fs.appendFileSync(path, text, encoding),
);

export const stat = async path => ({path, size: fs.statSync(path).size});

/** Android may read less than was asked for, and fails at the end of the file. */
export const read = jest.fn(async (path, length, position, encoding) => {
  const isAndroid = Platform.OS === 'android';
  const end = position + (isAndroid ? Math.min(length, 50_001) : length);
  const bytes = fs.readFileSync(path).subarray(position, end);
  if (isAndroid && bytes.length === 0) {
    throw new Error('ArrayIndexOutOfBoundsException');
  }
  return bytes.toString(encoding);
});

export const unlink = async path => fs.rmSync(path, {recursive: true});

export const readDir = async folder =>
  fs.readdirSync(folder).map(name => {
    const path = join(folder, name);
    return {name, path, mtime: fs.statSync(path).mtime};
  });
