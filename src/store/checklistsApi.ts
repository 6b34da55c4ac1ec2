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
import {reading, writing} from './serviceCalls';

/** Items are read once and then patched: change them through checklistEdits. */
export const checklistsApi = api
  .enhanceEndpoints({addTagTypes: ['Checklists']})
  .injectEndpoints({
    endpoints: build => {
      const change = <Arg, Result>(
        call: Parameters<typeof writing<Arg, Result>>[0],
      ) =>
        build.mutation<Result, Arg>({
          queryFn: writing(call),
          invalidatesTags: ['Checklists'],
        });

      return {
        checklists: build.query<Checklist[], void>({
          queryFn: reading(listChecklists),
          providesTags: ['Checklists'],
        }),
        checklistItems: build.query<ChecklistItem[], string>({
          queryFn: reading(listItems),
        }),
        createChecklist: change(createChecklist),
        renameChecklist: change(
          (context, {id, name}: {id: string; name: string}) =>
            renameChecklist(context, id, name),
        ),
        deleteChecklist: change(deleteChecklist),
        addItem: change(
          (context, {checklistId, text}: {checklistId: string; text: string}) =>
            addItem(context, checklistId, text),
        ),
        setItemDone: change(
          (context, {id, done}: {id: string; done: boolean}) =>
            setItemDone(context, id, done),
        ),
        deleteItem: change(deleteItem),
        restoreItems: change(restoreItems),
        uncheckAll: change(uncheckAll),
        clearDone: change(clearDone),
      };
    },
  });

export const {
  useChecklistsQuery,
  useChecklistItemsQuery,
  useCreateChecklistMutation,
  useRenameChecklistMutation,
  useDeleteChecklistMutation,
} = checklistsApi;
