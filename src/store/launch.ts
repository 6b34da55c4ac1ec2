import {prepareDatabase} from '../database/prepareDatabase';
import {setSystemAppearance} from '../native/appearance';
import {openDatabase} from '../native/database';
import {markLaunched, readThemeFlag} from '../native/flags';
import {newId} from '../native/ids';
import {removePickedFiles} from '../native/pickFiles';
import {removeSharedFiles} from '../native/share';
import {beginTrial, readAccess} from '../services/AccessService';
import {createLocalBilling} from '../services/localBilling';
import {createServiceContext} from '../services/ServiceContext';
import {readTheme} from '../services/ThemeService';
import type {ThemePreference} from '../types/theme';
import {messageOf} from '../utils/messageOf';
import {createStore} from './createStore';
import type {Store} from './createStore';

export type LaunchOutcome =
  {store: Store} | {store?: undefined; theme: ThemePreference; reason: string};

/** Opens the database and builds the store, or says why it can't. Safe to repeat. */
export const launch = async (): Promise<LaunchOutcome> => {
  const flag = await readThemeFlag();
  // Until the database has opened, the bare window is all that shows.
  setSystemAppearance(flag ?? 'system');
  try {
    const db = await openDatabase();
    await prepareDatabase(db);
    const now = () => Date.now();
    const billing = createLocalBilling({db, now});
    const context = createServiceContext({db, billing, now, newId});
    await beginTrial(context);
    const access = await readAccess(context);
    const theme = flag ?? (await readTheme(context));
    markLaunched();
    removeSharedFiles();
    removePickedFiles();
    return {store: createStore(context, {access, theme})};
  } catch (error) {
    return {theme: flag ?? 'system', reason: messageOf(error)};
  }
};
