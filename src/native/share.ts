import {
  CachesDirectoryPath,
  appendFile,
  mkdir,
  readDir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {toBase64} from '@exodus/bytes/base64.js';
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import Share from 'react-native-share';
import type {FileToShare, SharedFile, WritePiece} from '../types/files';
import {reportError} from '../utils/reportError';

// Android can share from the caches folder alone.
const FOLDER = `${CachesDirectoryPath}/shared`;

// The receiver reads a file after the sheet has closed, so it stays a while.
const KEPT_MS = 3_600_000;

/** Small enough to encode without holding up the screen. */
const APPEND_BYTES = 256 * 1024;

/** Never rejects: what is left goes next time, or when the system needs room. */
export const removeSharedFiles = async () => {
  try {
    await mkdir(FOLDER);
    for (const {path, mtime} of await readDir(FOLDER)) {
      if (Date.now() - Number(mtime) > KEPT_MS) {
        await unlink(path);
      }
    }
  } catch (error) {
    reportError('Removing old shared files', error);
  }
};

/**
 * Offers a file in the share sheet once `fill` has written it. If `fill` rejects,
 * nothing is offered. Closing the sheet is not a failure.
 */
export const shareFile = async (
  {name, type}: FileToShare,
  fill: (write: WritePiece) => Promise<unknown>,
): Promise<SharedFile> => {
  const path = `${FOLDER}/${name}`;
  let size = 0;
  await removeSharedFiles();
  try {
    await writeFile(path, '', 'base64');
    // The file library would encode text itself, but many times more slowly.
    await fill(async piece => {
      const bytes =
        typeof piece === 'string' ? utf8fromStringLoose(piece) : piece;
      for (let start = 0; start < bytes.length; start += APPEND_BYTES) {
        const part = bytes.subarray(start, start + APPEND_BYTES);
        await appendFile(path, toBase64(part), 'base64');
      }
      size += bytes.length;
    });
  } catch (error) {
    // Half a file would hold the last of the space that saving needs.
    await unlink(path).catch(cause =>
      reportError('Removing half a file', cause),
    );
    throw error;
  }
  const {success} = await Share.open({
    url: `file://${path.split('/').map(encodeURIComponent).join('/')}`,
    type,
    failOnCancel: false,
  });
  return {size, wasTaken: success};
};
