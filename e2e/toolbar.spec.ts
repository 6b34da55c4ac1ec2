import {expect, test} from './support';
import {Editor} from './support/editor';

const FORMATS = {
  Bold: '<p><strong>word</strong></p>',
  Italic: '<p><em>word</em></p>',
  Underline: '<p><u>word</u></p>',
  Strikethrough: '<p><s>word</s></p>',
  'Heading 1': '<h1>word</h1>',
  'Heading 2': '<h2>word</h2>',
  'Heading 3': '<h3>word</h3>',
  'Bullet list': '<ul><li><p>word</p></li></ul>',
  'Numbered list': '<ol><li><p>word</p></li></ol>',
  Checkbox: '<ul><li data-checked="false"><p>word</p></li></ul>',
  Quote: '<blockquote><p>word</p></blockquote>',
};

const startSelected = async (app, html) => {
  const editor = new Editor(app);
  await editor.start(html);
  await editor.focusEnd();
  await app.page.keyboard.press('Control+a');
  return editor;
};

const selectedText = editor =>
  editor.text.evaluate(() => getSelection().toString().trim());

const countBlurs = async editor => {
  await editor.text.evaluate(text => {
    window.blurs = 0;
    text.addEventListener('blur', () => (window.blurs += 1));
  });
  return () => editor.text.evaluate(() => window.blurs);
};

test('each format goes on and off, and keeps the selection and the keyboard', async ({
  app,
}) => {
  const editor = await startSelected(app, '<p>word</p>');
  const blurs = await countBlurs(editor);
  // In the background each change is written at once, which saves the waiting.
  await app.setInBackground(true);
  await app.button('More formats').tap();
  for (const [name, html] of Object.entries(FORMATS)) {
    await app.button(name).tap();
    await expect(app.button(name)).toHaveAttribute('aria-pressed', 'true');
    await editor.expectStored(html);
    await app.button(name).tap();
    await expect(app.button(name)).toHaveAttribute('aria-pressed', 'false');
    await editor.expectStored('<p>word</p>');
  }
  expect(await selectedText(editor)).toBe('word');
  expect(await blurs()).toBe(0);
});

test('a part in bold reads as mixed, and actions are enabled when they can act', async ({
  app,
  page,
}) => {
  const editor = await startSelected(
    app,
    '<p><strong>one</strong></p><p>two</p>',
  );
  await expect(app.button('Bold')).toHaveAttribute('aria-pressed', 'mixed');
  await app.button('More formats').tap();
  for (const name of ['Undo', 'Redo', 'Indent', 'Outdent']) {
    await expect(app.button(name)).toBeDisabled();
    await expect(app.button(name)).not.toHaveAttribute('aria-pressed');
  }
  await app.button('Clear formatting').tap();
  await app.button('Bullet list').tap();
  await expect(editor.text.locator('li')).toHaveCount(2);
  await page.keyboard.press('Control+End');
  await app.button('Indent').tap();
  await app.button('Line break').tap();
  await editor.expectStored(
    '<ul><li><p>one</p><ul><li><p>two<br /></p></li></ul></li></ul>',
  );
  await app.button('Outdent').tap();
  await expect(editor.text.locator('li li')).toHaveCount(0);
  await app.button('Undo').tap();
  await expect(editor.text.locator('li li')).toHaveCount(1);
  await app.button('Redo').tap();
  await expect(editor.text.locator('li li')).toHaveCount(0);
  await app.button('Move up').tap();
  await expect(editor.text.locator('li')).toHaveText(['two', 'one']);

  await app.button('Hide keyboard').tap();
  await expect(editor.text).not.toBeFocused();
  await expect(page.getByRole('toolbar')).toBeHidden();
  await editor.focusEnd();
  await expect(app.button('Move up')).toBeVisible();
});

test('no format can be tapped with the caret in the title or the find field', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  await editor.start('<p>word</p>');
  await expect(page.getByRole('toolbar')).toBeHidden();
  await editor.title.tap();
  await app.button('More formats').tap();
  for (const name of Object.keys(FORMATS)) {
    await expect(app.button(name)).toBeDisabled();
  }
  await app.button('Checkbox').tap({force: true});
  await expect(editor.title).toBeFocused();

  await editor.chooseFromMenu('Find in page');
  await expect(page.getByRole('textbox', {name: 'Find in page'})).toBeFocused();
  await expect(page.getByRole('toolbar')).toBeHidden();
  await editor.leave();
  expect((await editor.stored()).html).toBe('<p>word</p>');
});

test('every button is in view and 44 points, and the page keeps its room', async ({
  app,
  page,
}) => {
  const editor = await startSelected(app, '<p>word</p>');
  const buttons = page.getByRole('toolbar').getByRole('button');
  const pageBox = () => page.locator('iframe').boundingBox();
  await page.setViewportSize({width: 390, height: 500});
  await expect(buttons).toHaveCount(8);
  await expect.poll(async () => (await pageBox()).height).toBeLessThan(400);
  expect((await pageBox()).height).toBeGreaterThanOrEqual(390);

  await app.button('More formats').tap();
  for (const width of [390, 320]) {
    await page.setViewportSize({width, height: 500});
    await expect(async () => {
      const {y, height} = await pageBox();
      const boxes = await buttons.evaluateAll(all =>
        all.map(button => button.getBoundingClientRect().toJSON()),
      );
      expect(boxes).toHaveLength(21);
      expect(new Set(boxes.map(box => box.top)).size).toBe(3);
      for (const box of boxes) {
        expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(44);
        expect(box.left).toBeGreaterThanOrEqual(0);
        expect(box.right).toBeLessThanOrEqual(width);
        expect(box.top).toBeGreaterThanOrEqual(y + height);
        expect(box.bottom).toBeLessThanOrEqual(500);
      }
    }).toPass({timeout: 5000});
  }
  await expect(editor.text).toBeFocused();
  expect(await selectedText(editor)).toBe('word');
});

test.describe('with a mouse', () => {
  test.use({hasTouch: false, isMobile: false});

  test('no click takes the focus', async ({app}) => {
    const editor = await startSelected(app, '<p>word</p>');
    const blurs = await countBlurs(editor);
    await app.button('More formats').click();
    await app.button('Redo').click({force: true});
    await app.button('Bold').click();
    await editor.expectStored(FORMATS.Bold);
    expect(await blurs()).toBe(0);
  });
});

test('find steps through matches, replaces them, and remembers its query', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  await editor.startWith([
    {title: 'Page', html: '<p>Résumé</p><p>resume, RESUME</p>'},
    {title: 'My resume'},
  ]);
  await editor.chooseFromMenu('Find in page');
  await expect(page.getByRole('textbox', {name: 'Find in page'})).toBeFocused();
  await page.keyboard.type('resume');
  await expect(page.getByText('1/3')).toBeVisible();
  await page.keyboard.press('Enter');
  await expect(page.getByText('2/3')).toBeVisible();
  await app.button('Next match').tap();
  await expect(page.getByText('3/3')).toBeVisible();
  await app.button('Previous match').tap();
  await expect(page.getByText('2/3')).toBeVisible();
  await page.keyboard.type('x');
  await expect(page.getByText('No matches')).toBeVisible();
  await page.keyboard.press('Backspace');
  await expect(editor.text.locator('.match')).toHaveCount(3);
  await app.button('Close find').tap();
  await expect(editor.text.locator('.match')).toHaveCount(0);
  await expect(editor.text).toBeFocused();
  expect(await selectedText(editor)).toBe('resume');

  await editor.chooseFromMenu('Find in page');
  await expect(editor.text.locator('.match')).toHaveCount(3);
  await app.button('Next page').tap();
  await expect(page.getByText('1/1')).toBeVisible();
  await app.button('Previous page').tap();
  await expect(editor.text.locator('.match')).toHaveCount(3);
  await app.button('Replace').tap();
  await page.getByRole('textbox', {name: 'Replace with'}).fill('<b>');
  await app.button('Replace all').tap();
  await expect(page.getByRole('alert')).toHaveText('Replaced 2 matches.');
  await editor.expectStored('<p>Résumé</p><p>&lt;b&gt;, &lt;b&gt;</p>');
  await app.button('Close find').tap();
  await app.button('Undo').tap();
  await editor.expectStored('<p>Résumé</p><p>resume, RESUME</p>');
});

test('the outline goes to a heading, and then opens with it marked', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  const parts = Array.from(
    {length: 60},
    (_, at) => `<h2>Part ${at + 1}</h2><p>${'word '.repeat(40)}</p>`,
  );
  await editor.start(parts.join(''));
  await editor.chooseFromMenu('Outline');
  await page.getByRole('dialog').hover();
  await page.mouse.wheel(0, 1500);
  await app.button('Part 40').tap();
  await expect(editor.text.getByText('Part 40')).toBeInViewport();

  await editor.chooseFromMenu('Outline');
  await expect(app.button('Part 40')).toHaveAttribute('aria-pressed', 'true');
  await expect(app.button('Part 40')).toBeInViewport();
});

test('the menu counts words, copies the page and pastes plain text', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const editor = new Editor(app);
  await editor.start('<ol><li><p>green <em>tea</em></p></li></ol><p>緑茶</p>');
  await app.button('Page menu').tap();
  await expect(page.getByRole('dialog')).toContainText('4 words');
  await app.button('Copy page as text').tap();
  await expect(page.getByRole('alert')).toHaveText('Page copied.');
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    'Page\n\n1. green tea\n緑茶',
  );

  await page.evaluate(() => navigator.clipboard.writeText('<b>x</b>'));
  await editor.focusEnd();
  await editor.chooseFromMenu('Paste as plain text');
  await editor.expectStored(
    '<ol><li><p>green <em>tea</em></p></li></ol><p>緑茶&lt;b&gt;x&lt;/b&gt;</p>',
  );
  await expect(editor.text).toBeFocused();
});

test('the page follows the theme at once', async ({app, page}) => {
  const editor = new Editor(app);
  await editor.start('<p>word</p>');
  await expect(editor.text).toHaveCSS('color', 'rgb(47, 51, 55)');
  await page.emulateMedia({colorScheme: 'dark'});
  await expect(editor.text).toHaveCSS('color', 'rgb(236, 237, 238)');
});
