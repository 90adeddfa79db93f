import {readRecord, writeRecord} from '../keyValueRecords';

const PENDING_ERASURE_KEY = 'isErasurePending';

export const isErasurePending = async keyValueStore =>
  (await readRecord(keyValueStore, PENDING_ERASURE_KEY)) === true;

/** Only `keyValueStore.clear()` removes the mark. */
export const markErasurePending = keyValueStore =>
  writeRecord(keyValueStore, PENDING_ERASURE_KEY, true);
