import {mkdirSync, rmSync} from 'node:fs';
import {appState} from './fakes/appState';
import {storedFlags} from './fakes/asyncStorage';
import {CachesDirectoryPath, DocumentDirectoryPath} from './fakes/documents';
import {closeSqlite} from './fakes/quickSqlite';

jest.mock('@dr.pogodin/react-native-fs', () => require('./fakes/documents'));
jest.mock('react-native-quick-sqlite', () => require('./fakes/quickSqlite'));
jest.mock('@react-native-community/datetimepicker', () =>
  require('./fakes/datePicker'),
);
jest.mock('@notifee/react-native', () => {
  require('./fakes/notifee');
  return jest.requireActual('@notifee/react-native');
});
jest.mock('react-native-sound', () => {
  require('./fakes/sound');
  return jest.requireActual('react-native-sound');
});
jest.mock('@react-native-documents/picker', () => {
  require('./fakes/picker');
  return jest.requireActual('@react-native-documents/picker');
});
jest.mock('react-native-haptic-feedback', () => require('./fakes/haptics'));
jest.mock('react-native-localize', () => require('./fakes/localize'));
jest.mock('react-native-share', () => require('./fakes/share'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('./fakes/asyncStorage'),
);
jest.mock('react-native/Libraries/AppState/AppState', () => ({
  default: require('./fakes/appState').appState,
}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// As in Hermes, random values exist only once their polyfill is imported.
delete global.crypto;
jest.mock('react-native-get-random-values', () => {
  global.crypto = {getRandomValues: require('node:crypto').randomFillSync};
});

// A timer that outlives its file, as the store's cache leaves them, would find
// Jest gone and fail the whole run.
const timers = [];
const {setTimeout: startTimer, clearTimeout: stopTimer} = global;
global.setTimeout = (...args) => {
  timers.push(startTimer(...args));
  return timers.at(-1);
};
afterAll(() => timers.forEach(stopTimer));

beforeEach(() => {
  mkdirSync(CachesDirectoryPath, {recursive: true});
});

afterEach(() => {
  closeSqlite();
  rmSync(DocumentDirectoryPath, {recursive: true, force: true});
  storedFlags.clear();
  appState.currentState = 'active';
});
