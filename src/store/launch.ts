import {prepareDatabase} from '../database/prepareDatabase';
import {openDatabase} from '../native/database';
import {markLaunched, readThemeFlag} from '../native/flags';
import {newId} from '../native/ids';
import {beginTrial, readAccess} from '../services/AccessService';
import {createServiceContext} from '../services/ServiceContext';
import type {ThemePreference} from '../types/theme';
import {messageOf} from '../utils/messageOf';
import {createStore} from './createStore';
import type {Store} from './createStore';

export type LaunchOutcome =
  {store: Store} | {store?: undefined; theme: ThemePreference; reason: string};

/** Opens the database and builds the store, or says why it can't. Safe to repeat. */
export const launch = async (): Promise<LaunchOutcome> => {
  const theme = await readThemeFlag();
  try {
    const db = await openDatabase();
    await prepareDatabase(db);
    const context = createServiceContext({db, now: () => Date.now(), newId});
    await beginTrial(context);
    const access = await readAccess(context);
    markLaunched();
    return {store: createStore(context, {access, theme})};
  } catch (error) {
    return {theme, reason: messageOf(error)};
  }
};
