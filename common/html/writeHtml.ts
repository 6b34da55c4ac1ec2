// A page's lines as HTML for other apps, which know nothing of our style sheet.
import {htmlToText, runsToHtml} from '../inlineHtml';
import {linesToHtml} from '../pageHtml';
import {normaliseLines} from '../pageLines';
import type {ItemKind, Line} from '../pageLines';

const BOXES: Partial<Record<ItemKind, string>> = {
  unchecked: '<span data-box>☐ </span>',
  checked: '<span data-box>☑ </span>',
};
const WHOLE_LINES = 'data-whole-lines';

const WEB_PAGE_STYLE = `
:root { color-scheme: light dark; }
body { max-width: 42em; margin: 2em auto; padding: 0 1em; font: 1.0625rem/1.55 system-ui, sans-serif; }
h1, h2, h3, p { white-space: pre-wrap; overflow-wrap: anywhere; unicode-bidi: plaintext; }
h1, h2, h3 { line-height: 1.25; }
header h1 { font-size: 2em; }
h1 { font-size: 1.5em; }
h2 { font-size: 1.25em; }
h3 { font-size: 1.1em; }
li p { margin: 0.2em 0; }
[data-box] { display: inline-block; width: 1.3em; margin-inline-start: -1.3em; }
blockquote { margin-inline: 0; padding-inline-start: 1em; border-inline-start: 3px solid #8888; }
`;

const withVisibleParts = (line: Line): Line => {
  const box = (line.item && BOXES[line.item.kind]) ?? '';
  // HTML draws no empty block, and no line after a block's last break.
  const filler = /^$|\n$/.test(htmlToText(line.html)) ? '<br />' : '';
  return {...line, html: box + line.html + filler};
};

const toVisibleHtml = (lines: readonly Line[]) =>
  linesToHtml(normaliseLines(lines).map(withVisibleParts)).replace(
    /<li data-checked/g,
    '<li style="list-style-type: none" data-checked',
  );

/** Lines as HTML that other apps show in full, and that a paste reads back exactly. */
export const linesToClipboardHtml = (
  lines: readonly Line[],
  areWhole = false,
): string =>
  `<div style="white-space: pre-wrap"${areWhole ? ` ${WHOLE_LINES}` : ''}>${toVisibleHtml(lines)}</div>`;

/** Whether a clipboard holds our own copy of whole lines. */
export const holdsWholeLines = (html: string): boolean =>
  new RegExp(`<div [^<>]*${WHOLE_LINES}`).test(html);

/** One HTML file that needs and loads nothing else. */
export const writeWebPage = (title: string, lines: readonly Line[]): string => {
  const heading = runsToHtml([{text: title, marks: []}]);
  return [
    '<!doctype html>',
    '<html>',
    '<head>',
    '<meta charset="utf-8">',
    '<meta name="viewport" content="width=device-width, initial-scale=1">',
    `<title>${heading || 'Untitled'}</title>`,
    `<style>${WEB_PAGE_STYLE}</style>`,
    '</head>',
    '<body>',
    ...(heading ? [`<header><h1>${heading}</h1></header>`] : []),
    `<main>${toVisibleHtml(lines)}</main>`,
    '</body>',
    '</html>',
    '',
  ].join('\n');
};
