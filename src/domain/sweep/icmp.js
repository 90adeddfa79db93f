// RFC 792.
const ECHO_REQUEST_TYPE = 8;
const ECHO_REPLY_TYPE = 0;
const ECHO_HEADER_LENGTH = 8;
// Of a request whose other fields are 0. Linux recomputes it; iOS does not.
const ECHO_REQUEST_CHECKSUM = [0xf7, 0xff];

export const buildEchoRequest = () =>
  Uint8Array.of(ECHO_REQUEST_TYPE, 0, ...ECHO_REQUEST_CHECKSUM, 0, 0, 0, 0);

export const isEchoReply = message =>
  message.length >= ECHO_HEADER_LENGTH && message[0] === ECHO_REPLY_TYPE;
