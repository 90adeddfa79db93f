import {latin1toString} from '@exodus/bytes/single-byte.js';

import {parseHttpMessage} from '../network/httpMessage';
import {normalizeHostname} from './destinations';
import {INCOMPLETE, NO_HOSTNAME} from './parseResults';

// RFC 9112, section 3.
const METHOD_PREFIX_PATTERN = /^[A-Z-]{0,20}(?: |$)/;
const REQUEST_LINE_PATTERN = /^[A-Z-]+ [^ ]+ HTTP\/1\.[01]$/;
const HEADER_END_PATTERN = /\n\r?\n/;
const PORT_SUFFIX_PATTERN = /:\d*$/;

/**
 * Reads the Host header from `stream`, the first client-to-server bytes of a TCP flow.
 * @returns {{isComplete: boolean, hostname: ?string}}
 */
export const parseHttpHost = stream => {
  const text = latin1toString(stream);
  if (!METHOD_PREFIX_PATTERN.test(text)) {
    return NO_HOSTNAME;
  }
  // A segment may end inside the host name, so only terminated lines count.
  const completeLines = text.slice(0, text.lastIndexOf('\n') + 1);
  if (completeLines === '') {
    return INCOMPLETE;
  }
  const {startLine, headers} = parseHttpMessage(completeLines);
  if (!REQUEST_LINE_PATTERN.test(startLine)) {
    return NO_HOSTNAME;
  }
  if (headers.has('host')) {
    const host = headers.get('host').replace(PORT_SUFFIX_PATTERN, '');
    return {isComplete: true, hostname: normalizeHostname(host)};
  }
  return HEADER_END_PATTERN.test(completeLines) ? NO_HOSTNAME : INCOMPLETE;
};
