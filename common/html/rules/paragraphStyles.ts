import {findElement} from '../htmlTree';
import type {Tag} from '../scope';

const ONLINE_STYLE = 'data-ccp-parastyle';

/** The name of a Word paragraph's style, in lower case and without spaces. */
export const paragraphStyleOf = ({element, name, classes, style}: Tag) => {
  if (name !== 'p') {
    return '';
  }
  // Word Online names it on the paragraph's runs.
  const onlineName = /\bParagraph\b/.test(classes)
    ? findElement(element, run => ONLINE_STYLE in run.attributes)?.attributes[
        ONLINE_STYLE
      ]
    : undefined;
  return (onlineName ?? style['mso-style-name'] ?? classes)
    .toLowerCase()
    .replace(/^mso|cxsp\w+|[\s"]/g, '');
};
