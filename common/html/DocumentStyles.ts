import {textOf, visitNodes} from './htmlTree';
import type {HtmlElement} from './htmlTree';

/** Lower-case declarations. Read by hand, as browsers drop Word's `mso-` ones. */
export type Style = Readonly<Record<string, string | undefined>>;

export const NO_STYLE: Style = {};

const readFont = (value: string): Style => {
  // Only the words before the size are styles; a family may be named Bold.
  const [styles] = value.split(/[\d.]{1,9}(?:p[xt]|r?em|%)|["',]/, 1);
  return /^(inherit|unset|var\()/.test(value)
    ? {'font-weight': 'inherit', 'font-style': 'inherit'}
    : {
        'font-weight': /\b(bold|[1-9]\d0\b)/.exec(styles)?.[0] ?? 'normal',
        'font-style': /italic|oblique/.exec(styles)?.[0] ?? 'normal',
      };
};

const SYNONYMS = new Map([
  ['text-decoration-line', 'text-decoration'],
  ['white-space-collapse', 'white-space'],
  ['list-style', 'list-style-type'],
]);

const readDeclarations = (css: string): Style => {
  const style: Record<string, string> = {};
  for (const declaration of css.toLowerCase().split(';')) {
    const colon = declaration.indexOf(':');
    const name = declaration.slice(0, colon).trim();
    const [value] = declaration.slice(colon + 1).split('!', 1);
    if (colon > 0 && name === 'font') {
      Object.assign(style, readFont(value.trim()));
    } else if (colon > 0) {
      style[SYNONYMS.get(name) ?? name] = value.trim();
    }
  }
  return style;
};

// A sheet is only partly understood here, so it may format text but not hide it.
const SHEET_PROPERTIES = [
  'font-weight',
  'font-style',
  'text-decoration',
  'vertical-align',
  'white-space',
  'list-style-type',
  'mso-list',
  'mso-level-number-format',
  'mso-style-name',
];

/** A document's styles: `tag`, `.class` and `tag.class` rules, then inline ones. */
export class DocumentStyles {
  private rules = new Map<string, Record<string, string>>();
  private known = new Map<string, Style>();

  constructor(root: HtmlElement) {
    visitNodes(root, node => {
      if (typeof node !== 'string' && node.name === 'style') {
        this.addRules(textOf(node));
      }
    });
  }

  /** The declarations under one selector, such as `@list l0:level1`. */
  ruleFor(selector: string): Style | undefined {
    return this.rules.get(selector);
  }

  styleOf(name: string, classes: string, inline: string): Style {
    if (!inline && this.rules.size === 0) {
      return NO_STYLE;
    }
    const key = `${name}\0${classes}\0${inline}`;
    let style = this.known.get(key);
    if (!style) {
      const names = classes
        .toLowerCase()
        .split(/\s+/)
        .map(one => `.${one}`);
      style = [name, ...names, ...names.map(one => name + one)].reduce(
        (all, selector) => Object.assign(all, this.rules.get(selector)),
        {},
      );
      this.known.set(key, Object.assign(style, readDeclarations(inline)));
    }
    return style;
  }

  private addRules(css: string) {
    const parts = css
      .replace(/\/\*[^]*?(\*\/|$)|<!--|-->/g, '')
      .split(/([{}])/);
    let depth = 0;
    parts.forEach((part, at) => {
      // Rules inside a block, such as `@media print`, may not apply.
      if (part === '{' && depth++ === 0 && parts[at + 2] === '}') {
        const style = readDeclarations(parts[at + 1]);
        const selectors = parts[at - 1].slice(
          parts[at - 1].lastIndexOf(';') + 1,
        );
        for (const selector of selectors.split(',')) {
          this.addRule(selector.trim().toLowerCase(), style);
        }
      } else if (part === '}' && depth > 0) {
        depth -= 1;
      }
    });
  }

  private addRule(selector: string, style: Style) {
    const rule = this.rules.get(selector) ?? {};
    for (const name of SHEET_PROPERTIES) {
      const value = style[name];
      if (value) {
        rule[name] = value;
      }
    }
    this.rules.set(selector, rule);
  }
}
