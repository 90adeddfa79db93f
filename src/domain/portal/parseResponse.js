import {normalizeEncoding, TextDecoder} from '@exodus/bytes/encoding-lite.js';

import {parseHttpMessage} from '../network/httpMessage';

const CHARSET_PATTERN = /charset=["']?([\w-]+)/i;
// The bundled decoder has no tables for the multi-byte legacy encodings.
const SINGLE_BYTE_ENCODING_PATTERN = /^(windows|iso-8859|koi8)-/;
// HTML Standard, section 13.2.3.2: a meta charset is within the first 1,024 bytes.
const META_CHARSET_LENGTH = 1024;

const findEncoding = ({headers, body}) => {
  const [, label = 'utf-8'] =
    CHARSET_PATTERN.exec(headers.get('content-type') ?? '') ??
    CHARSET_PATTERN.exec(body.slice(0, META_CHARSET_LENGTH)) ??
    [];
  const encoding = normalizeEncoding(label);
  return SINGLE_BYTE_ENCODING_PATTERN.test(encoding) ? encoding : 'utf-8';
};

/** Parses the HTTP response in a `portalProbe` result. `statusCode` is null if it is not HTTP. */
export const parseResponse = ({response, outcome}) => {
  // One character per byte, so that the length of `body` is its size.
  const message = parseHttpMessage(new TextDecoder('latin1').decode(response));
  const {statusCode, headers, body} = message;
  const bodyBytes = response.subarray(response.length - body.length);
  return {
    statusCode,
    headers,
    body: new TextDecoder(findEncoding(message)).decode(bodyBytes),
    isComplete: headers.has('content-length')
      ? body.length >= Number(headers.get('content-length'))
      : outcome === 'closed',
  };
};
