import {act, fireEvent, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {renderWithStore} from '../../test/renderWithStore';
import ReadState from '../components/ReadState';
import {
  APP_FAULT_MESSAGE,
  DATA_DAMAGED_MESSAGE,
  Refusal,
  SAVE_FAILED_MESSAGE,
} from '../services/write';
import {api} from './api';
import {READ_FAILED_MESSAGE, reading, writing} from './serviceCalls';

const service = jest.fn();
const {endpoints} = api.injectEndpoints({
  endpoints: build => ({
    read: build.query({queryFn: reading(service)}),
    save: build.mutation({queryFn: writing(service)}),
  }),
});

const Reader = () => (
  <ReadState query={endpoints.read.useQuery()}>
    {text => <Text>{text}</Text>}
  </ReadState>
);

jest.useFakeTimers();

test.each([
  [new Refusal('Too many columns.'), 'Too many columns.'],
  [new Error('database or disk is full'), SAVE_FAILED_MESSAGE],
  [new TypeError('x is not a function'), APP_FAULT_MESSAGE],
  [new Error('database disk image is malformed'), DATA_DAMAGED_MESSAGE],
])('a write that fails with "%s" shows one toast', async (error, message) => {
  const {store, context} = await renderWithStore(null);
  service.mockRejectedValue(error);
  await act(() => store.dispatch(endpoints.save.initiate('a')));
  await act(() => store.dispatch(endpoints.save.initiate('b')));
  expect(service).toHaveBeenLastCalledWith(
    expect.objectContaining(context),
    'b',
    expect.any(Function),
  );
  expect(screen.getAllByText(message)).toHaveLength(1);
});

test('a failed read offers Retry', async () => {
  service.mockRejectedValueOnce(new Error('disk I/O error'));
  service.mockResolvedValueOnce('milk');
  await renderWithStore(<Reader />);
  expect(await screen.findByText(READ_FAILED_MESSAGE)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', {name: 'Retry'}));
  expect(await screen.findByText('milk')).toBeOnTheScreen();
});
