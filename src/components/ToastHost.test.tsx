import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {renderWithStore} from '../../test/renderWithStore';
import {showToast} from '../store/toastsSlice';

jest.useFakeTimers();

test('each toast is announced, and has its own Undo and its own five seconds', async () => {
  const {store} = await renderWithStore(null);
  const undone = [];
  for (const name of ['A', 'B', 'C']) {
    const action = {label: 'Undo', onPress: () => undone.push(name)};
    await act(async () => store.dispatch(showToast({message: name, action})));
    await act(() => jest.advanceTimersByTimeAsync(1000));
  }
  expect(
    AccessibilityInfo.announceForAccessibilityWithOptions,
  ).toHaveBeenLastCalledWith('C', {queue: true});

  fireEvent.press(screen.getAllByRole('button', {name: 'Undo'})[1]);
  expect(undone).toEqual(['B']);
  expect(screen.getAllByText(/^[ABC]$/)).toHaveLength(2);

  await act(() => jest.advanceTimersByTimeAsync(2000));
  expect(screen.getByText(/^[ABC]$/)).toHaveTextContent('C');
});
