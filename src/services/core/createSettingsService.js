import pLimit from 'p-limit';

import {getSettings, updateSettings} from '../../storage/settingsRepository';

/** Reads and writes the user's settings. Concurrent updates apply in order. */
export const createSettingsService = ({platform, onRecordsChanged}) => {
  const enqueue = pLimit(1);

  return {
    getSettings: () => getSettings(platform.keyValueStore),
    updateSettings: async changes => {
      await enqueue(updateSettings, platform.keyValueStore, changes);
      onRecordsChanged(['Settings']);
    },
  };
};
