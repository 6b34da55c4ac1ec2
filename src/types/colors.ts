import {z} from 'zod';

/** The muted colours of notebooks and tags. These names are what is stored. */
export const COLOR_NAMES = [
  'slate',
  'teal',
  'sage',
  'sand',
  'clay',
  'rose',
  'plum',
  'stone',
] as const;

export const colorSchema = z.enum(COLOR_NAMES, 'Choose a colour.');

export type ColorName = z.infer<typeof colorSchema>;
