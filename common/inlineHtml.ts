/** The inline formats, outermost first. */
export const MARK_TAGS = ['strong', 'em', 'u', 's'] as const;
export type MarkTag = (typeof MARK_TAGS)[number];

/** Text in one format. A `\n` in it is a line break. */
export interface Run {
  text: string;
  marks: readonly MarkTag[];
}

const TAG = /<(\/?)(strong|em|u|s)>/g;
const SPELLINGS: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '\n': '<br />',
};
const MEANINGS = Object.fromEntries(
  Object.entries(SPELLINGS).map(([meaning, spelling]) => [spelling, meaning]),
);

const escapeText = (text: string) =>
  text.replace(/[&<>\n]/g, character => SPELLINGS[character]);

const unescapeText = (html: string) =>
  html.replace(/&(?:amp|lt|gt);|<br \/>/g, spelling => MEANINGS[spelling]);

/** A line's inline HTML, spelled as sanitize-html spells it. */
export const runsToHtml = (runs: readonly Run[]): string => {
  let html = '';
  const open: MarkTag[] = [];
  const changeMarks = (marks: readonly MarkTag[]) => {
    const wanted = MARK_TAGS.filter(tag => marks.includes(tag));
    while (open.some((tag, index) => tag !== wanted[index])) {
      html += `</${open.pop()}>`;
    }
    for (const tag of wanted.slice(open.length)) {
      open.push(tag);
      html += `<${tag}>`;
    }
  };
  for (const run of runs) {
    if (run.text) {
      changeMarks(run.marks);
      html += escapeText(run.text);
    }
  }
  changeMarks([]);
  return html;
};

/** Reads what `runsToHtml` writes. Any other markup stays text. */
export const htmlToRuns = (html: string): Run[] => {
  const runs: Run[] = [];
  let marks: MarkTag[] = [];
  let from = 0;
  const addRun = (to: number) => {
    if (to > from) {
      runs.push({text: unescapeText(html.slice(from, to)), marks});
    }
  };
  for (let tag = TAG.exec(html); tag; tag = TAG.exec(html)) {
    const [whole, slash, name] = tag;
    addRun(tag.index);
    from = tag.index + whole.length;
    const before = marks;
    marks = MARK_TAGS.filter(mark =>
      mark === name ? !slash : before.includes(mark),
    );
  }
  addRun(html.length);
  return runs;
};

/** A line's text without its formats. */
export const htmlToText = (html: string): string =>
  unescapeText(html.replace(TAG, ''));
