import {fromHex, toHex} from '@exodus/bytes/hex.js';

import {mergeWarningCodes} from '../payloads/buildPayload';
import {buildReadSummary} from '../payloads/describePayload';
import {describeRecord, describeTagVerdict} from './describeTag';
import {inspectTag} from './inspectTag';
import {parseNdefMessage} from './parseNdefMessage';
import {redactNdefMessage} from './redactNdefMessage';

// A message that cannot be decoded cannot be searched for secrets either.
const getStorableMessage = message =>
  message === null || parseNdefMessage(message).error
    ? null
    : redactNdefMessage(message);

const describeHeading = (inspection, tagType) => {
  const {records} = inspection;
  if (records.length === 0) {
    return {...describeTagVerdict(inspection), label: tagType};
  }
  return describeRecord(
    records.find(({content}) => content.links.length > 0) ?? records[0],
  );
};

/** Builds the fields of an NfcRead from a `Tag`. Each derives from the redacted message. */
export const buildNfcRead = tag => {
  const {uid, tagType, capacityBytes, isWritable} = tag;
  const message = getStorableMessage(tag.message);
  const inspection = inspectTag(message === null ? tag : {message});
  return {
    uid,
    tagType,
    capacityBytes,
    isWritable,
    status: inspection.status,
    rawHex: message && toHex(message),
    isRedacted: message !== null && message !== tag.message,
    records: inspection.records.map(({tnf, type, decoded}) => ({
      tnf,
      type,
      decoded,
    })),
    warnings: mergeWarningCodes(
      inspection.records.map(record => record.content),
    ),
    summary: buildReadSummary(
      describeHeading(inspection, tagType),
      inspection.warnings,
    ),
  };
};

/** Returns the `tag` and `inspection` that a stored NfcRead stands for. */
export const restoreNfcRead = ({
  uid,
  tagType,
  capacityBytes,
  isWritable,
  rawHex,
  status,
}) => {
  const message = rawHex === null ? null : fromHex(rawHex);
  const tag = {uid, tagType, capacityBytes, isWritable, message};
  return {tag, inspection: {...inspectTag(tag), status}};
};
