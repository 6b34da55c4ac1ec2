import {expect, longPress, swipe, test} from './support';
import {hinderWrites} from './support/faults';

const LEFT = {dx: -150};

const field = page => page.getByRole('textbox', {name: 'Add item'});
const item = (page, name) => page.getByRole('checkbox', {name, exact: true});
const toast = (page, text) => page.getByRole('alert').filter({hasText: text});
// Chromium spends a tap that closely follows a flick on stopping it, so the
// presses that follow one are clicks.
const undo = (page, text) => toast(page, text).getByRole('button').click();
const expectItems = (page, names) =>
  expect
    .poll(() =>
      page
        .getByRole('checkbox')
        .evaluateAll(rows => rows.map(row => row.ariaLabel)),
    )
    .toEqual(names);

/** Types the items without a pause, last first, as each new one goes on top. */
const createList = async ({app, page}, names) => {
  await app.openTab('Lists');
  await app.button('New list').tap();
  await page.getByRole('textbox', {name: 'Name'}).fill('Shopping');
  await app.button('Create').last().tap();
  await expect(page.getByText('Add your first item')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveText('0%');
  await field(page).tap();
  await page.keyboard.type(`${[...names].reverse().join('\n')}\n`);
  await expectItems(page, names);
};

const reopen = async app => {
  await app.relaunch();
  await app.openTab('Lists');
  await app.button(/^Shopping/).tap();
};

test('acceptance 5: one of four is 25%, and a swiped item stays gone', async ({
  app,
  page,
}) => {
  await createList({app, page}, ['Milk', 'Eggs', 'Tea', 'Rice']);
  await item(page, 'Milk').tap();
  await expect(page.getByRole('progressbar')).toHaveText('25%');
  await expect(item(page, 'Milk').getByText('Milk')).toHaveCSS(
    'text-decoration-line',
    'line-through',
  );

  await swipe(item(page, 'Tea'), LEFT);
  await expect(toast(page, 'Deleted “Tea”')).toBeVisible();
  await expect(app.button('Undo')).toBeHidden();
  await expectItems(page, ['Eggs', 'Rice', 'Milk']);
  await app.button('Back').tap();
  await expect(app.button(/^Shopping/)).toContainText('1/3');

  await reopen(app);
  await expectItems(page, ['Eggs', 'Rice', 'Milk']);
  await expect(item(page, 'Milk')).toBeChecked();
  await expect(page.getByText('1/3').last()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveText('33%');
});

test('two swiped items come back to their places in either order', async ({
  app,
  page,
}) => {
  const names = ['Top', 'A', 'B', 'End'];
  await createList({app, page}, names);
  for (const order of ['AB', 'BA']) {
    await swipe(item(page, 'A'), LEFT);
    // B moves up once A has gone, and must be found where it then is.
    await expectItems(page, ['Top', 'B', 'End']);
    await swipe(item(page, 'B'), LEFT);
    await expectItems(page, ['Top', 'End']);
    for (const name of order) {
      await undo(page, `Deleted “${name}”`);
    }
    await expectItems(page, names);
  }
});

test('a pasted list becomes items, and a long press edits one', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-write']);
  await createList({app, page}, ['Milk']);
  await page.evaluate(() =>
    navigator.clipboard.writeText('• oats\n• gren tea\n• figs'),
  );
  await field(page).press('ControlOrMeta+v');
  await longPress(item(page, 'gren tea'));
  await page.keyboard.type('green tea\n');
  await expectItems(page, ['oats', 'green tea', 'figs', 'Milk']);
  await expect(page.getByRole('progressbar')).toHaveText('0%');
});

test('a mouse swipes without ticking, and a failed delete slides back', async ({
  app,
  page,
}) => {
  await createList({app, page}, ['Milk', 'Eggs', 'Tea']);
  const pull = async (name, ...distances) => {
    const {y, height} = await item(page, name).boundingBox();
    await page.mouse.move(300, y + height / 2);
    await page.mouse.down();
    for (const distance of distances) {
      await page.mouse.move(300 - distance, y + height / 2, {steps: 8});
    }
    await page.mouse.up();
  };
  await pull('Milk', 150, 0);
  await pull('Eggs', 200);
  await expectItems(page, ['Milk', 'Tea']);
  await expect(page.getByRole('progressbar')).toHaveText('0%');

  await hinderWrites(page, {isFailing: true});
  await swipe(item(page, 'Tea'), LEFT);
  await expect(toast(page, "Couldn't save")).toBeVisible();
  await expect
    .poll(async () => (await item(page, 'Tea').boundingBox()).x)
    .toBe(0);

  await hinderWrites(page, {});
  await item(page, 'Milk').click();
  await item(page, 'Tea').press('Delete');
  await expectItems(page, ['Milk']);
  await expect(item(page, 'Milk')).toBeChecked();
});

test('a long list scrolls by touch, and is renamed and deleted', async ({
  app,
  page,
}) => {
  await app.sql(
    "INSERT INTO checklists (id, name, created_at, updated_at) VALUES ('list', 'Shopping', '', '')",
  );
  await app.sql(
    `WITH RECURSIVE n(i) AS (SELECT 0 UNION ALL SELECT i + 1 FROM n WHERE i < 1999)
     INSERT INTO checklist_items (id, checklist_id, text, position)
     SELECT i, 'list', 'Item ' || i, i FROM n`,
  );
  await reopen(app);
  await swipe(item(page, 'Item 9'), {dy: -400});
  await expect(item(page, 'Item 2')).not.toBeInViewport();
  expect(await page.getByRole('checkbox').count()).toBeLessThan(100);

  await app.button('Back').click();
  await expect(app.button(/^Shopping/)).toContainText('0/2000');
  await longPress(app.button(/^Shopping/));
  await app.button('Rename').tap();
  await page.getByRole('textbox', {name: 'Name'}).fill('Stock');
  await page.keyboard.press('Enter');
  await app.button(/^Stock/).tap();
  await app.button('List menu').tap();
  await app.button('Delete').tap();
  await expect(page.getByText(/It holds 2,?000 items/)).toBeVisible();
  await app.button('Delete').tap();
  await expect(page.getByText('No lists yet')).toBeVisible();
});
