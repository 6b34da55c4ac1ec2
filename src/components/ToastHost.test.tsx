import {NavigationContainer} from '@react-navigation/native';
import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {AccessibilityInfo, View} from 'react-native';
import {renderWithStore} from '../../test/renderWithStore';
import {showToast} from '../store/toastsSlice';
import {ToastDock} from './ToastHost';

jest.useFakeTimers();

const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));
const shown = () =>
  screen.queryAllByText(/^[ABC]$/).map(text => text.props.children);
const announced = AccessibilityInfo.announceForAccessibilityWithOptions;

test('the newest two toasts show, and each has its own Undo and its own five seconds', async () => {
  const {store} = await renderWithStore(null);
  const undone = [];
  for (const name of ['A', 'B', 'C']) {
    const action = {label: 'Undo', onPress: () => undone.push(name)};
    await act(async () => store.dispatch(showToast({message: name, action})));
    await pass(1000);
  }
  expect(announced).toHaveBeenLastCalledWith('C', {queue: true});
  expect(shown()).toEqual(['B', 'C']);

  fireEvent.press(screen.getAllByRole('button', {name: 'Undo'})[0]);
  expect(undone).toEqual(['B']);
  expect(shown()).toEqual(['A', 'C']);

  await pass(2000);
  expect(shown()).toEqual(['C']);
});

test('a dock takes the toasts into its screen', async () => {
  const {store} = await renderWithStore(
    <NavigationContainer>
      <View testID="screen">
        <ToastDock />
      </View>
    </NavigationContainer>,
  );
  await act(async () => store.dispatch(showToast({message: 'A'})));
  expect(shown()).toEqual(['A']);
  expect(within(screen.getByTestId('screen')).getByText('A')).toBeTruthy();
  await pass(5000);
  expect(shown()).toEqual([]);
});
