import {createRetentionService} from './createRetentionService';
import {deleteStoredData} from './deleteStoredData';

export const createDataServices = context => ({
  retention: createRetentionService(context),
  erasure: {
    /**
     * Returns the app to a fresh install. The restarted background service finds
     * nothing to watch, and so ends the system's service and schedule.
     */
    eraseAllData: () =>
      context.lifecycle.restartApp(() => deleteStoredData(context)),
  },
});
