import {drag, expect, longPress, swipe, test} from './support';
import {Editor} from './support/editor';
import {delayBridge, hinderWrites} from './support/faults';

const titled = (...titles) =>
  titles.map(title => ({title, html: `<p>Text of ${title}</p>`}));
const numbered = count =>
  titled(...Array.from({length: count}, (_, index) => `P${index + 1}`));

const shownOrder = app =>
  app
    .button(/^Options for/)
    .evaluateAll(buttons =>
      buttons.map(button => button.ariaLabel.slice('Options for '.length)),
    );

const storedOrder = (app, notebookId = 'Notes') =>
  app.sql(
    `SELECT title, position FROM pages
     WHERE notebook_id = ? AND deleted_at IS NULL ORDER BY position`,
    [notebookId],
  );

const expectOrder = async (app, titles) => {
  await expect.poll(() => shownOrder(app)).toEqual(titles);
  await expect
    .poll(() => storedOrder(app))
    .toEqual(titles.map((title, position) => ({title, position})));
};

const choose = async (app, title, action) => {
  await app.button(`Options for ${title}`).tap();
  await app.button(action).tap();
};

const openWith = async (app, pages) => {
  const editor = new Editor(app);
  await editor.seed(pages);
  await editor.openNotebook();
  return editor;
};

test('pages are reordered by touch and from the menu', async ({app}) => {
  const editor = await openWith(app, titled('A', 'B', 'C'));
  await drag(editor.row('C'), editor.row('A'));
  await expectOrder(app, ['C', 'A', 'B']);
  await drag(editor.row('A'), editor.row('B'));
  await expectOrder(app, ['C', 'B', 'A']);
  await longPress(editor.row('B'));
  await choose(app, 'A', 'Move up');
  await choose(app, 'C', 'Move down');
  await expectOrder(app, ['A', 'C', 'B']);

  await app.relaunch();
  await editor.openNotebook();
  await expectOrder(app, ['A', 'C', 'B']);
  await app.button('Options for A').tap();
  await expect(app.button('Move up')).toBeDisabled();
});

test('a drop that cannot be saved goes back', async ({app, page}) => {
  const editor = await openWith(app, titled('A', 'B', 'C'));
  await hinderWrites(page, {isFailing: true});
  await drag(editor.row('C'), editor.row('A'));
  await expect(page.getByRole('alert')).toContainText("Couldn't save");
  await expectOrder(app, ['A', 'B', 'C']);
  const top = async title => (await editor.row(title).boundingBox()).y;
  await expect.poll(async () => (await top('C')) > (await top('B'))).toBe(true);
});

test('a long list draws few rows, scrolls by touch, keeps its place and reorders far down', async ({
  app,
  page,
}) => {
  const editor = await openWith(app, numbered(500));
  await swipe(editor.row('P6'), {dy: -400});
  await expect(editor.row('P1')).not.toBeInViewport();
  expect((await shownOrder(app)).length).toBeLessThan(80);

  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(editor.row('P62')).toBeAttached({timeout: 100});
  }).toPass({intervals: [0]});
  await editor
    .row('P62')
    .evaluate(row => row.scrollIntoView({block: 'center'}));
  await editor.openPage('P62');
  await editor.leave();
  // A list that has lost its place moves on over the next few frames.
  await page.waitForTimeout(500);
  await expect(editor.row('P62')).toBeInViewport();
  await drag(editor.row('P62'), editor.row('P60'));
  await expect
    .poll(async () =>
      (await storedOrder(app)).slice(58, 63).map(({title}) => title),
    )
    .toEqual(['P59', 'P62', 'P60', 'P61', 'P63']);
});

test.describe('with a mouse', () => {
  test.use({hasTouch: false, isMobile: false});

  test('a held row is dragged, and does not open', async ({app, page}) => {
    const editor = await openWith(app, titled('A', 'B', 'C'));
    const {x, y, height} = await editor.row('C').boundingBox();
    await editor.row('A').hover();
    await page.mouse.down();
    await page.waitForTimeout(700);
    await page.mouse.move(x + 100, y + height / 2, {steps: 20});
    await page.waitForTimeout(200);
    await page.mouse.up();
    await expectOrder(app, ['B', 'C', 'A']);
    await editor.openPage('A');
    await expect(page.getByText('3 of 3')).toBeVisible();
  });
});

test('a page is renamed and moved to another notebook', async ({app, page}) => {
  await new Editor(app).seed(titled('X'), 'Archive');
  const editor = await openWith(app, titled('A', 'B', 'C'));
  await choose(app, 'A', 'Rename');
  await page.getByRole('textbox', {name: 'Title'}).fill('First');
  await app.button('Rename').tap();
  await choose(app, 'First', 'Move to notebook');
  await editor.row('Archive').tap();
  await expectOrder(app, ['B', 'C']);
  expect(await storedOrder(app, 'Archive')).toEqual([
    {title: 'X', position: 0},
    {title: 'First', position: 1},
  ]);
  await app.button('Back').tap();
  await expect(editor.row('Archive')).toContainText('2 pages');
});

test('a deleted page comes back by Undo or from Deleted pages, until it is deleted for good', async ({
  app,
  page,
}) => {
  const editor = await openWith(app, titled('A', 'B', 'C'));
  await choose(app, 'B', 'Delete');
  await expectOrder(app, ['A', 'C']);
  await app.button('Back').tap();
  await expect(editor.row('Notes')).toContainText('2 pages');
  await app.button('Undo').tap();
  await expect(editor.row('Notes')).toContainText('3 pages');

  await editor.row('Notes').tap();
  await choose(app, 'B', 'Delete');
  await choose(app, 'C', 'Delete');
  await app.button('Notebook menu').tap();
  await app.button('Deleted pages').tap();
  await choose(app, 'B', 'Restore');
  await choose(app, 'C', 'Delete for good');
  await app.button('Delete').tap();
  await expect(page.getByText('No deleted pages')).toBeVisible();
  await app.button('Back').tap();
  await expectOrder(app, ['A', 'B']);
  expect(await app.sql('SELECT id FROM pages')).toHaveLength(2);
});

test('previous and next keep one web view, and each page its own undo', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  await editor.startWith(titled('A', 'B'));
  const view = await page.locator('iframe').elementHandle();
  await expect(app.button('Previous page')).toBeDisabled();
  await editor.focusEnd();
  await page.keyboard.type('!');

  await app.button('Next page').tap();
  await expect(editor.title).toHaveValue('B');
  await expect(editor.text).toHaveText('Text of B');
  await expect(page.getByText('2 of 2')).toBeVisible();
  await editor.focusEnd();
  await expect(app.button('Undo')).toBeDisabled();
  await expect(app.button('Next page')).toBeDisabled();

  await app.button('Previous page').tap();
  await expect(editor.text).toHaveText('Text of A!');
  await editor.focusEnd();
  await app.button('Undo').tap();
  await editor.expectStored('<p>Text of A</p>');
  expect(await view.evaluate(frame => frame.isConnected)).toBe(true);
});

test('a page whose title is cleared is listed by its first line', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  await editor.start();
  await editor.focusEnd();
  await page.keyboard.type('First line');
  await editor.title.fill('');
  await editor.leave();
  await expect(editor.row('First line')).toBeVisible();
});

test('a tap on a deleted page shows all of its text, also without access', async ({
  app,
}) => {
  const editor = await openWith(app, [
    {title: 'A', html: '<p>One</p><p>Two</p><p>Three</p>'},
  ]);
  await choose(app, 'A', 'Delete');
  await expectOrder(app, []);
  await app.endTrial();
  await app.relaunch();
  await editor.openNotebook();
  await app.button('Notebook menu').tap();
  await app.button('Deleted pages').tap();
  await editor.row('A').tap();
  await expect(editor.text.locator('p')).toHaveText(['One', 'Two', 'Three']);
  await expect(editor.text).toHaveAttribute('contenteditable', 'false');
});

test('a double tap adds one page, and a double Back leaves one screen', async ({
  app,
  page,
}) => {
  const editor = await openWith(app, titled('A'));
  const tapTwice = name =>
    app.button(name).evaluate(button => {
      button.click();
      button.click();
    });
  await tapTwice('Add page');
  await editor.waitForPage();
  await delayBridge(page, {toApp: 200});
  await tapTwice('Back');
  await expect(app.button('Page menu')).toBeHidden();
  await expect.poll(() => shownOrder(app)).toEqual(['A', 'Untitled']);
});

test('the list under the editor is read once, on leaving, not at each save', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  await editor.startWith(titled('A', 'B'));
  await page.evaluate(() => {
    const worker = window.databaseWorker;
    const post = worker.postMessage.bind(worker);
    window.listReads = 0;
    worker.postMessage = (request, ports) => {
      window.listReads += /AS label[^]*ORDER BY position/.test(request.sql)
        ? 1
        : 0;
      post(request, ports);
    };
  });
  await editor.focusEnd();
  for (const html of ['<p>Text of A!</p>', '<p>Text of A!!</p>']) {
    await page.keyboard.type('!');
    await editor.expectStored(html);
  }
  await editor.leave();
  await expect(editor.row('A')).toContainText('Text of A!!');
  expect(await page.evaluate(() => window.listReads)).toBe(1);
});

test('an earlier version is read with its formats, restored, and the restoring undone', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  const original =
    '<h2>Plan</h2><ol start="3"><li><p>Buy <s>milk</s></p></li></ol>';
  const restore = async words => {
    await editor.chooseFromMenu('Earlier versions');
    await app.button(new RegExp(`^Today.*${words}`)).tap();
    await expect(app.button('Restore this version')).toBeVisible();
  };
  await editor.start(original);
  await editor.chooseFromMenu('Earlier versions');
  await expect(page.getByRole('dialog')).toContainText('None yet');
  await app.button('Close').tap();
  await editor.focusEnd();
  await page.keyboard.press('Control+a');
  await page.keyboard.press('Delete');
  await page.keyboard.type('Oops');
  await expect.poll(async () => (await editor.stored()).html).toContain('Oops');
  const mistake = (await editor.stored()).html;

  await restore('3 words · 2 more');
  await expect(editor.frame.getByRole('heading', {name: 'Plan'})).toBeVisible();
  await expect(editor.text.locator('ol')).toHaveAttribute('start', '3');
  await expect(editor.text.locator('s')).toHaveText('milk');
  await expect(editor.text).toHaveAttribute('contenteditable', 'false');
  await app.button('Restore this version').tap();
  await expect(editor.text.locator('s')).toHaveText('milk');
  await editor.expectStored(original);

  await restore('1 word · 2 fewer');
  await app.button('Restore this version').tap();
  await expect(editor.text).toHaveText('Oops');
  await editor.expectStored(mistake);
});
