import Clipboard from '@react-native-clipboard/clipboard';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {AccessibilityInfo} from 'react-native';
import {
  ReanimatedLogLevel,
  configureReanimatedLogger,
} from 'react-native-reanimated';
import {PAGE_TOO_LARGE_MESSAGE} from '../../../common/pageLines';
import {changeAppState} from '../../../test/fakes/appState';
import {pass, startPage} from '../../../test/playEditorPage';
import {renderWithStore} from '../../../test/renderWithStore';
import {storedPage} from '../../../test/storedPages';
import {openTestDatabase} from '../../../test/testDatabase';
import ScreenStack from '../../navigation/ScreenStack';
import {createNotebook} from '../../services/NotebookService';
import {addPage} from '../../services/PageService';

jest.mock('react-native-webview', () => require('../../../test/fakes/webView'));
jest.useFakeTimers();
// draggable-flatlist passes dependency lists, of which reanimated warns.
configureReanimatedLogger({level: ReanimatedLogLevel.error});

const button = name => screen.getByRole('button', {name});
const press = async name => {
  fireEvent.press(await screen.findByRole('button', {name}));
  await pass(100);
};

const openEditor = async () => {
  const database = await openTestDatabase();
  const {context, sqlite} = database;
  const notebook = {name: 'Notes', color: 'slate'};
  const pageId = await addPage(
    context,
    await createNotebook(context, notebook),
  );
  const onRender = jest.fn();
  await renderWithStore(
    <Profiler id="app" onRender={onRender}>
      <ScreenStack />
    </Profiler>,
    database,
  );
  fireEvent.press(screen.getByLabelText('Notebooks'));
  await press(/^Notes/);
  await press(/^Untitled/);
  const stored = () => storedPage(sqlite, pageId).html;
  return {...(await startPage()), stored, onRender};
};

afterEach(() => jest.clearAllTimers());

test('Back waits for a key that is still crossing the bridge', async () => {
  const {write, stored} = await openEditor();
  write('milk');
  await press('Back');
  expect(screen.queryByLabelText('Page title')).toBeNull();
  expect(stored()).toBe('<p>milk</p>');
  expect(await screen.findByRole('button', {name: /^milk/})).toBeOnTheScreen();
});

test('going inactive writes with no timer and no word from the page', async () => {
  const {write, stored} = await openEditor();
  write('milk');
  await pass(20);
  expect(stored()).toBe('');
  changeAppState('inactive');
  await pass(0);
  expect(stored()).toBe('<p>milk</p>');
});

test('a page that is slow to open says so until it has', async () => {
  const {view} = await openEditor();
  const note = () => screen.queryByText('Opening the page…');
  act(() => view.props.onRenderProcessGone({}));
  await pass(300);
  expect(note()).toBeNull();
  await pass(700);
  expect(note()).toBeOnTheScreen();
  await startPage();
  await pass(500);
  expect(note()).toBeNull();
});

test('a key renders nothing, and a toolbar change leaves the screen alone', async () => {
  const {write, report, view, onRender} = await openEditor();
  write('m');
  await pass(50);
  expect(screen.getByText('Saving')).toBeOnTheScreen();
  onRender.mockClear();
  write('mi');
  await pass(50);
  expect(onRender).not.toHaveBeenCalled();

  const {renders} = view;
  await report({
    type: 'toolbar',
    active: ['bold'],
    mixed: ['h1'],
    disabled: ['redo'],
  });
  expect(button('Bold')).toBeSelected();
  expect(button('Italic')).not.toBeSelected();
  expect(button('Heading 1').props.accessibilityState.checked).toBe('mixed');
  expect(button('Redo')).toBeDisabled();
  expect(view.renders).toBe(renders);
});

test('a killed view is replaced, and gets the text, the theme and the keyboard', async () => {
  const first = await openEditor();
  first.write('v2');
  await first.report({type: 'focusChanged', isFocused: true});
  act(() => first.view.props.onRenderProcessGone({}));

  const second = await startPage();
  expect(second.view).not.toBe(first.view);
  expect(second.opened).toEqual(['<p>v2</p>']);
  expect(second.received('appearance').at(-1).appearance.colors.surface).toBe(
    '#FFFFFF',
  );
  expect(second.view.requestFocus).toHaveBeenCalled();
});

test('a view that fails to load offers Retry', async () => {
  const {view} = await openEditor();
  act(() => view.props.onError({preventDefault: () => {}}));
  await press('Retry');
  expect((await startPage()).opened).toEqual(['']);
  expect(screen.queryByText("Couldn't open this page")).toBeNull();
});

test('the page is told of a screen reader', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  const {received} = await openEditor();
  expect(received('appearance').at(-1).appearance.isScreenReaderOn).toBe(true);
});

test('a simplified or refused paste is toasted, and a bad message is ignored', async () => {
  const {report, view} = await openEditor();
  view.postFromPage('{"type":"toolbar","active":7}');
  view.postFromPage('not JSON');
  await report({type: 'simplified', parts: ['links', 'images']});
  await report({type: 'tooLarge'});
  expect(
    screen.getByText(
      'Paste simplified. Links became plain text. Images were left out.',
    ),
  ).toBeOnTheScreen();
  expect(screen.getByText(PAGE_TOO_LARGE_MESSAGE)).toBeOnTheScreen();
});

test("the menu copies to and pastes from the phone's clipboard", async () => {
  const {write, received} = await openEditor();
  write('tea &amp; <em>milk</em>');
  await press('Page menu');
  await press('Copy page as text');
  expect(Clipboard.setString).toHaveBeenCalledWith('tea & milk');

  Clipboard.getString.mockResolvedValueOnce('').mockResolvedValueOnce('a\nb');
  for (let tries = 0; tries < 2; tries += 1) {
    await press('Page menu');
    await press('Paste as plain text');
  }
  expect(
    screen.getByText('There is no text on the clipboard.'),
  ).toBeOnTheScreen();
  expect(received('pasteText')).toEqual([{type: 'pasteText', text: 'a\nb'}]);
});
