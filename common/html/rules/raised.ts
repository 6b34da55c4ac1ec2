import {spellShifted} from '../raisedText';
import type {Shift} from '../raisedText';
import type {Rule, Tag} from '../scope';

const UNITS_IN_EMS: Record<string, number | undefined> = {
  em: 1,
  rem: 1,
  ex: 0.5,
  pt: 1 / 12,
  px: 1 / 16,
  '%': 0.01,
};
/** Less than this only lines an icon or a label up with its neighbours. */
const LEAST_SHIFT_IN_EMS = 0.24;
/** Anything longer that is moved by a distance is a box, not an index. */
const LONGEST_MOVED_TEXT = 4;

const toEms = (length = '') => {
  const [, amount, unit] = /^(-?[\d.]+)([a-z%]+)$/.exec(length) ?? [];
  return Number(amount) * (UNITS_IN_EMS[unit] ?? 0) || 0;
};

const namedShift = ({name, style}: Tag): Shift | undefined => {
  const position = [
    style['vertical-align'],
    style['font-variant-position'],
    style['baseline-shift'],
  ];
  if (name === 'sup' || position.includes('super')) {
    return 'raised';
  }
  return name === 'sub' || position.includes('sub') ? 'lowered' : undefined;
};

// Shops raise the cents of a price, and Word any text, by a distance.
const movedShift = ({style}: Tag): Shift | undefined => {
  const rise =
    style.position === 'relative'
      ? toEms(style.bottom) - toEms(style.top)
      : toEms(style['vertical-align']);
  if (Math.abs(rise) >= LEAST_SHIFT_IN_EMS) {
    return rise > 0 ? 'raised' : 'lowered';
  }
};

/** Superscripts and subscripts, by tag or style, and the marks around a `q`. */
export const readRaised: Rule = (tag, scope, {writer}) => {
  if (tag.name === 'q') {
    writer.write('“', scope);
    tag.atEnd.push(() => writer.write('”', scope));
  }
  const isStyled = tag.name === 'sup' || tag.name === 'sub' || tag.isStyled;
  const named = isStyled && namedShift(tag);
  const shift = named || (isStyled && movedShift(tag));
  if (!shift || scope.layout === 'block') {
    return;
  }
  // A tag and a style inside it often say the same thing twice.
  if (tag.outer.shift === shift && tag.element.parent?.children.length === 1) {
    return;
  }
  scope.shift = shift;
  const start = writer.here();
  const before = writer.lastText();
  tag.atEnd.push(() => {
    const runs = writer.runsSince(start);
    const own = runs.filter(run => !run.isAddress);
    const whole = own.map(run => run.text).join('');
    const text = whole.trim();
    if (!text || text.includes('\n')) {
      return;
    }
    if (named || text.length <= LONGEST_MOVED_TEXT) {
      const space = whole.slice(0, whole.indexOf(text));
      const spelled = spellShifted(text, shift, before + space);
      if (spelled !== text) {
        own.forEach(run => (run.text = ''));
        own[0].text = whole.replace(text, () => spelled);
      }
    }
  });
};
