import {openTestDatabase} from '../../test/testDatabase';
import {beginTrial, readAccess} from './AccessService';

const TRIAL_END = Date.parse('2027-03-08T09:00:00Z');
const BEFORE = '2027-03-02T00:00:00.000Z';
const AFTER = '2027-04-01T00:00:00.000Z';

test.each([
  [TRIAL_END - 1, null, {status: 'trial', endsAt: TRIAL_END}],
  [TRIAL_END, null, {status: 'expired', endsAt: null}],
  [TRIAL_END - 1, AFTER, {status: 'active', endsAt: Date.parse(AFTER)}],
  [TRIAL_END - 1, BEFORE, {status: 'trial', endsAt: TRIAL_END}],
  [Date.parse(AFTER), AFTER, {status: 'expired', endsAt: null}],
])('at %d, paid until %s, access is %j', async (time, paidUntil, access) => {
  const {context, clock} = await openTestDatabase();
  await context.db.query('UPDATE entitlement SET expires_at = ?', [paidUntil]);
  clock.time = time;
  await beginTrial(context);
  expect(await readAccess(context)).toEqual(access);
});
