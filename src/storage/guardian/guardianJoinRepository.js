import {readRecord, writeRecord} from '../keyValueRecords';

const REPORTED_JOIN_KEY = 'guardianReportedJoin';

/** Resolves with the `{linkId, networkId, at}` of the last open network that Guardian reported, or null. */
export const getReportedJoin = keyValueStore =>
  readRecord(keyValueStore, REPORTED_JOIN_KEY);

export const saveReportedJoin = (keyValueStore, join) =>
  writeRecord(keyValueStore, REPORTED_JOIN_KEY, join);
