import {parseHtml} from '../../../common/html/parseHtml';
import {readVisibleHtml} from '../../../common/html/readHtml';
import {htmlToText} from '../../../common/inlineHtml';
import {splitFrontMatter} from '../../../common/markdown/frontMatter';
import {replaceMarkerSpaces} from '../../../common/markdown/markerSpaces';
import {getParser} from '../../../common/markdown/parser';
import {EMPTY_LINE} from '../../../common/pageLines';
import type {Line} from '../../../common/pageLines';
import {plainLines} from '../../../common/pageText';
import {pageTitleSchema} from '../../types/notebooks';

export interface Note {
  title: string;
  lines: Line[];
  hadPictures: boolean;
}

// Bear names a note by the folder around its text, and Notion adds an id.
const NOT_THE_NAME = /\.textbundle\/text\.\w+$|( [\da-f]{32})?\.\w+$/i;

const nameOf = (path: string) =>
  path
    .replace(NOT_THE_NAME, '')
    .replace(/^[^]*\//, '')
    .normalize('NFC');

/** The text as a page's title, unless it is too long for one. */
const asTitle = (text: string) => pageTitleSchema.safeParse(text).data;

/** A title that is too long goes into the text, whole, as a heading. */
const titled = (title: string, lines: Line[]) => {
  const fitting = asTitle(title);
  if (fitting === undefined) {
    const [{html}] = plainLines(title.replace(/\s+/g, ' '));
    return {title: '', lines: [{kind: 'h1', html} as const, ...lines]};
  }
  return {title: fitting, lines: lines.length > 0 ? lines : [EMPTY_LINE]};
};

const leadingHeading = ([first]: Line[]) =>
  first?.kind === 'h1' && !first.isQuoted
    ? asTitle(htmlToText(first.html)) || undefined
    : undefined;

const readMarkdown = (name: string, text: string): Note => {
  const {title, otherFields, body} = splitFrontMatter(text);
  const {lines, simplified} = readVisibleHtml(
    parseHtml(getParser().render(replaceMarkerSpaces(body, ' '))),
  );
  const heading = leadingHeading(lines);
  const isHeadingTheTitle = !!heading && (title ?? heading) === heading;
  // Tags and dates are the writer's words too, but would crowd the page's start.
  const allLines = lines
    .slice(isHeadingTheTitle ? 1 : 0)
    .concat(otherFields ? plainLines(otherFields) : []);
  return {
    ...titled(title ?? heading ?? name, allLines),
    hadPictures: simplified.includes('images'),
  };
};

const withoutBlankEnd = (text: string) => {
  const end = text.indexOf('\n', text.trimEnd().length);
  return end < 0 ? text : text.slice(0, end);
};

/** The page that a Markdown or text file becomes. A text file is taken as typed. */
export const readNote = (path: string, fileText: string): Note => {
  const text = fileText.replace(/\r\n?/g, '\n');
  return /\.txt$/i.test(path)
    ? {
        ...titled(nameOf(path), plainLines(withoutBlankEnd(text))),
        hadPictures: false,
      }
    : readMarkdown(nameOf(path), text);
};
