import {expect, test} from './support';
import {Editor} from './support/editor';

const CONTROL = /^\s*- (button|textbox|checkbox)\b(?: "([^"]*)")?/gm;

const controlNames = async root =>
  [...(await root.ariaSnapshot()).matchAll(CONTROL)].map(match => match[2]);

const paste = (field, flavours) =>
  field.evaluate((element, data) => {
    const clipboardData = new DataTransfer();
    Object.entries(data).forEach(entry => clipboardData.setData(...entry));
    const init = {clipboardData, bubbles: true, cancelable: true};
    element.dispatchEvent(new ClipboardEvent('paste', init));
  }, flavours);

test('a screen reader finds every control named, and the formats at the caret', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  await editor.startWith([
    {
      title: 'Shop',
      html:
        '<ul><li data-checked="true"><p>milk</p></li>' +
        '<li data-checked="false"><p>rye <strong>bread</strong></p></li></ul>',
    },
    {title: 'Cook'},
  ]);
  await editor.chooseFromMenu('Find in page');
  await expect(page.getByRole('textbox', {name: 'Find in page'})).toBeFocused();
  await page.keyboard.type('milk');
  await expect(page.getByText('1/1')).toBeVisible();
  await app.button('Replace').tap();
  await editor.focusEnd();
  await app.button('More formats').tap();

  expect((await controlNames(page.locator('body'))).join(', ')).toBe(
    'Back, Previous page, Next page, Page menu, ' +
      'Replace, Find in page, Previous match, Next match, Close find, ' +
      'Replace with, Replace one, Replace all, ' +
      'Heading 1, Heading 2, Heading 3, Quote, Numbered list, Move up, Move down, ' +
      'Redo, Italic, Underline, Strikethrough, Clear formatting, Line break, ' +
      'Undo, More formats, Bold, Checkbox, Bullet list, Outdent, Indent, Hide keyboard',
  );
  await expect(editor.status).toHaveText('Saved');
  await expect(page.getByRole('button', {pressed: true})).toHaveCount(2);
  for (const name of ['Bold', 'Checkbox']) {
    await expect(app.button(name)).toHaveAttribute('aria-pressed', 'true');
  }

  await expect(editor.text).toHaveRole('textbox');
  await page.keyboard.type('s');
  const box = name => editor.frame.getByRole('checkbox', {name, exact: true});
  await expect(box('milk')).toBeChecked();
  await expect(box('rye breads')).not.toBeChecked();
});

test('the caret stays clear of the keyboard, the panel and a toast', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  const setKeyboard = isOpen =>
    page.setViewportSize({width: 390, height: isOpen ? 480 : 844});
  const lastLine = editor.text.locator('p').last();
  const expectLastLineAbove = role =>
    expect(async () => {
      const line = await lastLine.boundingBox();
      const frame = await page.locator('iframe').boundingBox();
      const bar = await page.getByRole(role).boundingBox();
      expect(line.y).toBeGreaterThan(frame.y);
      expect(line.y + line.height).toBeLessThan(bar.y);
    }).toPass({timeout: 5000});

  await editor.start();
  await editor.focusEnd();
  await setKeyboard(true);
  await page.keyboard.type(`${'a\n'.repeat(39)}z`);
  await expect(editor.text.locator('p')).toHaveCount(40);
  await expectLastLineAbove('toolbar');

  await app.button('Hide keyboard').tap();
  await expect(editor.text).not.toBeFocused();
  await setKeyboard(false);
  await lastLine.tap();
  await expect(editor.text).toBeFocused();
  await setKeyboard(true);
  await expectLastLineAbove('toolbar');
  await app.button('More formats').tap();
  await expectLastLineAbove('toolbar');

  await paste(editor.text, {'text/html': 'x<img src="a.png">'});
  await expect(page.getByRole('alert')).toContainText('Images were left out.');
  await expectLastLineAbove('alert');
});

const NOTE =
  'Ring the plumber\nThe tap in the kitchen drips all night, and the boiler has started to knock.\nHe is free on Thursday morning before ten, or on Friday afternoon.';
const SENTENCE =
  'Everything that I wanted to remember about the trip came back to me on the train home, somewhere between the coast and the first of the tunnels';

test('a note pasted or typed where a new page puts the caret is all kept', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  const addPage = async () => {
    await app.button('Add page').tap();
    await expect(editor.title).toBeFocused();
  };
  const readPage = async start => {
    await editor.openPage(start);
    const lines = await editor.text.locator('p').allTextContents();
    const all = [await editor.title.inputValue(), ...lines];
    await editor.leave();
    return all;
  };
  await editor.seed([]);
  await editor.openNotebook();
  await addPage();
  await paste(editor.title, {'text/plain': NOTE});
  await editor.leave();
  await addPage();
  await page.keyboard.type(SENTENCE);
  await editor.leave();

  await app.relaunch();
  await editor.openNotebook();
  expect(await readPage('Ring the plumber')).toEqual(NOTE.split('\n'));
  const [title, rest] = await readPage('Everything that');
  expect(title.length).toBeLessThanOrEqual(120);
  expect(`${title} ${rest}`).toBe(SENTENCE);
});

test('Undo takes back the last change, also when that was to the title', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  await editor.start();
  await editor.focusEnd();
  await page.keyboard.type('A sentence.');
  await editor.title.press('End');
  await page.keyboard.type(' oops');
  await expect(editor.title).toHaveValue('Page oops');
  await app.button('Undo').tap();
  await expect(editor.title).toHaveValue('Page');
  await expect(editor.text).toHaveText('A sentence.');
});

test('one web view waits for every page, blank, and is replaced unseen', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  const frame = page.locator('iframe');
  await editor.seed([
    {title: 'One', html: '<p>first</p>'},
    {title: 'Two', html: '<p>second</p>'},
  ]);
  await editor.openNotebook();
  await expect(frame).toBeAttached();
  await expect(frame).toBeHidden();
  const waiting = await frame.elementHandle();
  await editor.openPage('One');
  await editor.leave();
  await expect(editor.frame.getByText('first')).toHaveCount(0);
  await editor.openPage('Two');
  await expect(editor.text).toHaveText('second');
  expect(await waiting.isVisible()).toBe(true);
  await editor.leave();

  await editor.killWebView();
  await expect.poll(() => waiting.evaluate(old => old.isConnected)).toBe(false);
  await expect(frame).toBeHidden();
  await editor.openPage('One');
  await expect(editor.text).toHaveText('first');
});

test('on a full disk, Earlier versions says that one is waiting, and then lists it', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  await editor.start('<p>old words</p>');
  await editor.focusEnd();
  await app.fillDisk();
  await page.keyboard.press('Control+a');
  await page.keyboard.insertText('new '.repeat(9000));
  await editor.chooseFromMenu('Earlier versions');
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText('once there is room to save them');
  await app.freeDisk();
  await expect(sheet).toContainText('2 words · 8,998 fewer than now', {
    timeout: 20_000,
  });
  await expect(sheet).not.toContainText('once there is room');
});
