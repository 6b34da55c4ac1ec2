import {readAlertAccess, requestAlertAccess} from '../../native/alerts';
import type {ServiceContext} from '../ServiceContext';
import {write} from '../write';

/**
 * For each Start. Asks for permission the first time, which Android can't tell
 * us, and resolves to true the first time that it finds alerts denied.
 */
export const offerAlerts = async (
  context: ServiceContext,
): Promise<boolean> => {
  const rows = await context.db.query<{name: string}>(
    'SELECT name FROM alert_notices',
  );
  const given = rows.map(row => row.name);
  const access = await (given.length === 0
    ? requestAlertAccess()
    : readAlertAccess());
  if (given.includes(access)) {
    return false;
  }
  await write(context, {
    isAllowedReadOnly: true,
    plan: () => [
      {sql: 'INSERT OR IGNORE INTO alert_notices VALUES (?)', params: [access]},
    ],
  });
  return access === 'denied';
};
