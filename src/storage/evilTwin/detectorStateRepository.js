import {readRecord, writeRecord} from '../keyValueRecords';

const DETECTOR_STATE_KEY = 'evilTwinDetectorState';

const INITIAL_STATE = {
  lastCheckAt: null,
  frequencyHistories: {},
  receiptsByNetworkId: {},
};

/** What the evil-twin detector carries from one scan to the next. */
export const getDetectorState = async keyValueStore =>
  (await readRecord(keyValueStore, DETECTOR_STATE_KEY)) ?? INITIAL_STATE;

export const saveDetectorState = (keyValueStore, state) =>
  writeRecord(keyValueStore, DETECTOR_STATE_KEY, state);
