// markdown-it, set up so that its HTML suits the paste rules and no word is
// lost on the way. That HTML is only ever read as data, never shown.
import markdownIt from 'markdown-it';
import type {
  MarkdownIt,
  RendererRule,
  StateBlock,
  StateCore,
  StateInline,
  Token,
} from 'markdown-it';
import {FROM_MARKDOWN, namesIn} from '../html/scope';
import {keepLiteralSigns} from './literalSigns';

const MAX_NESTING = 100;
const TASK_BOX = /^\[([ xX])\]([ \t]+|$)/;
const BREAK_TAG = /^<br\s*\/?>\s*$/i;
const EMPTY_PARAGRAPH = `<p ${FROM_MARKDOWN}><br></p>`;
const NEEDS_NO_END = namesIn('br dd dt hr li p td th tr wbr');
const SWALLOWS_TEXT = namesIn('iframe script style template textarea title');
/** A row at least this long may have been wrapped by its writer. */
const WRAPPED_ROW_LENGTH = 60;

const rowAt = ({src, bMarks, tShift, eMarks}: StateBlock, row: number) =>
  src.slice(bMarks[row] + tShift[row], eMarks[row]);

/**
 * In pasted text, as in a page copied as text, a row at the margin ends the list
 * or quote above it, and a list may resume at any number. CommonMark would join
 * both to the text above, as it takes them for wrapped rows.
 */
const endAtMargin = (
  state: StateBlock,
  row: number,
  _: number,
  isAsked: boolean,
) => {
  if (!isAsked || state.env.isPasted !== true) {
    return false;
  }
  const text = rowAt(state, row);
  const isAtMargin =
    state.parentType === 'blockquote' || state.sCount[row] < state.blkIndent;
  const mayBeWrapped =
    rowAt(state, row - 1).length >= WRAPPED_ROW_LENGTH && /^\p{Ll}/u.test(text);
  return isAtMargin ? !mayBeWrapped : /^\d{1,2}\. /.test(text);
};

// Up to the next sign that any inline rule starts at or looks for.
const PLAIN_TEXT = /[^\n!&*<[\\\]_`~]+/y;

/** Does what markdown-it's own rule does, several times faster without a JIT. */
const readPlainText = (state: StateInline, isSkipping: boolean) => {
  const {src, pos, posMax} = state;
  PLAIN_TEXT.lastIndex = pos;
  if (!PLAIN_TEXT.test(src)) {
    return false;
  }
  state.pos = Math.min(PLAIN_TEXT.lastIndex, posMax);
  state.pending += isSkipping ? '' : src.slice(pos, state.pos);
  return true;
};

/** A pasted row such as "[Ann]: hello" defines a link only if some text uses its label. */
const isUnusedLabel = (state: StateBlock, row: number) => {
  const label =
    state.env.isPasted === true && /^(\[[^\]]+\]):/.exec(rowAt(state, row));
  if (!label) {
    return false;
  }
  const used = (state.env.usedLabels ??= new Set(
    state.src.toLowerCase().match(/\[[^[\]]+\](?!:)/g),
  )) as Set<string>;
  return !used.has(label[1].toLowerCase());
};

const readTaskBoxes = ({tokens}: StateCore) =>
  tokens.forEach((token, at) => {
    const text = tokens[at + 2];
    const box =
      token.type === 'list_item_open' &&
      tokens[at + 1].type === 'paragraph_open' &&
      TASK_BOX.exec(text.content);
    if (box) {
      token.attrSet('data-checked', String(box[1] !== ' '));
      text.content = text.content.slice(box[0].length);
    }
  });

/** A row with more cells than its table's heading keeps them in its last one. */
const keepExtraCells = ({tokens, src}: StateCore) => {
  let rows: string[] | undefined;
  let rowStart = 0;
  tokens.forEach(({type}, at) => {
    rowStart = type === 'tr_open' ? at : rowStart;
    const [row] = (type === 'tr_close' && tokens[rowStart].map) || [];
    if (row !== undefined) {
      rows ??= src.split('\n');
      const cells = rows[row]
        .replace(/^[\s>]*\|?/, '')
        .match(/(\\\||[^|])*\|?/g);
      // A cell is three tokens: its start, its text and its end.
      const extra = cells?.slice((at - rowStart - 1) / 3).join('') ?? '';
      if (/[^\s|]/.test(extra) && tokens[at - 1].type === 'td_close') {
        tokens[at - 2].content += ` | ${extra.replace(/\|\s*$/, '').trim()}`;
      }
    }
  });
};

const endTagsIn = (html: string) =>
  (html.toLowerCase().match(/<\/[\w-]+/g) ?? []).map(end =>
    end.slice('</'.length),
  );

/** Among text, a tag is a word if it never ends, as in "List<String>", or would hide words. */
const keepLoneTags = (tokens: Token[]) => {
  let ended: Set<string> | undefined;
  const findEnded = () =>
    new Set(
      tokens
        .flatMap(token => token.children ?? token)
        .filter(({type}) => type.startsWith('html_'))
        .flatMap(({content}) => endTagsIn(content)),
    );
  for (const {children} of tokens) {
    const isAmongText = children?.some(({type}) => type === 'text');
    for (const token of (isAmongText && children) || []) {
      const tag =
        token.type === 'html_inline' &&
        /^<(\/?)([\w-]+)([^]*)>$/.exec(token.content);
      if (!tag) {
        continue;
      }
      const [, slash, spelled, rest] = tag;
      const name = spelled.toLowerCase();
      if (
        SWALLOWS_TEXT.has(name) ||
        (!slash &&
          !/[=/\n]/.test(rest) &&
          (!NEEDS_NO_END.has(name) || /\w/.test(rest)) &&
          !(ended ??= findEnded()).has(name))
      ) {
        token.type = 'text';
      }
    }
  }
};

const endTagsOf = new WeakMap<StateBlock, Set<string>>();

/** CommonMark takes "<script> tags are risky" for HTML, and all that follows it too. */
const opensWithLoneTag = (state: StateBlock, row: number) => {
  const isTag = state.src[state.bMarks[row] + state.tShift[row]] === '<';
  const name =
    isTag &&
    /^<([\w-]+)>[ ,.:]+\p{L}/u.exec(rowAt(state, row))?.[1].toLowerCase();
  if (!name || NEEDS_NO_END.has(name)) {
    return false;
  }
  const ended = endTagsOf.get(state) ?? new Set(endTagsIn(state.src));
  endTagsOf.set(state, ended);
  return !ended.has(name);
};

const isPicture = ({type, content}: Token) =>
  type === 'image' || (type === 'html_inline' && /^<img/i.test(content));

/** Takes out the spaces and line ends that only stood between pictures. */
const closeUpPictures = (parts: Token[]) => {
  let isRowEmpty = true;
  for (const part of parts) {
    if (part.type.endsWith('break')) {
      part.hidden = isRowEmpty;
      isRowEmpty = true;
    } else if (part.type === 'text' || part.type === 'code_inline') {
      part.content = isRowEmpty ? part.content.trimStart() : part.content;
      isRowEmpty &&= !part.content;
    }
  }
};

const tidyInlines = ({tokens}: StateCore) => {
  keepLoneTags(tokens);
  for (const {children} of tokens) {
    if (children?.some(isPicture)) {
      closeUpPictures(children);
    }
  }
};

const openLine: RendererRule = (tokens, at) =>
  `<${tokens[at].tag} ${FROM_MARKDOWN}>${tokens[at + 1].content ? '' : '<br>'}`;

const lineBreak: RendererRule = (tokens, at) => {
  const before = tokens[at - 1];
  const isSaidTwice =
    before?.type === 'html_inline' && BREAK_TAG.test(before.content);
  return tokens[at].hidden || isSaidTwice ? '' : '<br>';
};

const RENDERING: Record<string, RendererRule> = {
  paragraph_open: openLine,
  paragraph_close: () => '</p>',
  heading_open: openLine,
  softbreak: lineBreak,
  hardbreak: lineBreak,
  list_item_open: (tokens, at, _options, _env, renderer) => {
    const isEmpty = /^list_item_close$|_list_open$/.test(tokens[at + 1].type);
    const start = `<li ${FROM_MARKDOWN}${renderer.renderAttrs(tokens[at])}>`;
    return isEmpty ? start + EMPTY_PARAGRAPH : start;
  },
  html_block: (tokens, at) =>
    BREAK_TAG.test(tokens[at].content) ? EMPTY_PARAGRAPH : tokens[at].content,
};

const createParser = () => {
  const made = markdownIt({html: true, maxNesting: MAX_NESTING});
  // The paste rules decide which addresses are kept, and keep them as written.
  made.validateLink = () => true;
  made.normalizeLink = made.normalizeLinkText = address => address;

  const {block, inline, core, renderer} = made;
  const [paragraph] = block.ruler.getRules('').slice(-1);
  // markdown-it drops what nests too deep, a lone tag and a one-word footnote.
  block.ruler.before(
    'table',
    'keep_as_text',
    (state, row, end) =>
      (state.level >= MAX_NESTING - 2 ||
        isUnusedLabel(state, row) ||
        opensWithLoneTag(state, row) ||
        state.src.startsWith('[^', state.bMarks[row] + state.tShift[row])) &&
      paragraph(state, row, end, false),
  );
  block.ruler.before('paragraph', 'end_at_margin', endAtMargin, {
    alt: ['paragraph', 'blockquote'],
  });
  inline.ruler.at('text', readPlainText);
  inline.ruler.before('escape', 'literal_signs', keepLiteralSigns);
  core.ruler.after('block', 'task_boxes', readTaskBoxes);
  core.ruler.after('block', 'extra_cells', keepExtraCells);
  core.ruler.push('tidy_inlines', tidyInlines);
  Object.assign(renderer.rules, RENDERING);
  return made;
};

let parser: MarkdownIt | undefined;

/** Made on first use, so that a launch does not wait for it. */
export const getParser = (): MarkdownIt => (parser ??= createParser());
