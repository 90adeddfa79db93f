import {sortBySeverity} from '../findings/severity';
import {describePayloadWarnings} from '../payloads/payloadWarnings';
import {parseNdefMessage} from './parseNdefMessage';

/**
 * @typedef {object} Tag What the NFC adapter reports.
 * @property {string} uid Lowercase hex; empty if the tag has none.
 * @property {string} tagType
 * @property {?number} capacityBytes
 * @property {?boolean} isWritable
 * @property {?Uint8Array} message The NDEF message; null if the tag is not in NDEF format.
 */

/**
 * Decodes the `message` of a `Tag`. `status` is "decoded", "empty", "not_ndef" or
 * an error of `parseNdefMessage`, and `warnings` are `Warning`s, the most severe first.
 * @returns {{status: string, records: object[], warnings: object[]}}
 */
export const inspectTag = ({message}) => {
  const {error, records} =
    message === null ? {error: 'not_ndef'} : parseNdefMessage(message);
  if (error) {
    return {status: error, records: [], warnings: []};
  }
  if (records.every(record => record.kind === 'empty')) {
    return {status: 'empty', records: [], warnings: []};
  }
  const warnings = records.flatMap(record =>
    describePayloadWarnings(record.content),
  );
  return {status: 'decoded', records, warnings: sortBySeverity(warnings)};
};
