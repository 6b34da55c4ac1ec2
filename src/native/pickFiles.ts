import {
  CachesDirectoryPath,
  read,
  readDir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {fromBase64} from '@exodus/bytes/base64.js';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
} from '@react-native-documents/picker';
import type {DocumentPickerResponse} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import type {PickOptions, PickedFile} from '../types/files';
import {reportError} from '../utils/reportError';

// Android gives an address that another app serves, perhaps from the network, and
// iOS a temporary copy. Either is brought into the cache when it is first read.
// The library puts each copy, even a failed one, in a folder named by a UUID.
const COPY_FOLDER = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

const pathOf = (uri: string) => decodeURIComponent(uri.slice('file://'.length));

const copyIntoCache = async (uri: string) => {
  const [copy] = await keepLocalCopy({
    // The file's own name may be no safe name here.
    files: [{uri, fileName: 'copy'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error('The chosen file could not be copied.');
  }
  const path = pathOf(copy.localUri);
  return {path, size: (await stat(path)).size};
};

const toPickedFile = async ({
  uri,
  name,
  size,
}: DocumentPickerResponse): Promise<PickedFile> => {
  let copying: ReturnType<typeof copyIntoCache> | undefined;
  const getCopy = () => (copying ??= copyIntoCache(uri));
  return {
    name: name ?? 'Untitled',
    // Some of Android's providers do not know a file's size.
    size: size ?? (await getCopy()).size,
    read: async (position, length) => {
      const copy = await getCopy().catch(error => {
        // Android refuses to copy an empty file.
        if (size !== 0) {
          throw error;
        }
      });
      // Android fails on a read at the end of a file.
      return copy && position < copy.size
        ? fromBase64(await read(copy.path, length, position, 'base64'))
        : new Uint8Array();
    },
  };
};

/** Never rejects. A launch calls it too, for the copies that a kill left behind. */
export const removePickedFiles = async () => {
  try {
    for (const {name, path} of await readDir(CachesDirectoryPath)) {
      if (COPY_FOLDER.test(name)) {
        await unlink(path);
      }
    }
  } catch (error) {
    reportError('Removing the copies of chosen files', error);
  }
};

/**
 * Opens the system's file picker and runs the task on what was chosen. If the user
 * closes the picker, the task does not run.
 */
export const withPickedFiles = async <Result>(
  {isMultiple = false}: PickOptions,
  task: (files: PickedFile[]) => Promise<Result>,
): Promise<Result | undefined> => {
  // Every type is offered, since providers label Markdown and JSON loosely.
  const chosen = await pick({allowMultiSelection: isMultiple}).catch(error => {
    if (
      isErrorWithCode(error) &&
      (error.code === errorCodes.OPERATION_CANCELED ||
        error.code === errorCodes.IN_PROGRESS)
    ) {
      return [];
    }
    throw error;
  });
  if (chosen.length === 0) {
    return undefined;
  }
  try {
    return await task(await Promise.all(chosen.map(toPickedFile)));
  } finally {
    await removePickedFiles();
    if (Platform.OS === 'ios') {
      // These are our own copies. Those that were read have been moved already.
      await Promise.allSettled(chosen.map(({uri}) => unlink(pathOf(uri))));
    }
  }
};
