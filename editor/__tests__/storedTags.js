// Builders of stored HTML, so that a test's page fits on a line.
const element =
  (tag, attributes = '') =>
  (...children) =>
    `<${tag}${attributes}>${children.join('')}</${tag}>`;
export const [p, h1, h2, ul, ol, quote] = 'p h1 h2 ul ol blockquote'
  .split(' ')
  .map(tag => element(tag));
export const olFrom = start => element('ol', ` start="${start}"`);

const item =
  attributes =>
  (text, ...lists) =>
    element('li', attributes)(p(text), ...lists);
export const li = item('');
export const open = item(' data-checked="false"');
export const done = item(' data-checked="true"');
