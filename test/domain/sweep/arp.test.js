import {isArpCheckValid, parseArpTable} from '../../../src/domain/sweep/arp';

const GATEWAY_IP = '192.0.2.1';
const SILENT_IPS = ['192.0.2.7', '192.0.2.8', '192.0.2.9'];
const MAC = '00:00:5e:00:53:01';

const buildRow = (ip, flags) => `${ip}   0x1   ${flags}   ${MAC}   *   wlan0\n`;

it('skips an incomplete ARP entry', () => {
  expect(parseArpTable(buildRow('192.0.2.7', '0x0'), GATEWAY_IP)).toEqual([]);
});

it('skips the addresses for which the gateway proxies ARP', () => {
  const table = [GATEWAY_IP, ...SILENT_IPS]
    .map(ip => buildRow(ip, '0x2'))
    .join('');

  expect(parseArpTable(table, GATEWAY_IP)).toEqual([
    {ip: GATEWAY_IP, mac: MAC},
  ]);
});

it.each([
  ['the responders and one silent address', true, [GATEWAY_IP, SILENT_IPS[0]]],
  ['most silent addresses', false, [GATEWAY_IP, ...SILENT_IPS.slice(1)]],
  ['no responder', false, [SILENT_IPS[0]]],
])('a check that resolves %s has validity %s', (_, expected, resolvedIps) => {
  expect(
    isArpCheckValid({
      respondingIps: [GATEWAY_IP],
      silentIps: SILENT_IPS,
      resolvedIps,
    }),
  ).toBe(expected);
});
