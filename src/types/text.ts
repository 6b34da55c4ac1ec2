import {z} from 'zod';
import {storable} from '../../common/storable';

/** Text of at most `max` code points, kept as typed. */
export const boundedText = (label: string, max: number) =>
  z
    .string()
    .overwrite(storable)
    .superRefine((text, context) => {
      const over = Array.from(text).length - max;
      if (over > 0) {
        const amount = over === 1 ? '1 character' : `${over} characters`;
        context.addIssue({
          code: 'custom',
          message: `${label} is ${amount} over the limit of ${max}.`,
        });
      }
    });

/** Trimmed text of at most `max` code points. */
export const trimmedText = (label: string, max: number) =>
  z.string().trim().pipe(boundedText(label, max));

/** Trimmed text of 1 to `max` code points. */
export const requiredText = (label: string, max: number) =>
  trimmedText(label, max).refine(
    text => /[^\s\u200b-\u200f\u2060]/.test(text),
    `${label} can't be blank.`,
  );
