import {expect} from '@playwright/test';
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
import {FILLER} from './HostedEditor';
import {revisingFlows} from './revisingFlows';
import {titleFlows} from './titleFlows';

const flows = {
  async 'shortcuts, Enter and Tab write a whole page'(editor) {
    await editor.edit();
    await editor.type(
      '# Plan{Enter}a **b** 2 * 3 * 4{Enter}- c{Enter}{Tab}d{Enter}{Enter}e{Enter}{Enter}' +
        '1. f{Enter}{Enter}> g{Enter}{Enter}[] h',
    );
    await editor.expectStored(
      h1('Plan') +
        p('a <strong>b</strong> 2 * 3 * 4') +
        ul(li('c', ul(li('d'))), li('e')) +
        ol(li('f')) +
        quote(p('g')) +
        ul(open('h')),
    );
  },

  async 'spaces, tabs and empty lines stay as typed'(editor) {
    await editor.edit();
    await editor.type('  a  b {Tab}c {Enter}{Enter}d');
    await editor.command('lineBreak');
    await editor.type('e');
    await editor.expectStored(p('  a  b \tc ') + p('') + p('d<br />e'));
  },

  async 'Backspace gives a shortcut back, and takes an empty box away'(editor) {
    await editor.edit();
    await editor.type('# {Backspace}a{Enter}[] milk{Enter}{Backspace}');
    await editor.expectStored(p('# a') + ul(open('milk')) + p(''));
    await editor.type('{Backspace}s');
    await editor.expectStored(p('# a') + ul(open('milks')));
  },

  async 'a command keeps the selection, and Undo takes one back'(editor) {
    await editor.edit(p('one') + p('two'), {line: 0, offset: 1});
    await editor.type('{Shift+ArrowRight}'.repeat(4));
    await editor.command('bold');
    await editor.command('number');
    await editor.expectStored(
      ol(li('o<strong>ne</strong>'), li('<strong>t</strong>wo')),
    );
    expect((await editor.last('toolbar')).active).toEqual(['bold', 'number']);
    await editor.command('undo');
    await editor.type('x');
    await editor.expectStored(p('o<strong>x</strong>wo'));
  },

  async 'hardware shortcuts format, undo and redo'(editor) {
    await editor.edit();
    await editor.type(
      'a{Control+b}b{Control+b}{Control+u}c{Control+z}{Control+y}',
    );
    await editor.expectStored(p('a<strong>b</strong><u>c</u>'));
  },

  async 'select all, delete and Undo brings everything back'(editor) {
    const page = h1('a') + ul(done('b'), open('c'));
    await editor.edit(page);
    await editor.type('{Control+a}{Backspace}');
    await expect.poll(() => editor.stored()).toBe(p(''));
    await editor.command('undo');
    await editor.expectStored(page);
  },

  async 'a rich paste keeps its formats and says what was simplified'(editor) {
    await editor.edit();
    await editor.paste({
      'text/html':
        '<b style="font-weight:normal"><h5>a</h5><ul><li><a href="https://example.com">b</a></li>' +
        '<ul><li><span style="font-style:italic">c</span></li></ul></ul></b>',
    });
    await editor.expectStored(
      '<h3>a</h3>' + ul(li('b (https://example.com)', ul(li('<em>c</em>')))),
    );
    expect((await editor.last('simplified')).parts).toEqual(['links']);
  },

  async 'find counts, steps round and shows its match'(editor) {
    await editor.load(p('Café') + p('gap').repeat(80) + p('CA<em>FE</em>'));
    await editor.tell({type: 'find', query: 'cafe'});
    for (const current of [1, 2, 1]) {
      expect(await editor.last('found')).toMatchObject({count: 2, current});
      await expect.poll(() => editor.isInView('.is-current')).toBe(true);
      await editor.tell({type: 'findStep', step: 1});
    }
    expect(await editor.last('patch')).toBeNull();
  },

  async 'a page reopens at its place, unchanged and without focus'(editor) {
    const gap = p('gap').repeat(149);
    await editor.load(gap + h1('here') + gap, {line: 149, offset: 2});
    await editor.nextFrame();
    expect(await editor.isInView('h1')).toBe(true);
    expect((await editor.last('focusChanged')).isFocused).toBe(false);
    expect(await editor.last('patch')).toBeNull();
  },

  async 'the caret stays in view as lines are added'(editor) {
    await editor.edit();
    await editor.type('a{Enter}'.repeat(40));
    await editor.expectStored(p('a').repeat(40) + p(''));
    expect(await editor.isInView()).toBe(true);
  },

  async 'typing goes to the caret after scrolling far from it'(editor) {
    const gap = p('gap').repeat(80);
    await editor.edit(p('a') + gap, {line: 0, offset: 1});
    await editor.scrollTo(1e7);
    await editor.nextFrame();
    await editor.type('b');
    await editor.expectStored(p('ab') + gap);
    await expect.poll(() => editor.isInView()).toBe(true);
  },

  async 'keys cross the edge of a section'(editor) {
    // Lines this long each get a section of their own.
    const long = 'word '.repeat(1100);
    await editor.edit(p(long) + p(long) + p(long), {line: 1, offset: 0});
    await editor.type('{ArrowLeft}a{ArrowRight}b{ArrowLeft}{Backspace}');
    await editor.expectStored(p(`${long}ab${long}`) + p(long));
  },

  async 'a list that spans sections is edited and numbered as one'(editor) {
    const long = 'word '.repeat(1100);
    const starts = () =>
      editor.browser.evaluate(() =>
        [...document.querySelectorAll('ol')].map(list => list.start),
      );
    await editor.edit(ol(li(long), li(long), li(long)), {line: 1, offset: 0});
    expect(await starts()).toEqual([1, 2, 3]);
    await editor.type('{ArrowLeft}{Enter}a{ArrowRight}b');
    await editor.expectStored(ol(li(long), li('a'), li(`b${long}`), li(long)));
    expect((await starts()).pop()).toBe(4);
    await editor.type('{Tab}');
    await editor.expectStored(
      ol(li(long), li('a', ol(li(`b${long}`))), li(long)),
    );
    expect((await starts()).pop()).toBe(3);
  },
};

/** Registers the flows that every engine must pass. Those above run on a long page too. */
export const describeCoreFlows = test => {
  for (const [size, padding] of Object.entries({short: '', long: FILLER})) {
    test.describe(`on a ${size} page`, () => {
      for (const [title, flow] of Object.entries(flows)) {
        test(title, async ({editor}) => {
          editor.padding = padding;
          await flow(editor);
        });
      }
    });
  }
  for (const [title, flow] of Object.entries({
    ...titleFlows,
    ...revisingFlows,
  })) {
    test(title, ({editor}) => flow(editor));
  }
};
