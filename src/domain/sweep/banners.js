import {latin1toString} from '@exodus/bytes/single-byte.js';

import {buildHttpRequest, parseHttpMessage} from '../network/httpMessage';
import {normalizeField} from './normalizeField';

// No other port is sent any data: a printer prints what arrives on port 9100.
const HTTP_PORTS = [80, 8080];
const GREETING_PORTS = [21, 22];

const BANNER_LIMITS = {
  maxResponseBytes: 1024,
  readsUntilClose: false,
  timeoutMs: 250,
};

/** Returns the TCP target for one port, with a banner exchange where one is safe. */
export const buildPortTarget = (ip, port) => {
  if (HTTP_PORTS.includes(port)) {
    const host = `${ip}:${port}`;
    const request = buildHttpRequest({method: 'HEAD', host, path: '/'});
    return {ip, port, exchange: {...BANNER_LIMITS, request}};
  }
  if (GREETING_PORTS.includes(port)) {
    return {ip, port, exchange: {...BANNER_LIMITS, request: new Uint8Array()}};
  }
  return {ip, port};
};

/** Extracts the product text from an HTTP, SSH or FTP `response`, or returns null. */
export const parseBanner = response => {
  const {startLine, statusCode, headers} = parseHttpMessage(
    latin1toString(response),
  );
  if (statusCode === null) {
    return normalizeField(/^(?:SSH-[\d.]+-|220[ -])(.*)/.exec(startLine)?.[1]);
  }
  const realm = /realm="([^"]*)"/i.exec(headers.get('www-authenticate') ?? '');
  return normalizeField([headers.get('server'), realm?.[1]].join(' '));
};
