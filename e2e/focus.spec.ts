import {App, expect, test} from './support';

const MORNING = new Date('2027-03-01T09:00:00');

/** The app on its Focus tab, under a clock that the test moves. */
const openFocus = async (page, permission) => {
  await page.clock.install({time: MORNING});
  await page.addInitScript(answer => {
    Object.assign(window, {chimes: 0, notified: []});
    const {play} = Audio.prototype;
    Audio.prototype.play = async function () {
      await play.call(this);
      window.chimes += 1;
    };
    // Headless Chromium has no notification centre and no prompt.
    window.Notification = class {
      static permission = 'default';
      static requestPermission = async () => (this.permission = answer);
      constructor(title) {
        window.notified.push(title);
      }
      close() {}
    };
  }, permission);
  const app = new App(page);
  await app.open();
  await app.openTab('Focus');
  return app;
};

const start = async app => {
  await app.button('Start').tap();
  await expect(app.button('Pause')).toBeVisible();
  // Lets the reads that arm the alert finish before the clock jumps.
  await expect
    .poll(() => app.sql('SELECT * FROM alert_notices'))
    .toHaveLength(1);
  await app.page.waitForTimeout(150);
};

const expectPhase = (page, name) =>
  expect(page.getByRole('heading', {name, exact: true}).last()).toBeVisible();

const expectChimes = (page, count) =>
  expect.poll(() => page.evaluate(() => window.chimes)).toBe(count);

test('acceptance 7: a phase that ends in the background chimes, is recorded and offers a short break', async ({
  page,
}) => {
  const app = await openFocus(page, 'granted');
  await app.button('Timer settings').tap();
  await page.getByLabel('Focus, minutes').fill('1.5');
  await app.button('Save').tap();
  await expect(page.getByRole('alert')).toHaveText(
    'Enter a whole number from 1 to 90.',
  );
  await page.getByLabel('Focus, minutes').fill('1');
  await app.button('Save').tap();
  await expect(page.getByRole('timer')).toHaveText('01:00');

  await start(app);
  await app.setInBackground(true);
  await page.waitForTimeout(150);
  await page.clock.fastForward('00:45');
  await expectChimes(page, 0);
  await page.clock.fastForward('00:15');
  await expectChimes(page, 1);
  expect(await page.evaluate(() => window.notified)).toEqual([
    'Focus finished',
  ]);

  await app.setInBackground(false);
  await expectPhase(page, 'Short break');
  await expect(page.getByRole('timer')).toHaveText('05:00');
  await app.button('History').tap();
  await expect(page.getByRole('img', {name: 'Monday, 1 minute'})).toBeVisible();
  await expect(page.getByText('1 focus session · 1 min').last()).toBeVisible();
  await expectChimes(page, 1);

  await app.button(/^Delete focus session/).tap();
  await app.button('Delete').tap();
  await expect(page.getByText('No sessions yet')).toBeVisible();
  app.expectNoProblems();
});

test('acceptance 8: the fourth completed focus session proposes a long break', async ({
  page,
}) => {
  const app = await openFocus(page, 'denied');
  for (const count of [1, 2, 3, 4]) {
    await start(app);
    if (count === 1) {
      await expect(page.getByText(/^Background alerts are off/)).toBeVisible();
      await app.button('Got it').tap();
    }
    await app.openTab('Boards');
    await page.clock.fastForward('25:00');
    await expectChimes(page, count);
    await expect(page.getByRole('alert')).toContainText('Focus finished');
    await app.openTab('Focus');
    if (count < 4) {
      await expectPhase(page, 'Short break');
      await app.button('Skip').tap();
      await expect(page.getByRole('timer')).toHaveText('25:00');
    }
  }
  await expect(page.getByText(/^Background alerts are off/)).toBeHidden();
  await app.relaunch();
  await app.openTab('Focus');
  await expectPhase(page, 'Long break');
  await expect(page.getByRole('timer')).toHaveText('15:00');
  await expect(page.getByText('4 focus sessions · 100 min')).toBeVisible();
  await page.setViewportSize({width: 360, height: 568});
  await expect(app.button('History')).toBeInViewport({ratio: 1});
  app.expectNoProblems();
});

test('timer settings stay above the keyboard, and a tap outside closes them, asking if they were edited', async ({
  app,
  page,
}) => {
  await app.openTab('Focus');
  await app.button('Timer settings').tap();
  await page.getByLabel('Focus, minutes').fill('999');
  await page.getByLabel('Long break every').fill('1');
  await app.button('Save').tap();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await expect
    .poll(async () => {
      const {y, height} = await page.getByRole('dialog').boundingBox();
      return y + height;
    })
    .toBeCloseTo(844, 0);
  await page.setViewportSize({width: 390, height: 508});
  await expect
    .poll(async () => (await page.getByRole('dialog').boundingBox()).y)
    .toBeCloseTo(16, 0);
  await expect(page.getByLabel('Long break every')).toBeInViewport({ratio: 1});

  await page.touchscreen.tap(195, 8);
  await app.button('Discard').tap();
  await app.button('Timer settings').tap();
  await app.button('Save').tap({trial: true});
  await page.touchscreen.tap(195, 8);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test.describe('in Los Angeles', () => {
  test.use({timezoneId: 'America/Los_Angeles'});

  for (const [change, year, month, sunday] of [
    ['spring', 2026, 2, 8],
    ['autumn', 2026, 10, 1],
  ]) {
    test(`the week of the ${change} clock change has seven days with the right totals`, async ({
      page,
    }) => {
      await page.clock.install({time: Date.UTC(year, month, sunday + 3, 20)});
      const app = new App(page);
      await app.open();
      for (let day = 0; day < 7; day++) {
        for (const hour of [0, 23]) {
          const at = await page.evaluate(
            parts => new Date(...parts).toISOString(),
            [year, month, sunday - 3 + day, hour, 30],
          );
          await app.sql(
            "INSERT INTO focus_sessions VALUES (?, 'focus', ?, ?, ?, 1)",
            [at, day + 1, at, at],
          );
        }
      }
      await app.openTab('Focus');
      await app.button('History').tap();
      const names = ['Thurs', 'Fri', 'Satur', 'Sun', 'Mon', 'Tues', 'Wednes'];
      for (const [day, name] of names.entries()) {
        await expect(
          page.getByRole('img', {name: `${name}day, ${(day + 1) * 2} minutes`}),
        ).toBeVisible();
      }
    });
  }
});
