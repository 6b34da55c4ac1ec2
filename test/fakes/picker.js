import {randomUUID} from 'node:crypto';
import * as fs from 'node:fs';
import {join} from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {NativeModules, Platform} from 'react-native';
import {CachesDirectoryPath, DocumentDirectoryPath} from './documents';

// This stands in for the native module of @react-native-documents/picker 12.1.0
// only, after its Kotlin and Swift. The library's own JavaScript runs.

/**
 * What the user chooses next: files as {name, content}, where content is text or
 * bytes. A `size` replaces the reported one, and no files means Cancel.
 */
export const filePicker = {files: []};

/** Where iOS puts its copies of the chosen files. */
export const INBOX = join(DocumentDirectoryPath, 'tmp Inbox');

const provided = new Map();

const offer = ({name, content, size = Buffer.byteLength(content)}) => {
  let uri = `content://documents/${randomUUID()}`;
  if (Platform.OS === 'ios') {
    fs.mkdirSync(INBOX, {recursive: true});
    fs.writeFileSync(join(INBOX, name), content);
    uri = pathToFileURL(join(INBOX, name)).href;
  } else {
    provided.set(uri, content);
  }
  return {uri, name, size, type: 'application/octet-stream', error: null};
};

/** iOS moves the file. Android copies it, and fails if it is empty. */
const bringOver = (uri, path) => {
  if (Platform.OS === 'ios') {
    fs.renameSync(fileURLToPath(uri), path);
    return;
  }
  fs.writeFileSync(path, provided.get(uri));
  if (provided.get(uri).length === 0) {
    throw new Error('No data was copied to the destination file');
  }
};

NativeModules.RNDocumentPicker = {
  pick: async ({allowMultiSelection}) => {
    const files = filePicker.files.splice(0);
    if (files.length === 0) {
      throw Object.assign(new Error('user canceled the document picker'), {
        code: 'OPERATION_CANCELED',
      });
    }
    return files.slice(0, allowMultiSelection ? undefined : 1).map(offer);
  },
  keepLocalCopy: async ({files}) => {
    const folder = join(CachesDirectoryPath, randomUUID());
    fs.mkdirSync(folder, {recursive: true});
    return files.map(({uri: sourceUri, fileName}) => {
      const path = join(folder, fileName);
      try {
        bringOver(sourceUri, path);
        return {
          status: 'success',
          sourceUri,
          localUri: pathToFileURL(path).href,
        };
      } catch (error) {
        return {status: 'error', sourceUri, copyError: error.message};
      }
    });
  },
};
