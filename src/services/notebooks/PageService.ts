import {giveSpaceBack} from '../../database/giveSpaceBack';
import type {Statement} from '../../database/transaction';
import type {PageNeighbours, PageSummary} from '../../types/notebooks';
import {closeSlot, openSlot, planReorder} from '../positions';
import type {Ordering, Slot} from '../positions';
import {timestamp} from '../ServiceContext';
import type {ServiceContext} from '../ServiceContext';
import {Refusal, write} from '../write';
import {DELETED_PAGES, slotAmongAll, slotAmongListed} from './deletedPages';
import {requireNotebook} from './NotebookService';
import {planNewPage} from './PageContentService';

export const PAGE_MISSING_MESSAGE = 'That page no longer exists.';

const PAGES: Ordering = {
  table: 'pages',
  siblings: 'notebook_id = ? AND deleted_at IS NULL',
};

const LABEL_AND_PREVIEW = `
  coalesce(nullif(title, ''), nullif(first_line, ''), 'Untitled') AS label,
  iif(title = '', second_line, first_line) AS preview`;

const SELECT_SUMMARIES = `
  SELECT id, notebook_id AS notebookId, title, ${LABEL_AND_PREVIEW}, position,
    updated_at AS updatedAt, deleted_at AS deletedAt
  FROM pages`;

export const listPages = (context: ServiceContext, notebookId: string) =>
  context.db.query<PageSummary>(
    `${SELECT_SUMMARIES} WHERE ${PAGES.siblings} ORDER BY position`,
    [notebookId],
  );

/** Most recently deleted first. */
export const listDeletedPages = (context: ServiceContext, notebookId: string) =>
  context.db.query<PageSummary>(
    `${SELECT_SUMMARIES} WHERE ${DELETED_PAGES.siblings} ORDER BY deleted_at DESC`,
    [notebookId],
  );

/** Reads a deleted page too. */
export const readPageSummary = async (
  context: ServiceContext,
  pageId: string,
): Promise<PageSummary | null> => {
  const [page] = await context.db.query<PageSummary>(
    `${SELECT_SUMMARIES} WHERE id = ?`,
    [pageId],
  );
  return page ?? null;
};

export const requirePageSummary = async (
  context: ServiceContext,
  pageId: string,
) => {
  const page = await readPageSummary(context, pageId);
  if (!page) {
    throw new Refusal(PAGE_MISSING_MESSAGE);
  }
  return page;
};

export const readNeighbours = async (
  context: ServiceContext,
  pageId: string,
): Promise<PageNeighbours | null> => {
  const siblings =
    'FROM pages WHERE notebook_id = page.notebook_id AND deleted_at IS NULL';
  const [neighbours] = await context.db.query<PageNeighbours>(
    `SELECT notebook_id AS notebookId, position + 1 AS number,
       (SELECT max(position) + 1 ${siblings}) AS count,
       (SELECT id ${siblings} AND position = page.position - 1) AS previousId,
       (SELECT id ${siblings} AND position = page.position + 1) AS nextId
     FROM pages AS page WHERE id = ? AND deleted_at IS NULL`,
    [pageId],
  );
  return neighbours ?? null;
};

/**
 * Makes room for pages at the end of a notebook, or at its top if it is set so.
 * They take the positions from `position` on, once the statements have run.
 */
export const planRoomForPages = async (
  context: ServiceContext,
  notebookId: string,
  count: number,
): Promise<{position: number; statements: Statement[]}> => {
  const {addsAtTop, pageCount} = await requireNotebook(context, notebookId);
  const top = {parentId: notebookId, position: 0};
  return addsAtTop
    ? {
        position: 0,
        statements: [
          openSlot(PAGES, top, count),
          openSlot(DELETED_PAGES, top, count),
        ],
      }
    : {position: pageCount, statements: []};
};

export const addPage = async (context: ServiceContext, notebookId: string) => {
  const id = context.newId();
  await write(context, {
    plan: async () => {
      const {position, statements} = await planRoomForPages(
        context,
        notebookId,
        1,
      );
      const updatedAt = timestamp(context);
      return [
        ...statements,
        ...planNewPage({id, notebookId, position, updatedAt}),
      ];
    },
  });
  return id;
};

const locatePage = async (context: ServiceContext, pageId: string) => {
  const page = await requirePageSummary(context, pageId);
  const slot: Slot = {parentId: page.notebookId, position: page.position};
  return {slot, state: page.deletedAt ? 'deleted' : 'listed'};
};

/** Closes the gaps that a listed page leaves when it goes from its notebook. */
const planLeaving = async (context: ServiceContext, slot: Slot) => [
  closeSlot(PAGES, slot),
  closeSlot(DELETED_PAGES, await slotAmongAll(context.db, slot)),
];

/** Removes a listed or deleted page, with its text and versions. */
export const planPageRemoval = async (
  context: ServiceContext,
  pageId: string,
): Promise<Statement[]> => {
  const {slot, state} = await locatePage(context, pageId);
  return [
    ...(state === 'listed'
      ? await planLeaving(context, slot)
      : [closeSlot(DELETED_PAGES, slot)]),
    {sql: 'DELETE FROM pages WHERE id = ?', params: [pageId]},
  ];
};

/** A page that is not in the expected state is left alone, as after a second tap. */
const changePage = (
  context: ServiceContext,
  pageId: string,
  expected: 'listed' | 'deleted',
  plan: (slot: Slot) => Statement[] | Promise<Statement[]>,
) =>
  write(context, {
    plan: async () => {
      const {slot, state} = await locatePage(context, pageId);
      return state === expected ? plan(slot) : [];
    },
  });

export const reorderPage = (
  context: ServiceContext,
  pageId: string,
  toIndex: number,
) =>
  changePage(context, pageId, 'listed', slot =>
    planReorder(context.db, PAGES, pageId, slot, toIndex),
  );

export const movePageToNotebook = (
  context: ServiceContext,
  pageId: string,
  notebookId: string,
) =>
  changePage(context, pageId, 'listed', async slot => {
    if (slot.parentId === notebookId) {
      return [];
    }
    const {position, statements} = await planRoomForPages(
      context,
      notebookId,
      1,
    );
    return [
      ...(await planLeaving(context, slot)),
      ...statements,
      {
        sql: 'UPDATE pages SET notebook_id = ?, position = ? WHERE id = ?',
        params: [notebookId, position, pageId],
      },
    ];
  });

export const deletePage = (context: ServiceContext, pageId: string) =>
  changePage(context, pageId, 'listed', async slot => {
    const {position} = await slotAmongAll(context.db, slot);
    return [
      closeSlot(PAGES, slot),
      {
        sql: 'UPDATE pages SET deleted_at = ?, position = ? WHERE id = ?',
        params: [timestamp(context), position, pageId],
      },
    ];
  });

/** Puts a deleted page back where it stood. */
export const restorePage = (context: ServiceContext, pageId: string) =>
  changePage(context, pageId, 'deleted', async slot => {
    const listed = await slotAmongListed(context.db, slot);
    return [
      openSlot(PAGES, listed),
      {
        sql: 'UPDATE pages SET deleted_at = NULL, position = ? WHERE id = ?',
        params: [listed.position, pageId],
      },
    ];
  });

export const deletePageForGood = async (
  context: ServiceContext,
  pageId: string,
) => {
  await changePage(context, pageId, 'deleted', () =>
    planPageRemoval(context, pageId),
  );
  await context.inTurn(() => giveSpaceBack(context.db));
};
