import {devices, expect} from '@playwright/test';
import {
  done,
  h1,
  li,
  ol,
  open,
  p,
  quote,
  ul,
} from '../../editor/__tests__/storedTags';
import {swipe} from '../support';
import {describeCoreFlows} from './coreFlows';
import {FILLER} from './HostedEditor';
import {test} from './inChromium';

describeCoreFlows(test);

// ProseMirror takes Enter and Backspace by other routes on each phone.
for (const phone of ['Pixel 7', 'iPhone 14']) {
  test.describe(`as ${phone}`, () => {
    test.use({userAgent: devices[phone].userAgent});

    test('Enter and Backspace keep their meaning', async ({editor}) => {
      await editor.edit(h1('a'));
      await editor.type(
        '{Enter}[] bc{ArrowLeft}{Enter}{End}{Enter}{Enter}> d{Enter}{Enter}- e',
      );
      await editor.expectStored(
        h1('a') + ul(open('b'), open('c')) + quote(p('d')) + ul(li('e')),
      );
      // On Android ProseMirror reads a deletion 20 ms late, sooner than any thumb.
      await editor.type('{Backspace}');
      await expect.poll(() => editor.stored()).toContain(ul(li('')));
      await editor.type('{Backspace}{Backspace}f');
      await editor.expectStored(
        h1('a') + ul(open('b'), open('c')) + quote(p('df')),
      );
    });

    test('Enter and Backspace cross between title and text', async ({
      editor,
    }) => {
      await editor.editTitle('Plan');
      await editor.type('{Enter}{Backspace}s{Enter}a');
      await editor.expectTitle('Plans');
      await editor.expectStored(p('a'));
    });
  });
}

test('a held Backspace stops at the start of the text', async ({
  editor,
  page,
}) => {
  editor.title = 'Plan';
  await editor.edit(p('ab'));
  for (let repeat = 0; repeat < 6; repeat += 1) {
    await page.keyboard.down('Backspace');
    await editor.nextFrame();
  }
  await editor.expectStored(p(''));
  await editor.expectTitle('Plan');
});

test('a tap ticks a box without focus or movement', async ({editor, page}) => {
  const gap = p('gap').repeat(40);
  await editor.load(gap + ul(open('milk')) + gap);
  const box = page.getByRole('checkbox', {name: 'milk'});
  await box.scrollIntoViewIfNeeded();
  const scrolled = await page.evaluate(() => scrollY);
  await box.tap();
  await expect(box).toBeChecked();
  await editor.expectStored(gap + ul(done('milk')) + gap);
  await expect(
    page.getByRole('textbox', {name: 'Page text'}),
  ).not.toBeFocused();
  expect(await page.evaluate(() => scrollY)).toBe(scrolled);
});

test('a scroll that starts on a box does not tick it', async ({
  editor,
  page,
}) => {
  await editor.load(
    p('gap').repeat(15) + ul(open('milk')) + p('gap').repeat(60),
  );
  await swipe(page.getByRole('checkbox'), {dx: 0, dy: -200});
  await expect.poll(() => page.evaluate(() => scrollY)).toBeGreaterThan(100);
  await expect(page.getByRole('checkbox')).not.toBeChecked();
});

test('a read-only page takes no tick, key, command or paste', async ({
  editor,
  page,
}) => {
  await editor.edit(ul(open('milk')));
  await editor.tell({type: 'editable', isEditable: false});
  await page.getByRole('checkbox').tap();
  await editor.type('a{Enter}');
  await editor.command('h1');
  await editor.tell({type: 'pasteText', text: 'b'});
  await editor.paste({'text/plain': 'c'});
  await editor.expectStored(ul(open('milk')));
});

test('a tap below the text puts the caret at its end', async ({
  editor,
  page,
}) => {
  await editor.load(p('one') + p('a longer line'));
  await page.touchscreen.tap(30, 600);
  await editor.type('!');
  await editor.expectStored(p('one') + p('a longer line!'));
});

test('the caret stays above a keyboard that opens', async ({editor, page}) => {
  await editor.edit(p('line').repeat(40));
  await page.setViewportSize({width: 390, height: 340});
  await expect.poll(() => editor.isInView()).toBe(true);
});

test('a toast does not pull back a reader who scrolled away', async ({
  editor,
  page,
}) => {
  await editor.edit(p('line').repeat(80));
  await editor.scrollTo(0);
  await page.setViewportSize({width: 390, height: 700});
  await editor.nextFrame();
  expect(await page.evaluate(() => scrollY)).toBe(0);
});

test('only an empty page has the placeholder', async ({editor, page}) => {
  const placeholder = () =>
    page
      .locator('p')
      .evaluate(line => getComputedStyle(line, '::before').content);
  await editor.edit();
  expect(await placeholder()).toBe('"Start writing"');
  await editor.type('a');
  expect(await placeholder()).toBe('none');
});

test('each block takes its own direction', async ({editor, page}) => {
  await editor.edit(p('مرحبا') + ol(li('one'), li('1 שלום')) + ul(open('')));
  await page.keyboard.insertText('חלב');
  const directions = await page
    .locator('p, li')
    .evaluateAll(all => all.map(each => getComputedStyle(each).direction));
  expect(directions.join(' ')).toBe('rtl ltr ltr rtl rtl rtl rtl');
  expect((await page.getByRole('checkbox').boundingBox()).x).toBeGreaterThan(
    300,
  );
});

test('the page follows the theme and the text size', async ({editor, page}) => {
  await editor.load(p('a'));
  await editor.setAppearance({isDark: true, fontScale: 1.5});
  await expect(page.locator('html')).toHaveCSS(
    'background-color',
    'rgb(30, 33, 36)',
  );
  await expect(page.locator('p')).toHaveCSS('font-size', '27px');
  // iOS would zoom in on anything smaller.
  await editor.setAppearance({fontScale: 0.8});
  await expect(page.locator('p')).toHaveCSS('font-size', '16px');
});

test('a screen reader gets all of a long page', async ({editor, page}) => {
  const skipped = () =>
    page
      .locator('.section')
      .evaluateAll(
        all =>
          all.filter(
            each => getComputedStyle(each).contentVisibility === 'auto',
          ).length,
      );
  await editor.load(p('word '.repeat(50)).repeat(400));
  await expect(page.locator('html')).not.toHaveClass(/is-opening/);
  expect(await skipped()).toBeGreaterThan(0);
  await editor.setAppearance({isScreenReaderOn: true});
  await expect.poll(skipped).toBe(0);
});

test('a page that is not long is laid out whole once open, and stays put', async ({
  editor,
  page,
}) => {
  const gap = p('word '.repeat(50)).repeat(100);
  await editor.load(gap + h1('here') + gap, {line: 100, offset: 0});
  await expect(page.locator('.section').nth(2)).toHaveCSS(
    'content-visibility',
    'visible',
  );
  expect(await editor.isInView('h1')).toBe(true);
});

test('a long page is edited before all of it is drawn, and then stays put', async ({
  editor,
  page,
}) => {
  editor.padding = FILLER;
  await editor.load(h1('here'));
  const [undrawn, top] = await page.evaluate(
    html => {
      const place = {line: 200, offset: 0};
      window.tell({
        type: 'load',
        loadId: 2,
        pageId: 'b',
        revision: 0,
        html,
        place,
      });
      window.tell({type: 'pasteText', text: 'w'});
      return [
        document.querySelectorAll('.is-undrawn').length,
        document.querySelector('h1').getBoundingClientRect().top,
      ];
    },
    FILLER + h1('here') + FILLER,
  );
  editor.loadId = 2;
  expect(undrawn).toBeGreaterThan(0);
  await editor.expectStored(h1('where'));
  expect((await page.locator('h1').boundingBox()).y).toBeCloseTo(top, -1);
});

test('each page has its own undo history', async ({editor}) => {
  await editor.edit(p('a'));
  await editor.type('b');
  await editor.load(p('other'), undefined, 'other');
  expect((await editor.last('toolbar')).disabled).toContain('undo');
  await editor.load(p('ab'));
  await editor.command('undo');
  await editor.expectStored(p('a'));
});

test('a key in a 2,000-item list sends one line', async ({editor}) => {
  await editor.edit(ol(li('item').repeat(2000)), {line: 1000, offset: 4});
  await editor.type('s');
  expect(await editor.last('patch')).toMatchObject({
    from: 1000,
    removed: 1,
    lines: [{html: 'items'}],
  });
});

test('a message that is not valid is ignored', async ({editor}) => {
  await editor.edit(p('a'));
  await editor.tell({type: 'command', name: 'constructor'});
  await editor.tell({type: 'pasteText', text: 7});
  await editor.tell({type: 'load', loadId: 9});
  await editor.expectStored(p('a'));
});
