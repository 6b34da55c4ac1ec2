import fc from 'fast-check';
import {undo, undoDepth} from 'prosemirror-history';
import sanitizeHtml from 'sanitize-html';
import {COMMAND_NAMES} from '../../common/controlMessages';
import {MARK_TAGS} from '../../common/inlineHtml';
import {htmlToLines, linesToHtml} from '../../common/pageHtml';
import {applySplice, LINE_KINDS} from '../../common/pageLines';
import {run, storedHtml} from '../__tests__/markedPage';
import {lines, perform, place, step, steps} from '../__tests__/randomEdits';
import {copiedLines} from '../commands/copy';
import {moveDown, moveUp} from '../commands/moveLines';
import {cutClip, pasteClip, selectedClip} from '../commands/wholeLines';
import {continuedLists} from './continuedLists';
import {docToLines, spliceBetween} from './docLines';
import {createPageState} from './pageState';
import {placeAt} from './places';

const SEED = 20270106;
const STORED_TAGS = {
  allowedTags: [
    ...LINE_KINDS,
    ...MARK_TAGS,
    'br',
    'blockquote',
    'ul',
    'ol',
    'li',
  ],
  allowedAttributes: {ol: ['start'], li: ['data-checked']},
  parseStyleAttributes: false,
};
const FORMATS = COMMAND_NAMES.filter(
  name => !['undo', 'redo', 'lineBreak', 'moveUp', 'moveDown'].includes(name),
);

const blocksOf = ({doc}) =>
  doc.children
    .flatMap(section => section.children)
    .map(String)
    .join();
const textOf = ({doc}) => doc.textBetween(0, doc.content.size, '¶');

test('any run of edits keeps the page valid, saveable and undoable', () => {
  const anyStep = fc.oneof(
    {weight: 12, arbitrary: step},
    fc.constant({isBrowserDelete: true}),
  );
  fc.assert(
    fc.property(lines(8), steps(anyStep), (start, actions) => {
      let state = createPageState(start);
      const startHtml = storedHtml(state);
      let patched = htmlToLines(startHtml);

      for (const action of actions) {
        const before = state;
        state = perform(before, action);
        state.doc.check();
        const splice = spliceBetween(before.doc, state.doc);
        patched = splice ? applySplice(patched, splice) : patched;
        if (FORMATS.includes(action.command)) {
          expect(textOf(state)).toBe(textOf(before));
        }
      }

      const html = linesToHtml(patched);
      expect(html).toBe(storedHtml(state));
      expect(sanitizeHtml(html, STORED_TAGS)).toBe(html);
      const reopened = createPageState(htmlToLines(html));
      expect(blocksOf(reopened)).toBe(blocksOf(state));
      expect(docToLines(reopened.doc)).toEqual(docToLines(state.doc));

      while (undoDepth(state) > 0) {
        state = run(state, undo);
      }
      expect(storedHtml(state)).toBe(startHtml);
    }),
    {seed: SEED, numRuns: 3000},
  );
});

/** The number that a browser would draw for each numbered item. */
const numbersOnScreen = ({doc}) => {
  const continued = continuedLists(doc);
  const numbers = [];
  doc.descendants((node, position, parent, index) => {
    if (parent.type.name === 'numberList') {
      const list = doc.resolve(position).before();
      const {start} = continued.find(({from}) => from === list) ?? parent.attrs;
      numbers.push(start + index);
    }
  });
  return numbers;
};

test('sections never change what an edit stores, numbers or copies', () => {
  const outcomeOf = state => [
    storedHtml(state),
    placeAt(state.doc, state.selection.head),
    numbersOnScreen(state),
    copiedLines(state),
  ];
  fc.assert(
    fc.property(lines(10), steps(step), (start, actions) => {
      let flat = createPageState(start);
      let cut = createPageState(
        start.map(each => ({...each, opensSection: true})),
      );
      expect(cut.doc.childCount).toBe(
        start.filter(({item}) => !item || item.depth === 1).length,
      );
      // Typing is grouped for undo by its timing, which the two can't share.
      for (const action of actions.filter(
        ({command}) => !/^(un|re)do$/.test(command),
      )) {
        flat = perform(flat, action);
        cut = perform(cut, action);
        expect(outcomeOf(cut)).toEqual(outcomeOf(flat));
      }
    }),
    {seed: SEED, numRuns: 1000},
  );
});

/** Two numbered lists that touch are stored only where the count jumps. */
const JUMP = '</ol><ol';

const pagesInSequence = lines(10).filter(
  page => !linesToHtml(page).includes(JUMP),
);
const selections = fc.record({anchor: place, head: place});
const holds = (...property) =>
  fc.assert(fc.property(...property), {seed: SEED, numRuns: 500});

test('a move never changes the set of lines or their formats', () => {
  const linesOf = ({doc}) =>
    docToLines(doc)
      .map(({kind, html, isQuoted, item}) =>
        JSON.stringify([kind, html, isQuoted, item?.kind, item?.depth]),
      )
      .sort();
  const moves = steps(fc.constantFrom(moveUp, moveDown));
  holds(lines(10), selections, moves, (page, selection, commands) => {
    const start = perform(createPageState(page), selection);
    expect(linesOf(commands.reduce(run, start))).toEqual(linesOf(start));
  });
});

/** Whether the first line after `index` that is not under it is of its kind, in its list or at its rank. */
const hasSiblingBelow = (page, index) => {
  const {kind, isQuoted, item} = page[index];
  const rest = page.slice(index + 1);
  if (kind !== 'p' && !isQuoted) {
    const next = rest.find(
      line => line.kind !== 'p' && line.kind <= kind && !line.isQuoted,
    );
    return next?.kind === kind;
  }
  const next = rest.find(line => (line.item?.depth ?? 1) <= (item?.depth ?? 1));
  return (
    next?.kind === kind &&
    next.isQuoted === isQuoted &&
    next.item?.depth === item?.depth &&
    (next.item?.kind === 'number') === (item?.kind === 'number')
  );
};

test('moving a line past a sibling and back is the identity', () => {
  holds(pagesInSequence, fc.nat(), (page, pick) => {
    const movable = [...page.keys()].filter(at => hasSiblingBelow(page, at));
    fc.pre(movable.length > 0);
    const caret = {line: movable[pick % movable.length], offset: 1};
    const start = perform(createPageState(page), {caret});
    const moved = run(start, moveDown);
    expect(placeAt(moved.doc, moved.selection.head).line).toBeGreaterThan(
      caret.line,
    );
    const back = run(moved, moveUp);
    expect(storedHtml(back)).toBe(storedHtml(start));
    expect(back.selection.head).toBe(start.selection.head);
  });
});

const selectWholeLines = (page, from, to, offset) =>
  perform(createPageState(page), {
    anchor: {line: Math.min(from, to) % page.length, offset: 0},
    head: {line: Math.max(from, to), offset},
  });
const wholeLines = [fc.nat(8), fc.nat(9), fc.constantFrom(0, Infinity)];

test('cutting whole lines and pasting them in the same place is the identity', () => {
  holds(lines(10), ...wholeLines, (page, ...range) => {
    const start = selectWholeLines(page, ...range);
    const clip = selectedClip(start);
    fc.pre(clip.areWhole);
    const back = run(run(start, cutClip), pasteClip(clip));
    expect(storedHtml(back)).toBe(storedHtml(start));
  });
});

test('whole lines with text keep their formats when pasted back on a reopened page', () => {
  // Sub-items, empty lines and numbers depend on what the cut left around them.
  const flatPages = lines(10).map(page =>
    page.map(({html, item, ...line}) => ({
      ...line,
      html: `a${html}`,
      item: item && {kind: item.kind.replace('number', 'bullet'), depth: 1},
    })),
  );
  holds(flatPages, ...wholeLines, (page, ...range) => {
    const start = selectWholeLines(page, ...range);
    const clip = selectedClip(start);
    fc.pre(clip.areWhole);
    const {doc, selection} = run(start, cutClip);
    const reopened = perform(createPageState(docToLines(doc)), {
      caret: placeAt(doc, selection.head),
    });
    expect(storedHtml(run(reopened, pasteClip(clip)))).toBe(storedHtml(start));
  });
});

test("no command or paste leaves a list's count out of sequence", () => {
  holds(pagesInSequence, steps(step), (page, actions) => {
    let state = createPageState(page);
    for (const action of actions) {
      state = perform(state, action);
      expect(storedHtml(state)).not.toContain(JUMP);
    }
  });
});
