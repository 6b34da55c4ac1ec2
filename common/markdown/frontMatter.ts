// Note apps put a note's title, dates and tags in YAML between two rows of
// dashes. Only the title is understood. A YAML library would refuse a title
// such as `Meeting: notes`, which people write and the apps accept.

const FRONT_MATTER =
  /^---[ \t]*\n+((?:#.*\n)*["']?[\p{L}_][^\n:]{0,60}:(?=\s)[^]*?)\n(?:---|\.\.\.)[ \t]*(?:\n|$)/u;
// A value goes on over the indented rows below it.
const TITLE_FIELD = /^["']?title["']?:(?=\s|$)(.*(?:\n[ \t].*)*)\n?/im;
const FIELD_ROW = /^([\s#-]|$|[^:]+:(\s|$))/;
const ESCAPE = /\\(?:u([\da-f]{4})|U(00(?:0[\da-f]|10)[\da-f]{4})|(.))/gi;

const readValue = (written: string) => {
  const value = written.trim().replace(/\s*\n\s*/g, ' ');
  if (/^".*"$/.test(value)) {
    return value
      .slice(1, -1)
      .replace(ESCAPE, (_, short, long, other) =>
        other
          ? other.replace(/[nrt]/, ' ')
          : String.fromCodePoint(parseInt(short ?? long, 16)),
      );
  }
  return /^'.*'$/.test(value)
    ? value.slice(1, -1).replace(/''/g, "'")
    : value.replace(/^[>|][+-]? /, '');
};

interface NoteParts {
  /** Empty only where the front matter says that there is no title. */
  title?: string;
  /** All the front matter's rows, and those that are not the title's. */
  fields: string;
  otherFields: string;
  body: string;
}

/** Parts a text, whose rows end in `\n`, from its front matter. */
export const splitFrontMatter = (text: string): NoteParts => {
  const [whole, fields] = FRONT_MATTER.exec(text) ?? [];
  if (!whole || !fields?.split('\n').every(row => FIELD_ROW.test(row))) {
    return {fields: '', otherFields: '', body: text};
  }
  const written = TITLE_FIELD.exec(fields)?.[1].trim();
  return {
    title: written ? readValue(written).trim() : undefined,
    fields,
    otherFields: fields.replace(TITLE_FIELD, '').trim(),
    body: text.slice(whole.length),
  };
};
