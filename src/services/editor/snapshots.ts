/**
 * A small JSON value for `useSyncExternalStore`. It keeps its identity, and
 * listeners hear nothing, until a refresh finds it different.
 */
export const createSnapshots = <Snapshot>(read: () => Snapshot) => {
  const listeners = new Set<() => void>();
  let current = read();
  return {
    get: () => current,
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    refresh: () => {
      const next = read();
      if (JSON.stringify(next) !== JSON.stringify(current)) {
        current = next;
        listeners.forEach(listener => listener());
      }
    },
  };
};
