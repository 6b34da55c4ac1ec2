import type {MarkTag} from '../../inlineHtml';
import {setMark} from '../scope';
import type {Rule} from '../scope';

const TAG_MARKS = new Map(
  Object.entries({
    strong: 'b strong th',
    em: 'i em address cite dfn var',
    u: 'u ins',
    s: 's strike del',
  }).flatMap(([mark, names]) =>
    names.split(' ').map(name => [name, mark as MarkTag] as const),
  ),
);
const LEAST_BOLD_WEIGHT = 600;

/** Bold, italic, underline and strikethrough, by tag and then by style. */
export const readMarks: Rule = ({attributes, name, style}, scope) => {
  const tagMark = TAG_MARKS.get(name);
  const {'font-weight': weight = '', 'font-style': slant = ''} = style;
  // Google Docs styles an item as its marker looks, and its text on its own.
  const isMarkerLook = name === 'li' && 'aria-level' in attributes;
  const lines = isMarkerLook ? '' : (style['text-decoration'] ?? '');

  // As in CSS, `none` takes away an element's own line but not its parent's.
  if (tagMark && !(tagMark.length === 1 && /\bnone\b/.test(lines))) {
    setMark(scope, tagMark, true);
  }
  if (/^(bold|normal|lighter|initial|\d)/.test(weight)) {
    // Sites with a light text face give their bold tags a middling weight.
    const least = tagMark === 'strong' ? 500 : LEAST_BOLD_WEIGHT;
    setMark(scope, 'strong', weight.startsWith('bold') || +weight >= least);
  }
  if (/^(italic|oblique|normal|initial)/.test(slant)) {
    setMark(scope, 'em', /italic|oblique/.test(slant));
  }
  if (lines.includes('underline') || style['text-underline'] === 'none') {
    setMark(scope, 'u', lines.includes('underline'));
  }
  if (lines.includes('line-through')) {
    setMark(scope, 's', true);
  }
};
