import {formatRawText} from '../../../src/domain/payloads/describePayload';
import {
  MAX_PAYLOAD_LENGTH,
  parseQrPayload,
} from '../../../src/domain/qr/parseQrPayload';
import cases from '../../fixtures/qr.json';

const buildVCard = (...lines) =>
  ['BEGIN:VCARD', ...lines, 'END:VCARD'].join('\r\n');

it.each(cases)('parses: $name', ({input, expected}) => {
  expect(parseQrPayload(input)).toMatchObject(expected);
});

it.each([
  '',
  'File: report.pdf',
  'Tel: 555 0100',
  'SN:12345',
  'WiFi: ask at the desk',
  'desk@example.com',
  '3.14',
  'See https://example.test',
])('reads %j as plain text', text => {
  expect(parseQrPayload(text)).toMatchObject({
    parsedType: 'text',
    warnings: [],
    canOpen: false,
  });
});

it.each([
  [' https://example.test/\n', {url: 'https://example.test/'}],
  ['\ufeffhttps://example.test/', {url: 'https://example.test/'}],
  ['https://example.test/a b.pdf', {url: 'https://example.test/a%20b.pdf'}],
  ['example.com/menu', {url: 'https://example.com/menu'}],
  ['SMSTO:+12025550100:Hello', {parsedType: 'url', host: null}],
  ['javascript: void(0)', {warnings: ['blocked_scheme']}],
  ['java\nscript:void(0)', {warnings: ['blocked_scheme']}],
])('parses the link %j', (text, expected) => {
  expect(parseQrPayload(text)).toMatchObject(expected);
});

it.each([
  [
    'wifi:t:wep;s:Net;p:12345;h:TRUE;;',
    {authentication: 'WEP', hidden: true, warnings: ['weak_encryption']},
  ],
  ['WIFI:S:Net;T:;P:;;', {authentication: 'nopass', password: null}],
  ['WIFI:S:SHOP:1;T:WPA;P:sample;;', {ssid: 'SHOP:1', password: 'sample'}],
  ['WIFI:S:"CAFE";T:WPA;P:"sample";;', {ssid: 'CAFE', password: '"sample"'}],
  ['WIFI:S:Net;T:WPA;P:sample\n', {password: 'sample'}],
  ['WIFI:S:Net;P:sample;;', {authentication: 'Unknown', warnings: []}],
  ['WIFI:S:Net\nT:WPA\nP:sample', {ssid: 'Net', password: 'sample'}],
  ['WIFI:S:;;', {warnings: ['invalid_wifi']}],
])('parses the Wi-Fi code %j', (text, expected) => {
  expect(parseQrPayload(text)).toMatchObject(expected);
});

it.each([
  [
    'MECARD:N:Desk;URL:http\\://example.test;;',
    {urls: ['http://example.test/'], warnings: ['not_https']},
  ],
  [
    buildVCard('item1.url;type="a:b":javascript:void(0)'),
    {warnings: ['blocked_scheme']},
  ],
  [buildVCard('FN:Desk\\, Front'), {fullName: 'Desk, Front'}],
  [
    buildVCard('TEL;VALUE=uri:tel:+12025550100', 'TEL:+12025550101'),
    {phones: ['+12025550100', '+12025550101']},
  ],
  [
    buildVCard('FN;ENCODING=QUOTED-PRINTABLE:Caf=C3=', '=A9'),
    {fullName: 'Café'},
  ],
])('parses the contact %j', (text, expected) => {
  expect(parseQrPayload(text)).toMatchObject(expected);
});

it.each([
  ['Pay here: http://bank.test@other.test/fee.', ['other.test']],
  ['URL:http://example.test/a', ['example.test']],
  ['MEBKM:TITLE:Menu;URL:http\\://example.test/;;', ['example.test']],
  ['BEGIN:VEVENT\nURL:http://example.test\nEND:VEVENT', ['example.test']],
  ['https://example.test Visit us', ['example.test']],
  ['https://a.test\nhttp://b.test', ['a.test', 'b.test']],
  ['Menu (www.example.com)', ['www.example.com']],
  ['See example.com/go?to=https://other.test', ['example.com']],
  ['Open 24/7, tea and/or cake.It is free', []],
])('checks the links within the text %j', (text, expectedHosts) => {
  expect(parseQrPayload(text).links.map(link => link.host)).toEqual(
    expectedHosts,
  );
});

it('says that it did not check a text with over 20 links', () => {
  const urls = Array.from({length: 21}, (_, index) => `https://${index}.test/`);

  expect(parseQrPayload(urls.join(' ')).warnings).toEqual(['payload_too_long']);
});

it('refuses text over the length limit', () => {
  const text = `https://example.test/${'a'.repeat(10 * MAX_PAYLOAD_LENGTH)}`;

  expect(parseQrPayload(text)).toMatchObject({
    warnings: ['payload_too_long'],
    canOpen: false,
  });
});

it('shows invisible characters in raw text, except line breaks', () => {
  expect(formatRawText('a\u202eb\r\nc')).toBe('a<U+202E>b\nc');
});
