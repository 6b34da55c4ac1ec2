import {act, fireEvent, screen} from '@testing-library/react-native';
import {BackHandler, Text} from 'react-native';
import {renderWithStore} from '../../test/renderWithStore';
import {requiredText} from '../utils/textRules';
import NameModal from './NameModal';

const show = async onSubmit => {
  const onClose = jest.fn();
  await renderWithStore(
    <>
      <Text>Behind</Text>
      <NameModal
        title="New notebook"
        actionLabel="Create"
        schema={requiredText('Name', 60)}
        initialColor="slate"
        onSubmit={onSubmit}
        onClose={onClose}
      />
    </>,
  );
  fireEvent.changeText(screen.getByLabelText('Name'), ' Garden ');
  return onClose;
};

const pressCreate = () =>
  fireEvent.press(screen.getByRole('button', {name: 'Create'}));

jest.useFakeTimers();

test('a double tap submits the trimmed name and its colour once', async () => {
  const onSubmit = jest.fn(async () => ({data: null}));
  const onClose = await show(onSubmit);
  fireEvent.press(screen.getByRole('radio', {name: 'Sage'}));
  pressCreate();
  fireEvent(screen.getByLabelText('Name'), 'submitEditing');
  pressCreate();
  await act(async () => {});
  expect(onSubmit.mock.calls).toEqual([['Garden', 'sage']]);
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a failed write keeps the dialog and its text', async () => {
  const onClose = await show(async () => ({error: {message: 'Full'}}));
  await act(async () => pressCreate());
  expect(onClose).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(' Garden ');
});

test('the dialog hides the screen from a screen reader and takes the Back key', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = await show(jest.fn());
  expect(screen.queryByText('Behind')).toBeNull();
  const [, handleBack] = listen.mock.lastCall;
  expect(handleBack()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});
