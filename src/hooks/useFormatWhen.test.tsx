import {act, renderHook} from '@testing-library/react-native';
import {useFormatWhen} from './useToday';

jest.useFakeTimers();

test('a time on screen becomes yesterday at midnight', () => {
  jest.setSystemTime(new Date(2027, 2, 10, 23, 59));
  const saved = new Date().toISOString();
  const {result} = renderHook(() => useFormatWhen()(saved));
  expect(result.current).toBe('Today, 11:59 PM');
  act(() => jest.advanceTimersByTime(60_000));
  expect(result.current).toBe('Yesterday, 11:59 PM');
});
