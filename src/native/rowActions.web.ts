import type {KeyboardEvent} from 'react';
import type {RowActions} from './rowActions';

// A browser's screen readers have no custom actions, so keys serve.
export const rowActions = (actions: RowActions): object => ({
  onKeyDown: ({key}: KeyboardEvent) => {
    if (key === 'F2') {
      actions.edit?.();
    } else if (key === 'Delete') {
      actions.delete?.();
    }
  },
});
