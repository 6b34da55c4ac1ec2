import * as z from 'zod/mini';
import {ITEM_KINDS, LINE_KINDS, MAX_LIST_DEPTH} from './pageLines';

const count = z.int().check(z.gte(0));

const lineSchema = z.object({
  kind: z.enum(LINE_KINDS),
  html: z.string(),
  isQuoted: z.optional(z.boolean()),
  item: z.optional(
    z.object({
      kind: z.enum(ITEM_KINDS),
      depth: z.int().check(z.gte(1), z.lte(MAX_LIST_DEPTH)),
      start: z.optional(count),
    }),
  ),
});

const placeSchema = z.object({line: count, offset: count});

/** Where a page was left: a line's index and a character offset in it. */
export type Place = z.infer<typeof placeSchema>;

const ofLoad = {pageId: z.string(), loadId: count};
// An answer repeats the request's number, so a late one is not taken for a new one.
const ofRequest = {...ofLoad, request: z.optional(count)};

/**
 * The messages that keep a page's text in step, from the app. A revision counts
 * the `loaded` and `patch` messages of one web view, from 1.
 */
export const syncToEditor = [
  z.object({
    type: z.literal('load'),
    ...ofLoad,
    // The last revision that `html` includes.
    revision: count,
    html: z.string(),
    place: placeSchema,
  }),
  // Covers every revision up to its own.
  z.object({type: z.literal('ack'), ...ofLoad, revision: count}),
  z.object({type: z.literal('finish'), ...ofRequest}),
] as const;

/** The messages that keep a page's text in step, from the editor. */
export const syncToApp = [
  // `instance` tells a repeated message from a page that has started again.
  z.object({type: z.literal('ready'), instance: z.string()}),
  z.object({
    type: z.literal('loaded'),
    ...ofLoad,
    revision: count,
    // Sent only for HTML that `htmlToLines` can't read.
    lines: z.optional(z.array(lineSchema)),
  }),
  z.object({
    type: z.literal('patch'),
    ...ofLoad,
    revision: count,
    from: count,
    removed: count,
    lines: z.array(lineSchema),
    place: placeSchema,
  }),
  z.object({type: z.literal('place'), ...ofLoad, place: placeSchema}),
  z.object({type: z.literal('finished'), ...ofRequest, revision: count}),
] as const;

export type SyncToEditor = z.infer<(typeof syncToEditor)[number]>;
export type SyncToApp = z.infer<(typeof syncToApp)[number]>;

/** The messages that are resent until they are acknowledged. */
export type Revised = Extract<SyncToApp, {type: 'loaded' | 'patch'}>;
