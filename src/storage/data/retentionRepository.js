import {readRecord, writeRecord} from '../keyValueRecords';

const LAST_PURGE_KEY = 'lastPurgeTime';

export const getLastPurgeTime = keyValueStore =>
  readRecord(keyValueStore, LAST_PURGE_KEY);

export const saveLastPurgeTime = (keyValueStore, time) =>
  writeRecord(keyValueStore, LAST_PURGE_KEY, time);
