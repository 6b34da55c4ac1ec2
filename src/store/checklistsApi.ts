import {
  addItem,
  clearDone,
  deleteItem,
  listItems,
  restoreItems,
  setItemDone,
  uncheckAll,
} from '../services/ChecklistItemService';
import {
  createChecklist,
  deleteChecklist,
  listChecklists,
  renameChecklist,
} from '../services/ChecklistService';
import type {Checklist, ChecklistItem} from '../types/checklists';
import {api} from './api';
import {mutationsOf} from './mutationsOf';
import {reading} from './serviceCalls';

const TAGS = ['Checklists'] as const;
const changing = mutationsOf(TAGS);

/** Items are read once and then patched: change them through checklistEdits. */
export const checklistsApi = api
  .enhanceEndpoints({addTagTypes: TAGS})
  .injectEndpoints({
    endpoints: build => ({
      checklists: build.query<Checklist[], void>({
        queryFn: reading(listChecklists),
        providesTags: TAGS,
      }),
      checklistItems: build.query<ChecklistItem[], string>({
        queryFn: reading(listItems),
      }),
      createChecklist: build.mutation(changing(createChecklist)),
      renameChecklist: build.mutation(changing(renameChecklist)),
      deleteChecklist: build.mutation(changing(deleteChecklist)),
      addItem: build.mutation(changing(addItem)),
      setItemDone: build.mutation(changing(setItemDone)),
      deleteItem: build.mutation(changing(deleteItem)),
      restoreItems: build.mutation(changing(restoreItems)),
      uncheckAll: build.mutation(changing(uncheckAll)),
      clearDone: build.mutation(changing(clearDone)),
    }),
  });

export const {
  useChecklistsQuery,
  useChecklistItemsQuery,
  useCreateChecklistMutation,
  useRenameChecklistMutation,
  useDeleteChecklistMutation,
} = checklistsApi;
