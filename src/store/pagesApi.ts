import type {Line} from '../../common/pageLines';
import {
  addPage,
  deletePage,
  deletePageForGood,
  listDeletedPages,
  listPages,
  movePageToNotebook,
  readNeighbours,
  reorderPage,
  restorePage,
} from '../services/PageService';
import {listVersions, readVersion} from '../services/PageVersionService';
import {searchPages} from '../services/SearchService';
import type {
  PageNeighbours,
  PageSummary,
  PageVersion,
  SearchResults,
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
    deletedPages: build.query<PageSummary[], string>({
      queryFn: reading(listDeletedPages),
      providesTags: ['Pages'],
    }),
    neighbours: build.query<PageNeighbours | null, string>({
      queryFn: reading(readNeighbours),
      providesTags: ['Pages'],
    }),
    searchPages: build.query<SearchResults, string>({
      queryFn: reading(searchPages),
      providesTags: ['Pages'],
      keepUnusedDataFor: 0,
    }),
    versions: build.query<PageVersion[], string>({
      queryFn: reading(listVersions),
      keepUnusedDataFor: 0,
    }),
    version: build.query<{title: string; lines: Line[]} | null, VersionOfPage>({
      queryFn: reading((context, {pageId, versionId}) =>
        readVersion(context, pageId, versionId),
      ),
      keepUnusedDataFor: 0,
    }),
    addPage: build.mutation<string, string>({
      queryFn: writing(addPage),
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
    deletePage: build.mutation<void, string>({
      queryFn: writing(deletePage),
      invalidatesTags: PAGES_AND_COUNTS,
    }),
    restorePage: build.mutation<void, string>({
      queryFn: writing(restorePage),
      invalidatesTags: PAGES_AND_COUNTS,
    }),
    deletePageForGood: build.mutation<void, string>({
      queryFn: writing(deletePageForGood),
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
  useSearchPagesQuery,
  useVersionsQuery,
  useVersionQuery,
  useAddPageMutation,
  useReorderPageMutation,
  useRenamePageMutation,
  useDeletePageForGoodMutation,
  useRestoreVersionMutation,
} = pagesApi;
