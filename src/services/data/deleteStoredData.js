/** Attempts every deletion, and then rejects if one failed. All services must be stopped. */
export const deleteStoredData = async ({platform, database}) => {
  const {files, keyValueStore, notifications} = platform;
  const results = await Promise.allSettled([
    database.deleteFile(),
    keyValueStore.clear(),
    files.deletePath(`${files.dataDirectory}/reports`),
    files.deletePath(files.cacheDirectory),
    notifications.cancelAllNotifications(),
  ]);
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
};
