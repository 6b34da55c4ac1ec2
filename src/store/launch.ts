import {prepareDatabase} from '../database/prepareDatabase';
import {setSystemAppearance} from '../native/appearance';
import {openDatabase} from '../native/database';
import {
  markLaunched,
  readHasLaunched,
  readThemeFlag,
  writeThemeFlag,
} from '../native/flags';
import {newId} from '../native/ids';
import {removePickedFiles} from '../native/pickFiles';
import {removeSharedFiles} from '../native/share';
import {dropBlankQuickPages} from '../services/notebooks/QuickPageService';
import {createServiceContext} from '../services/ServiceContext';
import {
  beginTrial,
  readHasTrialBegun,
  readAccess,
} from '../services/settings/AccessService';
import {createLocalBilling} from '../services/settings/localBilling';
import {readTheme} from '../services/settings/ThemeService';
import type {ThemePreference} from '../types/theme';
import {messageOf} from '../utils/messageOf';
import {reportError} from '../utils/reportError';
import {createStore} from './createStore';
import type {Store} from './createStore';
import {loadLastTab} from './tabsApi';

export type LaunchOutcome =
  | {
      store: Store;
      /** The app has launched before, but its database had to be made anew. */
      isDataMissing: boolean;
    }
  | {store?: undefined; theme: ThemePreference; reason: string};

/** Opens the database and builds the store, or says why it can't. Safe to repeat. */
export const launch = async (): Promise<LaunchOutcome> => {
  const flag = await readThemeFlag();
  // Until the database has opened, the bare window is all that shows.
  setSystemAppearance(flag);
  try {
    const db = await openDatabase();
    await prepareDatabase(db);
    const now = () => Date.now();
    const billing = createLocalBilling({db, now});
    const context = createServiceContext({db, billing, now, newId});
    // The first launch to finish with a database is the one that starts its trial.
    const isNew = !(await readHasTrialBegun(context));
    const isDataMissing = isNew && (await readHasLaunched());
    if (isNew) {
      await beginTrial(context);
    }
    const access = await readAccess(context);
    // Damaged settings must not keep the user from the rest, or from an export.
    const theme = await readTheme(context).catch(error => {
      reportError('Reading the theme', error);
      return flag;
    });
    if (theme !== flag) {
      writeThemeFlag(theme);
    }
    await dropBlankQuickPages(context).catch(error =>
      reportError('Dropping blank pages', error),
    );
    markLaunched();
    removeSharedFiles();
    removePickedFiles();
    const store = createStore(context, {access, theme});
    await store.dispatch(loadLastTab());
    return {store, isDataMissing};
  } catch (error) {
    reportError('Opening the database', error);
    return {theme: flag, reason: messageOf(error)};
  }
};
