import {utf8fromString} from '@exodus/bytes/utf8.js';

import {parseSsdpMessage} from '../../../src/domain/sweep/ssdp';
import {
  buildDescriptionTarget,
  parseUpnpDescription,
} from '../../../src/domain/sweep/upnpDescription';

const SOURCE_IP = '192.0.2.10';

const parseBody = body =>
  parseUpnpDescription(utf8fromString(`HTTP/1.1 200 OK\r\n\r\n${body}`));

const buildXml = (name, nestedXml = '') =>
  `<root><device>${nestedXml}<friendlyName>${name}</friendlyName></device></root>`;

it.each([
  ['http://192.0.2.10/device.xml', 80],
  ['http://192.0.2.10:8200/device.xml', 8200],
  ['https://192.0.2.10/device.xml', undefined],
  ['http://192.0.2.11/device.xml', undefined],
])('downloads the location %s from port %s', (location, expectedPort) => {
  const datagram = `HTTP/1.1 200 OK\r\nLOCATION: ${location}\r\n\r\n`;
  const message = parseSsdpMessage({sourceIp: SOURCE_IP, datagram});

  expect(buildDescriptionTarget(SOURCE_IP, message)?.port).toBe(expectedPort);
});

it('reads the root device instead of an embedded one', () => {
  const embeddedXml =
    '<deviceList><device><friendlyName>WAN</friendlyName></device></deviceList>';

  expect(parseBody(buildXml('Router', embeddedXml)).friendlyName).toBe(
    'Router',
  );
});

it('truncates a long field', () => {
  expect(parseBody(buildXml('x'.repeat(5000))).friendlyName).toHaveLength(128);
});

it('does not expand a custom entity', () => {
  const doctype = '<!DOCTYPE root [<!ENTITY name "expanded">]>';

  expect(parseBody(doctype + buildXml('&name;')).friendlyName).toBe('&name;');
});

it('returns null for deeply nested XML', () => {
  expect(parseBody('<a>'.repeat(20000))).toBeNull();
});
