/**
 * How search and find compare text. The database holds every page's text in
 * folded form, so a change to what `foldText` returns needs a migration that
 * folds the stored text again. A test in foldText.test.ts is there to say so.
 */

/* eslint-disable no-control-regex, no-misleading-character-class */

// Control characters other than white space, and those that Unicode calls
// default-ignorable: soft hyphens, joiners, direction marks, selectors and tags.
const INVISIBLE =
  /[\0-\x08\x0e-\x1f\x7f-\x9f\u00ad\u034f\u061c\u115f\u1160\u17b4\u17b5\u180b-\u180f\u200b-\u200f\u202a-\u202e\u2060-\u206f\u3164\ufe00-\ufe0f\ufeff\uffa0]|[\udb40-\udb43][\udc00-\udfff]/g;

// Only marks that readers leave out when they type a search: Latin, Greek and
// Cyrillic accents, and Hebrew and Arabic pointing. The marks of Indic scripts,
// Thai and kana spell other words.
const OPTIONAL_MARKS =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0640\u064b-\u065f\u0670\u1ab0-\u1aff\u1dc0-\u1dff]/g;

// What Unicode does not decompose, and what keyboards substitute on their own.
const PLAIN_FORMS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const HAS_PLAIN_FORM = new RegExp(
  `[${Object.keys(PLAIN_FORMS).join('')}]`,
  'g',
);

const NOT_ASCII = /[^ -~]/;
const EACH_NOT_ASCII = /[\ud800-\udbff][\udc00-\udfff]|[^ -~]/g;

/** Folded, with syllables still in their parts. Each character adds a fixed length. */
const foldApart = (text: string): string =>
  NOT_ASCII.test(text)
    ? text
        .replace(INVISIBLE, '')
        .normalize('NFKD')
        .toLowerCase()
        .replace(OPTIONAL_MARKS, '')
        .replace(HAS_PLAIN_FORM, character => PLAIN_FORMS[character])
        .replace(/[^\S ]/g, ' ')
    : text.toLowerCase();

/**
 * Text without case, accents or invisible characters, and with a space for any
 * white space. Syllables stay whole, so that か is not found in が, nor 하 in 한.
 */
export const foldText = (text: string): string =>
  NOT_ASCII.test(text) ? foldApart(text).normalize('NFC') : text.toLowerCase();

/** A line or a title as search looks through it, with single spaces. */
export const foldForSearch = (text: string): string =>
  foldText(text).replace(/ {2,}/g, ' ');

/** A query as one folded phrase, without the quotation marks that people put round one. */
export const foldPhrase = (query: string): string =>
  foldForSearch(query)
    .trim()
    .replace(/^["„«»「](\S(?:.*\S)?)["»«」]$/, '$1');

/** The folded words of a query, in order. A comma parts words too, except inside a number. */
export const foldWords = (query: string): string[] =>
  foldPhrase(query).match(/(?:\d,(?=\d)|[^ ,])+|^,+$/g) ?? [];

export interface TextRange {
  from: number;
  to: number;
}

const splitsSyllable = (apart: string, at: number) => {
  if (at === 0 || at === apart.length || apart[at] < '\u0300') {
    return false;
  }
  const before = apart.slice(Math.max(0, at - 2), at);
  return (
    (before + apart[at]).normalize('NFC').length <=
    before.normalize('NFC').length
  );
};

/** A space in the query stands for a run of them, and two for two or more. */
const toPattern = (query: string) =>
  new RegExp(
    query
      .normalize('NFD')
      .replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')
      .replace(/ +/g, spaces => ` {${spaces.length},}`),
    'g',
  );

// Find and search ask about line after line, with the same few words.
const patterns = new Map<string, RegExp>();
const MAX_PATTERNS = 500;

const patternOf = (query: string) => {
  if (patterns.size > MAX_PATTERNS) {
    patterns.clear();
  }
  const pattern = patterns.get(query) ?? toPattern(query);
  patterns.set(query, pattern);
  return pattern;
};

const findApart = (apart: string, query: string, limit: number) => {
  const pattern = patternOf(query);
  const ranges: TextRange[] = [];
  pattern.lastIndex = 0;
  while (ranges.length < limit) {
    const from = pattern.exec(apart)?.index;
    if (from === undefined) {
      break;
    }
    const to = pattern.lastIndex;
    if (splitsSyllable(apart, from) || splitsSyllable(apart, to)) {
      pattern.lastIndex = from + 1;
    } else {
      ranges.push({from, to});
    }
  }
  return ranges;
};

/**
 * Turns offsets in `foldApart(text)`, asked for in rising order, into the range
 * of the character in `text` that each came from.
 */
const traceOrigins = (text: string) => {
  const others = new RegExp(EACH_NOT_ASCII);
  const lengths = new Map<string, number>();
  let next = others.exec(text);
  let shift = 0;
  return (offset: number): TextRange => {
    while (next && next.index <= offset + shift) {
      const [character] = next;
      const length = lengths.get(character) ?? foldApart(character).length;
      lengths.set(character, length);
      if (offset + shift < next.index + length) {
        return {from: next.index, to: next.index + character.length};
      }
      shift += character.length - length;
      next = others.exec(text);
    }
    return {from: offset + shift, to: offset + shift + 1};
  };
};

/**
 * Where an already folded query occurs in `text`, as offsets into `text`. A
 * range holds whole characters, with the accents that follow them.
 */
export const findFolded = (
  text: string,
  query: string,
  limit = Infinity,
): TextRange[] => {
  const found = query ? findApart(foldApart(text), query, limit) : [];
  if (found.length === 0 || !NOT_ASCII.test(text)) {
    return found;
  }
  const originOf = traceOrigins(text);
  const ranges: TextRange[] = [];
  for (const range of found) {
    const {from} = originOf(range.from);
    const to = Math.max(originOf(range.to - 1).to, originOf(range.to).from);
    // One character, such as ß, may hold two matches.
    if (from >= (ranges[ranges.length - 1]?.to ?? 0)) {
      ranges.push({from, to});
    }
  }
  return ranges;
};
