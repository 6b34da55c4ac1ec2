import {expect} from '@playwright/test';
import {COMMAND_NAMES} from '../../common/controlMessages';
import {h1, li, p, ul} from '../../editor/__tests__/storedTags';

/** 116 characters, so that the next word passes the limit. */
export const NEARLY_FULL = `${'seven up '.repeat(12)}and more`;

export const titleFlows = {
  async 'a note pasted into the title flows into the text'(editor) {
    const [first, second, third] = [
      'Call the plumber about the kitchen tap',
      'He is free on Thursday after two, or on Friday before ten.',
      'Ask what a new washer costs and whether he can take the card',
    ];
    const note = [first, second, third].join('\n');
    expect(note).toHaveLength(158);
    await editor.editTitle();
    await editor.paste({'text/plain': note});
    await editor.type('?');
    await editor.expectTitle(first);
    await editor.expectStored(p(second) + p(`${third}?`));

    await editor.command('undo');
    await editor.command('undo');
    await editor.expectTitle('');
    await editor.expectStored(p(''));
    expect(await editor.focused()).toBe('Page title');
  },

  async 'Markdown pasted into the title keeps its formats, and Undo gives its text'(
    editor,
  ) {
    await editor.editTitle();
    await editor.paste({'text/plain': '# Plan\n- **a**\n- b'});
    await editor.expectTitle('Plan');
    await editor.expectStored(ul(li('<strong>a</strong>'), li('b')));
    await editor.command('undo');
    await editor.expectTitle('# Plan');
    await editor.expectStored(p('- **a**') + p('- b'));
  },

  async 'typing past the limit goes on in the text, from a whole word'(editor) {
    const rest = 'besides, all of it typed.';
    await editor.editTitle(NEARLY_FULL.slice(0, -4), p('old'));
    await editor.type(`more ${rest}`);
    expect(`${NEARLY_FULL} ${rest}`).toHaveLength(142);
    await editor.expectTitle(NEARLY_FULL);
    await editor.expectStored(p(rest) + p('old'));
  },

  async 'Undo takes back what was typed last, in the title or the text'(
    editor,
  ) {
    await editor.editTitle('Plan');
    await editor.type('{Enter}A sentence.');
    await editor.tell({type: 'focus', part: 'title'});
    await editor.type(' oops');
    await editor.command('undo');
    await editor.expectTitle('Plan');
    await editor.expectStored(p('A sentence.'));

    await editor.type('{Control+z}');
    await editor.expectStored(p(''));
    expect(await editor.focused()).toBe('Page text');
    await editor.type('{Control+y}{Control+y}!');
    await editor.expectTitle('Plan oops!');
  },

  async 'formats are disabled with the caret in the title'(editor) {
    await editor.editTitle('Plan', p('text'));
    await editor.type('s');
    expect((await editor.last('toolbar')).disabled).toEqual(
      COMMAND_NAMES.filter(name => name !== 'undo'),
    );
    await expect
      .poll(() => editor.last('focusChanged'))
      .toMatchObject({isFocused: true, part: 'title'});
    await editor.command('h1');
    await editor.expectStored(p('text'));
  },

  async 'Backspace at the start of the text goes to the title'(editor) {
    editor.title = 'Plan';
    await editor.edit(h1('a') + ul(li('b')), {line: 0, offset: 0});
    await editor.type('{Backspace}{Backspace}s{ArrowDown}c');
    await editor.expectTitle('Plans');
    await editor.expectStored(p('ca') + ul(li('b')));
  },

  async 'Enter inside the title takes the rest of it to the text'(editor) {
    await editor.editTitle('Plan B', p('a'));
    await editor.type('{ArrowLeft}{Enter}c');
    await editor.expectTitle('Plan ');
    await editor.expectStored(p('cB') + p('a'));
  },

  async 'the title scrolls away with the text'(editor) {
    editor.title = 'Plan';
    await editor.load(p('gap').repeat(80));
    expect(await editor.isInView('textarea')).toBe(true);
    await editor.scrollTo(300);
    expect(await editor.isInView('textarea')).toBe(false);
  },

  async 'a page shown read-only takes nothing, and a closed one leaves nothing'(
    editor,
  ) {
    editor.title = 'Plan';
    await editor.load(p('old'), undefined, 'version', {isReadOnly: true});
    await editor.browser.evaluate(() =>
      document.querySelector('textarea').focus(),
    );
    await editor.type('x');
    await editor.tell({type: 'find', query: 'old'});
    await editor.tell({type: 'replace', text: 'new', isAll: true});
    await editor.expectTitle('Plan');
    await editor.expectStored(p('old'));

    await editor.tell({type: 'close', loadId: editor.loadId + 1});
    expect(
      await editor.browser.evaluate(
        () => document.querySelectorAll('body > :not(script)').length,
      ),
    ).toBe(0);
    expect(await editor.last('found')).toMatchObject({query: '', count: 0});
  },
};
