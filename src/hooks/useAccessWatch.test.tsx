import {NavigationContainer} from '@react-navigation/native';
import {act, screen} from '@testing-library/react-native';
import {changeAppState} from '../../test/fakes/appState';
import {renderWithStore} from '../../test/renderWithStore';
import {openTestDatabase} from '../../test/testDatabase';
import TabHeader from '../components/TabHeader';
import {subscribe} from '../services/settings/SubscriptionService';

const TRIAL_MS = 168 * 3_600_000;
const MONTH_END = Date.parse('2027-04-01T09:00:00Z');
const header = (
  <NavigationContainer>
    <TabHeader title="Notes" add={{label: 'New', onPress() {}}} />
  </NavigationContainer>
);

const banner = () => screen.queryByText(/^Read-only/);
const pass = (clock, ms) => {
  clock.time += ms;
  return act(() => jest.advanceTimersByTimeAsync(ms));
};

const renderSubscribed = async (time, conditions = {}) => {
  const database = await openTestDatabase();
  await subscribe(database.context, 'monthly');
  database.clock.time = time;
  database.context.billing.conditions = conditions;
  return renderWithStore(header, database);
};

jest.useFakeTimers();

test('the app turns read-only at the moment the trial ends', async () => {
  const database = await openTestDatabase();
  database.clock.time += TRIAL_MS - 2000;
  await renderWithStore(header, database);
  expect(screen.getByLabelText('New')).toBeOnTheScreen();

  await pass(database.clock, 2000);
  expect(screen.queryByLabelText('New')).toBeNull();
  expect(banner()).toBeOnTheScreen();
});

test('a trial that ended in the background is noticed with no word from the store', async () => {
  const {clock, context} = await renderWithStore(header);
  context.billing.conditions = {delayMs: Infinity};
  changeAppState('background');
  clock.time += TRIAL_MS;
  await act(async () => changeAppState('active'));
  expect(banner()).toBeOnTheScreen();
});

test('the store is asked at launch and on each return', async () => {
  const {context} = await renderSubscribed(MONTH_END - TRIAL_MS, {
    refusal: 'error',
  });
  expect(banner()).toBeOnTheScreen();

  changeAppState('background');
  context.billing.conditions = {};
  await act(async () => changeAppState('active'));
  expect(banner()).toBeNull();
});

test('the app turns read-only at the moment a subscription ends', async () => {
  const {clock} = await renderSubscribed(MONTH_END - 2000);
  expect(banner()).toBeNull();
  await pass(clock, 2000);
  expect(banner()).toBeOnTheScreen();
});

test('grace lasts only until the store can be reached', async () => {
  const {clock, context} = await renderSubscribed(MONTH_END, {
    isUnreachable: true,
  });
  await pass(clock, 60_000);
  expect(banner()).toBeNull();

  context.billing.conditions = {};
  await pass(clock, 60_000);
  expect(banner()).toBeOnTheScreen();
});
