import {act, screen} from '@testing-library/react-native';
import {changeAppState} from '../../test/fakes/appState';
import {renderWithStore} from '../../test/renderWithStore';
import {openTestDatabase} from '../../test/testDatabase';
import TabHeader from '../components/TabHeader';

const TRIAL_MS = 168 * 3_600_000;
const header = <TabHeader title="Notes" add={{label: 'New', onPress() {}}} />;

jest.useFakeTimers();

test('the app turns read-only at the moment the trial ends', async () => {
  const database = await openTestDatabase();
  database.clock.time += TRIAL_MS - 2000;
  await renderWithStore(header, database);
  expect(screen.getByLabelText('New')).toBeOnTheScreen();

  database.clock.time += 2000;
  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(screen.queryByLabelText('New')).toBeNull();
  expect(screen.getByText(/^Read-only/)).toBeOnTheScreen();
});

test('a trial that ended in the background is noticed on return', async () => {
  const {clock} = await renderWithStore(header);
  changeAppState('background');
  clock.time += TRIAL_MS;
  await act(async () => changeAppState('active'));
  expect(screen.getByText(/^Read-only/)).toBeOnTheScreen();
});
