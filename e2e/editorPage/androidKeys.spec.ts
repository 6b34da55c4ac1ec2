import {devices} from '@playwright/test';
import {done, li, open, p, ul} from '../../editor/__tests__/storedTags';
import {test} from './inChromium';

test.use({userAgent: devices['Pixel 7'].userAgent});

test('Enter replaces a selection over two lines', async ({editor}) => {
  await editor.edit(p('ab') + p('cd'));
  await editor.type('{Shift+ArrowUp}{Enter}');
  await editor.expectStored(p('ab') + p(''));
});

test('Shift+Enter breaks the line and Control+Enter ticks its box', async ({
  editor,
}) => {
  await editor.edit(ul(open('a')));
  await editor.type('{Shift+Enter}{Backspace}b{Shift+Enter}c{Control+Enter}');
  await editor.expectStored(ul(done('ab<br />c')));
});

test('a soft Enter acts at a caret that has only just moved', async ({
  editor,
  page,
}) => {
  await editor.edit(ul(li('ab')));
  // In one task, so that the key comes before the news of the move.
  await page.evaluate(() => {
    getSelection().modify('move', 'backward', 'character');
    const init = {
      inputType: 'insertParagraph',
      bubbles: true,
      cancelable: true,
    };
    document.activeElement.dispatchEvent(new InputEvent('beforeinput', init));
  });
  await editor.expectStored(ul(li('a'), li('b')));
});
