// Writes one line's text as Markdown that reads back exactly. It uses the signs
// that a person would, and HTML only for what those signs can't say: underline,
// a format that starts or ends with a space, and an empty row.
import {htmlToRuns} from '../inlineHtml';
import type {MarkTag, Run} from '../inlineHtml';
import {replaceMarkerSpaces} from './markerSpaces';
import {getParser} from './parser';

const SIGNS: Partial<Record<MarkTag, string>> = {
  strong: '**',
  em: '*',
  s: '~~',
};
/** Outermost first, for formats that cover the same text. */
const NESTING: readonly MarkTag[] = ['u', 's', 'em', 'strong'];

// A sign is escaped only where it could mean something, so "2 * 3", "snake_case",
// "[1]", "R&D" and "a < b" stay as they are.
const MEANINGFUL =
  /`|\\(?![\p{L}\p{N}])|(?<!\S )\*|\*(?! \S)|(?<![\p{L}\p{N}])_|_(?![\p{L}\p{N}])|\](?=[(:])|&(?=#?\w+;)|<(?=[A-Za-z/!?])/gu;
const BLOCK_START =
  /^(?=#{1,6}(\s|$)|>|[-+](\s|$)|=+\s*$|[|:][ \t|:]*-[\s|:-]*$|-[\s|:-]*$)|^\d{1,9}(?=[.)](\s|$))/;
const OWN_TAG = /<\/?(strong|em|u|s)>/g;

const escapeRuns = (runs: Run[]): Run[] => {
  const whole = runs.map(run => run.text).join('');
  const couldStrike =
    /~[^]*~/.test(whole) || runs.some(run => run.marks.includes('s'));
  const couldBeMail = whole.includes('@');
  return runs.map(({text, marks}) => {
    let escaped = text.replace(MEANINGFUL, '\\$&');
    escaped = couldStrike ? escaped.replace(/~/g, '\\~') : escaped;
    escaped = couldBeMail
      ? escaped.replace(/<(?![\sA-Za-z/!?])/g, '\\<')
      : escaped;
    return {text: escaped, marks};
  });
};

/** Wraps the runs in their formats, with the one that lasts longest outermost. */
const withFormats = (runs: Run[], usesSigns: boolean, open: MarkTag[] = []) => {
  let written = '';
  for (let at = 0; at < runs.length;) {
    const endOf = (mark: MarkTag) => {
      let end = at;
      while (runs[end]?.marks.includes(mark)) {
        end += 1;
      }
      return end;
    };
    const [mark] = NESTING.filter(
      each => runs[at].marks.includes(each) && !open.includes(each),
    ).sort((a, b) => endOf(b) - endOf(a));
    if (mark) {
      const span = runs.slice(at, endOf(mark));
      const inner = withFormats(span, usesSigns, [...open, mark]);
      const sign = usesSigns && inner === inner.trim() && SIGNS[mark];
      written += sign ? sign + inner + sign : `<${mark}>${inner}</${mark}>`;
      at += span.length;
    } else {
      written += runs[at++].text;
    }
  }
  return written;
};

const toEntities = (spaces: string) =>
  spaces.replace(/[^]/g, space => `&#${space.charCodeAt(0)};`);

const protectRow = (row: string) =>
  replaceMarkerSpaces(row, '&nbsp;')
    .replace(/^[ \t]|[ \t]$/g, toEntities)
    .replace(BLOCK_START, '$&\\');

/** Two spaces end a row, except where Markdown has no way to: there `<br>` does. */
const withBreaks = (text: string, isHeading: boolean) => {
  const rows = text.split('\n');
  const hasText = rows.map(row => !!row.replace(OWN_TAG, ''));
  const written = rows.map((row, at) => {
    const isPlain = !isHeading && hasText[at] && hasText[at - 1];
    return (at === 0 ? '' : isPlain ? '  \n' : '<br>') + protectRow(row);
  });
  // HTML draws no row after a last break, so an empty one takes a second.
  const isLastEmpty = rows.length > 1 && !hasText[rows.length - 1];
  return written.join('') + (isLastEmpty ? '<br>' : '');
};

/** A line's inline HTML as Markdown, in which `\n` starts a further row. */
export const inlineToMarkdown = (html: string, isHeading: boolean): string => {
  const runs = escapeRuns(htmlToRuns(html));
  const [withSigns, withTags] = [true, false].map(usesSigns =>
    withBreaks(withFormats(runs, usesSigns), isHeading),
  );
  // Whether a sign takes effect depends on what touches it, so the parser is asked.
  const parser = getParser();
  return withSigns === withTags ||
    parser.renderInline(withSigns) === parser.renderInline(withTags)
    ? withSigns
    : withTags;
};
