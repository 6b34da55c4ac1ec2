import {original} from '@reduxjs/toolkit';
import type {ChecklistItem} from '../types/checklists';
import {countOf} from '../utils/countOf';
import type {Outcome} from './api';
import {checklistsApi} from './checklistsApi';
import type {Thunk} from './createStore';
import {showToast} from './toastsSlice';

// Each edit is written first and shown second, so the screen never holds what
// the database doesn't, and a failure leaves nothing to take back.
const {endpoints, util} = checklistsApi;

// No hook would ever clear these results from the store.
const UNTRACKED = {track: false};

/** Resolves with the items that it changed, or with an error. */
type Edit = Thunk<Promise<Outcome<ChecklistItem[]>>>;

/** Swaps items in the cached list. The rest keep their identity, and so their rows. */
const swap =
  (old: ChecklistItem[], fresh: ChecklistItem[]): Thunk =>
  dispatch => {
    if (old.length > 0) {
      const ids = new Set(old.map(item => item.id));
      dispatch(
        util.updateQueryData('checklistItems', old[0].checklistId, draft =>
          (original(draft) ?? draft)
            .filter(item => !ids.has(item.id))
            .concat(fresh)
            .sort((a, b) => a.position - b.position),
        ),
      );
    }
  };

const showing =
  (change: Edit): Edit =>
  async dispatch => {
    const outcome = await dispatch(change);
    dispatch(swap(outcome.data ?? [], outcome.data ?? []));
    return outcome;
  };

const hiding =
  (change: Edit): Edit =>
  async dispatch => {
    const outcome = await dispatch(change);
    dispatch(swap(outcome.data ?? [], []));
    return outcome;
  };

const restoreItems = (items: ChecklistItem[]) =>
  showing(endpoints.restoreItems.initiate(items, UNTRACKED));

const deleteItems = (items: ChecklistItem[]) =>
  hiding(
    endpoints.deleteItems.initiate(
      items.map(item => item.id),
      UNTRACKED,
    ),
  );

/** Follows an edit with a toast such as "Deleted 3 items". */
const withUndo =
  (verb: string, edit: Edit, undo: (items: ChecklistItem[]) => Edit): Edit =>
  async dispatch => {
    const outcome = await dispatch(edit);
    const items = outcome.data ?? [];
    if (items.length > 0) {
      const what =
        items.length === 1
          ? `“${items[0].text}”`
          : countOf(items.length, 'item');
      dispatch(
        showToast({
          message: `${verb} ${what}`,
          action: {label: 'Undo', onPress: () => dispatch(undo(items))},
        }),
      );
    }
    return outcome;
  };

/** Several at once come from a paste, which may have been a slip. */
export const addChecklistItems = (checklistId: string, texts: string[]) => {
  const add = showing(
    endpoints.addItems.initiate({checklistId, texts}, UNTRACKED),
  );
  return texts.length > 1 ? withUndo('Added', add, deleteItems) : add;
};

export const toggleItem = ({id, done}: ChecklistItem) =>
  showing(endpoints.setItemDone.initiate({id, isDone: !done}, UNTRACKED));

export const editItem = (id: string, text: string) =>
  showing(endpoints.setItemText.initiate({id, text}, UNTRACKED));

export const uncheckAllItems = (checklistId: string) =>
  showing(endpoints.uncheckAll.initiate(checklistId, UNTRACKED));

export const deleteItemWithUndo = (item: ChecklistItem) =>
  withUndo('Deleted', deleteItems([item]), restoreItems);

export const clearDoneWithUndo = (checklistId: string) =>
  withUndo(
    'Deleted',
    hiding(endpoints.clearDone.initiate(checklistId, UNTRACKED)),
    restoreItems,
  );
