/** SQLite's text can hold neither NUL nor half of a surrogate pair. */
export const storable = (text: string): string =>
  text
    .replace(/\0/g, '')
    .replace(/[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g, units =>
      units.length === 2 ? units : '\ufffd',
    );
