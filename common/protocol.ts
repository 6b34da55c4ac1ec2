import * as z from 'zod/mini';
import {controlToApp, controlToEditor} from './controlMessages';
import {syncToApp, syncToEditor} from './syncMessages';

const toEditorSchema = z.discriminatedUnion('type', [
  ...syncToEditor,
  ...controlToEditor,
]);
const toAppSchema = z.discriminatedUnion('type', [
  ...syncToApp,
  ...controlToApp,
]);

export type ToEditor = z.infer<typeof toEditorSchema>;
export type ToApp = z.infer<typeof toAppSchema>;

const reader =
  <T>(schema: z.ZodMiniType<T>) =>
  (json: string): T | null => {
    try {
      return schema.parse(JSON.parse(json));
    } catch {
      return null;
    }
  };

/**
 * Both directions carry JSON text: the page posts through
 * `window.ReactNativeWebView.postMessage`, and is sent a `message` event on its
 * window. Anything but a valid message reads as null.
 */
export const readToEditor = reader(toEditorSchema);
export const readToApp = reader(toAppSchema);
