import {latin1toString} from '@exodus/bytes/single-byte.js';

import {readUint16} from '../binary/bytes';
import {normalizeHostname} from './destinations';
import {INCOMPLETE, NO_HOSTNAME} from './parseResults';

// RFC 8446, section 5.1.
const HANDSHAKE_CONTENT_TYPE = 22;
const RECORD_LENGTH_OFFSET = 3;
const RECORD_HEADER_LENGTH = 5;

// RFC 8446, sections 4, 4.1.2 and 4.2.
const CLIENT_HELLO_TYPE = 1;
const HANDSHAKE_HEADER_LENGTH = 4;
const SESSION_ID_OFFSET = 38;
const EXTENSION_HEADER_LENGTH = 4;

// RFC 6066, section 3.
const SERVER_NAME_EXTENSION = 0;
const HOST_NAME_TYPE = 0;
const NAME_TYPE_OFFSET = 2;
const NAME_LENGTH_OFFSET = 3;
const NAME_OFFSET = 5;

/** Joins the payloads of the leading handshake records, the last of which may be partial. */
const joinHandshakeRecords = stream => {
  const handshake = new Uint8Array(stream.length);
  let handshakeLength = 0;
  let offset = 0;
  while (
    stream[offset] === HANDSHAKE_CONTENT_TYPE &&
    offset + RECORD_HEADER_LENGTH <= stream.length
  ) {
    const payloadOffset = offset + RECORD_HEADER_LENGTH;
    offset = payloadOffset + readUint16(stream, offset + RECORD_LENGTH_OFFSET);
    const payload = stream.subarray(payloadOffset, offset);
    handshake.set(payload, handshakeLength);
    handshakeLength += payload.length;
  }
  return handshake.subarray(0, handshakeLength);
};

const getFirstExtensionOffset = hello => {
  const cipherSuitesOffset = SESSION_ID_OFFSET + 1 + hello[SESSION_ID_OFFSET];
  const compressionOffset =
    cipherSuitesOffset + 2 + readUint16(hello, cipherSuitesOffset);
  const extensionListOffset = compressionOffset + 1 + hello[compressionOffset];
  return extensionListOffset + 2;
};

/** Returns the extension's data once all of it is in `hello`, else null. */
const findServerNameExtension = hello => {
  let offset = getFirstExtensionOffset(hello);
  while (offset + EXTENSION_HEADER_LENGTH <= hello.length) {
    const dataOffset = offset + EXTENSION_HEADER_LENGTH;
    const endOffset = dataOffset + readUint16(hello, offset + 2);
    if (readUint16(hello, offset) === SERVER_NAME_EXTENSION) {
      return endOffset <= hello.length
        ? hello.subarray(dataOffset, endOffset)
        : null;
    }
    offset = endOffset;
  }
  return null;
};

const readHostname = extension => {
  const endOffset = NAME_OFFSET + readUint16(extension, NAME_LENGTH_OFFSET);
  const isValid =
    extension[NAME_TYPE_OFFSET] === HOST_NAME_TYPE &&
    endOffset <= extension.length;
  return isValid
    ? normalizeHostname(
        latin1toString(extension.subarray(NAME_OFFSET, endOffset)),
      )
    : null;
};

/**
 * Reads the SNI from `stream`, the first client-to-server bytes of a TCP flow.
 * @returns {{isComplete: boolean, hostname: ?string}}
 */
export const parseServerName = stream => {
  if (stream.length > 0 && stream[0] !== HANDSHAKE_CONTENT_TYPE) {
    return NO_HOSTNAME;
  }
  const handshake = joinHandshakeRecords(stream);
  if (handshake.length < HANDSHAKE_HEADER_LENGTH) {
    return INCOMPLETE;
  }
  if (handshake[0] !== CLIENT_HELLO_TYPE) {
    return NO_HOSTNAME;
  }
  const bodyLength = handshake[1] * 2 ** 16 + readUint16(handshake, 2);
  const helloLength = HANDSHAKE_HEADER_LENGTH + bodyLength;
  const extension = findServerNameExtension(handshake.subarray(0, helloLength));
  if (extension !== null) {
    return {isComplete: true, hostname: readHostname(extension)};
  }
  return handshake.length < helloLength ? INCOMPLETE : NO_HOSTNAME;
};
