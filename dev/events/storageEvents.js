const setStorageFull = ({database, keyValueStore, files}, isFull) => {
  const writeError = isFull
    ? new Error('ENOSPC: no space left on device')
    : null;
  database.simulator.limitWrites(isFull ? 0 : Infinity);
  keyValueStore.simulator.setWriteError(writeError);
  files.simulator.setWriteError(writeError);
};

export const STORAGE_EVENTS = [
  {
    label: 'Fill the storage',
    trigger: ({platform}) => setStorageFull(platform, true),
  },
  {
    label: 'Free the storage',
    trigger: ({platform}) => setStorageFull(platform, false),
  },
];
