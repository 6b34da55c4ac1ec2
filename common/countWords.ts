// Chinese and Japanese put no spaces between words, so each character counts.
const HAN_OR_KANA =
  /[\u3041-\u3096\u30a1-\u30fa\u30fc\u3400-\u4dbf\u4e00-\u9fff\uf900-\ufaff\u{20000}-\u{323af}]/gu;
// Nor do Thai, Lao, Burmese and Khmer, whose words take a dictionary to find.
const UNSPACED = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff]/;
const WORD_BREAK = /[\s\u2014]+/;
const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

const USUAL_WORD_LENGTH = 4;
const estimateWords = (run: string) =>
  Math.ceil(run.length / USUAL_WORD_LENGTH);

/**
 * Words as a word processor counts them, leaving out bare punctuation and emoji.
 * The editor page counts unspaced runs with `Intl.Segmenter`. Hermes has none,
 * so the app estimates them from their length.
 */
export const countWords = (
  text: string,
  countUnspaced: (run: string) => number = estimateWords,
): number =>
  text
    .replace(HAN_OR_KANA, ' $& ')
    .split(WORD_BREAK)
    .filter(run => LETTER_OR_DIGIT.test(run))
    .reduce(
      (sum, run) => sum + (UNSPACED.test(run) ? countUnspaced(run) : 1),
      0,
    );
