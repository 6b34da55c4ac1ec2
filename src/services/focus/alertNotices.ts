import {z} from 'zod';
import {readAlertAccess, requestAlertAccess} from '../../native/alerts';
import type {AlertLimit} from '../../types/focus';
import type {ServiceContext} from '../ServiceContext';
import {write} from '../write';

/**
 * For each Start. Asks for permission the first time, which Android can't tell
 * us, and resolves to a limit on alerts if that has not been explained yet.
 */
export const offerAlerts = async (
  context: ServiceContext,
): Promise<AlertLimit | null> => {
  const rows = await context.db.query<{name: string}>(
    'SELECT name FROM alert_notices',
  );
  const given = rows.map(row => row.name);
  const access = await (given.length === 0
    ? requestAlertAccess()
    : readAlertAccess());
  if (given.includes(access)) {
    return null;
  }
  await write(context, {
    schema: z.string(),
    input: access,
    isAllowedReadOnly: true,
    plan: name => [
      {sql: 'INSERT OR IGNORE INTO alert_notices VALUES (?)', params: [name]},
    ],
  });
  return access === 'exact' ? null : access;
};
