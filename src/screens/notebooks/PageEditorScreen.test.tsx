import Clipboard from '@react-native-clipboard/clipboard';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import {AccessibilityInfo, Linking, Platform} from 'react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {
  ReanimatedLogLevel,
  configureReanimatedLogger,
} from 'react-native-reanimated';
import {readLinesOf} from '../../../common/html/readLinesOf';
import {PAGE_TOO_LARGE_MESSAGE} from '../../../common/pageLines';
import {changeAppState} from '../../../test/fakes/appState';
import {pass, startPage} from '../../../test/playEditorPage';
import {renderWithStore} from '../../../test/renderWithStore';
import {storedPage} from '../../../test/storedPages';
import {openTestDatabase} from '../../../test/testDatabase';
import {bodyOf} from '../../database/pages/pageBody';
import ScreenStack from '../../navigation/ScreenStack';
import {createNotebook} from '../../services/notebooks/NotebookService';
import {savePage} from '../../services/notebooks/PageContentService';
import {addPage} from '../../services/notebooks/PageService';
import * as counting from '../../utils/countOf';

jest.mock('react-native-webview', () => require('../../../test/fakes/webView'));
jest.useFakeTimers();
// draggable-flatlist passes dependency lists, of which reanimated warns.
configureReanimatedLogger({level: ReanimatedLogLevel.error});

const button = name => screen.getByRole('button', {name});
const press = async name => {
  fireEvent.press(await screen.findByRole('button', {name}));
  await pass(100);
};

const IN_TEXT = {type: 'focusChanged', isFocused: true, part: 'text'};
const page = (title, text) => ({
  title,
  body: bodyOf(readLinesOf(`<p>${text}</p>`)),
});
const isEditorShown = () => !!screen.queryByRole('button', {name: 'Page menu'});

/** Launches with one page, made by `change`, and stops at its notebook. */
const openNotebook = async change => {
  const database = await openTestDatabase();
  const {context, sqlite} = database;
  const notebook = {name: 'Notes', color: 'slate'};
  const pageId = await addPage(
    context,
    await createNotebook(context, notebook),
  );
  if (change) {
    await savePage(context, pageId, change);
  }
  const onRender = jest.fn();
  await renderWithStore(
    <Profiler id="app" onRender={onRender}>
      <ScreenStack />
    </Profiler>,
    database,
  );
  fireEvent.press(await screen.findByLabelText('Notebooks'));
  await press(/^Notes/);
  await pass(300);
  const stored = () => storedPage(sqlite, pageId).html;
  return {...(await startPage()), stored, onRender};
};

const openEditor = async change => {
  const opened = await openNotebook(change);
  await press(new RegExp(`^${change?.title ?? 'Untitled'}`));
  return opened;
};

afterEach(() => jest.clearAllTimers());

test('Back waits for a key that is still crossing the bridge', async () => {
  const {write, stored} = await openEditor();
  write('milk');
  await press('Back');
  expect(isEditorShown()).toBe(false);
  expect(stored()).toBe('<p>milk</p>');
  expect(await screen.findByRole('button', {name: /^milk/})).toBeOnTheScreen();
});

test('going inactive writes with no timer and no word from the page', async () => {
  const {write, stored} = await openEditor();
  write('milk');
  await pass(30);
  expect(stored()).toBe('');
  changeAppState('inactive');
  await pass(0);
  expect(stored()).toBe('<p>milk</p>');
});

test('a page that is slow to open says so until it has', async () => {
  const {view} = await openEditor();
  const note = () => screen.queryByText('Opening the page…');
  act(() => view.kill());
  await pass(300);
  expect(note()).toBeNull();
  await pass(700);
  expect(note()).toBeOnTheScreen();
  await startPage();
  await pass(500);
  expect(note()).toBeNull();
});

test('a key renders nothing, and a toolbar change leaves the screen alone', async () => {
  const {write, retitle, report, view, onRender} = await openEditor();
  await report(IN_TEXT);
  await press('More formats');
  await pass(500);
  write('m');
  await pass(50);
  expect(screen.getByText('Saving')).toBeOnTheScreen();
  onRender.mockClear();
  write('mi');
  retitle('Shop');
  await pass(50);
  expect(onRender).not.toHaveBeenCalled();

  const {renders} = view;
  await report({
    type: 'toolbar',
    active: ['bold'],
    mixed: ['h1'],
    disabled: ['redo'],
  });
  await pass(10);
  expect(button('Bold')).toBeSelected();
  expect(button('Italic')).not.toBeSelected();
  expect(button('Heading 1').props.accessibilityState.checked).toBe('mixed');
  expect(button('Redo')).toBeDisabled();
  expect(view.renders).toBe(renders);
});

test('a killed view is replaced, and gets the text, the theme and the keyboard', async () => {
  const first = await openEditor();
  first.write('v2');
  await first.report(IN_TEXT);
  await pass(10);
  act(() => first.view.kill());

  const second = await startPage();
  await pass(100);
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
  expect((await startPage()).opened).toEqual(['<p></p>']);
  expect(screen.queryByText("Couldn't open this page")).toBeNull();
});

test('the page is told of a screen reader', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);
  const {received} = await openEditor();
  expect(received('appearance').at(-1).appearance.isScreenReaderOn).toBe(true);
});

test('a simplified or refused paste is toasted, and a bad message is ignored', async () => {
  const {report, received, view} = await openEditor();
  view.postFromPage('{"type":"toolbar","active":7}');
  view.postFromPage('not JSON');
  await report({type: 'simplified', parts: ['links', 'images']});
  await press('Remove addresses');
  expect(received('removeAddresses')).toHaveLength(1);
  await report({type: 'tooLarge'});
  await pass(10);
  expect(
    screen.getByText('Paste simplified. Images were left out.'),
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

test('the web view runs before the tap, and is blanked and kept after Back', async () => {
  const {view, shown, received} = await openNotebook(page('Shop', 'milk'));
  expect(received('appearance')).not.toEqual([]);
  expect(shown()).toBeUndefined();
  await press(/^Shop/);
  expect(shown().html).toBe('<p>milk</p>');
  await press('Back');
  // It keeps its text while it slides away.
  expect(shown()).toBeDefined();
  await pass(300);
  await pass(10);
  expect(shown()).toBeUndefined();
  expect(view.isAlive).toBe(true);
});

test('an error in the screen keeps the web view, and a key still crossing', async () => {
  const {view, write, stored, shown} = await openEditor();
  const logs = ['error', 'warn'].map(level =>
    jest.spyOn(console, level).mockImplementation(() => {}),
  );
  await press('Page menu');
  const countOf = jest.spyOn(counting, 'countOf').mockImplementation(() => {
    throw new TypeError('broken');
  });
  view.postFromPage('{"type":"wordCount","count":1}');
  write('milk');
  await pass(1);
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await pass(100);
  expect(stored()).toBe('<p>milk</p>');

  countOf.mockRestore();
  logs.forEach(log => log.mockRestore());
  await press('Try again');
  await pass(100);
  expect(shown().html).toBe('<p>milk</p>');
});

test('two taps on Back leave only the editor', async () => {
  const {write} = await openEditor();
  write('milk');
  fireEvent.press(button('Back'));
  fireEvent.press(button('Back'));
  await pass(500);
  expect(isEditorShown()).toBe(false);
  expect(button('Add page')).toBeOnTheScreen();
});

test('on iOS a long swipe from the edge leaves, and a short one does not', async () => {
  await openEditor();
  const swipe = async translationX => {
    const move = {translationX, velocityX: 0};
    fireGestureHandler(getByGestureTestId('swipe back'), [move, move, move]);
    await pass(500);
  };
  await swipe(60);
  expect(isEditorShown()).toBe(true);
  await swipe(600);
  expect(isEditorShown()).toBe(Platform.OS !== 'ios');
});

test('a quick page asks for the keyboard in its text', async () => {
  const {view, received, report} = await openNotebook();
  await press('Back');
  await press('New page');
  await pass(100);
  expect(received('focus')).toEqual([{type: 'focus', part: 'text'}]);
  expect(view.requestFocus).toHaveBeenCalledTimes(1);
  await report(IN_TEXT);
  await pass(10);
  expect(view.requestFocus).toHaveBeenCalledTimes(2);
});

test('the status stays Saving through the saves and pauses of typing', async () => {
  const {write, report, stored} = await openEditor();
  await report(IN_TEXT);
  for (const text of ['m', 'mi', 'mil']) {
    write(text);
    await pass(1600);
    expect(stored()).toBe(`<p>${text}</p>`);
    expect(screen.getByText('Saving')).toBeOnTheScreen();
  }
  await pass(1100);
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('Open link hands the address to the system only when it is tapped', async () => {
  const {report} = await openEditor();
  await report({type: 'link', address: 'https://example.org/map'});
  await pass(10);
  expect(Linking.openURL).not.toHaveBeenCalled();
  await press('Open link');
  expect(Linking.openURL).toHaveBeenCalledWith('https://example.org/map');
});

test('a version is listed by its length, read in the web view and restored', async () => {
  const {shown, stored} = await openEditor({
    ...page('Shop', 'milk'),
    versions: [page('Market', 'milk and rye bread')],
  });
  await press('Page menu');
  await press('Earlier versions');
  await press(/4 words · 3 more than now/);
  await pass(100);
  expect(shown()).toMatchObject({title: 'Market', isReadOnly: true});

  await press('Restore this version');
  await pass(100);
  expect(stored()).toBe('<p>milk and rye bread</p>');
  expect(shown()).toMatchObject({title: 'Market', isReadOnly: false});
  expect(
    screen.getByText('Version restored. The title is now “Market”.'),
  ).toBeOnTheScreen();
});

test('a page deleted from its menu can be read, and then restored', async () => {
  const {shown} = await openEditor(page('Shop', 'milk'));
  await press('Page menu');
  await press('Delete');
  await pass(500);
  await press('Notebook menu');
  await press(/^Deleted pages/);
  await press(/^Shop/);
  expect(shown()).toMatchObject({html: '<p>milk</p>', isReadOnly: true});
  await press('Restore');
  expect(await screen.findByText('No deleted pages')).toBeOnTheScreen();
});
