import {concatBytes, createDataView} from '../binary/bytes';

// The record layout is that of NFC Forum NDEF 1.0, section 3.2.

/** @typedef {{tnf: number, type: Uint8Array, id: Uint8Array, payload: Uint8Array}} RawRecord */

/** Type name formats. */
export const TNF = {
  empty: 0,
  wellKnown: 1,
  mime: 2,
  absoluteUri: 3,
  external: 4,
  unknown: 5,
  unchanged: 6,
};

const MESSAGE_BEGIN_FLAG = 0x80;
const MESSAGE_END_FLAG = 0x40;
const CHUNK_FLAG = 0x20;
const SHORT_RECORD_FLAG = 0x10;
const ID_LENGTH_FLAG = 0x08;
const TNF_MASK = 0x07;

const TYPE_LENGTH_OFFSET = 1;
const PAYLOAD_LENGTH_OFFSET = 2;
const MAX_SHORT_PAYLOAD_BYTES = 0xff;

/** Reads the record or chunk at `offset`, or returns null if it overruns `bytes`. */
const readChunk = (bytes, offset) => {
  const flags = bytes[offset];
  const isShort = Boolean(flags & SHORT_RECORD_FLAG);
  const hasId = Boolean(flags & ID_LENGTH_FLAG);
  const payloadLengthOffset = offset + PAYLOAD_LENGTH_OFFSET;
  const idLengthOffset = payloadLengthOffset + (isShort ? 1 : 4);
  const typeOffset = idLengthOffset + (hasId ? 1 : 0);
  if (typeOffset > bytes.length) {
    return null;
  }

  const view = createDataView(bytes);
  const payloadLength = isShort
    ? view.getUint8(payloadLengthOffset)
    : view.getUint32(payloadLengthOffset);
  const idOffset = typeOffset + bytes[offset + TYPE_LENGTH_OFFSET];
  const payloadOffset = idOffset + (hasId ? bytes[idLengthOffset] : 0);
  const endOffset = payloadOffset + payloadLength;
  if (endOffset > bytes.length) {
    return null;
  }
  return {
    tnf: flags & TNF_MASK,
    type: bytes.subarray(typeOffset, idOffset),
    id: bytes.subarray(idOffset, payloadOffset),
    payload: bytes.subarray(payloadOffset, endOffset),
    isLastChunk: !(flags & CHUNK_FLAG),
    isMessageEnd: Boolean(flags & MESSAGE_END_FLAG),
    endOffset,
  };
};

const joinChunks = chunks => {
  const [{tnf, type, id}, ...continuations] = chunks;
  return {
    tnf,
    type,
    id,
    payload: concatBytes(chunks.map(chunk => chunk.payload)),
    // Every chunk but the first, and only those, must be of the type "unchanged".
    isMalformed:
      tnf === TNF.unchanged ||
      continuations.some(chunk => chunk.tnf !== TNF.unchanged),
  };
};

/** Splits a message into `RawRecord`s, with chunks joined. Returns null if it is truncated. */
export const splitNdefMessage = bytes => {
  const records = [];
  let chunks = [];
  let offset = 0;
  let isComplete = bytes.length === 0;
  while (!isComplete) {
    const chunk = readChunk(bytes, offset);
    if (chunk === null) {
      return null;
    }
    chunks.push(chunk);
    offset = chunk.endOffset;
    if (chunk.isLastChunk) {
      records.push(joinChunks(chunks));
      chunks = [];
      isComplete = chunk.isMessageEnd;
    }
  }
  return records;
};

const encodeUint32 = value => {
  const bytes = new Uint8Array(4);
  new DataView(bytes.buffer).setUint32(0, value);
  return bytes;
};

const encodeRecord = ({tnf, type, id, payload}, index, records) => {
  const isShort = payload.length <= MAX_SHORT_PAYLOAD_BYTES;
  const hasId = id.length > 0;
  const flags =
    (index === 0 ? MESSAGE_BEGIN_FLAG : 0) |
    (index === records.length - 1 ? MESSAGE_END_FLAG : 0) |
    (isShort ? SHORT_RECORD_FLAG : 0) |
    (hasId ? ID_LENGTH_FLAG : 0) |
    tnf;
  return [
    [flags, type.length],
    isShort ? [payload.length] : encodeUint32(payload.length),
    hasId ? [id.length] : [],
    type,
    id,
    payload,
  ];
};

/** Encodes `RawRecord`s, whose byte fields may also be plain arrays. */
export const encodeNdefMessage = records =>
  concatBytes(records.flatMap(encodeRecord));
