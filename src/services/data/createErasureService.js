import {
  isErasurePending,
  markErasurePending,
} from '../../storage/data/erasureRepository';

export const createErasureService = context => {
  const {platform, database, lifecycle, reportError} = context;
  const {files, keyValueStore, notifications} = platform;

  /** Attempts every deletion, and then rejects if one failed. All services must be stopped. */
  const deleteStoredData = async () => {
    const results = await Promise.allSettled([
      database.deleteFile(),
      files.deletePath(`${files.dataDirectory}/reports`),
      files.deletePath(files.cacheDirectory),
      notifications.cancelAllNotifications(),
    ]);
    // Last, because it also removes the pending mark.
    await keyValueStore.clear();
    const failure = results.find(result => result.status === 'rejected');
    if (failure) {
      throw failure.reason;
    }
  };

  /**
   * Returns the app to a fresh install. The restarted background service finds
   * nothing to watch, and so ends the system's service and schedule.
   */
  const eraseAllData = async () => {
    // A full disk rejects the mark, but must not prevent the erasure.
    await Promise.allSettled([markErasurePending(keyValueStore)]);
    await lifecycle.restartApp(deleteStoredData);
  };

  /** Finishes an erasure that process death interrupted. No service may be running. */
  const finishPendingErasure = async () => {
    if (await isErasurePending(keyValueStore)) {
      await deleteStoredData().catch(reportError);
    }
  };

  return {eraseAllData, finishPendingErasure};
};
