import {del, get, set} from 'idb-keyval';

const SAVE_DELAY_MS = 150;

export const loadDisk = scenarioId => get(scenarioId);

/** Saves the simulated phone's disk to IndexedDB shortly after each store change. */
export const persistDisk = (scenarioId, platform, store) => {
  let saveTimer = null;

  const saveDisk = async () => {
    saveTimer = null;
    if (platform.database.simulator.isInTransaction()) {
      scheduleSave();
    } else {
      await set(scenarioId, platform.simulator.exportDisk());
    }
  };

  const scheduleSave = () => {
    saveTimer ??= setTimeout(saveDisk, SAVE_DELAY_MS);
  };

  const unsubscribe = store.subscribe(scheduleSave);

  const deleteDisk = () => {
    unsubscribe();
    clearTimeout(saveTimer);
    return del(scenarioId);
  };

  return {saveDisk, deleteDisk};
};
