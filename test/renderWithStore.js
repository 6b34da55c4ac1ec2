import {act, render} from '@testing-library/react-native';
import StoreProviders from '../src/components/StoreProviders';
import {createStore} from '../src/store/createStore';
import {openTestDatabase} from './testDatabase';

/** Renders inside the app's providers. Pass a database to seed it first. */
export const renderWithStore = async (element, database) => {
  const opened = database ?? (await openTestDatabase());
  const store = createStore(opened.context);
  render(<StoreProviders store={store}>{element}</StoreProviders>);
  await act(async () => {});
  return {...opened, store};
};
