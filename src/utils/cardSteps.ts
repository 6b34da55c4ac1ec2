import type {Column} from '../types/boards';

/** A screen reader's actions on a tile, in place of dragging it. */
export const CARD_STEPS = [
  {name: 'up', label: 'Move up'},
  {name: 'down', label: 'Move down'},
  {name: 'left', label: 'Move to previous column'},
  {name: 'right', label: 'Move to next column'},
] as const;

export type CardStep = (typeof CARD_STEPS)[number]['name'];

/** Where a step takes a card, or undefined at the board's edge. */
export const stepCard = (
  columns: readonly Column[],
  cardId: string,
  step: CardStep,
) => {
  const isCard = ({id}: {id: string}) => id === cardId;
  const at = columns.findIndex(({cards}) => cards.some(isCard));
  if (step === 'left' || step === 'right') {
    const column: Column | undefined = columns[at + (step === 'left' ? -1 : 1)];
    return column && {column, index: column.cards.length};
  }
  const column = columns[at];
  const index = column.cards.findIndex(isCard) + (step === 'up' ? -1 : 1);
  return index in column.cards ? {column, index} : undefined;
};
