import moment from 'moment';
import {expect, longPress, test} from './support';

const column = (page, name) => page.getByRole('group', {name, exact: true});
const field = (page, name) => page.getByRole('textbox', {name, exact: true});
const storedCards = app =>
  app.sql(
    'SELECT title, name, cards.position FROM cards JOIN board_columns ON board_columns.id = column_id ORDER BY title',
  );

const submit = async (app, text, action) => {
  await app.page.getByRole('dialog').getByRole('textbox').fill(text);
  await app.page
    .getByRole('dialog')
    .getByRole('button', {name: action, exact: true})
    .tap();
  await expect(app.page.getByRole('dialog')).toBeHidden();
};

const createBoard = async (app, ...titles) => {
  await app.button('New board').tap();
  await submit(app, 'Home', 'Create');
  for (const title of titles) {
    await app.button('+ Card').first().tap();
    await submit(app, title, 'Add');
  }
};

test('acceptance 1: a new board opens with its three columns', async ({
  app,
  page,
}) => {
  await expect(page.getByText('No boards yet')).toBeVisible();
  await createBoard(app);
  await expect(page.getByRole('group').getByRole('heading')).toHaveText([
    'To Do',
    'In Progress',
    'Done',
  ]);
  await app.button('Back').tap();
  await expect(app.button(/^Home/)).toContainText('0 cards');
  await expect(page.getByText('No boards yet')).toBeHidden();
});

test('acceptance 2: a card dragged to Done, empty and off screen, is there after a relaunch', async ({
  app,
  page,
}) => {
  await createBoard(app, 'Paint', 'Sand');
  await expect(column(page, 'Done')).not.toBeInViewport();
  const {x, y} = await app.button('Paint').boundingBox();
  const cdp = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) =>
    cdp.send('Input.dispatchTouchEvent', {type, touchPoints});

  await touch('touchStart', {x: x + 100, y: y + 20});
  await expect(page.getByText('Paint')).toHaveCount(2);
  await touch('touchMove', {x: 250, y: 400});
  await touch('touchMove', {x: 385, y: 700});
  await expect(app.button('+ Column')).toBeInViewport({ratio: 1});
  await touch('touchMove', {x: 150, y: 700});
  await touch('touchEnd');

  await expect
    .poll(() => storedCards(app))
    .toEqual([
      {title: 'Paint', name: 'Done', position: 0},
      {title: 'Sand', name: 'To Do', position: 0},
    ]);
  await app.relaunch();
  await app.button(/^Home/).tap();
  await expect(
    column(page, 'Done').getByRole('button', {name: 'Paint'}),
  ).toBeVisible();
});

test('a mouse reorders a column without opening the card', async ({
  app,
  page,
}) => {
  await createBoard(app, 'Paint', 'Sand');
  await app.button('Paint').hover();
  await page.mouse.down();
  await expect(page.getByText('Paint')).toHaveCount(2);
  await page.mouse.move(150, 400, {steps: 4});
  await page.mouse.up();
  await expect(app.button(/^(Paint|Sand)$/)).toHaveText(['Sand', 'Paint']);
  await expect(field(page, 'Description')).toBeHidden();
});

test('a double tap adds one card, and a long column scrolls to it', async ({
  app,
  page,
}) => {
  await createBoard(app, 'Paint');
  await app.sql(
    `WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 119)
     INSERT INTO cards (id, column_id, title, position, created_at, updated_at)
     SELECT i, column_id, i, i, created_at, updated_at FROM n, cards`,
  );
  await app.relaunch();
  await app.button(/^Home/).tap();
  await app.button('+ Card').first().tap();
  await field(page, 'Title').fill('Last');
  await app.button('Add').dblclick();
  await expect(app.button('Last')).toBeInViewport();
  expect(await storedCards(app)).toHaveLength(121);
});

test('at 360 wide, the last column, a moved column and a dropped card are in view', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 360, height: 640});
  await createBoard(app, 'Paint');
  await app.sql(
    `WITH RECURSIVE n(i) AS (SELECT 1 UNION ALL SELECT i + 1 FROM n WHERE i < 30)
     INSERT INTO cards (id, column_id, title, position, created_at, updated_at)
     SELECT i, (SELECT id FROM board_columns WHERE name = 'In Progress'), 'Card ' || i, i - 1, '', '' FROM n`,
  );
  await app.relaunch();
  await app.button(/^Home/).tap();
  await app.button('Card 1').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(app.button('Card 30')).toBeInViewport({
      ratio: 1,
      timeout: 300,
    });
  }).toPass();
  await app.button('Paint').hover();
  await page.mouse.down();
  await expect(page.getByText('Paint')).toHaveCount(2);
  await page.mouse.move(300, 570, {steps: 4});
  await page.mouse.up();
  await expect(
    column(page, 'In Progress').getByRole('button', {name: 'Paint'}),
  ).toBeInViewport({ratio: 0.2});

  await app.button('Options for To Do').tap();
  await app.button('Move right').tap();
  await expect(page.getByRole('group').first()).toHaveAccessibleName(
    'In Progress',
  );
  await expect(column(page, 'To Do')).toBeInViewport({ratio: 1});

  await column(page, 'To Do').hover();
  await page.mouse.wheel(2000, 0);
  await expect(app.button('+ Column')).toBeInViewport({ratio: 1});
  await expect(column(page, 'Done')).toBeInViewport({ratio: 1});
});

test('a long word leaves the menu inside its column', async ({app, page}) => {
  const name = 'W'.repeat(40);
  await createBoard(app);
  await app.button('Options for To Do').tap();
  await app.button('Rename').tap();
  await submit(app, name, 'Rename');
  const frame = await column(page, name).boundingBox();
  const menu = await app.button(`Options for ${name}`).boundingBox();
  expect(menu.x + menu.width).toBeLessThanOrEqual(frame.x + frame.width);
});

test('acceptance 3: a column is added at the far right, and the last one stays', async ({
  app,
  page,
}) => {
  const headings = page.getByRole('group').getByRole('heading');
  await createBoard(app);
  await app.button('+ Column').tap();
  await submit(app, 'Review', 'Add');
  await expect(app.button('+ Column')).toBeInViewport({ratio: 1});
  const names = ['To Do', 'In Progress', 'Done', 'Review'];
  for (const [at, name] of names.entries()) {
    await expect(headings).toHaveText(names.slice(at));
    await app.button(`Options for ${name}`).tap();
    await app.button('Delete').tap();
  }
  await expect(page.getByRole('alert')).toContainText(
    'A board needs at least one column',
  );
  await expect(headings).toHaveText(['Review']);
});

test('acceptance 4: a tile shows a red date, its tag and its comment count', async ({
  app,
  page,
}) => {
  const yesterday = moment().subtract(1, 'day');
  await createBoard(app, 'Paint');
  await app.button('Paint').tap();
  // Opened and closed, it is still None.
  for (let taps = 0; taps < 3; taps += 1) {
    await app.button('Due date: None').tap();
  }
  await page
    .getByLabel('Due date', {exact: true})
    .fill(yesterday.format('YYYY-MM-DD'));
  await app.button('Tags: None').tap();
  await app.button('New tag').tap();
  await submit(app, 'Urgent', 'Create');
  for (const body of ['Two coats', 'A slip']) {
    await field(page, 'Comment').fill(body);
    await app.button('Add comment').tap();
    await expect(field(page, 'Comment')).toHaveValue('');
  }
  await longPress(app.button(/^A slip/));
  await app.button('Delete').tap();
  await app.button('Back').tap();

  const tile = app.button(/^Paint, overdue .*, Urgent, 1 comment$/);
  await expect(tile.getByText(yesterday.format('MMM D'))).toHaveCSS(
    'color',
    'rgb(168, 74, 72)',
  );
  await expect(tile.getByText('Urgent')).toBeVisible();
  await expect(tile.getByText('1', {exact: true})).toBeVisible();
});

test('leaving a card saves its text, or asks when it cannot', async ({
  app,
  page,
}) => {
  await createBoard(app, 'Paint');
  await app.button('Paint').tap();
  await field(page, 'Description').fill('<b>"Matt"</b> 🎨');
  await app.button('Back').tap();
  await app.button('Paint').tap();
  await expect(field(page, 'Description')).toHaveValue('<b>"Matt"</b> 🎨');

  await field(page, 'Title').fill('x'.repeat(121));
  await expect(page.getByRole('alert')).toContainText('1 character over');
  await app.button('Back').tap();
  await app.button('Cancel').tap();
  await expect(field(page, 'Title')).toHaveValue('x'.repeat(121));
  await app.button('Back').tap();
  await app.button('Discard').tap();

  await app.button('Paint').tap();
  await field(page, 'Comment').fill('Unsent');
  await app.button('Delete card').tap();
  await app.button('Delete').tap();
  await expect(column(page, 'To Do')).toBeVisible();
  expect(await storedCards(app)).toEqual([]);
});

test("a card's fields and tags fit their text on a narrow phone", async ({
  app,
  page,
}) => {
  const tag = 'W'.repeat(24);
  const title = field(page, 'Title');
  await page.setViewportSize({width: 320, height: 568});
  await createBoard(app, 'Paint');
  await app.button('Paint').tap();
  await title.press('Enter');
  await expect(title).toHaveValue('Paint');
  expect((await title.boundingBox()).height).toBeLessThan(50);
  for (const name of ['Title', 'Description', 'Comment']) {
    await field(page, name).fill(
      'Two coats. '.repeat(name === 'Description' ? 50 : 10),
    );
    expect(
      await field(page, name).evaluate(
        box => box.scrollHeight - box.clientHeight,
      ),
    ).toBe(0);
  }
  await app.button('Tags: None').tap();
  await app.button('New tag').tap();
  await submit(app, tag, 'Create');
  await app.button(`Tags: ${tag}`).tap();
  // The sheet slides in, and a held finger needs its row to be at rest.
  await expect(page.getByRole('dialog', {name: 'Tags'})).toBeInViewport({
    ratio: 0.99,
  });
  const {x, width} = await page
    .getByRole('checkbox')
    .getByText(tag)
    .boundingBox();
  expect(x + width).toBeLessThanOrEqual(300);
  // The row is gone by the time that the finger lifts.
  await longPress(page.getByRole('checkbox'));
  await app.button('Rename or recolour').tap();
  await expect(field(page, 'Name')).toHaveValue(tag);
});

for (const [timezoneId, state] of [
  ['America/Los_Angeles', 'due'],
  ['Pacific/Auckland', 'overdue'],
]) {
  test.describe(timezoneId, () => {
    test.use({timezoneId});

    test(`at 20:00 on 11 December in Los Angeles, a card for that day is ${state}`, async ({
      app,
      page,
    }) => {
      await createBoard(app, 'Paint');
      await app.sql("UPDATE cards SET due_date = '2026-12-11'");
      await page.clock.setFixedTime('2026-12-11T20:00:00-08:00');
      await app.relaunch();
      await app.button(/^Home/).tap();
      await expect(app.button(`Paint, ${state} Dec 11`)).toBeVisible();
    });
  });
}

test('after the trial a board and its cards can be read but not changed', async ({
  app,
  page,
}) => {
  await createBoard(app, 'Paint');
  await app.endTrial();
  await app.relaunch();
  await app.button(/^Home/).tap();
  await expect(page.getByRole('button')).toHaveText([
    /./,
    /Read-only/,
    'Paint',
  ]);
  await app.button('Paint').tap();
  await expect(page.getByText('Description')).toBeVisible();
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await expect(page.getByRole('button')).toHaveText([/./, /Read-only/]);
});
