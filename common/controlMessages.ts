import * as z from 'zod/mini';

export const COMMAND_NAMES = [
  'bold',
  'italic',
  'underline',
  'strike',
  'h1',
  'h2',
  'h3',
  'bullet',
  'number',
  'checkbox',
  'quote',
  'indent',
  'outdent',
  'moveUp',
  'moveDown',
  'lineBreak',
  'clear',
  'undo',
  'redo',
] as const;
export type CommandName = (typeof COMMAND_NAMES)[number];

const commandNames = z.array(z.enum(COMMAND_NAMES));
const color = z.string().check(z.regex(/^#[0-9a-f]{6}$/i));

const pagePart = z.enum(['title', 'text']);
/** The two places in a page that can hold the caret. */
export type PagePart = z.infer<typeof pagePart>;

// `line` is an index among the lines of the page's text.
const headingSchema = z.object({
  line: z.int(),
  level: z.int(),
  text: z.string(),
});
export type Heading = z.infer<typeof headingSchema>;

const appearanceSchema = z.object({
  colors: z.object({
    surface: color,
    line: color,
    ink: color,
    softInk: color,
    accent: color,
    highlight: color,
  }),
  isDark: z.boolean(),
  fontScale: z.number().check(z.positive()),
  isScreenReaderOn: z.boolean(),
});
export type Appearance = z.infer<typeof appearanceSchema>;

/** The messages that work the editor's controls, from the app. */
export const controlToEditor = [
  z.object({type: z.literal('appearance'), appearance: appearanceSchema}),
  // The page is read-only until it is told otherwise.
  z.object({type: z.literal('editable'), isEditable: z.boolean()}),
  z.object({type: z.literal('command'), name: z.enum(COMMAND_NAMES)}),
  // With no part, the caret goes back to where it last was.
  z.object({type: z.literal('focus'), part: z.optional(pagePart)}),
  z.object({type: z.literal('blur')}),
  z.object({type: z.literal('pasteText'), text: z.string()}),
  // Starts at the first match from the caret; an empty query marks nothing.
  z.object({
    type: z.literal('find'),
    query: z.string(),
    // For a search's query: a page without the phrase marks each of its words.
    orWords: z.optional(z.boolean()),
  }),
  z.object({type: z.literal('findStep'), step: z.literal([1, -1])}),
  // Ends the find and leaves its current match selected.
  z.object({type: z.literal('closeFind')}),
  z.object({type: z.literal('replace'), text: z.string(), isAll: z.boolean()}),
  z.object({type: z.literal('askOutline')}),
  z.object({type: z.literal('goToLine'), line: z.int().check(z.gte(0))}),
  z.object({type: z.literal('askWordCount')}),
  // Takes out the addresses that the last paste put after its links.
  z.object({type: z.literal('removeAddresses')}),
] as const;

/** What the editor reports to its controls. A state is sent when it changes. */
export const controlToApp = [
  z.object({
    type: z.literal('toolbar'),
    active: commandNames,
    // Formats that only part of the selection has.
    mixed: commandNames,
    disabled: commandNames,
  }),
  // `part` holds the caret, or held it last.
  z.object({
    type: z.literal('focusChanged'),
    isFocused: z.boolean(),
    part: pagePart,
  }),
  // `current` counts from 1, and is 0 when nothing matches.
  z.object({
    type: z.literal('found'),
    query: z.string(),
    count: z.int(),
    current: z.int(),
  }),
  z.object({type: z.literal('replaced'), count: z.int()}),
  // `current` is the index of the heading that the reader is under, or -1.
  z.object({
    type: z.literal('outline'),
    headings: z.array(headingSchema),
    current: z.int(),
  }),
  z.object({type: z.literal('wordCount'), count: z.int()}),
  // The address that holds the caret or was tapped; null once there is none.
  z.object({type: z.literal('link'), address: z.nullable(z.string())}),
  z.object({
    type: z.literal('simplified'),
    parts: z.array(z.enum(['links', 'images', 'tables'])),
  }),
  z.object({type: z.literal('tooLarge')}),
] as const;

export type ControlToEditor = z.infer<(typeof controlToEditor)[number]>;
export type ControlToApp = z.infer<(typeof controlToApp)[number]>;
