import {z} from 'zod';
import {storable} from '../../common/storable';
import {countOf} from './countOf';

// Each rule starts here. Trimming first would leave the blanks that a dropped
// character had hidden, and a stored name would change when it is imported.
const storableText = z.string().overwrite(storable);

/** Text of at most `max` code points, kept as typed. */
export const boundedText = (label: string, max: number) =>
  storableText.superRefine((text, context) => {
    const over = Array.from(text).length - max;
    if (over > 0) {
      context.addIssue({
        code: 'custom',
        message: `${label} is ${countOf(over, 'character')} over the limit of ${max}.`,
      });
    }
  });

/** Makes a space of each line break, with the blanks around it. */
export const onOneLine = (text: string) =>
  text.replace(/\s+/g, blanks =>
    /[\r\n\u2028\u2029]/.test(blanks) ? ' ' : blanks,
  );

/** Trimmed text of 1 to `max` code points. */
export const requiredText = (label: string, max: number) =>
  storableText
    .trim()
    .pipe(boundedText(label, max))
    .refine(
      text => /[^\s\u200b-\u200f\u2060]/.test(text),
      `${label} can't be blank.`,
    );

/** Trimmed text on one line. Android's one-line fields keep pasted breaks, unseen. */
export const optionalLine = (label: string, max: number) =>
  storableText.overwrite(onOneLine).trim().pipe(boundedText(label, max));

export const requiredLine = (label: string, max: number) =>
  storableText.overwrite(onOneLine).pipe(requiredText(label, max));
