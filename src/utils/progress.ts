import type {ChecklistItem, Progress} from '../types/checklists';

export const progressOf = (items: readonly ChecklistItem[]): Progress => ({
  done: items.filter(item => item.done).length,
  total: items.length,
});

export const percentOf = ({done, total}: Progress) =>
  total === 0 ? 0 : Math.round((100 * done) / total);
