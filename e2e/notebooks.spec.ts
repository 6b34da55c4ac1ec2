import {expect, longPress, test} from './support';
import {Editor} from './support/editor';
import {ESSAY} from './support/prose';

const FORMATTED = /\{(\w+)\|(.*?)\}/;

test('acceptance 6: a bold word on page 2 is still bold after a relaunch', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  await app.openTab('Notebooks');
  await expect(page.getByText('No notebooks yet')).toBeVisible();
  await editor.createNotebook('Journal');
  await editor.addPage('Monday');
  await app.button('Back').tap();
  await editor.addPage('Tuesday');
  await page.keyboard.type('A good day');
  await page.keyboard.press('Control+Shift+ArrowLeft');
  await editor.format('Bold');
  await app.button('Back').tap();
  await expect(editor.row('Tuesday')).toContainText('A good day');

  await app.relaunch();
  await app.openTab('Notebooks');
  await expect(editor.row('Journal')).toContainText('2 pages');
  await editor.row('Journal').tap();
  await editor.row('Tuesday').tap();
  await expect(editor.text.locator('strong')).toHaveText('day');
  await expect(page.getByText('2 of 2')).toBeVisible();
  await expect(editor.text).not.toBeFocused();
  await expect(editor.title).not.toBeFocused();
});

test('2,000 words in all eleven formats reopen identically', async ({
  app,
  page,
}) => {
  test.slow();
  const editor = new Editor(app);
  const write = text => text && page.keyboard.insertText(text);
  const toggle = async (name, isOn) => {
    await editor.format(name);
    await expect(app.button(name)).toHaveAttribute('aria-pressed', `${isOn}`);
  };
  // The editor draws a page in sections, which are no part of it.
  const shownHtml = () =>
    editor.text.evaluate(text =>
      Array.from(
        text.querySelectorAll('.section > div'),
        part => part.innerHTML,
      ).join(''),
    );
  await editor.start();
  await editor.focusEnd();
  for (const [block, ...lines] of ESSAY) {
    if (block) {
      await toggle(block, true);
    }
    for (const line of lines) {
      const [before, format, inside, after] = line.split(FORMATTED);
      await write(before);
      if (format) {
        await toggle(format, true);
        await write(inside);
        await toggle(format, false);
        await write(after);
      }
      await page.keyboard.press('Enter');
    }
    if (block && !block.startsWith('Heading')) {
      await toggle(block, false);
    }
  }
  await editor.frame.getByRole('checkbox').first().tap();
  await expect(editor.frame.getByRole('checkbox').first()).toBeChecked();
  const written = await shownHtml();
  await editor.leave();
  await expect(editor.row('Page')).toContainText('A year on the allotment');
  await expect
    .poll(async () => (await editor.stored()).html)
    .toContain('"true"');

  const stored = await editor.stored();
  const lines = ESSAY.flatMap(([, ...texts]) => texts).map(line =>
    line.replace(FORMATTED, '$2'),
  );
  expect(lines.join(' ').split(' ').length).toBeGreaterThanOrEqual(2000);
  expect(
    stored.html
      .split(/(?:<\/?(?:p|h\d|ul|ol|li|blockquote)\b[^>]*>)+/)
      .map(line => line.replace(/<.*?>/g, '')),
  ).toEqual(['', ...lines, '']);
  for (const tag of [
    'strong',
    'em',
    'u',
    's',
    'h1',
    'h2',
    'h3',
    'ul><li',
    'ol',
    'blockquote',
    'li data-checked="false"',
  ]) {
    expect(stored.html).toContain(`<${tag}>`);
  }

  await app.relaunch();
  await editor.openNotebook();
  await editor.openPage();
  expect(await shownHtml()).toBe(written);
  await editor.leave();
  expect(await editor.stored()).toEqual(stored);
});

test('a notebook is renamed, recoloured, deleted, restored and deleted for good', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  const dialog = page.getByRole('dialog');
  await editor.seed([{title: 'One'}, {title: 'Two'}, {title: 'Three'}]);
  await app.openTab('Notebooks');

  await longPress(editor.row('Notes'));
  await app.button('Rename').tap();
  await page.getByRole('textbox', {name: 'Name'}).fill('  Garden ');
  await app.button('Rename').tap();
  await app.button('Options for Garden').tap();
  await app.button('Change colour').tap();
  await page.getByRole('radio', {name: 'Sage'}).tap();
  await expect
    .poll(() => app.sql('SELECT name, color FROM notebooks'))
    .toEqual([{name: 'Garden', color: 'sage'}]);

  await editor.row('Garden').tap();
  await app.button('Options for Two').tap();
  await app.button('Delete').tap();
  await app.button('Notebook menu').tap();
  await app.button('Delete').tap();
  await expect(page.getByText('No notebooks yet')).toBeVisible();
  await app.button('Undo').last().tap();
  await expect(editor.row('Garden')).toContainText('2 pages');
  await expect(app.button('Deleted notebooks')).toBeHidden();

  const deleteAndFind = async () => {
    await app.button('Options for Garden').tap();
    await app.button('Delete').tap();
    await expect(page.getByText('No notebooks yet')).toBeVisible();
    await app.relaunch();
    await app.button('Deleted notebooks').tap();
  };
  await deleteAndFind();
  await editor.row('Garden').tap();
  await expect(editor.row('Three')).toBeVisible();
  await app.button('Back').tap();
  await app.button('Restore').tap();
  await app.button('Back').tap();
  await expect(editor.row('Garden')).toContainText('2 pages');

  await deleteAndFind();
  await app.button('Delete for good').tap();
  await expect(dialog).toContainText('It holds 2 pages and 1 deleted page.');
  await app.button('Delete').tap();
  await expect(page.getByText('No deleted notebooks')).toBeVisible();
  expect(await app.sql('SELECT id FROM pages')).toEqual([]);
});

test('search finds a word across formats and accents, and opens at it', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  const search = page.getByRole('textbox', {name: 'Search pages'});
  const filler = '<p>Nothing to see</p>'.repeat(100);
  await editor.start(
    `${filler}<p>At the Ca<strong>fé</strong> 100%</p>${filler}<p>cafe</p>`,
  );
  await editor.title.fill('Page one');
  await editor.focusEnd();
  await page.keyboard.type('!');
  await editor.leave();
  await app.button('Back').tap();

  for (const absent of ['strong', '_', '1%0', "'"]) {
    await search.fill(absent);
    await expect(page.getByText('No pages found')).toBeVisible();
    await search.fill('0%');
    await expect(editor.row('Page')).toBeVisible();
  }
  await search.fill('pag');
  await expect(
    editor.row('Page').getByText('Pag', {exact: true}),
  ).toBeVisible();
  await search.fill('CAFE');
  await expect(editor.row('Page')).toContainText('At the Café 100%');
  await expect(editor.row('Page')).toContainText('Notes');
  await expect(editor.row('Page').getByText('Café', {exact: true})).toHaveCSS(
    'background-color',
    'rgb(243, 227, 166)',
  );

  await editor.openPage();
  await expect(page.getByText('1/2')).toBeVisible();
  await expect(editor.frame.getByText('At the')).toBeInViewport();
  await expect(
    page.getByRole('textbox', {name: 'Find in page'}),
  ).not.toBeFocused();
  await editor.leave();
  await app.button('Clear search').tap();
  await expect(editor.row('Notes')).toContainText('1 page');
});

test('without access, the lists can be read but offer no change', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  await editor.seed([{title: 'One'}]);
  await app.endTrial();
  await app.relaunch();
  await app.openTab('Notebooks');
  await expect(editor.row('Notes')).toBeVisible();
  await expect(app.button(/^(Options|New notebook|New page)/)).toHaveCount(0);
  await editor.row('Notes').tap();
  await expect(editor.row('One')).toBeVisible();
  await expect(app.button(/^(Options|Add page)/)).toHaveCount(0);
  await app.button('Notebook menu').tap();
  await expect(page.getByRole('dialog').getByRole('button')).toHaveText([
    /./,
    /Share notebook/,
    /Deleted pages/,
  ]);
  await expect(app.button('Deleted pages')).toBeVisible();
});
