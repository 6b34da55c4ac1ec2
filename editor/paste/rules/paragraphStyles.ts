import type {Tag} from '../scope';

/** The name of a Word paragraph's style, in lower case and without spaces. */
export const paragraphStyleOf = ({element, name, classes, style}: Tag) => {
  if (name !== 'p') {
    return '';
  }
  // Word Online names it on the paragraph's runs.
  const onlineName = /\bParagraph\b/.test(classes)
    ? element
        .querySelector('[data-ccp-parastyle]')
        ?.getAttribute('data-ccp-parastyle')
    : undefined;
  return (onlineName ?? style['mso-style-name'] ?? classes)
    .toLowerCase()
    .replace(/^mso|cxsp\w+|[\s"]/g, '');
};
