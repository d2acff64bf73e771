export const createMemoryStorage = (initialItems = {}) => {
  const items = new Map(Object.entries(initialItems));
  return {
    getItem: (key) => items.get(key) ?? null,
    setItem: jest.fn((key, value) => {
      items.set(key, value);
    }),
    removeItem: (key) => items.delete(key),
    getAllItems: () => Object.fromEntries(items),
    getAllText: () => [...items.values()].join('\n'),
  };
};

export const createMemoryAppState = () => {
  const listeners = new Set();
  const appState = {
    currentState: 'active',
    addEventListener: (eventName, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    setState: (state) => {
      appState.currentState = state;
      listeners.forEach((listener) => listener(state));
    },
  };
  return appState;
};
