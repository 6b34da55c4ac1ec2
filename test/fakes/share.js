import {fileURLToPath} from 'node:url';
import {CachesDirectoryPath} from './documents';

// Follows src/index.tsx and share_download_paths.xml of react-native-share 12.3.1.

/** What the user does with the sheet, and what it was offered. */
export const shareSheet = {
  outcome: 'shared',
  offers: [],
};

export default {
  open: async ({url, type, failOnCancel = true}) => {
    if (shareSheet.outcome === 'unavailable') {
      throw new Error('not_available');
    }
    if (!url.startsWith(`file://${CachesDirectoryPath}/`)) {
      throw new Error(`No shareable folder holds ${url}`);
    }
    // Only the path: a receiver reads the file after this call has resolved.
    shareSheet.offers.push({path: fileURLToPath(url), type});
    if (shareSheet.outcome === 'shared') {
      return {success: true, message: 'receiver'};
    }
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {dismissedAction: true, success: false, message: 'CANCELED'};
  },
};
