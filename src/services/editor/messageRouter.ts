import type {ControlToApp} from '../../../common/controlMessages';
import type {ToApp} from '../../../common/protocol';
import {syncToApp} from '../../../common/syncMessages';
import type {SyncToApp} from '../../../common/syncMessages';

/** What the screen's controls can listen to. A page's text is not among it. */
type Report = ControlToApp | Extract<SyncToApp, {type: 'ready'}>;

const SYNC_TYPES = new Set<string>(
  syncToApp.flatMap(schema => schema.shape.type.def.values),
);

export const isSyncMessage = (message: ToApp): message is SyncToApp =>
  SYNC_TYPES.has(message.type);

/** Hands each message from the editor to those who listen for its type. */
export const createMessageRouter = () => {
  const listeners = new Map<string, Set<(message: ToApp) => void>>();
  return {
    /** Returns the way to stop listening. */
    on: <Type extends Report['type']>(
      type: Type,
      listener: (message: Extract<Report, {type: Type}>) => void,
    ) => {
      const untyped = listener as (message: ToApp) => void;
      listeners.set(type, (listeners.get(type) ?? new Set()).add(untyped));
      return () => {
        listeners.get(type)?.delete(untyped);
      };
    },
    deliver: (message: ToApp) =>
      listeners.get(message.type)?.forEach(listener => listener(message)),
  };
};
