import {expect, test} from './support';
import {Editor} from './support/editor';

const CONTROL = /^\s*- (button|textbox|checkbox)\b(?: "([^"]*)")?/gm;

const controlNames = async root =>
  [...(await root.ariaSnapshot()).matchAll(CONTROL)].map(match => match[2]);

test('a screen reader finds every control named, and the formats at the caret', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  await editor.startWith([
    {
      title: 'Shop',
      html:
        '<ul><li data-checked="true"><p>milk</p></li>' +
        '<li data-checked="false"><p>rye <strong>bread</strong></p></li></ul>',
    },
    {title: 'Cook'},
  ]);
  await editor.chooseFromMenu('Find in page');
  await expect(page.getByRole('textbox', {name: 'Find in page'})).toBeFocused();
  await editor.focusEnd();

  expect((await controlNames(page.locator('body'))).join(', ')).toBe(
    'Back, Previous page, Next page, Page menu, ' +
      'Find in page, Previous match, Next match, Close find, Page title, ' +
      'Undo, Redo, Bold, Italic, Underline, Strikethrough, ' +
      'Checkbox, Bullet list, Numbered list, Indent, Outdent, ' +
      'Heading 1, Heading 2, Heading 3, Quote, ' +
      'Line break, Clear formatting, Hide keyboard',
  );
  await expect(editor.status).toHaveText('Saved');
  await expect(page.getByRole('button', {pressed: true})).toHaveCount(2);
  for (const name of ['Bold', 'Checkbox']) {
    await expect(app.button(name)).toHaveAttribute('aria-pressed', 'true');
  }

  await expect(editor.text).toHaveRole('textbox');
  await page.keyboard.type('s');
  const box = name => editor.frame.getByRole('checkbox', {name, exact: true});
  await expect(box('milk')).toBeChecked();
  await expect(box('rye breads')).not.toBeChecked();
});

test('the caret stays above the toolbar as the keyboard comes and goes', async ({
  app,
  page,
}) => {
  const editor = new Editor(app);
  const setKeyboard = isOpen =>
    page.setViewportSize({width: 390, height: isOpen ? 480 : 844});
  const lastLine = editor.text.locator('p').last();
  const expectLastLineClear = () =>
    expect(async () => {
      const line = await lastLine.boundingBox();
      const title = await editor.title.boundingBox();
      const toolbar = await page.getByRole('toolbar').boundingBox();
      expect(line.y).toBeGreaterThan(title.y + title.height);
      expect(line.y + line.height).toBeLessThan(toolbar.y);
    }).toPass({timeout: 5000});

  await editor.start();
  await editor.focusEnd();
  await setKeyboard(true);
  await page.keyboard.type(`${'a\n'.repeat(39)}z`);
  await expect(editor.text.locator('p')).toHaveCount(40);
  await expectLastLineClear();

  await app.button('Hide keyboard').tap();
  await expect(editor.text).not.toBeFocused();
  await setKeyboard(false);
  await lastLine.tap();
  await expect(editor.text).toBeFocused();
  await setKeyboard(true);
  await expectLastLineClear();
});
