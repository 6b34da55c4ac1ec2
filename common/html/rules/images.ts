import {namesIn} from '../scope';
import type {Rule} from '../scope';

const PICTURES = namesIn('img video canvas embed v:imagedata en-media');
const EMOJI =
  /^(\p{Extended_Pictographic}|\p{RI}|[#*\d]\ufe0f)[\p{Extended_Pictographic}\p{Emoji_Component}]*$|^:[\w+-]+:$/u;

/** Pictures are left out, except that a picture of an emoji becomes its text. */
export const readImage: Rule = ({attributes, name}, _, {simplified}) => {
  if (PICTURES.has(name)) {
    const alt = attributes.alt ?? '';
    if (EMOJI.test(alt)) {
      return alt;
    }
    simplified.add('images');
    // What a player holds is a notice for browsers that lack it.
    return name === 'video' ? '' : undefined;
  }
};
