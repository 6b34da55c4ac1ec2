import {timestamp} from '../ServiceContext';
import type {ServiceContext} from '../ServiceContext';
import {write} from '../write';

type Column = 'last_tab' | 'last_export_at';

const readState = async (context: ServiceContext, column: Column) => {
  const [{value}] = await context.db.query<{value: string | null}>(
    `SELECT ${column} AS value FROM app_state`,
  );
  return value;
};

const saveState = (context: ServiceContext, column: Column, value: string) =>
  write(context, {
    isAllowedReadOnly: true,
    plan: () => [{sql: `UPDATE app_state SET ${column} = ?`, params: [value]}],
  });

/** The name of the tab that was last used; null until one has been saved. */
export const readLastTab = (context: ServiceContext) =>
  readState(context, 'last_tab');

export const saveLastTab = (context: ServiceContext, tab: string) =>
  saveState(context, 'last_tab', tab);

/** When the last export was made; null if there has been none. */
export const readLastExportTime = (context: ServiceContext) =>
  readState(context, 'last_export_at');

export const recordExport = (context: ServiceContext) =>
  saveState(context, 'last_export_at', timestamp(context));
