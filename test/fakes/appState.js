const listeners = new Set();

/** Stands in for React Native's AppState, whose stock mock never emits. */
export const appState = {
  currentState: 'active',
  addEventListener: (type, listener) => {
    if (type === 'change') {
      listeners.add(listener);
    }
    return {remove: () => listeners.delete(listener)};
  },
};

export const changeAppState = state => {
  appState.currentState = state;
  [...listeners].forEach(listener => listener(state));
};
