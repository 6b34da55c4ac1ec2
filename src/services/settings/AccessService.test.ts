import {openTestDatabase} from '../../../test/testDatabase';
import {beginTrial, readAccess} from './AccessService';
import {
  listPlans,
  restorePurchases,
  subscribe,
  verifySubscription,
} from './SubscriptionService';

const DAY_MS = 86_400_000;
const TRIAL_END = Date.parse('2027-03-08T09:00:00Z');
const MONTH_END = Date.parse('2027-04-01T09:00:00Z');
const UNREACHABLE = "Couldn't reach the store. Try again later.";

let context, clock, billing;
const status = async () => (await readAccess(context)).status;
const statusAt = time => {
  clock.time = time;
  return status();
};
const storedRow = async () =>
  (await context.db.query('SELECT * FROM entitlement'))[0];

jest.useFakeTimers();
beforeEach(async () => {
  ({context, clock} = await openTestDatabase());
  billing = context.billing;
});

test.each([
  // The clock was put back.
  [TRIAL_END - 44 * DAY_MS, 'trial', 7],
  [TRIAL_END - 7 * DAY_MS, 'trial', 7],
  [TRIAL_END - 6 * DAY_MS - 1, 'trial', 7],
  [TRIAL_END - 6 * DAY_MS, 'trial', 6],
  [TRIAL_END - 1, 'trial', 1],
  [TRIAL_END, 'expired', 0],
])('at %d, with no purchase, it is %s: %d days', async (time, ...expected) => {
  clock.time = time;
  await beginTrial(context);
  await verifySubscription(context);
  const access = await readAccess(context);
  expect([access.status, access.daysLeft]).toEqual(expected);
  expect((await storedRow()).status).toBe(access.status);
});

test.each([
  ['monthly', '2027-04-01T09:00:00.000Z', 31],
  ['yearly', '2028-03-01T09:00:00.000Z', 366],
])('buying %s wins over the trial', async (productId, expiresAt, daysLeft) => {
  expect(await listPlans(context)).toContainEqual(
    expect.objectContaining({productId}),
  );
  expect(await subscribe(context, productId)).toBe(true);
  expect(await readAccess(context)).toEqual({
    status: 'active',
    endsAt: Date.parse(expiresAt),
    daysLeft,
    productId,
  });
  expect(await storedRow()).toEqual({
    id: 1,
    trial_started_at: '2027-03-01T09:00:00.000Z',
    product_id: productId,
    expires_at: expiresAt,
    last_verified_at: '2027-03-01T09:00:00.000Z',
    status: 'active',
  });
});

test.each([
  [{refusal: 'cancelled'}, false],
  [{refusal: 'unavailable'}, expect.stringMatching("isn't available")],
  [{refusal: 'error'}, expect.stringMatching("didn't go through")],
  [{isUnreachable: true}, UNREACHABLE],
])('a purchase that meets %j changes nothing', async (conditions, outcome) => {
  const before = await storedRow();
  billing.conditions = conditions;
  expect(
    await subscribe(context, 'monthly').catch(error => error.message),
  ).toEqual(outcome);
  expect(await storedRow()).toEqual(before);
});

test('a refusal ends a subscription, but not the trial under it', async () => {
  await subscribe(context, 'monthly');
  billing.conditions = {refusal: 'error'};
  await verifySubscription(context);
  expect(await status()).toBe('trial');
  expect(await statusAt(TRIAL_END)).toBe('expired');
});

test('a subscription that the store says has ended gets no grace', async () => {
  await subscribe(context, 'monthly');
  expect(await statusAt(MONTH_END - 1)).toBe('active');
  clock.time = MONTH_END;
  await verifySubscription(context);
  expect(await status()).toBe('expired');

  billing.conditions = {isUnreachable: true};
  await expect(verifySubscription(context)).rejects.toThrow('be reached');
  expect(await status()).toBe('expired');
});

test.each([{isUnreachable: true}, {delayMs: Infinity}])(
  'with a store of %j, a subscription holds for 3 more days',
  async conditions => {
    await subscribe(context, 'monthly');
    billing.conditions = conditions;
    clock.time = MONTH_END;
    verifySubscription(context).catch(() => {});
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await readAccess(context)).toMatchObject({daysLeft: 3});
    expect(await statusAt(MONTH_END + 3 * DAY_MS - 1)).toBe('grace');
    expect(await statusAt(MONTH_END + 3 * DAY_MS)).toBe('expired');
  },
);

test('a trial gets no grace', async () => {
  billing.conditions = {isUnreachable: true};
  await expect(verifySubscription(context)).rejects.toThrow('be reached');
  expect(await statusAt(TRIAL_END)).toBe('expired');
});

test('the last verified status holds until a slow store answers', async () => {
  await subscribe(context, 'monthly');
  clock.time = TRIAL_END;
  billing.conditions = {delayMs: 30_000, refusal: 'error'};
  verifySubscription(context);
  await jest.advanceTimersByTimeAsync(29_999);
  expect(await status()).toBe('active');
  await jest.advanceTimersByTimeAsync(1);
  expect(await status()).toBe('expired');
});

test('a "no" from before a purchase does not undo it', async () => {
  let answer;
  billing.currentEntitlement = () => new Promise(resolve => (answer = resolve));
  const check = verifySubscription(context);
  await subscribe(context, 'monthly');
  answer(null);
  await check;
  expect(await status()).toBe('active');
});

test('Restore finds only a subscription that is still running', async () => {
  const expiresAt = new Date(MONTH_END).toISOString();
  clock.time = TRIAL_END;
  expect(await restorePurchases(context)).toBe(false);
  await billing.setPurchase({productId: 'monthly', expiresAt});
  expect(await status()).toBe('expired');
  expect(await restorePurchases(context)).toBe(true);
  expect(await status()).toBe('active');
  clock.time = MONTH_END;
  expect(await restorePurchases(context)).toBe(false);
  expect(await status()).toBe('expired');
});

test.each([restorePurchases, listPlans])(
  '%p gives up on a store that never answers',
  async call => {
    billing.conditions = {delayMs: Infinity};
    const outcome = call(context).catch(error => error.message);
    await jest.advanceTimersByTimeAsync(15_000);
    expect(await outcome).toBe(UNREACHABLE);
  },
);
