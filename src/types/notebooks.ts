import {z} from 'zod';
import type {TextRange} from '../../common/foldText';
import {MAX_TITLE_LENGTH} from '../../common/pageLines';
import type {Place} from '../../common/syncMessages';
import {boundedText, optionalLine, requiredLine} from '../utils/textRules';
import {colorSchema} from './colors';
import type {ColorName} from './colors';

export const notebookNameSchema = requiredLine('Name', 60);
export const searchSchema = boundedText('The search', 500);
export const notebookSchema = z.object({
  name: notebookNameSchema,
  color: colorSchema,
});
export const pageTitleSchema = optionalLine('Title', MAX_TITLE_LENGTH);

export interface Notebook {
  id: string;
  name: string;
  color: ColorName;
  createdAt: string;
  deletedAt: string | null;
  /** New pages go first, not last. */
  addsAtTop: boolean;
  pageCount: number;
}

/** What deleting a notebook would take with it. */
export interface NotebookContents {
  pages: number;
  deletedPages: number;
  unsavedPages: number;
}

export interface PageSummary {
  id: string;
  notebookId: string;
  title: string;
  /** The title, else the first line, else "Untitled". */
  label: string;
  /** A line of text that does not repeat the label. */
  preview: string;
  position: number;
  updatedAt: string;
  deletedAt: string | null;
}

export interface PageNeighbours {
  notebookId: string;
  /** Counts from 1. */
  number: number;
  count: number;
  previousId: string | null;
  nextId: string | null;
}

export interface PageVersion {
  id: number;
  createdAt: string;
  title: string;
  wordCount: number;
}

export interface PageSearch {
  query: string;
  /** Searches that notebook alone. */
  notebookId?: string;
  /** The `nextOffset` of the results before. */
  offset?: number;
}

export interface FoundPage {
  pageId: string;
  notebookId: string;
  notebookName: string;
  notebookColor: ColorName;
  updatedAt: string;
  label: string;
  labelMarks: TextRange[];
  /** Never repeats the label, and may be empty. */
  snippet: string;
  snippetMarks: TextRange[];
  /** Where to open the page, and what to find there. */
  match: {place: Place; find: string};
}

export interface FoundPages {
  results: FoundPage[];
  /** Null when there are no more. */
  nextOffset: number | null;
}
