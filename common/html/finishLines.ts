import {runsToHtml} from '../inlineHtml';
import {EMPTY_LINE, normaliseLines} from '../pageLines';
import type {Line} from '../pageLines';
import type {SourceLine} from './LineWriter';
import {readTypedMarker} from './rules/typedMarkers';

const MAX_START = 999_999_999;

const isBlank = ({runs}: SourceLine) => runs.every(run => !run.text.trim());

const trimEnd = ({runs}: SourceLine) => {
  for (let run = runs.pop(); run; run = runs.pop()) {
    const text = run.text.trimEnd();
    if (text) {
      runs.push({...run, text});
      return;
    }
  }
};

// Apps strike a ticked item through; that is the tick's look, not a format.
const dropTickStrike = (source: SourceLine) => {
  if (
    source.item?.kind === 'checked' &&
    source.runs.every(
      run => run.marks.includes('s') || run.isAddress || !run.text.trim(),
    )
  ) {
    for (const run of source.runs) {
      run.marks = run.marks.filter(mark => mark !== 's');
    }
  }
};

const withoutBlankEdges = (sourceLines: SourceLine[]) => {
  const isKept = sourceLines.map(
    source => source.isVerbatim || !isBlank(source),
  );
  return sourceLines.slice(isKept.indexOf(true), isKept.lastIndexOf(true) + 1);
};

/** Gives an item a `start` wherever counting on would not reach its number. */
const toLines = (sourceLines: SourceLine[]): Line[] => {
  const lines: Line[] = [];
  const counts: (number | undefined)[] = [];
  sourceLines.forEach(({kind, runs, isQuoted, item}, index) => {
    const line: Line = {kind, html: runsToHtml(runs)};
    if (isQuoted) {
      line.isQuoted = true;
    }
    if (!item || isQuoted !== sourceLines[index - 1]?.isQuoted) {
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
export const finishLines = (
  sourceLines: SourceLine[],
  hasBlocks: boolean,
): Line[] => {
  for (const source of sourceLines) {
    if (!source.isVerbatim) {
      readTypedMarker(source);
      dropTickStrike(source);
      if (hasBlocks) {
        trimEnd(source);
      }
    }
  }
  return toLines(
    normaliseLines(hasBlocks ? withoutBlankEdges(sourceLines) : sourceLines),
  );
};
