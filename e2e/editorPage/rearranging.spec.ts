import {expect} from '@playwright/test';
import {done, h2, li, ol, open, p, ul} from '../../editor/__tests__/storedTags';
import {FILLER} from './HostedEditor';
import {test} from './inChromium';

test.use({permissions: ['clipboard-read', 'clipboard-write']});

const steps = (...texts) => ol(...texts.map(text => li(text)));

test('whole lines travel whole through the real clipboard', async ({
  editor,
}) => {
  await editor.edit(h2('A') + p('one') + h2('B') + p('two'), {
    line: 2,
    offset: 0,
  });
  await editor.type('{Control+Shift+End}{Control+x}');
  await editor.expectStored(h2('A') + p('one'));
  await editor.type('{ArrowUp}{Home}{Control+v}');
  await editor.expectStored(h2('B') + p('two') + h2('A') + p('one'));

  await editor.edit(steps(...'abcdef'), {line: 3, offset: 0});
  await editor.type('{Shift+ArrowDown}{Shift+End}{Control+x}');
  await editor.type('{ArrowUp}{ArrowUp}{End}{Control+v}');
  await editor.expectStored(steps(...'abdecf'));

  await editor.edit(ul(done('milk'), open('tea')), {line: 0, offset: 0});
  await editor.type('{Shift+End}{Control+x}{Control+End}{Enter}{Control+v}');
  await editor.expectStored(ul(done(''), open('tea'), done('milk')));
});

test('whole lines are dragged whole', async ({editor, page}) => {
  await editor.edit(h2('First') + h2('Second') + p('two'), {
    line: 1,
    offset: 0,
  });
  await editor.type('{Control+Shift+End}');
  const from = await page.getByText('two').boundingBox();
  const to = await page.getByText('First').boundingBox();
  await page.mouse.move(from.x + 10, from.y + from.height / 2);
  await page.mouse.down();
  // A drag begins only while the pointer is still on the selected text.
  await page.mouse.move(from.x + 20, from.y + from.height / 2, {steps: 3});
  await page.mouse.move(to.x + 1, to.y + to.height / 2, {steps: 5});
  await page.mouse.up();
  await editor.expectStored(h2('Second') + p('two') + h2('First'));
});

test('under Select all, a long page stays put and shows wherever it is scrolled to', async ({
  editor,
  page,
}) => {
  const textAtCentre = () =>
    page.evaluate(() => {
      const line = document.elementFromPoint(innerWidth / 2, innerHeight / 2);
      return {tag: line.tagName, top: line.getBoundingClientRect().top};
    });
  await editor.edit(FILLER.repeat(3), {line: 300, offset: 0});
  await expect(page.locator('html')).not.toHaveClass(/is-opening/);
  const before = await textAtCentre();
  await page.evaluate(() => document.execCommand('selectAll'));
  await expect(
    page.locator('.section').nth(5).locator('p').first(),
  ).toBeHidden();
  // A page scrolls by whole pixels, and its text does not lie on them.
  expect(Math.abs((await textAtCentre()).top - before.top)).toBeLessThan(2);

  await page.evaluate(() => scrollBy(0, -10 * innerHeight));
  await expect.poll(async () => (await textAtCentre()).tag).toBe('P');
  await editor.type('a');
  await editor.expectStored(p('a'));
});
