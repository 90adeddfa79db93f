import {toHex} from '@exodus/bytes/hex.js';
import {latin1fromString, latin1toString} from '@exodus/bytes/single-byte.js';

import {createDataView} from '../binary/bytes';
import {normalizeMacAddress} from '../network/macAddress';

export const NETBIOS_PORT = 137;

// RFC 1002, sections 4.2.17 and 4.2.18.
const HEADER_LENGTH = 12;
const FLAGS_OFFSET = 2;
const QUESTION_COUNT_OFFSET = 4;
const ANSWER_COUNT_OFFSET = 6;
const RESPONSE_FLAG = 0x8000;
const RESULT_CODE_MASK = 0x000f;
const QUESTION_FIELDS_LENGTH = 4;
const RECORD_FIELDS_LENGTH = 10;
const DATA_LENGTH_OFFSET = 8;
const NBSTAT_TYPE = 0x21;
const INTERNET_CLASS = 0x01;
const NAME_POINTER_TAG = 0xc0;
const NAME_ENTRY_LENGTH = 18;
const NAME_SUFFIX_OFFSET = 15;
const NAME_FLAGS_OFFSET = 16;
const GROUP_NAME_FLAG = 0x80;
const UNIT_ID_LENGTH = 6;
const WORKSTATION_SUFFIX = 0x00;
const FILE_SERVER_SUFFIX = 0x20;
// The name "*" in first-level encoding (RFC 1001, section 14.1).
const WILDCARD_NAME = 'CK'.padEnd(32, 'A');

const TRUNCATED = {error: 'truncated_message'};
const NOT_NODE_STATUS = {error: 'not_node_status_response'};

export const buildNodeStatusRequest = () => {
  const header = new Uint8Array(HEADER_LENGTH);
  new DataView(header.buffer).setUint16(QUESTION_COUNT_OFFSET, 1);
  const name = [WILDCARD_NAME.length, ...latin1fromString(WILDCARD_NAME), 0];
  return Uint8Array.of(...header, ...name, 0, NBSTAT_TYPE, 0, INTERNET_CLASS);
};

const skipName = (bytes, startOffset) => {
  let offset = startOffset;
  while (offset < bytes.length && bytes[offset] !== 0) {
    if (bytes[offset] >= NAME_POINTER_TAG) {
      return offset + 2;
    }
    offset += bytes[offset] + 1;
  }
  return offset + 1;
};

const parseNameEntry = entry => ({
  name: latin1toString(entry.subarray(0, NAME_SUFFIX_OFFSET)).replace(
    /[ \0]+$/,
    '',
  ),
  suffix: entry[NAME_SUFFIX_OFFSET],
  isGroupName: (entry[NAME_FLAGS_OFFSET] & GROUP_NAME_FLAG) !== 0,
});

const parseRecordData = data => {
  const nameCount = data[0] ?? 0;
  const unitIdOffset = 1 + nameCount * NAME_ENTRY_LENGTH;
  if (data.length < unitIdOffset) {
    return TRUNCATED;
  }
  const names = Array.from({length: nameCount}, (_, index) =>
    parseNameEntry(data.subarray(1 + index * NAME_ENTRY_LENGTH)),
  );
  const findName = (suffix, {isGroupName}) =>
    names.find(
      entry => entry.suffix === suffix && entry.isGroupName === isGroupName,
    )?.name || null;
  const unitId = data.subarray(unitIdOffset, unitIdOffset + UNIT_ID_LENGTH);
  return {
    hostname:
      findName(WORKSTATION_SUFFIX, {isGroupName: false}) ??
      findName(FILE_SERVER_SUFFIX, {isGroupName: false}),
    workgroup: findName(WORKSTATION_SUFFIX, {isGroupName: true}),
    mac: normalizeMacAddress(toHex(unitId)),
    names,
  };
};

/** Parses a node status response into `{hostname, workgroup, mac, names}` or `{error}`. */
export const parseNodeStatus = bytes => {
  if (bytes.length < HEADER_LENGTH) {
    return TRUNCATED;
  }
  const view = createDataView(bytes);
  const flags = view.getUint16(FLAGS_OFFSET);
  if (
    (flags & (RESPONSE_FLAG | RESULT_CODE_MASK)) !== RESPONSE_FLAG ||
    view.getUint16(ANSWER_COUNT_OFFSET) === 0
  ) {
    return NOT_NODE_STATUS;
  }

  const hasQuestion = view.getUint16(QUESTION_COUNT_OFFSET) > 0;
  const recordOffset = hasQuestion
    ? skipName(bytes, HEADER_LENGTH) + QUESTION_FIELDS_LENGTH
    : HEADER_LENGTH;
  const fieldsOffset = skipName(bytes, recordOffset);
  const dataOffset = fieldsOffset + RECORD_FIELDS_LENGTH;
  if (bytes.length < dataOffset) {
    return TRUNCATED;
  }
  if (view.getUint16(fieldsOffset) !== NBSTAT_TYPE) {
    return NOT_NODE_STATUS;
  }
  const endOffset =
    dataOffset + view.getUint16(fieldsOffset + DATA_LENGTH_OFFSET);
  return bytes.length < endOffset
    ? TRUNCATED
    : parseRecordData(bytes.subarray(dataOffset, endOffset));
};
