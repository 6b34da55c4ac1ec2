import {z} from 'zod';
import {requiredText} from './text';

export const checklistNameSchema = requiredText('Name', 60);
export const itemTextSchema = requiredText('Item', 200);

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
