import {
  addItems,
  clearDone,
  deleteItems,
  listItems,
  restoreItems,
  setItemDone,
  setItemText,
  uncheckAll,
} from '../services/lists/ChecklistItemService';
import {
  createChecklist,
  deleteChecklist,
  listChecklists,
  renameChecklist,
} from '../services/lists/ChecklistService';
import type {Checklist, ChecklistItem} from '../types/checklists';
import {api} from './api';
import {reading, writing} from './serviceCalls';

const TAGS = ['Checklists'] as const;

/** Items are read once and then patched: change them through checklistEdits. */
export const checklistsApi = api
  .enhanceEndpoints({addTagTypes: [...TAGS, 'Items']})
  .injectEndpoints({
    endpoints: build => ({
      checklists: build.query<Checklist[], void>({
        queryFn: reading(listChecklists),
        providesTags: TAGS,
      }),
      checklistItems: build.query<ChecklistItem[], string>({
        queryFn: reading(listItems),
        // No edit invalidates this. It is for reading everything again, as after an import.
        providesTags: ['Items'],
      }),
      createChecklist: build.mutation<string, string>({
        queryFn: writing(createChecklist),
        invalidatesTags: TAGS,
      }),
      renameChecklist: build.mutation<void, {id: string; name: string}>({
        queryFn: writing((context, {id, name}) =>
          renameChecklist(context, id, name),
        ),
        invalidatesTags: TAGS,
      }),
      deleteChecklist: build.mutation<void, string>({
        queryFn: writing(deleteChecklist),
        invalidatesTags: TAGS,
      }),
      addItems: build.mutation<
        ChecklistItem[],
        {checklistId: string; texts: string[]}
      >({
        queryFn: writing((context, {checklistId, texts}) =>
          addItems(context, checklistId, texts),
        ),
        invalidatesTags: TAGS,
      }),
      setItemDone: build.mutation<
        ChecklistItem[],
        {id: string; isDone: boolean}
      >({
        queryFn: writing((context, {id, isDone}) =>
          setItemDone(context, id, isDone),
        ),
        invalidatesTags: TAGS,
      }),
      setItemText: build.mutation<ChecklistItem[], {id: string; text: string}>({
        queryFn: writing((context, {id, text}) =>
          setItemText(context, id, text),
        ),
        invalidatesTags: TAGS,
      }),
      deleteItems: build.mutation<ChecklistItem[], string[]>({
        queryFn: writing(deleteItems),
        invalidatesTags: TAGS,
      }),
      restoreItems: build.mutation<ChecklistItem[], ChecklistItem[]>({
        queryFn: writing(restoreItems),
        invalidatesTags: TAGS,
      }),
      uncheckAll: build.mutation<ChecklistItem[], string>({
        queryFn: writing(uncheckAll),
        invalidatesTags: TAGS,
      }),
      clearDone: build.mutation<ChecklistItem[], string>({
        queryFn: writing(clearDone),
        invalidatesTags: TAGS,
      }),
    }),
  });

export const {
  useChecklistsQuery,
  useChecklistItemsQuery,
  useCreateChecklistMutation,
  useRenameChecklistMutation,
  useDeleteChecklistMutation,
} = checklistsApi;
