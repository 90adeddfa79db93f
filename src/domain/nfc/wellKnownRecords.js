import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {latin1fromString, latin1toString} from '@exodus/bytes/single-byte.js';
import {utf8fromStringLoose, utf8toStringLoose} from '@exodus/bytes/utf8.js';

// NFC Forum URI Record Type Definition, table 3. The index is the identifier code.
const URI_PREFIXES = [
  '',
  'http://www.',
  'https://www.',
  'http://',
  'https://',
  'tel:',
  'mailto:',
  'ftp://anonymous:anonymous@',
  'ftp://ftp.',
  'ftps://',
  'sftp://',
  'smb://',
  'nfs://',
  'ftp://',
  'dav://',
  'news:',
  'telnet://',
  'imap:',
  'rtsp://',
  'urn:',
  'pop:',
  'sip:',
  'sips:',
  'tftp:',
  'btspp://',
  'btl2cap://',
  'btgoep://',
  'tcpobex://',
  'irdaobex://',
  'file://',
  'urn:epc:id:',
  'urn:epc:tag:',
  'urn:epc:pat:',
  'urn:epc:raw:',
  'urn:epc:',
  'urn:nfc:',
];
const NO_PREFIX_CODE = 0;

// NFC Forum Text Record Type Definition, section 3.2.1: the status byte.
const UTF_16_FLAG = 0x80;
const LANGUAGE_LENGTH_MASK = 0x3f;

const decodeUtf16 = bytes => {
  const isLittleEndian = bytes[0] === 0xff && bytes[1] === 0xfe;
  return new TextDecoder(isLittleEndian ? 'utf-16le' : 'utf-16be').decode(
    bytes,
  );
};

/** Returns `{text, language, encoding}`, or null if `payload` is malformed. */
export const decodeTextPayload = payload => {
  const [status] = payload;
  const textOffset = 1 + (status & LANGUAGE_LENGTH_MASK);
  if (textOffset > payload.length) {
    return null;
  }
  const isUtf16 = Boolean(status & UTF_16_FLAG);
  const textBytes = payload.subarray(textOffset);
  return {
    text: isUtf16 ? decodeUtf16(textBytes) : utf8toStringLoose(textBytes),
    language: latin1toString(payload.subarray(1, textOffset)),
    encoding: isUtf16 ? 'UTF-16' : 'UTF-8',
  };
};

export const encodeTextPayload = (text, language) =>
  Uint8Array.from([
    language.length,
    ...latin1fromString(language),
    ...utf8fromStringLoose(text),
  ]);

/** Returns the URI, or null if `payload` is empty. A reserved identifier code adds no prefix. */
export const decodeUriPayload = payload =>
  payload.length === 0
    ? null
    : (URI_PREFIXES[payload[0]] ?? '') + utf8toStringLoose(payload.subarray(1));

export const encodeUriPayload = uri =>
  Uint8Array.from([NO_PREFIX_CODE, ...utf8fromStringLoose(uri)]);
