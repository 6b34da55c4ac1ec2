import {
  CachesDirectoryPath,
  mkdir,
  readDir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';

// Android can share from the caches folder alone.
const FOLDER = `${CachesDirectoryPath}/shared`;

// The receiver reads a file after the sheet has closed, so it stays a while.
const KEPT_MS = 3_600_000;

/** Never rejects: what is left goes next time, or when the system needs room. */
export const removeSharedFiles = async () => {
  const files = await readDir(FOLDER).catch(() => []);
  await Promise.allSettled(
    files
      .filter(({mtime}) => Date.now() - Number(mtime) > KEPT_MS)
      .map(({path}) => unlink(path)),
  );
};

/** Offers the file in the share sheet. Closing the sheet is not a failure. */
export const shareJsonFile = async (name: string, json: string) => {
  const path = `${FOLDER}/${name}`;
  await removeSharedFiles();
  await mkdir(FOLDER);
  try {
    await writeFile(path, json, 'utf8');
  } catch (error) {
    // Half a file would hold the last of the space that saving needs.
    await unlink(path).catch(() => {});
    throw error;
  }
  await Share.open({
    url: `file://${path}`,
    type: 'application/json',
    failOnCancel: false,
  });
};
