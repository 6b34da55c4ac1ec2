import {act, renderHook} from '@testing-library/react-native';
import {changeAppState} from '../../test/fakes/appState';
import {useToday} from './useToday';

jest.useFakeTimers();

test('the day turns at midnight and on return from the background, and nothing else redraws', () => {
  jest.setSystemTime(new Date(2027, 2, 10, 23, 50, 20));
  const drawn = [];
  const {unmount} = renderHook(() => drawn.push(useToday()));
  act(() => changeAppState('background'));
  act(() => changeAppState('active'));
  act(() => jest.advanceTimersByTime(579_999));
  expect(drawn).toEqual(['2027-03-10']);
  act(() => jest.advanceTimersByTime(1));
  expect(drawn).toEqual(['2027-03-10', '2027-03-11']);

  act(() => changeAppState('background'));
  jest.setSystemTime(new Date(2027, 2, 13, 8));
  act(() => changeAppState('active'));
  expect(drawn).toEqual(['2027-03-10', '2027-03-11', '2027-03-13']);
  unmount();
});
