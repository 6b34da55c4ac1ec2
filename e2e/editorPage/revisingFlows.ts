import {expect} from '@playwright/test';
import {done, h1, h2, open, p, ul} from '../../editor/__tests__/storedTags';

const GAP = p('gap').repeat(60);

const selectedText = editor =>
  editor.browser.evaluate(() => String(getSelection()));

export const revisingFlows = {
  async 'Alt+Down and Alt+Up move a section, which stays in view'(editor) {
    await editor.edit(h2('A') + p('one') + h2('B') + GAP, {line: 0, offset: 1});
    await editor.type('{Alt+ArrowDown}');
    await editor.expectStored(h2('B') + GAP + h2('A') + p('one'));
    expect(await editor.isInView()).toBe(true);
    await editor.type('{Alt+ArrowUp}{Alt+ArrowUp}!');
    await editor.expectStored(h2('A!') + p('one') + h2('B') + GAP);
    expect(await editor.isInView()).toBe(true);
  },

  async 'Undo and Redo of a far tick show the box'(editor) {
    await editor.edit(p('a') + GAP + ul(open('milk')), {line: 0, offset: 1});
    await editor.browser.evaluate(() =>
      document.querySelector('[role=checkbox]').click(),
    );
    for (const [name, item] of [
      ['undo', open],
      ['redo', done],
    ]) {
      await editor.scrollTo(0);
      await editor.command(name);
      await editor.expectStored(p('a') + GAP + ul(item('milk')));
      expect(await editor.isInView('[role=checkbox]')).toBe(true);
    }
  },

  async 'the outline names the headings and goes to one'(editor) {
    await editor.load(p('a') + h1('One') + GAP + h2('Two') + GAP);
    await editor.tell({type: 'askOutline'});
    const {headings, current} = await editor.last('outline');
    expect([headings.map(each => each.text), current]).toEqual([
      ['One', 'Two'],
      -1,
    ]);
    await editor.tell({type: 'goToLine', line: headings[1].line});
    expect(await editor.isInView('h2')).toBe(true);
    await editor.tell({type: 'askOutline'});
    expect((await editor.last('outline')).current).toBe(1);
  },

  async 'Replace goes from match to match, and closing leaves one selected'(
    editor,
  ) {
    await editor.load(p('cat') + GAP + p('Cat cat'));
    await editor.tell({type: 'find', query: 'cat'});
    await editor.tell({type: 'replace', text: 'cats', isAll: false});
    expect(await editor.last('replaced')).toMatchObject({count: 1});
    expect(await editor.last('found')).toMatchObject({count: 3, current: 2});
    expect(await editor.isInView('.is-current')).toBe(true);
    await editor.tell({type: 'closeFind'});
    expect(await selectedText(editor)).toBe('Cat');
    await editor.type('dog');
    await editor.expectStored(p('cats') + GAP + p('dog cat'));
  },

  async 'a search of several words opens at a marked word, in the title too'(
    editor,
  ) {
    editor.title = 'Dentist';
    await editor.tell({type: 'find', query: 'dentist friday', orWords: true});
    await editor.load(GAP + p('on Friday'), {line: 60, offset: 0});
    for (const word of ['Friday', 'Dentist']) {
      expect(
        await editor.browser.evaluate(
          () => document.querySelector('.is-current').textContent,
        ),
      ).toBe(word);
      await expect.poll(() => editor.isInView('.is-current')).toBe(true);
      await editor.tell({type: 'findStep', step: 1});
    }
  },

  async 'Thai words are counted'(editor) {
    await editor.load(p('วันนี้ฉันไปตลาดกับแม่'));
    await editor.tell({type: 'askWordCount'});
    // Dictionaries differ on whether "today" is one word or two.
    expect([6, 7]).toContain((await editor.last('wordCount')).count);
  },
};
