import {utf8fromString} from '@exodus/bytes/utf8.js';

import {parseHttpHost} from '../../../src/domain/traffic/parseHttpHost';
import {
  INCOMPLETE,
  NO_HOSTNAME,
} from '../../../src/domain/traffic/parseResults';

const parseText = text => parseHttpHost(utf8fromString(text));

it.each([
  'GET / HTTP/1.1\r\nHost: example.test\r\n\r\n',
  'POST /a?b=c HTTP/1.1\r\nAccept: */*\r\nhOsT:\tExample.TEST:8080 \r\n',
  'GET / HTTP/1.0\nHost: example.test\n\n',
  'CONNECT example.test:443 HTTP/1.1\r\nHost: example.test:443\r\n\r\n',
  'GET / HTTP/1.1\r\nX-Forwarded-Host: other.test\r\nHost: example.test\r\n',
])('reads the host of %j', request => {
  expect(parseText(request).hostname).toBe('example.test');
});

it.each([
  '',
  'GE',
  'GET /index',
  'GET / HTTP/1.1\r\n',
  'GET / HTTP/1.1\r\nHost: example.te',
])('waits for more bytes after %j', request => {
  expect(parseText(request)).toEqual(INCOMPLETE);
});

it.each([
  'POST / HTTP/1.0\r\n\r\nHost: body.test\r\n',
  'GET / HTTP/1.1\r\nHost: 192.0.2.1:80\r\n',
  'GET / HTTP/1.1\r\nHost: [2001:db8::1]\r\n',
  'EHLO example.test\r\nHost: example.test\r\n',
  'SSH-2.0-OpenSSH_9.6\r\n',
])('gives no name for %j', request => {
  expect(parseText(request)).toEqual(NO_HOSTNAME);
});
