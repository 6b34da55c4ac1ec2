import {App, expect, longPress, test} from './support';

const TABS = ['Boards', 'Lists', 'Notebooks', 'Focus', 'Settings'];
const SAVE_FAILED = "Couldn't save. Free some space and try again.";

const startNotebook = async (app, name) => {
  await app.openTab('Notebooks');
  await app.button('New notebook').tap();
  await app.page.getByRole('textbox', {name: 'Name'}).fill(name);
};

const create = app =>
  app.page.getByRole('dialog').getByRole('button', {name: 'Create'});

test('each tab opens its own screen, in the bundled font', async ({
  app,
  page,
}) => {
  for (const name of TABS) {
    await app.openTab(name);
    await expect(page.getByRole('tab', {selected: true})).toHaveAccessibleName(
      name,
    );
    await expect(page.getByRole('heading').first()).toHaveText(name);
  }
  const loaded = await page.evaluate(async () =>
    [...(await document.fonts.ready)]
      .filter(font => font.status === 'loaded')
      .map(font => font.family),
  );
  expect(loaded).toEqual(
    expect.arrayContaining(['SourceSans3-Bold', 'MaterialDesignIcons']),
  );
});

test('the trial starts once, whatever happens to the first-launch marker', async ({
  app,
  page,
}) => {
  const trial = () => app.sql('SELECT trial_started_at FROM entitlement');
  const first = await trial();
  expect(first).toHaveLength(1);
  await page.evaluate(() => localStorage.clear());
  await app.relaunch();
  expect(await trial()).toEqual(first);
  expect(await app.sql('PRAGMA journal_mode')).toEqual([{journal_mode: 'wal'}]);
  expect(await app.sql('PRAGMA foreign_keys')).toEqual([{foreign_keys: 1}]);
});

test('the theme follows the system until one is chosen', async ({
  app,
  page,
}) => {
  const title = page.getByRole('heading', {name: 'Boards', exact: true});
  await expect(title).toHaveCSS('color', 'rgb(47, 51, 55)');
  await page.emulateMedia({colorScheme: 'dark'});
  await expect(title).toHaveCSS('color', 'rgb(236, 237, 238)');
  await app.sql("UPDATE settings SET theme = 'light'");
  await app.relaunch();
  await expect(title).toHaveCSS('color', 'rgb(47, 51, 55)');
});

test('a second tab says why it waits, and opens once the first has closed', async ({
  app,
  page,
  context,
}) => {
  await startNotebook(app, 'Kept');
  await create(app).tap();
  await expect(page.getByRole('dialog')).toBeHidden();

  const second = new App(await context.newPage());
  await second.open();
  await expect(second.page.getByText('open in another tab')).toBeVisible();
  await page.close();
  await second.button('Retry').tap();
  await second.openTab('Notebooks');
  await expect(second.button(/^Kept/)).toBeVisible();
  second.expectNoProblems();
});

test('a database of a newer format is explained and left as it is', async ({
  app,
  page,
}) => {
  await app.sql('PRAGMA user_version = 999');
  await app.relaunch();
  await expect(page.getByText('saved by a newer version')).toBeVisible();
  expect(await app.sql('PRAGMA user_version')).toEqual([{user_version: 999}]);
});

test('a database that fails to load offers Retry', async ({
  app,
  page,
  context,
}) => {
  await context.route('**/databaseWorker*', route => route.abort(), {times: 1});
  await app.relaunch();
  await expect(page.getByText("The database didn't load.")).toBeVisible();
  await app.button('Retry').tap();
  await expect(page.getByRole('tab', {name: 'Notebooks'})).toBeVisible();
});

test('a blank or overlong name is refused at the field', async ({
  app,
  page,
}) => {
  await startNotebook(app, '   ');
  await create(app).tap();
  const message = page.getByRole('dialog').getByRole('alert');
  await expect(message).toHaveText("Name can't be blank.");
  await page.getByRole('textbox', {name: 'Name'}).fill('x'.repeat(63));
  await create(app).tap();
  await expect(message).toHaveText(
    'Name is 3 characters over the limit of 60.',
  );
  expect(await app.sql('SELECT id FROM notebooks')).toEqual([]);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('on a full disk the write rolls back, the toast shows and the name stays', async ({
  app,
  page,
}) => {
  await app.fillDisk();
  // Small rows fit in the pages that the file already has: use those up.
  await expect(async () => {
    for (let row = 0; row < 1000; row += 1) {
      await app.sql(
        "INSERT INTO notebooks (id, name, color, created_at) VALUES (?, '', 'slate', '')",
        [`${row}`],
      );
    }
  }).rejects.toThrow('disk is full');
  const named = () => app.sql("SELECT name FROM notebooks WHERE name != ''");

  await startNotebook(app, 'Garden');
  await create(app).tap();
  await expect(page.getByRole('alert')).toHaveText(SAVE_FAILED);
  await expect(page.getByRole('textbox', {name: 'Name'})).toHaveValue('Garden');
  expect(await named()).toEqual([]);

  await app.freeDisk();
  await create(app).tap();
  await expect.poll(named).toEqual([{name: 'Garden'}]);
});

test('a long press opens a menu that outlasts the finger, and a tap outside closes it', async ({
  app,
  page,
}) => {
  await startNotebook(app, 'Garden');
  await create(app).tap();
  await app.button('Back').tap();
  await longPress(app.button(/^Garden/));
  await app.button('Rename').tap();
  await expect(page.getByRole('textbox', {name: 'Name'})).toHaveValue('Garden');
  await app.button('Cancel').tap();

  await longPress(app.button(/^Garden/));
  await app.button('Rename').tap({trial: true});
  await page.touchscreen.tap(195, 300);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('access is checked again on return to the foreground', async ({
  app,
  page,
}) => {
  await app.openTab('Notebooks');
  await expect(app.button('New notebook')).toBeVisible();
  await app.setInBackground(true);
  await app.endTrial();
  await app.setInBackground(false);
  await expect(page.getByText(/^Read-only/).last()).toBeVisible();
  await expect(app.button('New notebook')).toBeHidden();
});

test.describe('in a wide window, with a mouse', () => {
  test.use({
    viewport: {width: 1280, height: 800},
    hasTouch: false,
    isMobile: false,
  });

  test('a dialog stays in the column and keeps the focus from the screen', async ({
    app,
    page,
  }) => {
    await page.getByRole('tab', {name: 'Notebooks'}).click();
    await app.button('New notebook').click();
    const {x, width} = await page.getByRole('dialog').boundingBox();
    expect(x).toBeGreaterThan(425);
    expect(x + width).toBeLessThan(855);
    await expect(page.getByRole('tab')).toHaveCount(0);

    await page.keyboard.type('Typed');
    await page.keyboard.press('Enter');
    await expect(page.getByRole('heading', {name: 'Typed'})).toBeVisible();
  });

  test('closing a dialog returns the focus to its button', async ({
    app,
    page,
  }) => {
    await page.getByRole('tab', {name: 'Notebooks'}).press('Enter');
    await app.button('New notebook').press('Enter');
    await expect(page.getByRole('textbox', {name: 'Name'})).toBeFocused();
    await page.keyboard.press('Escape');
    await expect(app.button('New notebook')).toBeFocused();
  });
});
