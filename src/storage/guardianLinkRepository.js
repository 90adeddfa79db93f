import {readRecord, writeRecord} from './keyValueRecords';

const REPORTED_LINK_KEY = 'guardianReportedLinkId';

/** Resolves with the `linkId` of the last open network that Guardian reported, or null. */
export const getReportedLinkId = keyValueStore =>
  readRecord(keyValueStore, REPORTED_LINK_KEY);

export const saveReportedLinkId = (keyValueStore, linkId) =>
  writeRecord(keyValueStore, REPORTED_LINK_KEY, linkId);
