import {devices, expect} from '@playwright/test';
import {h1, li, open, p, ul} from '../../editor/__tests__/storedTags';
import {FILLER} from './HostedEditor';
import {test} from './inChromium';
import {NEARLY_FULL} from './titleFlows';

test.use({userAgent: devices['Pixel 7'].userAgent});

/** Selects the characters before the caret, as a keyboard does to replace them. */
const selectBack = (page, length) =>
  page.evaluate(count => {
    for (let step = 0; step < count; step += 1) {
      getSelection().modify('extend', 'backward', 'character');
    }
  }, length);

for (const [size, padding] of Object.entries({short: '', long: FILLER})) {
  test.describe(`on a ${size} page`, () => {
    test.beforeEach(({editor}) => {
      editor.padding = padding;
    });

    test('a half-composed word is reported, and ends up once', async ({
      editor,
      ime,
    }) => {
      await editor.edit();
      await ime.compose('Hel');
      await ime.compose('Hello');
      await editor.expectStored(p('Hello'));
      await ime.commit('Hello ');
      await editor.expectStored(p('Hello '));
    });

    test('composing replaces the selection', async ({editor, ime}) => {
      await editor.edit(p('Buy green tea'), {line: 0, offset: 3});
      await editor.type('{Shift+Home}');
      await ime.compose('A');
      await ime.commit('A');
      await editor.expectStored(p('A green tea'));
    });

    test('composing over several lines joins them', async ({editor, ime}) => {
      await editor.edit(h1('ab') + ul(li('cd'), li('e')), {line: 0, offset: 1});
      await editor.type('{Shift+ArrowRight}'.repeat(3));
      await ime.compose('に');
      await ime.commit('日');
      await editor.expectStored(h1('a日d') + ul(li('e')));
    });

    test('autocorrect keeps bold, and bold stays on', async ({
      editor,
      ime,
      page,
    }) => {
      await editor.edit();
      await editor.command('bold');
      await ime.compose('teh');
      await ime.commit('the');
      await editor.type(' adn');
      await selectBack(page, 3);
      await ime.commit('and');
      await editor.expectStored(p('<strong>the and</strong>'));
      expect((await editor.last('toolbar')).active).toEqual(['bold']);
    });

    test('Enter keeps the last Korean syllable once', async ({editor, ime}) => {
      await editor.edit(ul(open('')));
      for (const stages of ['ㅎ하한', 'ㄱ그글']) {
        for (const stage of stages) {
          await ime.compose(stage);
        }
        await ime.commit(stages[2]);
      }
      await editor.type('{Enter}');
      await ime.commit('👩‍👩‍👧');
      await editor.expectStored(ul(open('한글'), open('👩‍👩‍👧')));
    });

    for (const [name, after] of Object.entries({
      bold: p('Hel<strong>lo</strong>'),
      h1: h1('Hello'),
      checkbox: ul(open('Hello')),
    })) {
      test(`${name} in mid-word neither doubles nor drops it`, async ({
        editor,
        ime,
      }) => {
        await editor.edit();
        await ime.compose('Hel');
        await editor.command(name);
        await ime.compose('lo');
        await ime.commit('lo');
        await editor.expectStored(after);
        expect((await editor.last('focusChanged')).isFocused).toBe(true);
      });
    }

    test('a composed shortcut applies', async ({editor, ime}) => {
      await editor.edit();
      await ime.compose('-');
      await ime.commit('- ');
      await editor.expectStored(ul(li('')));
    });

    test('typed text with line breaks gets its own lines', async ({
      editor,
      ime,
    }) => {
      await editor.edit(ul(li('')));
      await ime.commit('a\r\nb\n');
      await ime.compose('c');
      await ime.commit('c\nd\n\ne');
      await editor.expectStored(
        ul(li('a'), li('b'), li('c'), li('d'), li(''), li('e')),
      );
    });

    test('scrolling away in mid-word leaves it in place', async ({
      editor,
      ime,
    }) => {
      await editor.edit(p('a '));
      await ime.compose('wo');
      await editor.scrollTo(1e7);
      await editor.nextFrame();
      await ime.compose('word');
      await ime.commit('word');
      await editor.expectStored(p('a word'));
    });
  });
}

test("a word composed past the title's limit is saved, and ends up once", async ({
  editor,
  ime,
}) => {
  await editor.editTitle(`${NEARLY_FULL} `, p('old'));
  for (const stage of ['bes', 'besi', 'beside']) {
    await ime.compose(stage);
  }
  await editor.expectStored(p('beside') + p('old'));
  await ime.commit('besides');
  await ime.commit(' that');
  await editor.expectTitle(NEARLY_FULL);
  await editor.expectStored(p('besides that') + p('old'));
});

test('Undo in mid-word takes it out of the title', async ({editor, ime}) => {
  await editor.editTitle('Plan');
  await ime.compose('n');
  await ime.compose('ning');
  await editor.command('undo');
  await ime.commit('s');
  await editor.expectTitle('Plans');
});
