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

// Loads are numbered by the app, and later ones have higher numbers.
const loadId = count;

/**
 * The messages that keep a page's text in step, from the app. A revision counts
 * the `loaded` and `patch` messages of one web view, from 1.
 */
export const syncToEditor = [
  z.object({
    type: z.literal('load'),
    loadId,
    pageId: z.string(),
    // The last revision that the title and text include.
    revision: count,
    title: z.optional(z.string()),
    html: z.string(),
    place: placeSchema,
    isReadOnly: z.optional(z.boolean()),
  }),
  // A load of no page, which is confirmed like any other.
  z.object({type: z.literal('close'), loadId}),
  // Covers every revision up to its own.
  z.object({type: z.literal('ack'), loadId, revision: count}),
  // Asks the editor to end any composed word and name its last revision.
  z.object({type: z.literal('finish'), loadId, request: count}),
] as const;

/** The messages that keep a page's text in step, from the editor. */
export const syncToApp = [
  // `instance` tells a repeated message from a page that has started again.
  z.object({type: z.literal('ready'), instance: z.string()}),
  z.object({
    type: z.literal('loaded'),
    loadId,
    revision: count,
    // The HTML was not in our format, so the editor shows no page.
    isUnreadable: z.optional(z.boolean()),
  }),
  z.object({
    type: z.literal('patch'),
    loadId,
    revision: count,
    // Left out when it has not changed.
    title: z.optional(z.string()),
    from: count,
    removed: count,
    lines: z.array(lineSchema),
    place: placeSchema,
  }),
  z.object({type: z.literal('place'), loadId, place: placeSchema}),
  // It repeats the request's number, so a late answer is not taken for a new one.
  z.object({type: z.literal('finished'), request: count, revision: count}),
] as const;

export type SyncToEditor = z.infer<(typeof syncToEditor)[number]>;
export type SyncToApp = z.infer<(typeof syncToApp)[number]>;
export type Patch = Extract<SyncToApp, {type: 'patch'}>;

/** The messages that are resent until they are acknowledged. */
export type Revised = Extract<SyncToApp, {type: 'loaded' | 'patch'}>;
