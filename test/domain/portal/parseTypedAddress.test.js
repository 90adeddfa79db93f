import fc from 'fast-check';

import {parseTypedAddress} from '../../../src/domain/portal/parseTypedAddress';

it.each([
  ['wifi.example.net', 'https://wifi.example.net/'],
  ['  WiFi.Example.NET/Login ', 'https://wifi.example.net/Login'],
  ['wifi. example. net.', 'https://wifi.example.net/'],
  ['<https://wifi.example.net>', 'https://wifi.example.net/'],
  ['HTTP://wifi.example.net', 'http://wifi.example.net/'],
  ['http//wifi.example.net', 'http://wifi.example.net/'],
  ['https:/wifi.example.net', 'https://wifi.example.net/'],
  ['wifi.example.net:8000?a=1,2', 'http://wifi.example.net:8000/?a=1,2'],
  ['192,168,1,1', 'http://192.168.1.1/'],
  ['192.168.1.1:8443', 'https://192.168.1.1:8443/'],
  ['hotspot:8080', 'http://hotspot:8080/'],
  ['[2001:db8::1]', 'http://[2001:db8::1]/'],
])('reads "%s" first as %s', (text, expectedUrl) => {
  expect(parseTypedAddress(text).urls[0]).toBe(expectedUrl);
});

it('does not fall back from a typed scheme', () => {
  expect(parseTypedAddress('https://wifi.example.net').urls).toHaveLength(1);
});

it.each([
  ['blank text', '  ', 'Enter the address'],
  ['a network name', 'Hotel Guest WiFi', 'isn’t a web address'],
  ['a scheme alone', 'https://', 'isn’t a web address'],
  ['a path alone', '/login', 'isn’t a web address'],
  ['another scheme', 'javascript:alert(1)', 'only http and https'],
  ['an e-mail address', 'guest@example.net', 'e-mail address'],
  ['an incomplete IP address', '192.168.1', 'four numbers'],
  ['overlong text', 'a'.repeat(100000), 'too long'],
])('names the cause for %s', (_, text, expectedMessage) => {
  expect(parseTypedAddress(text).error).toContain(expectedMessage);
});

it('returns a message or web URLs for any text', () => {
  const isValidResult = ({error, urls}) =>
    Boolean(error) || urls.every(url => /^https?:\/\//.test(url));

  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({unit: 'binary'})), text =>
      isValidResult(parseTypedAddress(text)),
    ),
    {seed: 1, numRuns: 1000},
  );
});

it('refuses an address with a password', () => {
  expect(parseTypedAddress('http://user:sample@portal.test').error).toMatch(
    /login/,
  );
});
