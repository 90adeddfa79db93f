import {
  getDetectorState,
  saveDetectorState,
} from '../../storage/evilTwin/detectorStateRepository';

/**
 * Holds the detector's state in memory, so that the rules keep working while it
 * cannot be written. Callers serialize the updates.
 */
export const createDetectorStateStore = ({platform, onRecordsChanged}) => {
  let cachedState = null;

  const getState = async () =>
    cachedState ?? getDetectorState(platform.keyValueStore);

  return {
    getState,
    updateState: async changes => {
      cachedState = {...(await getState()), ...changes};
    },
    persistState: async () => {
      onRecordsChanged(['AlarmCheck']);
      await saveDetectorState(platform.keyValueStore, await getState());
    },
    clearCache: () => {
      cachedState = null;
    },
  };
};
