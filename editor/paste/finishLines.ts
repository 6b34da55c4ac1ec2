import {runsToHtml} from '../../common/inlineHtml';
import {EMPTY_LINE, normaliseLines} from '../../common/pageLines';
import type {Line} from '../../common/pageLines';
import type {Draft} from './LineWriter';
import {readTypedMarker} from './rules/typedMarkers';

const MAX_START = 999_999_999;

const isBlank = ({runs}: Draft) => runs.every(run => !run.text.trim());

const trimEnd = ({runs}: Draft) => {
  for (let run = runs.pop(); run; run = runs.pop()) {
    const text = run.text.trimEnd();
    if (text) {
      runs.push({...run, text});
      return;
    }
  }
};

// Apps strike a ticked item through; that is the tick's look, not a format.
const dropTickStrike = (draft: Draft) => {
  if (
    draft.item?.kind === 'checked' &&
    draft.runs.every(run => run.marks.includes('s') || !run.text.trim())
  ) {
    for (const run of draft.runs) {
      run.marks = run.marks.filter(mark => mark !== 's');
    }
  }
};

const withoutBlankEdges = (drafts: Draft[]) => {
  const isKept = drafts.map(draft => draft.isVerbatim || !isBlank(draft));
  return drafts.slice(isKept.indexOf(true), isKept.lastIndexOf(true) + 1);
};

/** Gives an item a `start` wherever counting on would not reach its number. */
const toLines = (drafts: Draft[]): Line[] => {
  const lines: Line[] = [];
  const counts: (number | undefined)[] = [];
  drafts.forEach(({kind, runs, isQuoted, item}, index) => {
    const line: Line = {kind, html: runsToHtml(runs)};
    if (isQuoted) {
      line.isQuoted = true;
    }
    if (!item || isQuoted !== drafts[index - 1]?.isQuoted) {
      counts.length = 0;
    }
    if (item) {
      const {depth, number = 1, isListStart} = item;
      const before = counts[depth];
      line.item = {kind: item.kind, depth};
      counts.length = depth;
      if (item.kind === 'number') {
        counts[depth] = number;
        if (number !== 1 && (isListStart || number - 1 !== before)) {
          line.item.start = Math.min(number, MAX_START);
        } else if (number === 1 && depth === 1 && before && before > 1) {
          // Two lists that touch would count on as one.
          lines.push({...EMPTY_LINE, ...(isQuoted && {isQuoted})});
        }
      }
    }
    lines.push(line);
  });
  return lines;
};

/** Storable lines. A fragment without blocks keeps the spaces at its edges. */
export const finishLines = (drafts: Draft[], hasBlocks: boolean): Line[] => {
  for (const draft of drafts) {
    if (!draft.isVerbatim) {
      readTypedMarker(draft);
      dropTickStrike(draft);
      if (hasBlocks) {
        trimEnd(draft);
      }
    }
  }
  return toLines(
    normaliseLines(hasBlocks ? withoutBlankEdges(drafts) : drafts),
  );
};
