import {utf8fromString} from '@exodus/bytes/utf8.js';

import {buildPortTarget, parseBanner} from '../../../src/domain/sweep/banners';
import {PROBED_PORTS} from '../../../src/domain/sweep/probedPorts';

it.each([
  ['SSH-2.0-dropbear_2022.83\r\n', 'dropbear_2022.83'],
  ['220 Example FTP ready\r\n', 'Example FTP ready'],
  ['HTTP/1.1 200 OK\r\nserver: debut/1.30\r\n\r\n', 'debut/1.30'],
  [
    'HTTP/1.0 401 No\nWWW-Authenticate: Basic realm="NETGEAR R7000"\n\n',
    'NETGEAR R7000',
  ],
  ['HTTP/1.1 200 OK\r\n\r\n', null],
  ['', null],
])('parses %j as %j', (response, expected) => {
  expect(parseBanner(utf8fromString(response))).toBe(expected);
});

it('sends data only to the HTTP ports', () => {
  const ports = PROBED_PORTS.filter(
    port => buildPortTarget('192.0.2.10', port).exchange?.request.length > 0,
  );

  expect(ports).toEqual([80, 8080]);
});
