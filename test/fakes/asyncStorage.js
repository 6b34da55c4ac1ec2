export const storedFlags = new Map();

export default {
  getItem: async key => storedFlags.get(key) ?? null,
  setItem: async (key, value) => {
    storedFlags.set(key, value);
  },
};
