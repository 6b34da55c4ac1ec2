// Decides whether pasted text is Markdown. A program or a poem that is
// converted is damaged, while Markdown that is left is only plain, so any doubt
// leaves the text as it is.
import type {Token} from 'markdown-it';
import {isAddress} from '../addresses';
import {runsToHtml} from '../inlineHtml';
import {splitFrontMatter} from './frontMatter';
import {getParser} from './parser';

const ANY_SIGN =
  /^[ >]*(#+ |[-*+] |\d+[.)] |```|~~~)|\*\*|~~|\]\(|-\s*\||^===/m;
const OPENS_A_PROGRAM =
  /^\s*(#!|\/[/*]|<\?|<(!doctype|html|script|template|svg)\b|"""|'''|diff |--- \S)/i;

// Each is tried on a row of ordinary text, without its code spans and links.
const CODE_ROWS = [
  /[{}]\s*[,;)]*$|[([]$|^[}\])]/,
  /[\w)\]'"];$/,
  /^(\/[/*]|\*\/|"""|'''|@@|\+\+\+|\$ |>>> |--\s|#(include|define|if|pragma)\b|@\w+\()/,
  /^(export |set |const |let |var )?[\w.$[\]"'-]+\s*([-+*/:?]?=)(?!=)|^=\s*\d/,
  /^["']?[a-z_][\w.-]*["']?:(\s+\S+)?$|^[a-z]+[_-][\w.-]*:\s|^"[^"]*":/,
  /^\[[\w. "-]{2,}\]$/,
  /^[\w.$]+\(.*\):?$/,
  /^(import|from|def|class|if|elif|for|while|return|fn|func|package|use)\b.*[:()"'=.]\S*$/,
  /^(fi|done|esac|then|do|end|else:?)$/,
  /^(sudo|echo|cd|rm|cp|mv|ls|mkdir|chmod|curl|git|npm|npx|yarn|pip3?|apt(-get)?|brew|docker|make|FROM|RUN|SELECT) /,
  /\$[{(]|&&|=>|^[*!./~][\w./*-]*\w\/?$/,
  // Stars that multiply and names such as __init__ would be taken for emphasis.
  /[\w)]\*[\w(]|[\d)]\*\*[\d(]|\b\w\*\*\w\b|__\w+__[(.]|[/*]\*[/.]\w/,
];
const SENTENCE = /^\P{Ll}\S*( \S+){2,}[.!?:]$|[。！？]$/mu;
const BOLD_WORDS = /(^|[^\w*])(\*\*|~~)[^\s*~][^*~]*\2(?![\w*])/;
/** Where some rows look like code, this many signs must stand against each. */
const SIGNS_AGAINST_A_CODE_ROW = 3;

const isCodeRow = (row: string) => {
  const text = row
    .slice(0, 500)
    .replace(
      /`[^`]*`|!?\[[^\]]*\](\([^)]*\)|\[[^\]]*\])|https?:\S+|&#?\w+;/g,
      '…',
    )
    .trim();
  return CODE_ROWS.some(pattern => pattern.test(text));
};

const isWebLink = (token: Token) =>
  token.type === 'link_open' &&
  token.markup !== 'autolink' &&
  isAddress(String(token.attrGet('href')));

const countInlineSigns = ({children, content}: Token) =>
  Number(!!children?.some(isWebLink)) +
  Number(
    !!children?.some(({tag}) => tag === 'strong' || tag === 's') &&
      /\p{L}/u.test(BOLD_WORDS.exec(content)?.[0] ?? ''),
  );

/** Counts what only Markdown would hold, and the rows that look like code. */
const weigh = (tokens: Token[], rows: string[]) => {
  let signs = 0;
  let headings = 0;
  let hasSentence = false;
  let codeRows = 0;
  // How many items with words each open list has had.
  const lists: number[] = [];

  tokens.forEach((token, at) => {
    const {type, tag, map} = token;
    const [first = 0, end = 0] = map ?? [];
    if (type === 'inline' && tokens[at - 1].type === 'paragraph_open') {
      signs += countInlineSigns(token);
      hasSentence ||= SENTENCE.test(token.content);
      // A list's own words are notes, however terse, unless they are settings or sums.
      const isItem = tokens[at - 2]?.type === 'list_item_open';
      codeRows += token.content
        .split('\n')
        .filter(
          row =>
            isCodeRow(row) && !(isItem && /^\p{Ll}+ [^=(){}$*]*$/u.test(row)),
        ).length;
    } else if (type === 'heading_open') {
      // A comment in a script starts with one # and has its code straight below.
      const standsApart = token.markup === '#' ? !rows[end]?.trim() : true;
      headings += Number(standsApart && token.markup !== '-');
      signs += Number(tag !== 'h1' && token.markup !== '-' && headings > 1);
    } else if (type.endsWith('_list_open')) {
      lists.push(0);
    } else if (type.endsWith('_list_close')) {
      lists.pop();
    } else if (type === 'list_item_open') {
      // The rows of a block comment start with a space and a star.
      const isWorded = /\p{L}/u.test(rows[first]) && !/^ \*/.test(rows[first]);
      lists[lists.length - 1] += Number(isWorded);
      signs += Number(
        token.attrGet('data-checked') !== null ||
          (isWorded &&
            (lists[lists.length - 1] > 1 || lists.length > 1 || headings > 0)),
      );
    } else if (type === 'fence') {
      signs += Number(end - first > 2 && rows[end - 1].includes('```'));
    } else {
      signs += Number(type === 'table_open');
    }
  });
  return {signs: signs + (hasSentence ? headings : 0), codeRows};
};

/** The HTML of a pasted text, if it is clearly Markdown. */
export const htmlOfPastedMarkdown = (text: string): string | undefined => {
  if (!ANY_SIGN.test(text) || OPENS_A_PROGRAM.test(text)) {
    return undefined;
  }
  const {fields, body} = splitFrontMatter(text.replace(/\r\n?/g, '\n'));
  const parser = getParser();
  const env = {isPasted: true};
  const tokens = parser.parse(body, env);
  const rows = body.split('\n');
  const {signs, codeRows} = weigh(tokens, rows);
  const opensWithCode =
    tokens[0]?.type === 'paragraph_open' &&
    isCodeRow(tokens[1].content.split('\n', 1)[0]);
  if (opensWithCode || signs <= codeRows * SIGNS_AGAINST_A_CODE_ROW) {
    return undefined;
  }
  const front =
    fields && `<pre>${runsToHtml([{text: fields, marks: []}])}</pre>`;
  return front + parser.renderer.render(tokens, parser.options, env);
};
