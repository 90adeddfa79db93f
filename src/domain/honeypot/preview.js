import {fromHex} from '@exodus/bytes/hex.js';
import {latin1toString} from '@exodus/bytes/single-byte.js';

import {formatCount} from '../text/numberFormat';
import {MAX_PREVIEW_BYTES} from './honeypotLimits';

const SILENT_ATTEMPT = {
  title: 'It checked whether the port is open',
  message: 'It connected and sent nothing, as a port scanner does.',
};

const UNKNOWN_ATTEMPT = {
  title: 'It sent data',
  message: 'Picket doesn’t recognise what kind.',
};

const KNOWN_ATTEMPTS = [
  {
    isMatch: ({text}) => /^(GET|HEAD|POST|PUT|DELETE|OPTIONS) \//.test(text),
    title: 'It asked for a web page',
    message: 'Browsers do this, and so do tools that look for admin pages.',
  },
  {
    isMatch: ({text}) => text.startsWith('SSH-'),
    title: 'It tried to start a remote login',
    message: 'It spoke SSH, which is used to run commands on another device.',
  },
  {
    // A handshake record of major version 3 (RFC 8446, section 5.1).
    isMatch: ({hex}) => hex.startsWith('1603'),
    title: 'It tried to start an encrypted session',
    message: 'It spoke TLS, as a browser does for an https address.',
  },
  {
    // A TPKT header (RFC 1006) and an X.224 connection request.
    isMatch: ({hex}) => /^0300.{6}e0/.test(hex),
    title: 'It tried to open a remote desktop',
    message: 'It spoke RDP, which is used to control a Windows computer.',
  },
];

/** The bytes of `hex` as ASCII, with a dot for each byte that is not printable. */
export const formatPreviewText = hex =>
  latin1toString(fromHex(hex)).replace(/[^ -~]/g, '.');

export const describePreviewSize = hex => {
  const byteCount = hex.length / 2;
  return byteCount === MAX_PREVIEW_BYTES
    ? `first ${byteCount} bytes`
    : formatCount(byteCount, 'byte');
};

/** Returns the `{title, message}` that explains what the sender of `hex` tried. */
export const describeAttempt = hex => {
  if (hex === '') {
    return SILENT_ATTEMPT;
  }
  const preview = {hex, text: formatPreviewText(hex)};
  return (
    KNOWN_ATTEMPTS.find(({isMatch}) => isMatch(preview)) ?? UNKNOWN_ATTEMPT
  );
};
