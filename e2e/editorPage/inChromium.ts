import {test as base} from '../support/keptTab';
import {editorUrl, HostedEditor} from './HostedEditor';

export const test = base.extend({
  editorUrl,
  editor: async ({page, editorUrl: url}, run) => {
    await page.goto(url);
    const editor = new HostedEditor(page);
    await run(editor);
    await editor.expectNoProblems();
  },

  /** The events of a soft keyboard, which imitate a real one and no more. */
  ime: async ({page}, run) => {
    const session = await page.context().newCDPSession(page);
    const keyDown = () =>
      session.send('Input.dispatchKeyEvent', {
        type: 'rawKeyDown',
        windowsVirtualKeyCode: 229,
      });
    await run({
      compose: async (text, replacement = {}) => {
        await keyDown();
        const caret = {selectionStart: text.length, selectionEnd: text.length};
        await session.send('Input.imeSetComposition', {
          text,
          ...caret,
          ...replacement,
        });
      },
      commit: async text => {
        await keyDown();
        await session.send('Input.insertText', {text});
      },
    });
  },
});
