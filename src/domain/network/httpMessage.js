import {utf8fromString} from '@exodus/bytes/utf8.js';

/** Encodes a request as HTTP/1.0, which rules out a chunked response. */
export const buildHttpRequest = ({method, host, path}) =>
  utf8fromString(
    `${method} ${path} HTTP/1.0\r\nHost: ${host}\r\nUser-Agent: Picket\r\nConnection: close\r\n\r\n`,
  );

/**
 * Splits an HTTP or SSDP message. `headers` maps each lower-case name to its
 * first value. Embedded servers often end lines with LF alone.
 */
export const parseHttpMessage = text => {
  const separator = /\r?\n\r?\n/.exec(text);
  const head = separator ? text.slice(0, separator.index) : text;
  const body = separator ? text.slice(head.length + separator[0].length) : '';
  const [startLine, ...headerLines] = head.split(/\r?\n/);

  const headers = new Map();
  for (const line of headerLines) {
    const colonIndex = line.indexOf(':');
    const name = line.slice(0, colonIndex).trim().toLowerCase();
    if (colonIndex > 0 && !headers.has(name)) {
      headers.set(name, line.slice(colonIndex + 1).trim());
    }
  }
  const status = /^HTTP\/1\.[01] +(\d{3})\b/i.exec(startLine)?.[1];
  return {startLine, statusCode: status ? Number(status) : null, headers, body};
};
