import {inPageRange} from '../../database/pages/storedPieces';
import type {Statement} from '../../database/transaction';
import {timestamp} from '../ServiceContext';
import type {ServiceContext} from '../ServiceContext';
import {write} from '../write';
import {planNewNotebook, readLastWrittenNotebook} from './NotebookService';
import {planNewPage} from './PageContentService';
import {planPageRemoval, planRoomForPages} from './PageService';

const FIRST_NOTEBOOK = {name: 'Notes', color: 'slate'} as const;

/** Adds a page to the notebook last written in, or to a new "Notes". Gives its id. */
export const addQuickPage = async (context: ServiceContext) => {
  const id = context.newId();
  await write(context, {
    plan: async () => {
      const notebook = await readLastWrittenNotebook(context);
      const notebookId = notebook?.id ?? context.newId();
      const {position, statements} = notebook
        ? await planRoomForPages(context, notebookId, 1)
        : {
            position: 0,
            statements: [planNewNotebook(context, notebookId, FIRST_NOTEBOOK)],
          };
      return [
        ...statements,
        ...planNewPage({
          id,
          notebookId,
          position,
          updatedAt: timestamp(context),
        }),
        {sql: 'UPDATE pages SET is_quick = 1 WHERE id = ?', params: [id]},
      ];
    },
  });
  return id;
};

/**
 * Call when a page has been left and its draft is saved. Removes it if it came
 * from `addQuickPage` and has no title, no text and no earlier version, and says
 * whether it did. One that stays, or that the user deleted, is then like any other.
 */
export const dropPageIfBlank = async (
  context: ServiceContext,
  pageId: string,
): Promise<boolean> => {
  let isDropped = false;
  await write(context, {
    isAllowedReadOnly: true,
    plan: async (): Promise<Statement[]> => {
      const [page] = await context.db.query<{isBlank: number}>(
        `SELECT title = '' AND first_line = '' AND deleted_at IS NULL
           AND NOT EXISTS (SELECT 1 FROM page_versions WHERE ${inPageRange('page_versions.id')}) AS isBlank
         FROM pages WHERE id = ? AND is_quick`,
        [pageId],
      );
      isDropped = page?.isBlank === 1;
      return isDropped
        ? planPageRemoval(context, pageId)
        : [
            {
              sql: 'UPDATE pages SET is_quick = 0 WHERE id = ? AND is_quick',
              params: [pageId],
            },
          ];
    },
  });
  return isDropped;
};

/** For launch: drops the blank quick pages that were open when the app was killed. */
export const dropBlankQuickPages = async (context: ServiceContext) => {
  const pages = await context.db.query<{id: string}>(
    'SELECT id FROM pages WHERE is_quick',
  );
  for (const {id} of pages) {
    await dropPageIfBlank(context, id);
  }
};
