import {
  readNotebook,
  restoreNotebook,
} from '../services/notebooks/NotebookService';
import {
  addPage,
  deletePage,
  deletePageForGood,
  listDeletedPages,
  listPages,
  movePageToNotebook,
  readNeighbours,
  readPageSummary,
  reorderPage,
  requirePageSummary,
  restorePage,
} from '../services/notebooks/PageService';
import {listVersions} from '../services/notebooks/PageVersionService';
import {addQuickPage} from '../services/notebooks/QuickPageService';
import {findPages} from '../services/notebooks/SearchService';
import type {
  FoundPages,
  PageNeighbours,
  PageSearch,
  PageSummary,
  PageVersion,
} from '../types/notebooks';
import {notebooksApi} from './notebooksApi';
import {reading, writing} from './serviceCalls';

type PageInNotebook = {pageId: string; notebookId: string};
type VersionOfPage = {pageId: string; versionId: number};

const PAGES_AND_COUNTS = ['Pages', 'Notebooks'] as const;

export const pagesApi = notebooksApi.injectEndpoints({
  endpoints: build => ({
    pages: build.query<PageSummary[], string>({
      queryFn: reading(listPages),
      providesTags: ['Pages'],
    }),
    pageSummary: build.query<PageSummary | null, string>({
      queryFn: reading(readPageSummary),
      providesTags: ['Pages'],
      keepUnusedDataFor: 0,
    }),
    deletedPages: build.query<PageSummary[], string>({
      // All the pages of a deleted notebook count as deleted.
      queryFn: reading(async (context, notebookId) => [
        ...((await readNotebook(context, notebookId))?.deletedAt
          ? await listPages(context, notebookId)
          : []),
        ...(await listDeletedPages(context, notebookId)),
      ]),
      providesTags: ['Pages'],
    }),
    neighbours: build.query<PageNeighbours | null, string>({
      queryFn: reading(readNeighbours),
      providesTags: ['Pages'],
    }),
    searchPages: build.infiniteQuery<FoundPages, PageSearch, number>({
      queryFn: reading((context, {queryArg, pageParam}) =>
        findPages(context, {...queryArg, offset: pageParam}),
      ),
      infiniteQueryOptions: {
        initialPageParam: 0,
        getNextPageParam: ({nextOffset}) => nextOffset,
      },
      providesTags: ['Pages'],
      keepUnusedDataFor: 0,
    }),
    versions: build.query<PageVersion[], string>({
      queryFn: reading(listVersions),
      keepUnusedDataFor: 0,
    }),
    addPage: build.mutation<string, string>({
      queryFn: writing(addPage),
      invalidatesTags: PAGES_AND_COUNTS,
    }),
    addQuickPage: build.mutation<string, void>({
      queryFn: writing(addQuickPage),
      invalidatesTags: PAGES_AND_COUNTS,
    }),
    reorderPage: build.mutation<void, PageInNotebook & {to: number}>({
      queryFn: writing((context, {pageId, to}) =>
        reorderPage(context, pageId, to),
      ),
      // A dropped row stays where it fell. If the write fails, the list that is
      // read afterwards puts it back.
      onQueryStarted: ({pageId, notebookId, to}, {dispatch}) => {
        dispatch(
          pagesApi.util.updateQueryData('pages', notebookId, pages => {
            const from = pages.findIndex(page => page.id === pageId);
            pages.splice(to, 0, ...pages.splice(from, 1));
          }),
        );
      },
      invalidatesTags: ['Pages'],
    }),
    movePage: build.mutation<void, PageInNotebook>({
      queryFn: writing((context, {pageId, notebookId}) =>
        movePageToNotebook(context, pageId, notebookId),
      ),
      invalidatesTags: PAGES_AND_COUNTS,
    }),
    /** Gives the page's label, read now because the lists lag behind an open editor. */
    deletePage: build.mutation<string, string>({
      queryFn: writing(async (context, pageId) => {
        await deletePage(context, pageId);
        return (await requirePageSummary(context, pageId)).label;
      }),
      invalidatesTags: PAGES_AND_COUNTS,
    }),
    /** Gives the name of what came back: the page, or its deleted notebook with it. */
    restorePage: build.mutation<string, string>({
      queryFn: writing(async (context, pageId) => {
        await restorePage(context, pageId);
        const page = await requirePageSummary(context, pageId);
        const notebook = await readNotebook(context, page.notebookId);
        if (!notebook?.deletedAt) {
          return page.label;
        }
        await restoreNotebook(context, notebook.id);
        return notebook.name;
      }),
      invalidatesTags: PAGES_AND_COUNTS,
    }),
    deletePageForGood: build.mutation<void, string>({
      queryFn: writing(async (context, pageId) => {
        await deletePageForGood(context, pageId);
        // A draft that finds its page gone stops trying to save.
        context.drafts.flushAll();
      }),
      invalidatesTags: ['Pages'],
    }),
    renamePage: build.mutation<void, {pageId: string; title: string}>({
      queryFn: writing(({drafts}, {pageId, title}) =>
        drafts.renamePage(pageId, title),
      ),
    }),
    restoreVersion: build.mutation({
      queryFn: writing(({drafts}, {pageId, versionId}: VersionOfPage) =>
        drafts.restoreVersion(pageId, versionId),
      ),
    }),
  }),
});

export const {
  usePagesQuery,
  useDeletedPagesQuery,
  useNeighboursQuery,
  usePageSummaryQuery,
  useSearchPagesInfiniteQuery,
  useVersionsQuery,
  useAddPageMutation,
  useAddQuickPageMutation,
  useReorderPageMutation,
  useRenamePageMutation,
  useDeletePageForGoodMutation,
  useRestoreVersionMutation,
} = pagesApi;
