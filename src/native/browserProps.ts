// Props that give a browser's views the manners that a phone's have already.

/** For a row of buttons: a press leaves the focus and selection where they are. */
export const KEEPS_FOCUS: object = {};

/** For a draggable list: its rows measure the same wherever it is scrolled to. */
export const MEASURES_FROM_CONTENT: object = {};

/** For a multiline field with a `submitBehavior`: Return submits, and adds no line. */
export const submitsOnReturn = (onSubmitEditing: () => void): object => ({
  onSubmitEditing,
});

/** For a Switch: its thumb has this colour both on and off. */
export const thumbColored = (thumbColor: string): object => ({thumbColor});
