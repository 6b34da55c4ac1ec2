import {readFile} from 'node:fs/promises';
import {EVERY_FORMAT, addEveryRecord} from '../test/everyRecord';
import {openTestDatabase} from '../test/testDatabase';
import {exportOf} from '../test/transfer';
import {expect, test} from './support';
import {Editor} from './support/editor';
import {hinderWrites} from './support/faults';

const DAY_MS = 86_400_000;
const TABS = ['Boards', 'Lists', 'Notebooks', 'Focus', 'Settings'];
const DARK_INK = 'rgb(236, 237, 238)';
const DARK_SURFACE = 'rgb(30, 33, 36)';

const chooseFile = async (app, json, button = app.button('Import data')) => {
  const chooser = app.page.waitForEvent('filechooser');
  await button.tap();
  await (
    await chooser
  ).setFiles({
    name: 'export.json',
    mimeType: 'application/json',
    buffer: Buffer.from(json),
  });
};

/** An export with every kind of content, as the services write it. */
const everyRecord = async () => {
  const source = await openTestDatabase();
  await addEveryRecord(source);
  return exportOf(source.context);
};

/** Imports every kind of content, and gives the file's. */
const seed = async app => {
  const json = await everyRecord();
  await app.openTab('Settings');
  await chooseFile(app, json);
  await app.button('Import').tap();
  await expect(app.page.getByRole('alert')).toContainText('Imported 2 boards');
  await app.openTab('Boards');
  return JSON.parse(json);
};

const skipDays = async (app, days) => {
  await app.setInBackground(true);
  await app.page.clock.setSystemTime(Date.now() + days * DAY_MS);
  await app.setInBackground(false);
};

const exportAll = async app => {
  await app.openTab('Settings');
  const download = app.page.waitForEvent('download');
  await app.button('Export all data').tap();
  const file = await download;
  expect(file.suggestedFilename()).toMatch(/^kanban-task-focus-[\d-]+\.json$/);
  return JSON.parse(await readFile(await file.path(), 'utf8'));
};

/** A control that read-only mode has hidden or disabled. */
const expectInert = (app, name) =>
  expect(
    app.page.getByRole('button', {name, exact: true, disabled: false}),
  ).toHaveCount(0);

test('acceptance 9: 8 days on, every tab is read-only and shows its content', async ({
  app,
  page,
}) => {
  const content = await seed(app);
  const editor = new Editor(app);
  await expect(app.button('New board')).toBeVisible();
  await skipDays(app, 8);
  for (const tab of TABS) {
    await app.openTab(tab);
    await expect(page.getByRole('heading').first()).toHaveText(tab);
    await app.button(/^Read-only/).tap();
    await expect(
      page.getByRole('heading', {name: 'Subscription'}),
    ).toBeVisible();
    await app.button('Back').tap();
    await expectInert(
      app,
      /^(New \w+|Create|Start|Resume|Skip|Reset|Timer \w+)$/,
    );
  }

  await app.openTab('Boards');
  await app.button(/^Home/).tap();
  await expect(app.button(/^Paint the gate/)).toBeVisible();
  await expectInert(app, /^(\+|Add) ?(card|column)|menu|options/i);
  await app.button(/^Paint the gate/).tap();
  await expect(page.getByText('Sand it first')).toBeVisible();
  await expectInert(app, /^(Add|Delete|Clear)/);
  await expect(page.locator(':read-write:visible')).toHaveCount(0);
  await app.button('Back').tap();
  await app.button('Back').tap();

  await app.openTab('Lists');
  await app.button(/^Shopping/).tap();
  await expect(page.getByRole('checkbox', {name: 'Milk'})).toBeDisabled();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expectInert(app, 'List menu');
  await app.button('Back').tap();

  await editor.openNotebook('Garden');
  await expect(editor.row('Spring')).toBeVisible();
  await expectInert(app, 'Add page');
  await editor.openPage('Spring');
  await expect(editor.text).toContainText('Café 🌱');
  await expect(editor.text).toHaveAttribute('contenteditable', 'false');
  await expect(page.getByRole('toolbar')).toBeHidden();

  await app.relaunch();
  expect(await exportAll(app)).toEqual({
    ...content,
    exportedAt: expect.any(String),
  });
  await expectInert(app, 'Import data');
});

test('acceptance 10: Restore finds a subscription, and editing returns', async ({
  app,
  page,
}) => {
  await skipDays(app, 8);
  await app.button(/^Read-only/).tap();
  await app.button('Restore').tap();
  await expect(page.getByRole('alert')).toHaveText(
    'No active subscription was found.',
  );

  await app.sql(
    "UPDATE entitlement SET product_id = 'yearly', expires_at = ?",
    [new Date(Date.now() + 37.5 * DAY_MS).toISOString()],
  );
  await app.button('Restore').tap();
  await expect(page.getByText('Active · 30 days left')).toBeVisible();
  expect(await app.sql('SELECT status FROM entitlement')).toEqual([
    {status: 'active'},
  ]);
  await app.button('Back').tap();
  await expect(app.button(/^Read-only/)).toBeHidden();
  await app.openTab('Notebooks');
  await new Editor(app).createNotebook('Again');
});

test('acceptance 11: Dark applies at once everywhere, and outlasts a relaunch', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  const heading = page.getByRole('heading').first();
  await editor.seed([{title: 'Page', html: '<p>Night</p>'}]);
  await app.openTab('Settings');
  await expect(heading).not.toHaveCSS('color', DARK_INK);
  await page.getByRole('radio', {name: 'Dark'}).tap();
  for (const tab of TABS) {
    await app.openTab(tab);
    await expect(heading).toHaveText(tab);
    await expect(heading).toHaveCSS('color', DARK_INK);
  }
  await app.button('Timer defaults').tap();
  await expect(page.getByRole('dialog').getByRole('heading')).toHaveCSS(
    'color',
    DARK_INK,
  );

  await app.relaunch();
  await expect(heading).toHaveCSS('color', DARK_INK);
  await editor.openNotebook();
  await editor.openPage();
  await expect(editor.text).toHaveCSS('color', DARK_INK);
  await expect(editor.frame.locator('html')).toHaveCSS(
    'background-color',
    DARK_SURFACE,
  );
});

test('acceptance 12: the export holds every board, checklist, notebook and session', async ({
  app,
}) => {
  const content = await seed(app);
  const data = await exportAll(app);
  expect(data).toEqual({...content, exportedAt: expect.any(String)});
  await expect(app.button('Export all data')).toContainText(
    'Last export: Today',
  );
  expect(data.notebooks[0].pages[0].contentHtml).toBe(EVERY_FORMAT);
});

test('an export rescues text that cannot be saved', async ({app, page}) => {
  const editor = new Editor(app);
  await editor.start('<p>Kept</p>');
  await hinderWrites(page, {isFailing: true});
  await editor.focusEnd();
  await page.keyboard.type(' and more');
  await editor.leave();
  await app.button('Back').tap();
  const {notebooks} = await exportAll(app);
  expect(notebooks[0].pages[0].contentHtml).toBe('<p>Kept and more</p>');
  expect((await editor.stored()).html).toBe('<p>Kept</p>');
});

test('imported content shows at once, and a second import finds nothing new', async ({
  app,
  page,
}) => {
  await app.openTab('Notebooks');
  const content = await seed(app);
  await expect(app.button(/^Home/)).toBeVisible();
  await app.openTab('Notebooks');
  await expect(app.button(/^Garden/)).toBeVisible();
  await page.getByLabel('Search pages').fill('cafe');
  await expect(app.button(/^Spring/)).toBeVisible();

  await app.openTab('Settings');
  await chooseFile(app, JSON.stringify(content));
  await expect(page.getByRole('dialog')).toContainText('Nothing in it is new');
  await app.button('OK').tap();
  content.notebooks[0].pages[0].title = 'x'.repeat(121);
  await chooseFile(app, JSON.stringify(content));
  await expect(page.getByRole('dialog')).toContainText(
    'in notebook “Garden”: Title is 1 character over the limit of 120.',
  );
});

test('a long import shows progress, and Cancel or a reload leaves nothing', async ({
  app,
  page,
}) => {
  const content = JSON.parse(await everyRecord());
  const [first] = content.notebooks[0].pages;
  content.notebooks[1].pages = Array.from({length: 3000}, (_, position) => ({
    ...first,
    id: `page-${position}`,
    position,
  }));
  for (const stop of [() => app.button('Cancel').tap(), () => app.relaunch()]) {
    await app.openTab('Settings');
    await chooseFile(app, JSON.stringify(content));
    await app.button('Import').tap();
    await expect(
      page.getByRole('progressbar', {name: 'Importing'}),
    ).toHaveAttribute('aria-valuenow', /^[1-9]/);
    await stop();
    await expect(page.getByRole('dialog')).toBeHidden();
    expect(
      await app.sql('SELECT id FROM boards UNION SELECT id FROM pages'),
    ).toEqual([]);
  }
});

test('a database that has gone is told of once, with a way to import', async ({
  app,
  page,
}) => {
  // Leaves the app, so that its files are free.
  await page.route('**/blank', route =>
    route.fulfill({contentType: 'text/html', body: ''}),
  );
  await page.goto('/blank');
  await expect(() =>
    page.evaluate(async () =>
      (await navigator.storage.getDirectory()).removeEntry('content', {
        recursive: true,
      }),
    ),
  ).toPass();
  await page.goto('/');
  const dialog = page.getByRole('dialog', {name: "Your data wasn't found"});
  await chooseFile(
    app,
    await everyRecord(),
    dialog.getByRole('button', {name: 'Import data'}),
  );
  await app.button('Import').tap();
  await expect(app.button(/^Home/)).toBeVisible();
  await app.relaunch();
  await expect(app.button(/^Home/)).toBeVisible();
  await expect(dialog).toBeHidden();
});
