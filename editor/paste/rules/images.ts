import {namesIn} from '../scope';
import type {Rule} from '../scope';

const PICTURES = namesIn('img video canvas embed v:imagedata en-media');
const EMOJI =
  /^[#*\d]?[\p{Extended_Pictographic}\p{Emoji_Modifier}\p{RI}\u200d\u20e3\ufe0f\u{e0020}-\u{e007f}]+$|^:[\w+-]+:$/u;

/** Pictures are left out, except that a picture of an emoji becomes its text. */
export const readImage: Rule = ({element, name}, _, {simplified}) => {
  if (PICTURES.has(name)) {
    const alt = element.getAttribute('alt') ?? '';
    if (EMOJI.test(alt)) {
      return alt;
    }
    simplified.add('images');
    // What a player holds is a notice for browsers that lack it.
    return name === 'video' ? '' : undefined;
  }
};
