// Only marks that readers leave out when they type a search: Latin, Greek and
// Cyrillic accents, Hebrew and Arabic pointing, soft hyphens and variation
// selectors. The marks of Indic scripts, Thai and kana spell other words.
const OPTIONAL_MARKS =
  // eslint-disable-next-line no-misleading-character-class
  /[\u00ad\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0640\u064b-\u065f\u0670\u1ab0-\u1aff\u1dc0-\u1dff\ufe00-\ufe0f]/g;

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

/** Text as search and find compare it: without case or accents. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(HAS_PLAIN_FORM, character => PLAIN_FORMS[character]);

export interface TextRange {
  from: number;
  to: number;
}

/** Where an already folded query occurs in `text`, as offsets into `text`. */
export const findFolded = (text: string, query: string): TextRange[] => {
  if (!query || !foldText(text).includes(query)) {
    return [];
  }
  let folded = '';
  const origins: number[] = [];
  let offset = 0;
  for (const character of text) {
    folded +=
      character < '\x80' ? character.toLowerCase() : foldText(character);
    while (origins.length < folded.length) {
      origins.push(offset);
    }
    offset += character.length;
  }
  origins.push(offset);

  const ranges: TextRange[] = [];
  for (let at = folded.indexOf(query); at >= 0;) {
    let end = at + query.length;
    // A match that ends inside one character, such as ß, takes all of it.
    while (origins[end] === origins[end - 1]) {
      end += 1;
    }
    ranges.push({from: origins[at], to: origins[end]});
    at = folded.indexOf(query, end);
  }
  return ranges;
};
