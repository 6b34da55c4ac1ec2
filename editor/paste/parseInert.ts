const NESTING_TAG =
  /<(\/?)(?:(div|form|section|article|center|blockquote|table|[uod]l)|(span|font|strong|em|[bius]))(?=[\s/>])/gi;
const MAX_NESTING = 200;

/**
 * Parsers take quadratic time over very deep markup, so tags past a depth that
 * no document needs become empty ones, which keep their text apart as before.
 */
const withSafeTags = (html: string) => {
  const depths = new Map<string, number>();
  return html.replace(NESTING_TAG, (start, slash, block, inline) => {
    const name = (block ?? inline).toLowerCase();
    const before = depths.get(name) ?? 0;
    const after = Math.max(before + (slash ? -1 : 1), 0);
    depths.set(name, after);
    if (Math.max(before, after) > MAX_NESTING) {
      return block ? '<hr' : '<wbr';
    }
    // A form's fields would hide its own properties of the same name.
    return name === 'form' ? `<${slash}section` : start;
  });
};

/** The body of a document in which nothing runs or loads. */
export const parseInert = (html: string): HTMLElement => {
  // Opening the body first keeps a space at the start of a fragment.
  const source = new DOMParser().parseFromString(
    `<!doctype html><body>${withSafeTags(html)}`,
    'text/html',
  );
  // An image named "body" would hide `source.body`.
  return Reflect.get(Document.prototype, 'body', source);
};
