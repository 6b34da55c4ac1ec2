import {original} from '@reduxjs/toolkit';
import type {ChecklistItem} from '../types/checklists';
import {countOf} from '../utils/countOf';
import {checklistsApi} from './checklistsApi';
import type {Thunk} from './createStore';
import {showToast} from './toastsSlice';

// Each edit is written first and shown second, so the screen never holds what
// the database doesn't, and a failure leaves nothing to take back.
const {endpoints, util} = checklistsApi;

// No hook would ever clear these results from the store.
const UNTRACKED = {track: false};

/** Resolves with whether it was saved. */
type Edit = Thunk<Promise<boolean>>;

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
  (change: Thunk<Promise<{data?: ChecklistItem | ChecklistItem[]}>>): Edit =>
  async dispatch => {
    const {data} = await dispatch(change);
    const items = [data ?? []].flat();
    dispatch(swap(items, items));
    return !!data;
  };

const removing =
  (change: Thunk<Promise<{data?: ChecklistItem[]}>>): Edit =>
  async dispatch => {
    const {data: gone} = await dispatch(change);
    if (gone?.length) {
      dispatch(swap(gone, []));
      const what =
        gone.length === 1 ? `“${gone[0].text}”` : countOf(gone.length, 'item');
      const onPress = () =>
        dispatch(showing(endpoints.restoreItems.initiate([gone], UNTRACKED)));
      dispatch(
        showToast({
          message: `Deleted ${what}`,
          action: {label: 'Undo', onPress},
        }),
      );
    }
    return !!gone;
  };

export const addChecklistItem = (checklistId: string, text: string) =>
  showing(endpoints.addItem.initiate([checklistId, text], UNTRACKED));

export const toggleItem = ({id, done}: ChecklistItem) =>
  showing(endpoints.setItemDone.initiate([id, !done], UNTRACKED));

export const uncheckAllItems = (checklistId: string) =>
  showing(endpoints.uncheckAll.initiate([checklistId], UNTRACKED));

export const deleteItemWithUndo = (id: string) =>
  removing(endpoints.deleteItem.initiate([id], UNTRACKED));

export const clearDoneWithUndo = (checklistId: string) =>
  removing(endpoints.clearDone.initiate([checklistId], UNTRACKED));
