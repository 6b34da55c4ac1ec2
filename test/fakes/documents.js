import {mkdirSync, mkdtempSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

// Stands in for @dr.pogodin/react-native-fs, on a real temporary folder.
export const DocumentDirectoryPath = mkdtempSync(join(tmpdir(), 'documents-'));

export const mkdir = jest.fn(async path => {
  mkdirSync(path, {recursive: true});
});
