import {setTimeout as sleep} from 'node:timers/promises';
import {expect, test} from './support';
import {Editor} from './support/editor';
import {centreOf} from './support/touch';

const GAPS_MS = [60, 300];

/** Taps the spots in turn, whatever has come to lie there. Then lets the app settle. */
const tapSpots = async (page, spots, gapMs) => {
  const cdp = await page.context().newCDPSession(page);
  // Not awaited one by one, so that a busy page doesn't stretch the gap.
  const sent = [];
  for (const spot of spots) {
    sent.push(
      cdp.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [spot],
      }),
      cdp.send('Input.dispatchTouchEvent', {type: 'touchEnd', touchPoints: []}),
    );
    await sleep(gapMs);
  }
  await Promise.all(sent);
  await cdp.detach();
  await sleep(200);
};

/** A finger's second tap lands a little off its first. */
const doubleTap = async (target, gapMs) => {
  const {x, y} = await centreOf(target);
  await tapSpots(
    target.page(),
    [
      {x, y},
      {x: x + 5, y: y - 4},
    ],
    gapMs,
  );
};

for (const gapMs of GAPS_MS) {
  test(`taps ${gapMs} ms apart act once on the timer, a menu, Back and Subscription`, async ({
    app,
    page,
  }) => {
    await app.openTab('Focus');
    await doubleTap(app.button('Start'), gapMs);
    await expect(app.button('Pause')).toBeVisible();
    await doubleTap(app.button('Skip'), gapMs);
    await expect(page.getByRole('timer')).toHaveText('05:00');

    await app.openTab('Boards');
    await app.button('New board').tap();
    await page.keyboard.type('Home\n');
    await app.button('+ Card').first().tap();
    await page.keyboard.type('Paint\n');
    await app.button('Paint').tap();
    await doubleTap(app.button('Back'), gapMs);
    // "+ Card" lies under the menu's last row.
    await app.button('Options for Done').tap();
    await doubleTap(app.button('Delete'), gapMs);
    await expect(page.getByRole('group')).toHaveCount(2);
    await expect(page.getByRole('dialog')).toBeHidden();

    await app.endTrial();
    await app.relaunch();
    await app.openTab('Settings');
    await doubleTap(app.button('Subscription'), gapMs);
    await expect(app.button('Subscribe')).toBeVisible();
    expect(await app.sql('SELECT product_id FROM entitlement')).toEqual([
      {product_id: null},
    ]);
  });
}

test('quick ticks down a list all count, and a double tap on an item or on Undo acts once', async ({
  app,
  page,
}) => {
  const items = page.getByRole('checkbox');
  const ticked = page.getByRole('checkbox', {checked: true});
  await app.openTab('Lists');
  await app.button('New list').tap();
  await page.keyboard.type('Shopping\n');
  await page
    .getByRole('textbox', {name: 'Add item'})
    .fill([...'ABCDEFGHIJKLMNO'].join('\n'));
  await expect(items).toHaveCount(15);
  await doubleTap(items.first(), 150);
  await expect(ticked).toHaveText([/A/]);
  await expect(items.first()).toHaveAccessibleName('B');

  const spots = [];
  for (const index of [0, 1, 2]) {
    spots.push(await centreOf(items.nth(index)));
  }
  await tapSpots(page, spots, 150);
  await expect(ticked).toHaveText([/A/, /B/, /C/, /D/]);

  // The toast lies over the list.
  await items.filter({hasText: 'E'}).press('Delete');
  const toast = page.getByRole('alert').filter({hasText: 'Deleted'});
  await doubleTap(toast.getByRole('button'), 150);
  await expect(items).toHaveCount(15);
  await expect(ticked).toHaveCount(4);
});

test("a second tap never reaches a page, and a run of taps on the toolbar's Undo all count", async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  const lines = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'].map(text => `<p>${text}</p>`);
  await editor.seed([{title: 'Page', html: lines.join('')}]);
  await editor.openNotebook();
  await doubleTap(editor.row('Page'), 250);
  await editor.waitForPage();
  await expect(page.getByRole('toolbar')).toBeHidden();

  await editor.focusEnd();
  for (const name of ['Heading 1', 'Heading 2', 'Heading 3']) {
    await editor.format(name);
  }
  await expect(editor.text.locator('h3')).toHaveCount(1);
  await tapSpots(page, Array(3).fill(await centreOf(app.button('Undo'))), 100);
  await editor.expectStored(lines.join(''));
  await expect(editor.text.locator('h1, h2, h3')).toHaveCount(0);
});
