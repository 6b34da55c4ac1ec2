// The entry of the page's second script. It is nearly half as large as the
// editor, so it lies in the page as text until the first paste runs it.
import {readVisibleHtml} from '../../common/html/readHtml';
import type {ReadHtml} from '../../common/html/readHtml';
import {htmlOfPastedMarkdown} from '../../common/markdown/pastedMarkdown';
import {parseInert} from './parseInert';

export const readPastedHtml = (html: string): ReadHtml =>
  readVisibleHtml(parseInert(html));

/** Reads a text as Markdown, if it clearly is. */
const readPastedMarkdown = (text: string): ReadHtml | undefined => {
  const html = htmlOfPastedMarkdown(text);
  const read = html ? readPastedHtml(html) : undefined;
  return read?.lines.length ? read : undefined;
};

const reader = {readPastedHtml, readPastedMarkdown};

declare global {
  interface Window {
    pasteReader?: typeof reader;
  }
}

window.pasteReader = reader;
