// Decides whether pasted text is Markdown. A program or a poem that is
// converted is damaged, while Markdown that is left is only plain, so any doubt
// leaves the text as it is.
import type {Token} from 'markdown-it';
import {isAddress} from '../addresses';
import {runsToHtml} from '../inlineHtml';
import {splitFrontMatter} from './frontMatter';
import {replaceMarkerSpaces} from './markerSpaces';
import {getParser} from './parser';

const ANY_SIGN =
  /^[ >]*(#+ |[-*+] |\d+[.)] |```|~~~)|\*\*|~~|\]\(|-\s*\||^===|^> /m;
const OPENS_A_PROGRAM =
  /^\s*(#!|\[?\s*\{\s*"|\/[/*]|<\?|<(!doctype|html|script|template|svg)\b|"""|'''|diff |--- \S)/i;

// Rows are tried without their code spans and links. These count in an item too.
const SETTINGS_AND_SUMS = [
  /[{}]\s*[,;)]*$|[([]$|^[}\])]/,
  /^(export |set |const |let |var )?[\w.$[\]"'-]+\s*([-+*/:?]?=)(?!=)|^=\s*\d/,
  /^["']?[a-z_][\w.-]*["']?:(\s+\S+)?$|^[a-z]+[_-][\w.-]*:\s|^"[^"]*":/,
  // Stars that multiply, and names such as __init__, would be taken for emphasis.
  /[\w)]\*[\w(]|[\d)]\*\*[\d(]|\b\w\*\*\w\b|__\w+__[(.]|[/*]\*[/.]\w/,
];
// People's lists say "make dinner" and end items with a semicolon, so these do not.
const STATEMENTS = [
  /[\w)\]'"…];$|\$[{(]|&&|=>|^[\w.$]+\(.*\):?$/,
  /^(\/[/*]|\*\/|"{3}|'{3}|@@|\+\+\+|\$ |>>> |--\s|#(include|define|if|pragma)\b|@\w+\()/,
  /^\[[\w. "-]{2,}\]$|^[A-Za-z]+[a-z][A-Z]\w* \S+$|^[*!./~][\w./*-]*\w\/?$/,
  /^(import|from|def|class|if|elif|for|while|return|fn|func|package|use)\b.*[:()"'=]\S*$/,
  /^(fi|done|esac|do|else:?)$/,
  /^(sudo|echo|cd|rm|cp|mv|ls|mkdir|chmod|curl|git|npm|npx|yarn|pip3?|apt(-get)?|brew|docker|make|FROM|RUN|SELECT) /,
];
const PROSE =
  /^\p{Lu}[\p{Ll}']*,? \p{Ll}|^\P{Ll}\S*( \S+){2,}[.!?:]$|^\p{Lo}{2}/mu;
const BOLD_WORDS = /(^|[^\w*])(\*\*|~~)[^\s*~][^*~]*\2(?![\w*])/;
/** No row of code is told by anything past this. */
const ROW_START = 500;

// What each finding adds to the score. Text converts when the score is above 0.
const SURE_SIGN = 4;
const SIGN = 1;
const CODE_ROW = -3;

const isCodeRow = (row: string, isItem = false) => {
  const text = row
    .slice(0, ROW_START)
    .replace(
      /`[^`]*`|!?\[[^\]]*\](\([^)]*\)|\[[^\]]*\])|https?:\S+|&#?\w+;/g,
      '…',
    )
    .trim();
  const matches = (pattern: RegExp) => pattern.test(text);
  return (
    SETTINGS_AND_SUMS.some(matches) || (!isItem && STATEMENTS.some(matches))
  );
};

const isWebLink = (token: Token) =>
  token.type === 'link_open' &&
  token.markup !== 'autolink' &&
  isAddress(String(token.attrGet('href')));

const scoreParagraph = ({children, content}: Token, isItem: boolean) => {
  const isBold =
    children?.some(({tag}) => tag === 'strong' || tag === 's') &&
    /\p{L}/u.test(BOLD_WORDS.exec(content)?.[0] ?? '');
  const codeRows = content.split('\n').filter(row => isCodeRow(row, isItem));
  const hasSign = isBold || children?.some(isWebLink);
  return (hasSign ? 2 * SIGN : 0) + codeRows.length * CODE_ROW;
};

/** `isAlone` is for a first item with nothing above it, which may be a signature. */
const scoreItem = (item: Token, row: string, isAlone: boolean) => {
  if (item.attrGet('data-checked') !== null) {
    return 2 * SURE_SIGN;
  }
  // Sums and diffs start rows with a plus, and block comments with a space and a star.
  if (item.markup === '+' || row.startsWith(' *')) {
    return -SIGN;
  }
  return !isAlone && /\p{L}/u.test(row) ? SIGN : 0;
};

// A comment in a script also starts with #, but has code straight below it.
const isHeading = ({markup, map}: Token, rows: string[]) => {
  const below = rows[map?.[1] ?? 0]?.trim();
  return markup === '#'
    ? !below || PROSE.test(below) || /^([-*>]|\d+\.|##+) /.test(below)
    : markup !== '-';
};

const score = (tokens: Token[], rows: string[]) => {
  let total = 0;
  let headings = 0;
  let subheadings = 0;
  let hasProse = false;
  // Mail has quotes and prose has stars, but two of these together are a sign.
  const hints = new Set<string>();

  tokens.forEach((token, at) => {
    const {type, tag, map, level} = token;
    const [first = 0, end = 0] = map ?? [];
    const before = tokens[at - 1]?.type;
    if (type === 'inline' && before === 'paragraph_open') {
      total += scoreParagraph(token, tokens[at - 2]?.type === 'list_item_open');
      hasProse ||= PROSE.test(token.content);
      token.children
        ?.filter(part => part.type === 'em_open' || part.type === 'code_inline')
        .forEach(part => hints.add(part.type));
    } else if (type === 'heading_open' && isHeading(token, rows)) {
      headings += 1;
      subheadings += Number(tag !== 'h1');
    } else if (type === 'list_item_open') {
      const isAlone = before !== 'list_item_close' && level < 2 && !headings;
      total += scoreItem(token, rows[first], isAlone);
    } else if (type === 'blockquote_open') {
      hints.add(type);
    } else if (
      type === 'table_open' ||
      (type === 'fence' && end - first > 2 && rows[end - 1].includes('```'))
    ) {
      total += SURE_SIGN;
    }
  });
  const headingSigns = hasProse ? headings : subheadings && headings - 1;
  return total + SIGN * (headingSigns + Number(hints.size > 1));
};

/** Dates, places and scores open rows too, and a list would give them other numbers. */
const skipsNumbers = (tokens: Token[]) => {
  const last: number[] = [];
  return tokens.some(({type, info, level}, at) => {
    if (type !== 'list_item_open' || !info) {
      return false;
    }
    const [before, number] = [last[level], Number(info)];
    last[level] = number;
    const isFirst = tokens[at - 1].type !== 'list_item_close';
    return !isFirst && number !== before + 1 && !(number === 1 && before === 1);
  });
};

/** The HTML of a pasted text, if it is clearly Markdown. */
export const htmlOfPastedMarkdown = (pasted: string): string | undefined => {
  const text = replaceMarkerSpaces(pasted.replace(/\r\n?/g, '\n'), ' ');
  if (!ANY_SIGN.test(text) || OPENS_A_PROGRAM.test(text)) {
    return undefined;
  }
  const {fields, body} = splitFrontMatter(text);
  const parser = getParser();
  const env = {isPasted: true};
  const tokens = parser.parse(body, env);
  const opensWithCode =
    tokens[0]?.type === 'paragraph_open' &&
    isCodeRow(tokens[1].content.split('\n', 1)[0]);
  if (
    opensWithCode ||
    skipsNumbers(tokens) ||
    score(tokens, body.split('\n')) <= 0
  ) {
    return undefined;
  }
  const front =
    fields && `<pre>${runsToHtml([{text: fields, marks: []}])}</pre>`;
  return front + parser.renderer.render(tokens, parser.options, env);
};
