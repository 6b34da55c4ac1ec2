import {z} from 'zod';
import {requiredLine} from '../utils/textRules';

export const checklistNameSchema = requiredLine('Name', 60);
export const itemTextSchema = requiredLine('Item', 200);
export const itemTextsSchema = z
  .array(itemTextSchema)
  .min(1, "Item can't be blank.");

export const checklistItemSchema = z.object({
  id: z.string(),
  checklistId: z.string(),
  text: itemTextSchema,
  done: z.boolean(),
  position: z.int(),
  doneAt: z.string().nullable(),
});

export type ChecklistItem = z.infer<typeof checklistItemSchema>;

export interface Progress {
  done: number;
  total: number;
}

export interface Checklist extends Progress {
  id: string;
  name: string;
}
