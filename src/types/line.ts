import {z} from 'zod';
import {requiredText} from './text';

/** Makes a space of each line break, with the blanks around it. */
export const onOneLine = (text: string) =>
  text.replace(/\s+/g, blanks =>
    /[\r\n\u2028\u2029]/.test(blanks) ? ' ' : blanks,
  );

/** Required text on one line. Android's one-line fields keep pasted breaks, unseen. */
export const requiredLine = (label: string, max: number) =>
  z.string().overwrite(onOneLine).pipe(requiredText(label, max));
