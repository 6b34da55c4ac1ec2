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
  'lineBreak',
  'clear',
  'undo',
  'redo',
] as const;
export type CommandName = (typeof COMMAND_NAMES)[number];

const commandNames = z.array(z.enum(COMMAND_NAMES));
const color = z.string().check(z.regex(/^#[0-9a-f]{6}$/i));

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
  z.object({type: z.literal('focus')}),
  z.object({type: z.literal('blur')}),
  z.object({type: z.literal('pasteText'), text: z.string()}),
  // Starts at the first match from the caret; an empty query ends the find.
  z.object({type: z.literal('find'), query: z.string()}),
  z.object({type: z.literal('findStep'), step: z.literal([1, -1])}),
] as const;

/** What the editor reports to its controls, each time that it changes. */
export const controlToApp = [
  z.object({
    type: z.literal('toolbar'),
    active: commandNames,
    // Formats that only part of the selection has.
    mixed: commandNames,
    disabled: commandNames,
  }),
  z.object({type: z.literal('focusChanged'), isFocused: z.boolean()}),
  // `current` counts from 1, and is 0 when nothing matches.
  z.object({type: z.literal('found'), count: z.int(), current: z.int()}),
  z.object({
    type: z.literal('simplified'),
    parts: z.array(z.enum(['links', 'images', 'tables'])),
  }),
  z.object({type: z.literal('tooLarge')}),
] as const;

export type ControlToEditor = z.infer<(typeof controlToEditor)[number]>;
export type ControlToApp = z.infer<(typeof controlToApp)[number]>;
