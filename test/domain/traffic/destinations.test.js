import {
  getDestinationKey,
  isPublicIp,
} from '../../../src/domain/traffic/destinations';

it.each([
  ['203.0.113.24', true],
  ['100.128.0.1', true],
  ['2001:db8::1', true],
  ['64:ff9b::cb00:7118', true],
  ['10.0.0.1', false],
  ['172.31.255.1', false],
  ['192.168.1.1', false],
  ['169.254.10.10', false],
  ['100.64.0.1', false],
  ['100.127.255.254', false],
  ['fd00::1', false],
  ['fe80::1', false],
  ['::ffff:10.0.0.1', false],
])('isPublicIp(%s) is %s', (ip, expected) => {
  expect(isPublicIp(ip)).toBe(expected);
});

it.each([
  ['a.b.example.com', 'example.com'],
  ['www.example.co.uk', 'example.co.uk'],
  ['example.github.io', 'example.github.io'],
  ['printer', 'printer'],
  [null, '192.0.2.1'],
])('identifies the destination of host %s as %s', (destHost, expected) => {
  expect(getDestinationKey({destHost, destIp: '192.0.2.1'})).toBe(expected);
});
