import {childElements, findElement, wordsOf} from '../htmlTree';
import type {HtmlElement} from '../htmlTree';
import {spellShifted} from '../raisedText';
import type {Shift} from '../raisedText';
import type {Rule, Tag} from '../scope';

const TYPESET_CLASS =
  /(^|\s)(katex|MathJax(_SVG|_CHTML)?|mwe-math-element)(\s|$)/;
const SPACED_SIGNS = /^[=≠≈≡<>≤≥+−±∓×÷⋅·→⇒⇔∈-]$/;
const ACCENTS: Record<string, string | undefined> = {
  '^': '\u0302',
  ˆ: '\u0302',
  '~': '\u0303',
  '¯': '\u0304',
  ˉ: '\u0304',
  '‾': '\u0304',
  '˙': '\u0307',
  '→': '\u20d7',
  '\u20d7': '\u20d7',
};
/** Deeper than any formula, and well within what calls can nest. */
const MAX_DEPTH = 50;

const shifted = (text = '', shift: Shift) =>
  text && spellShifted(text.replace(/ (\S) /g, '$1'), shift, 'x');

// A power binds closer than a fraction's bar, so it needs no brackets.
const term = (text = '') =>
  /^(\d+(\.\d+)?|[d∂]?\p{L}|\([^()]*\))[\p{No}\p{Lm}!]*$/u.test(text)
    ? text
    : `(${text})`;

const joinRow = (elements: HtmlElement[], parts: string[]) =>
  parts
    .map((part, index) => {
      const {name} = elements[index];
      const isBetween = index > 0 && !/^[([{=,]$/.test(parts[index - 1]);
      if (name === 'mo' && SPACED_SIGNS.test(part) && isBetween) {
        return ` ${part} `;
      }
      // Without brackets, a half beside a 2 or an x would read as 21/2 or 1/2x.
      const isFactor = (at: number) =>
        elements[at] && elements[at].name !== 'mo';
      if (
        (name === 'mfrac' && isFactor(index - 1)) ||
        (/^m(frac|sqrt|root)$/.test(name) && isFactor(index + 1))
      ) {
        return `(${part})`;
      }
      // A name such as sin, or a sum with its limits, stands apart from what follows.
      const isOperator =
        /^([a-z]{2}|[∑∏∫])/.test(part) &&
        name !== 'mrow' &&
        !parts
          .slice(index + 1, index + 3)
          .join('')
          .startsWith('(');
      return isOperator ? `${part} ` : part;
    })
    .join('');

/** MathML as it would be typed on one line. */
const spell = (element: HtmlElement, depth: number): string => {
  const {name, attributes} = element;
  const elements = childElements(element);
  if (/^(annotation|annotation-xml|mphantom)$/.test(name)) {
    return '';
  }
  if (elements.length === 0 || depth > MAX_DEPTH) {
    const text = wordsOf(element).replace(/[\u2061-\u2064]/g, '');
    return name === 'mspace' || name === 'mtext' ? ` ${text} ` : text;
  }
  const parts = elements.map(child => spell(child, depth + 1));
  const [first, second = '', third] = parts.map(part => part.trim());
  const base = elements[0].name === 'mfrac' ? `(${first})` : first;
  switch (name) {
    case 'mfrac':
      return /^0(\D|$)(?!\d)/.test(attributes.linethickness ?? '')
        ? `${first} choose ${second}`
        : `${term(first)}/${term(second)}`;
    case 'msqrt':
      return `√${term(joinRow(elements, parts).trim())}`;
    case 'mroot':
      return `${shifted(second, 'raised')}√${term(first)}`;
    case 'mover':
      return ACCENTS[second]
        ? base.replace(/\S/gu, `$&${ACCENTS[second]}`)
        : base + shifted(second, 'raised');
    case 'msup':
      return base + shifted(second, 'raised');
    case 'msub':
    case 'munder':
      return base + shifted(second, 'lowered');
    case 'msubsup':
    case 'munderover':
      return base + shifted(second, 'lowered') + shifted(third, 'raised');
    case 'mtable':
      return parts.join('; ');
    case 'mtr':
      return parts.join(', ').replace(/,\s*(?=[=≠≈<>≤≥])/g, ' ');
    case 'mfenced':
      return `${attributes.open ?? '('}${parts.join(', ')}${attributes.close ?? ')'}`;
    default:
      return joinRow(elements, parts);
  }
};

// Typesetters draw a formula from loose pieces, and keep its MathML beside them.
const mathOf = ({element, name, classes}: Tag) => {
  if (name === 'math') {
    return element;
  }
  return name === 'mjx-container' || TYPESET_CLASS.test(classes)
    ? findElement(element, inner => inner.name === 'math')
    : undefined;
};

/** A formula becomes one line of text: from its MathML, or else its TeX. */
export const readFormula: Rule = (tag, scope) => {
  const {element, attributes} = tag;
  const math = mathOf(tag);
  const tex = attributes['data-math'] ?? attributes['data-latex'];
  if (math) {
    scope.layout = math.attributes.display === 'block' ? 'block' : 'inline';
    return spell(math, 0)
      .replace(/\s+/g, ' ')
      .replace(/ ([,;)])/g, '$1')
      .trim();
  }
  if (tex && !findElement(element, inner => inner.name === 'math')) {
    return tex.replace(/\s+/g, ' ').trim();
  }
};
