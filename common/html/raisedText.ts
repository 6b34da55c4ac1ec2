// A page has no raised or lowered text, and "10" with a raised "6" must not read "106".

export type Shift = 'raised' | 'lowered';

const pairUp = (plain: string, shifted: string) => {
  const forms = new Map<string, string>();
  Array.from(shifted).forEach((form, index) => forms.set(plain[index], form));
  return forms;
};

const FORMS = {
  raised: pairUp(
    '0123456789+-−–=()abcdefghijklmnoprstuvwxyzABDEGHIJKLMNOPRTUVW',
    '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻⁼⁽⁾ᵃᵇᶜᵈᵉᶠᵍʰⁱʲᵏˡᵐⁿᵒᵖʳˢᵗᵘᵛʷˣʸᶻᴬᴮᴰᴱᴳᴴᴵᴶᴷᴸᴹᴺᴼᴾᴿᵀᵁⱽᵂ',
  ),
  lowered: pairUp(
    '0123456789+-−–=()aehijklmnoprstuvx',
    '₀₁₂₃₄₅₆₇₈₉₊₋₋₋₌₍₎ₐₑₕᵢⱼₖₗₘₙₒₚᵣₛₜᵤᵥₓ',
  ),
};
const SIGNS = {raised: '^', lowered: '_'};

// Note marks such as "[1]" or "†", and signs that are drawn small anyway.
const READS_THE_SAME = /^(\[[^]*\]|([*†‡§®™©°′″'’,.]|↩\ufe0e?)+)$/;
const ORDINAL_ENDING = /^(st|nd|rd|th|er|re|ère|ème)$/i;
const WORD = /\p{L}{4}/u;

/** Brackets anything but one number or one word, so that its extent is plain. */
const grouped = (text: string): string =>
  /^(\d+([.,]\d+)?|\p{L}+|.|\([^()]*\))$/u.test(text) ? text : `(${text})`;

/** Writes raised or lowered text on the line, given the text that comes before it. */
export const spellShifted = (text: string, shift: Shift, before: string) => {
  const isWord = WORD.test(text);
  if (
    READS_THE_SAME.test(text) ||
    (/\d$/.test(before) && ORDINAL_ENDING.test(text)) ||
    // Small print that stands apart is a remark, not an exponent.
    (isWord && !/\S$/.test(before))
  ) {
    return text;
  }
  const forms = Array.from(text, character => FORMS[shift].get(character));
  return isWord || forms.includes(undefined)
    ? SIGNS[shift] + grouped(text)
    : forms.join('');
};
