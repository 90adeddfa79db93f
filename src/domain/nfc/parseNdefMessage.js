import {mergeWarningCodes} from '../payloads/buildPayload';
import {decodeRecord} from './decodeRecord';
import {splitNdefMessage} from './ndefFraming';

export const MAX_MESSAGE_BYTES = 128 * 1024;
export const MAX_RECORD_COUNT = 256;

/**
 * Decodes an NDEF message. See decodeRecord.js for the fields of a record.
 * @param {Uint8Array} bytes
 * @returns {{records: object[], warnings: string[]} | {error: 'truncated_message' | 'message_too_large'}}
 */
export const parseNdefMessage = bytes => {
  if (bytes.length > MAX_MESSAGE_BYTES) {
    return {error: 'message_too_large'};
  }
  const rawRecords = splitNdefMessage(bytes);
  if (rawRecords === null) {
    return {error: 'truncated_message'};
  }
  if (rawRecords.length > MAX_RECORD_COUNT) {
    return {error: 'message_too_large'};
  }
  const records = rawRecords.map(decodeRecord);
  return {
    records,
    warnings: mergeWarningCodes(records.map(record => record.content)),
  };
};
