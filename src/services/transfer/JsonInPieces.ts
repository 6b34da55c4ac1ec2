/**
 * Parses a JSON object whose text arrives in pieces, and never holds the whole text.
 * A large export would otherwise need several times its size in memory, and freeze
 * the screen while it is parsed.
 *
 * JSON.parse still does the parsing. This only finds where each object ends, parses
 * it at once, and leaves `{"at":n}` in its parent's text, where n is its place among
 * the parent's children. The result is always what JSON.parse would give.
 */

export class JsonError extends Error {
  constructor(
    readonly fault: 'notAnObject' | 'cutOff' | 'broken',
    /** Where the object that holds the fault starts, counting from 1. */
    readonly line = 1,
  ) {
    super(`The JSON could not be read: ${fault}.`);
  }
}

interface OpenObject {
  text: string;
  children: unknown[];
  line: number;
}

/** An export nests five deep. The bound keeps a stray file from filling the memory. */
const MAX_DEPTH = 50;

const NOT_BLANK = /[^ \t\r\n]/;
const ONLY_A_COMMA = /^,[ \t\r\n]*$/;

/** Puts each child back in place of its marker. */
const fillIn = (holder: object, children: unknown[]) => {
  const values = holder as Record<string, unknown>;
  for (const [key, value] of Object.entries(values)) {
    if (Array.isArray(value)) {
      fillIn(value, children);
    } else if (value && typeof value === 'object') {
      values[key] = children[(value as {at: number}).at];
    }
  }
};

/** Whether an odd number of backslashes comes just before `end`. */
const isEscaped = (text: string, end: number) => {
  let start = end;
  while (text[start - 1] === '\\') {
    start -= 1;
  }
  return (end - start) % 2 === 1;
};

export class JsonInPieces {
  private readonly open: OpenObject[] = [];
  private result?: Record<string, unknown>;
  private isInString = false;
  /** A backslash that ended the last piece. It waits for the character after it. */
  private carried = '';
  private line = 1;

  /** Throws JsonError. */
  add(piece: string) {
    let text = this.carried + piece;
    this.carried = isEscaped(text, text.length) ? '\\' : '';
    text = text.slice(0, text.length - this.carried.length);

    const marks = /["{}\n]/g;
    let taken = 0;
    let at = this.isInString ? this.skipString(text, 0) : 0;
    for (marks.lastIndex = at; marks.test(text); marks.lastIndex = at) {
      at = marks.lastIndex;
      const mark = text[at - 1];
      if (mark === '"') {
        at = this.skipString(text, at);
      } else if (mark === '\n') {
        this.line += 1;
      } else if (mark === '{') {
        // A long slice would keep its whole piece in memory, so the indent goes.
        const before = text.slice(taken, at - 1);
        this.take(ONLY_A_COMMA.test(before) ? ',' : before);
        this.openObject();
        taken = at - 1;
      } else {
        this.take(text.slice(taken, at));
        this.closeObject();
        taken = at;
      }
    }
    this.take(text.slice(taken));
  }

  /** The object, once every piece has been added. Throws JsonError. */
  end(): Record<string, unknown> {
    if (this.open.length > 0) {
      throw new JsonError('cutOff');
    }
    this.take(this.carried);
    if (!this.result) {
      throw new JsonError('notAnObject');
    }
    return this.result;
  }

  /** The place after the string's closing quote, or the end of the text. */
  private skipString(text: string, from: number) {
    let quote = text.indexOf('"', from);
    while (quote >= 0 && isEscaped(text, quote)) {
      quote = text.indexOf('"', quote + 1);
    }
    this.isInString = quote < 0;
    return this.isInString ? text.length : quote + 1;
  }

  private take(text: string) {
    if (this.open.length > 0) {
      this.open[this.open.length - 1].text += text;
    } else if (NOT_BLANK.test(text)) {
      throw new JsonError(this.result ? 'broken' : 'notAnObject', this.line);
    }
  }

  private openObject() {
    if (this.result || this.open.length === MAX_DEPTH) {
      throw new JsonError('broken', this.line);
    }
    this.open.push({text: '', children: [], line: this.line});
  }

  private closeObject() {
    // `take` has thrown if none is open.
    const {text, children, line} = this.open.pop() as OpenObject;
    let object: Record<string, unknown>;
    try {
      object = JSON.parse(text);
      if (children.length > 0) {
        fillIn(object, children);
      }
    } catch {
      throw new JsonError('broken', line);
    }
    const parent = this.open[this.open.length - 1];
    if (parent) {
      parent.text += `{"at":${parent.children.push(object) - 1}}`;
    } else {
      this.result = object;
    }
  }
}
