import {MAX_PAGE_LENGTH} from '../../common/pageLines';
import {LINE_ENDING} from '../../common/pageText';

const LEAST_LINE_LENGTH = '<p></p>'.length;
const MOST_LINES = Math.ceil(MAX_PAGE_LENGTH / LEAST_LINE_LENGTH);

/**
 * Adds up the least that a paste would store, without reading it, so that one
 * which no page could hold is refused quickly. `sizeLimit` has the last word.
 */
export const isTooMuch = (text: string, html = ''): boolean => {
  // A rich paste's plain text also holds markers and indents, so only letters count.
  const leastLength = html
    ? text.replace(/\P{L}+/gu, '').length +
      (text.match(/\p{L}.*/gu)?.length ?? 0) * '<br />'.length +
      (html.match(/<li[\s>]/gi)?.length ?? 0) * '<li></li>'.length
    : text.length +
      (text.split(LINE_ENDING, MOST_LINES).length - 1) *
        (LEAST_LINE_LENGTH - '\r\n'.length);
  return leastLength > MAX_PAGE_LENGTH;
};

/** The readers of HTML and Markdown. The first call runs `readerScript.ts`. */
export const loadReader = () => {
  if (!window.pasteReader) {
    const script = document.createElement('script');
    script.text = document.getElementById('paste-reader')?.textContent ?? '';
    document.head.append(script);
  }
  if (!window.pasteReader) {
    throw new Error('The paste reader did not start.');
  }
  return window.pasteReader;
};
