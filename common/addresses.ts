// A page has no tag for a link, so a link is an address written in its text.

const SCHEME = /^(https?:\/\/|mailto:)/i;
// Chinese and Japanese put no space after an address, only their punctuation.
const CANDIDATE =
  /\b(?:https?:\/\/|mailto:)[^\s<>"“”«»\u3001-\u3003\u3008-\u3011\uff01-\uff0f\uff1a-\uff1f]+/gi;
const OPENERS: Record<string, string | undefined> = {')': '(', ']': '['};

/** Only these are ever kept from a link, or handed to the system. */
export const isAddress = (text: string): boolean =>
  /^(https?:\/\/[^\s/?#]|mailto:\S)\S*$/i.test(text);

/** Where an address ends: at a bracket that it did not open, less the sentence's punctuation. */
const lengthOfAddress = (candidate: string) => {
  const open: string[] = [];
  let length = 0;
  for (let at = 0; at < candidate.length; at += 1) {
    const character = candidate[at];
    const opener = OPENERS[character];
    if (opener && open.pop() !== opener) {
      break;
    }
    if (character === '(' || character === '[') {
      open.push(character);
    } else if (!".,;:!?'’…*".includes(character)) {
      length = at + 1;
    }
  }
  return length;
};

/** The addresses in a text, each with the index at which it starts. */
export const findAddresses = (text: string) => {
  const found: {index: number; address: string}[] = [];
  CANDIDATE.lastIndex = 0;
  for (let match = CANDIDATE.exec(text); match; match = CANDIDATE.exec(text)) {
    const address = match[0].slice(0, lengthOfAddress(match[0]));
    CANDIDATE.lastIndex = match.index + address.length;
    if (isAddress(address)) {
      found.push({index: match.index, address});
    }
  }
  return found;
};

const percentEncode = (character: string) =>
  encodeURIComponent(character).replace(
    /[()]/,
    bracket => `%${bracket.charCodeAt(0).toString(16)}`,
  );

/** A link's target as one word that can stand in brackets, if it is an address. */
export const addressOfLink = (href: string): string | undefined => {
  const address = href
    .trim()
    .replace(/^www\./i, 'https://$&')
    .replace(/[\t\n\r]/g, '')
    .replace(
      /[\s<>"“”«»\u3001-\u3003\u3008-\u3011\uff01-\uff0f]/g,
      percentEncode,
    )
    .replace(/\([^()]*\)|[()]/g, part =>
      part.length > 1 ? part : percentEncode(part),
    );
  return isAddress(address) ? address : undefined;
};

/** How an address is written after its link's text. */
export const inBrackets = (address: string): string => ` (${address})`;

const withoutEscapes = (address: string) => {
  try {
    return decodeURI(address);
  } catch {
    // A lone % is no escape, and is compared as it stands.
    return address;
  }
};

const essenceOf = (address: string) =>
  withoutEscapes(address)
    .toLowerCase()
    .replace(SCHEME, '')
    .replace(/^www\.|\/$/g, '');

/** Whether a text already says an address, with or without `https://www.`. */
export const spellsAddress = (text: string, address: string): boolean => {
  const essence = essenceOf(address);
  const words = text.split(/\s+/);
  return [
    text.trim(),
    ...words,
    ...words.map(word => word.replace(/^[(<["']|[)>\]"']?[.,;:]?$/g, '')),
  ].some(word => essenceOf(word) === essence);
};
