import {expect, test} from './support';
import {Editor} from './support/editor';
import {delayBridge, hinderWrites} from './support/faults';

const SAVE_FAILED = "Couldn't save. Free some space and try again.";
const PAGES = ['A', 'B', 'C'].map(title => ({
  title,
  html: `<p>Text of ${title}</p>`,
}));

const startTyping = async (app, html = '') => {
  const editor = new Editor(app);
  await editor.startWith([{title: 'A', html}, PAGES[1]]);
  await editor.focusEnd();
  return editor;
};

// A dispatched click skips the checks that make a tap take a while.
const WAYS_OUT = {
  Back: app => app.button('Back').dispatchEvent('click'),
  'the next page': app => app.button('Next page').dispatchEvent('click'),
  'the background': app => app.setInBackground(true),
  'lapsing access': async app => {
    await app.endTrial();
    await app.setInBackground(false);
  },
};

// Timers that long are autosave's own. Without them only leaving can save.
const stopAutosaveTimers = page =>
  page.evaluate(() => {
    const start = window.setTimeout;
    window.setTimeout = (task, ms) => start(task, ms > 600 ? 600_000 : ms);
  });

for (const [way, leave] of Object.entries(WAYS_OUT)) {
  test(`text and title typed just before ${way} are stored`, async ({
    app,
    page,
  }) => {
    const editor = await startTyping(app);
    await stopAutosaveTimers(page);
    await editor.title.fill('milk');
    await editor.focusEnd();
    await delayBridge(page, {toApp: 350});
    await page.keyboard.type('milk');
    await leave(app);
    await expect
      .poll(() => editor.stored())
      .toMatchObject({title: 'milk', html: '<p>milk</p>'});
  });
}

test('a half-composed word is stored in its own page', async ({app, page}) => {
  const editor = await startTyping(app);
  const cdp = await page.context().newCDPSession(page);
  await cdp.send('Input.imeSetComposition', {
    text: 'mil',
    selectionStart: 3,
    selectionEnd: 3,
  });
  await app.button('Next page').dispatchEvent('click');
  await editor.expectStored('<p>mil</p>');
  await expect(editor.text).toHaveText('Text of B');
  await editor.expectStored('<p>Text of B</p>', 'Notes-2');
});

test('an older, slow save does not mark newer typing as saved', async ({
  app,
  page,
}) => {
  const editor = await startTyping(app, '<p>a</p>');
  await hinderWrites(page, {delayMs: 2000});
  await page.keyboard.insertText(' pasted ');
  await page.waitForTimeout(1500);
  await page.keyboard.type('xyz');
  await expect(editor.status).toHaveText('Saving');
  await expect(editor.status).toHaveText('Saved', {timeout: 20_000});
  expect((await editor.stored()).html).toBe('<p>a pasted xyz</p>');
});

test('a late message goes to its own page', async ({app, page}) => {
  const editor = await startTyping(app, '<p>a</p>');
  const untouched = await editor.stored('Notes-2');
  await delayBridge(page, {toApp: 1500});
  await page.keyboard.type('!');
  await app.button('Next page').tap();
  await expect(editor.title).toHaveValue('B');
  await expect(editor.text).toHaveText('Text of B');
  await editor.expectStored('<p>a!</p>');
  expect(await editor.stored('Notes-2')).toEqual(untouched);
});

test('three pages in quick turn end with the right text, and nothing is written', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  const readAll = () =>
    Promise.all([1, 2, 3].map(n => editor.stored(`Notes-${n}`)));
  await editor.seed(PAGES);
  const before = await readAll();
  await editor.openNotebook();
  await editor.openPage('A');
  await delayBridge(page, {toEditor: 2000});
  await app.button('Next page').tap();
  await expect(page.getByText('2 of 3')).toBeVisible();
  await app.button('Next page').tap();
  await expect(editor.text).toHaveText('Text of A');
  await editor.waitForPage();
  await expect(editor.title).toHaveValue('C');
  await expect(editor.text).toHaveText('Text of C');
  await editor.leave();
  expect(await readAll()).toEqual(before);
});

test('a killed web view comes back with the text and the caret, twice running', async ({
  app,
  page,
}) => {
  const editor = await startTyping(app, '<p>v1</p>');
  await page.keyboard.press('Backspace');
  await page.keyboard.type('2');
  await expect(editor.status).toHaveText('Saving');
  await editor.killWebView();
  await expect(editor.text).toBeFocused();
  await page.keyboard.type('!');
  await editor.expectStored('<p>v2!</p>');

  await editor.killWebView();
  await editor.killWebView();
  await expect(editor.text).toHaveText('v2!');
  await editor.leave();
  await editor.expectStored('<p>v2!</p>');
});

test('an editor that is late changes nothing, in the background or on leaving', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  await editor.seed(PAGES);
  const before = await editor.stored();
  await editor.openNotebook();
  await editor.waitForWebView();
  await delayBridge(page, {toApp: 3000});
  await editor.row('A').tap();
  await expect(editor.title).toHaveValue('A');
  await app.setInBackground(true);
  await editor.leave();
  expect(await editor.stored()).toEqual(before);
});

test('an editor that never loads offers Retry, and changes nothing', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  await editor.seed(PAGES);
  const before = await editor.stored();
  await editor.openNotebook();
  await editor.waitForWebView();
  await page.clock.install();
  await delayBridge(page, {toApp: Infinity});
  await editor.row('A').tap();
  await expect(editor.title).toHaveValue('A');
  await page.clock.fastForward(15_000);
  await expect(page.getByText("Couldn't open this page")).toBeVisible();
  await app.setInBackground(true);
  await app.setInBackground(false);

  await delayBridge(page, {});
  await app.button('Retry').tap();
  await expect(editor.text).toHaveText('Text of A');
  await expect(editor.text).toBeVisible();
  expect(await editor.stored()).toEqual(before);
});

test('on a full disk the write rolls back, and the text waits until there is room', async ({
  app,
  page,
}) => {
  const editor = await startTyping(app, '<p>Kept</p>');
  const before = await editor.stored();
  const long = ' more'.repeat(4000);
  await app.fillDisk();
  await page.keyboard.insertText(long);
  await expect(page.getByRole('alert')).toHaveText(SAVE_FAILED);
  await page.keyboard.type('!');
  await expect(editor.status).toHaveText('Not saved');
  expect(await editor.stored()).toEqual(before);

  await editor.leave();
  await expect(editor.row('A')).toContainText('Not saved');
  await editor.openPage('A');
  await expect(editor.text).toHaveText(`Kept${long}!`);
  await expect(editor.status).toHaveText('Not saved');
  await editor.leave();

  await app.freeDisk();
  await expect(editor.row('A')).not.toContainText('Not saved', {
    timeout: 20_000,
  });
  await expect(editor.row('A')).toContainText('Kept more');
  await editor.expectStored(`<p>Kept${long}!</p>`);
});

test('text removed by holding Backspace is in Earlier versions, whole', async ({
  app,
  page,
}) => {
  const editor = await startTyping(app);
  const text = 'The tide was out and boats lay on their old sides.'.repeat(5);
  await page.keyboard.insertText(text);
  await editor.expectStored(`<p>${text}</p>`);
  for (let left = text.length; left > 0; left -= 1) {
    await page.keyboard.press('Backspace', {delay: 10});
  }
  await editor.leave();
  await editor.expectStored('<p></p>');
  await editor.openPage('A');
  await editor.chooseFromMenu('Earlier versions');
  await app.button(/words/).tap();
  await expect(editor.text).toHaveText(text);
});

/** Going to the background writes whatever a draft still holds. */
const storedOnceWritesWork = async editor => {
  await hinderWrites(editor.app.page, {});
  await editor.app.setInBackground(true);
  await editor.app.page.waitForTimeout(300);
  return editor.stored();
};

test('a restore that cannot be written says so once, and changes nothing', async ({
  app,
  page,
}) => {
  const editor = await startTyping(app, '<p>old</p>');
  await page.keyboard.type('er');
  await editor.chooseFromMenu('Earlier versions');
  await app.button(/1 word/).tap();
  const before = await editor.stored();
  await hinderWrites(page, {isFailing: true});
  await app.button('Restore this version').tap();
  await expect(page.getByRole('alert')).toHaveText([SAVE_FAILED]);
  await app.button('Back').tap();
  await expect(editor.text).toHaveText('older');
  await expect(editor.status).toHaveText('Saved');
  await editor.leave();
  expect(await storedOnceWritesWork(editor)).toEqual(before);
});

test('a rename that cannot be written says so once, and changes nothing', async ({
  app,
  page,
}) => {
  const editor = await startTyping(app, '<p>old</p>');
  await page.keyboard.type('er');
  await editor.leave();
  const before = await editor.stored();
  await hinderWrites(page, {isFailing: true});
  await app.button('Options for A').tap();
  await app.button('Rename').tap();
  const field = page.getByRole('textbox', {name: 'Title', exact: true});
  await field.fill('Z');
  await app.button('Rename').tap();
  await expect(page.getByRole('alert')).toHaveText([SAVE_FAILED]);
  await expect(field).toHaveValue('Z');
  expect(await storedOnceWritesWork(editor)).toEqual(before);
});

test('Back waits for a paste that is slow to cross', async ({app, page}) => {
  const editor = await startTyping(app);
  const pasted = 'word '.repeat(2000);
  await delayBridge(page, {toApp: 1500});
  await page.keyboard.insertText(pasted);
  await editor.leave();
  expect((await editor.stored()).html).toBe(`<p>${pasted}</p>`);
});

test('deleting everything is undone after it was saved, ticks too', async ({
  app,
  page,
}) => {
  const html =
    '<h1>Shop</h1><ul><li data-checked="true"><p>milk</p></li><li data-checked="false"><p>tea</p></li></ul>';
  const editor = await startTyping(app, html);
  await page.keyboard.press('Control+a');
  await page.keyboard.press('Delete');
  await expect
    .poll(async () => (await editor.stored()).html)
    .not.toMatch(/Shop|milk|tea/);
  await app.button('Undo').tap();
  await editor.expectStored(html);
});

test('a page is read and copied without access, and editing returns with it', async ({
  app,
  page,
  context,
}) => {
  const editor = new Editor(app);
  const box = editor.frame.getByRole('checkbox');
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.endTrial();
  await app.relaunch();
  await editor.start('<ul><li data-checked="false"><p>milk</p></li></ul>');
  await expect(page.getByRole('toolbar')).toBeHidden();
  await expect(editor.title).not.toBeEditable();
  await box.tap({force: true});
  await editor.text.getByText('milk').dblclick({position: {x: 10, y: 20}});
  await page.keyboard.press('Control+c');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain(
    'milk',
  );
  await page.keyboard.type('x');
  await expect(editor.text).toHaveText('milk');
  await expect(box).not.toBeChecked();
  await app.button('Page menu').tap();
  await expect(app.button('Copy page as text')).toBeVisible();
  await expect(app.button('Paste as plain text')).toBeHidden();
  await app.button('Close').tap();

  await app.sql(
    "UPDATE entitlement SET expires_at = '2999-01-01T00:00:00.000Z'",
  );
  await app.setInBackground(false);
  await expect(editor.text).toHaveAttribute('contenteditable', 'true');
  await box.tap();
  await editor.expectStored(
    '<ul><li data-checked="true"><p>milk</p></li></ul>',
  );
});

test('a page reopens at the line that was edited, with no keyboard', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  const lines = Array.from(
    {length: 300},
    (_, index) => `<p>Line ${index + 1}.</p>`,
  );
  await editor.start(lines.join(''));
  await editor.text.getByText('Line 150.').tap();
  await page.keyboard.type(' Edited');
  await editor.leave();
  await expect
    .poll(async () => (await editor.stored()).html)
    .toContain('Edited');
  await app.relaunch();
  await editor.openNotebook();
  await editor.openPage();
  await expect(editor.text.getByText('Line 150. Edited')).toBeInViewport();
  await expect(editor.text).not.toBeFocused();
  await expect(page.getByRole('toolbar')).toBeHidden();
});
