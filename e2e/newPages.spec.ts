import {expect, test} from './support';
import {Editor} from './support/editor';
import {hinderWrites} from './support/faults';

const numbered = count =>
  Array.from({length: count}, (_, index) => ({
    title: `P${index + 1}`,
    html: '<p>A line that is long enough to reach the edge of its row, and to pass it</p>',
  }));

const listed = app =>
  app
    .sql(
      `SELECT name, coalesce(nullif(title, ''), first_line) AS label
     FROM pages JOIN notebooks ON notebooks.id = notebook_id
     WHERE pages.deleted_at IS NULL ORDER BY name, position`,
    )
    .then(rows => rows.map(({name, label}) => `${name}: ${label}`));

test('the app opens on Boards, and then on the tab that was last used', async ({
  app,
  page,
}) => {
  await expect(page.getByRole('tab', {selected: true})).toHaveAccessibleName(
    'Boards',
  );
  await app.openTab('Notebooks');
  await expect
    .poll(() => app.sql('SELECT last_tab FROM app_state'))
    .toEqual([{last_tab: 'Notebooks'}]);
  await app.relaunch();
  await expect(page.getByRole('tab', {selected: true})).toHaveAccessibleName(
    'Notebooks',
  );
});

test('New page goes to the text, in the notebook last written in, and a blank one is dropped', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  const catchThought = async text => {
    await app.button('New page').tap();
    await expect(editor.text).toBeFocused();
    await page.keyboard.type(text);
    await editor.leave();
  };
  await app.openTab('Notebooks');
  await catchThought('Call Ana');
  await expect(editor.row('Notes')).toContainText('1 page');

  await editor.createNotebook('Journal');
  await editor.addPage('Monday');
  await editor.leave();
  await app.button('Back').tap();
  await catchThought('');
  await catchThought('Rain');
  await expect
    .poll(() => listed(app))
    .toEqual(['Journal: Monday', 'Journal: Rain', 'Notes: Call Ana']);
  await expect(editor.row('Journal')).toContainText('2 pages');
});

test('a new page whose text could not be saved yet is kept, and the tab says so', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  const notice = page.getByText('Not saved: changes to 1 page.');
  await app.openTab('Notebooks');
  await app.button('New page').tap();
  await expect(editor.text).toBeFocused();
  await hinderWrites(page, {isFailing: true});
  await page.keyboard.type('Keep me');
  await editor.leave();
  await expect(notice).toBeVisible();
  await hinderWrites(page, {});
  await expect(notice).toBeHidden();
  expect(await listed(app)).toEqual(['Notes: Keep me']);
});

test('the page menu adds, moves and deletes a page', async ({app, page}) => {
  const editor = new Editor(app);
  await editor.seed([], 'Archive');
  await editor.start('<p>Old</p>');
  await editor.chooseFromMenu('New page');
  await expect(page.getByText('2 of 2')).toBeVisible();
  await expect(editor.title).toBeFocused();
  await page.keyboard.type('Fresh');
  await editor.chooseFromMenu('Move to notebook');
  await editor.row('Archive').tap();
  await expect
    .poll(() => listed(app))
    .toEqual(['Archive: Fresh', 'Notes: Page']);

  await editor.chooseFromMenu('Delete');
  await expect(page.getByRole('alert').last()).toContainText('Deleted “Fresh”');
  await expect(editor.row('Page')).toBeVisible();
  expect(await listed(app)).toEqual(['Notes: Page']);
});

test('nine rows fit, and Back shows the row of the page just left', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  await editor.seed(numbered(200));
  await editor.openNotebook();
  await expect(editor.row('P9')).toBeInViewport({ratio: 1});
  await editor.addPage('Latest');
  await editor.leave();
  await expect(editor.row('Latest')).toBeInViewport({ratio: 1});

  await app.button('Options for Latest').tap();
  await app.button('Move to top').tap();
  await app.button('Notebook menu').tap();
  await app.button('Add new pages at the top').tap();
  await editor.addPage('Newer');
  await expect(page.getByText('1 of 202')).toBeVisible();
  await editor.leave();
  await expect(editor.row('Newer')).toBeInViewport({ratio: 1});
  expect((await listed(app)).slice(0, 3)).toEqual([
    'Notes: Newer',
    'Notes: Latest',
    'Notes: P1',
  ]);
});
