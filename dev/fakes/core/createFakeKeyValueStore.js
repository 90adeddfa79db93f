/** AsyncStorage over the plain object `entries`. */
export const createFakeKeyValueStore = entries => {
  let writeError = null;

  return {
    getItem: async key => entries[key] ?? null,
    setItem: async (key, value) => {
      if (writeError) {
        throw writeError;
      }
      entries[key] = value;
    },
    clear: async () => {
      Object.keys(entries).forEach(key => delete entries[key]);
    },
    simulator: {
      setWriteError: error => {
        writeError = error;
      },
    },
  };
};
