// Chinese and Japanese put no spaces between words, so each character counts.
const HAN_OR_KANA =
  /[\u3041-\u3096\u30a1-\u30fa\u30fc\u3400-\u4dbf\u4e00-\u9fff\uf900-\ufaff\u{20000}-\u{323af}]/gu;
const WORD_BREAK = /[\s\u2014]+/;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/** Words as a word processor counts them, leaving out bare punctuation and emoji. */
export const countWords = (text: string): number =>
  text
    .replace(HAN_OR_KANA, ' $& ')
    .split(WORD_BREAK)
    .filter(word => LETTER_OR_DIGIT.test(word)).length;
