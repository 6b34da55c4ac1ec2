import type {KeyboardEvent} from 'react';

// A browser's screen readers have no custom actions, so the Delete key serves.
export const deleteAction = (onDelete: () => unknown): object => ({
  onKeyDown: ({key}: KeyboardEvent) => key === 'Delete' && onDelete(),
});
