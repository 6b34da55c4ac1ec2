import {z} from 'zod';
import {boundedText, requiredLine, requiredText} from '../utils/textRules';
import {colorSchema} from './colors';
import type {ColorName} from './colors';

export const MAX_COLUMNS = 20;

export const boardNameSchema = requiredLine('Name', 60);
export const columnNameSchema = requiredLine('Name', 40);
export const cardTitleSchema = requiredLine('Title', 120);
export const descriptionSchema = boundedText('Description', 5000);
export const dueDateSchema = z.iso.date('Choose a date.').nullable();
export const tagNameSchema = requiredLine('Name', 24);
export const tagSchema = z.object({name: tagNameSchema, color: colorSchema});
export const commentSchema = requiredText('Comment', 1000);

export interface BoardSummary {
  id: string;
  name: string;
  updatedAt: string;
  cardCount: number;
}

export interface Tag {
  id: string;
  name: string;
  color: ColorName;
}

/** What a tile shows. It holds no position, so a move changes no other card. */
export interface CardSummary {
  id: string;
  title: string;
  /** A local YYYY-MM-DD. */
  dueDate: string | null;
  tags: Tag[];
  commentCount: number;
}

export interface Column {
  id: string;
  name: string;
  cards: CardSummary[];
}

export interface Board {
  id: string;
  name: string;
  columns: Column[];
}

export interface Comment {
  id: string;
  body: string;
  createdAt: string;
}

export interface Card {
  id: string;
  title: string;
  description: string;
  dueDate: string | null;
  boardId: string;
  columnId: string;
  columnName: string;
  /** Every column of the card's board, in order. */
  boardColumns: Omit<Column, 'cards'>[];
  /** Every tag of the card's board. */
  boardTags: Tag[];
  tagIds: string[];
  comments: Comment[];
}

/** `index` counts the column's cards without the one that is moving. */
export interface CardPlace {
  columnId: string;
  index: number;
}
