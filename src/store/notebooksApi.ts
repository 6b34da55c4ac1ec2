import {
  countNotebookContents,
  createNotebook,
  deleteNotebook,
  deleteNotebookForGood,
  listDeletedNotebooks,
  listNotebooks,
  readNotebook,
  recolorNotebook,
  renameNotebook,
  restoreNotebook,
  setAddsAtTop,
} from '../services/notebooks/NotebookService';
import type {ColorName} from '../types/colors';
import type {Notebook, NotebookContents} from '../types/notebooks';
import {api} from './api';
import {reading, writing} from './serviceCalls';

type NameAndColor = {name: string; color: ColorName};

/** `Notebooks` covers page counts too; `Pages` is all that lists or finds pages. */
export const notebooksApi = api
  .enhanceEndpoints({addTagTypes: ['Notebooks', 'Pages']})
  .injectEndpoints({
    endpoints: build => ({
      notebooks: build.query<Notebook[], void>({
        queryFn: reading(listNotebooks),
        providesTags: ['Notebooks'],
      }),
      deletedNotebooks: build.query<Notebook[], void>({
        queryFn: reading(listDeletedNotebooks),
        providesTags: ['Notebooks'],
      }),
      notebook: build.query<Notebook | null, string>({
        queryFn: reading(readNotebook),
        providesTags: ['Notebooks'],
      }),
      notebookContents: build.query<
        NotebookContents,
        {id: string; unsavedPageIds: readonly string[]}
      >({
        queryFn: reading((context, {id, unsavedPageIds}) =>
          countNotebookContents(context, id, unsavedPageIds),
        ),
        keepUnusedDataFor: 0,
      }),
      createNotebook: build.mutation<string, NameAndColor>({
        queryFn: writing(createNotebook),
        invalidatesTags: ['Notebooks'],
      }),
      renameNotebook: build.mutation<void, {id: string; name: string}>({
        queryFn: writing((context, {id, name}) =>
          renameNotebook(context, id, name),
        ),
        invalidatesTags: ['Notebooks', 'Pages'],
      }),
      recolorNotebook: build.mutation<void, {id: string; color: ColorName}>({
        queryFn: writing((context, {id, color}) =>
          recolorNotebook(context, id, color),
        ),
        invalidatesTags: ['Notebooks', 'Pages'],
      }),
      setAddsAtTop: build.mutation<void, {id: string; addsAtTop: boolean}>({
        queryFn: writing((context, {id, addsAtTop}) =>
          setAddsAtTop(context, id, addsAtTop),
        ),
        invalidatesTags: ['Notebooks'],
      }),
      restoreNotebook: build.mutation<void, string>({
        queryFn: writing(restoreNotebook),
        invalidatesTags: ['Notebooks', 'Pages'],
      }),
      deleteNotebookForGood: build.mutation<void, string>({
        queryFn: writing(async (context, id) => {
          await deleteNotebookForGood(context, id);
          // A draft that finds its page gone stops trying to save.
          context.drafts.flushAll();
        }),
        invalidatesTags: ['Notebooks', 'Pages'],
      }),
      deleteNotebook: build.mutation<void, string>({
        queryFn: writing(deleteNotebook),
        invalidatesTags: ['Notebooks', 'Pages'],
      }),
    }),
  });

export const {
  useNotebooksQuery,
  useDeletedNotebooksQuery,
  useNotebookQuery,
  useNotebookContentsQuery,
  useCreateNotebookMutation,
  useRenameNotebookMutation,
  useRecolorNotebookMutation,
  useSetAddsAtTopMutation,
  useDeleteNotebookForGoodMutation,
} = notebooksApi;
