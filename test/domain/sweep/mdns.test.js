import {encode} from '@dnsquery/dns-packet';

import {describeMdnsServices} from '../../../src/domain/sweep/describeMdnsServices';
import {
  buildPointerQuery,
  parseMdnsResponse,
} from '../../../src/domain/sweep/mdns';

const SOURCE_IP = '192.0.2.10';
const INSTANCE_NAME = 'Printer 2.1._ipp._tcp.local';

const parseRecords = answers =>
  parseMdnsResponse({
    sourceIp: SOURCE_IP,
    bytes: encode({type: 'response', answers}),
  });

const buildServiceRecords = ip => [
  {type: 'PTR', name: '_ipp._tcp.local', data: INSTANCE_NAME},
  {type: 'SRV', name: INSTANCE_NAME, data: {target: 'p.local', port: 631}},
  {type: 'TXT', name: INSTANCE_NAME, data: ['usb_MFG=Brother']},
  {type: 'A', name: 'p.local', data: ip},
];

describe('parseMdnsResponse', () => {
  it('reads the host name and services of the sender', () => {
    expect(parseRecords(buildServiceRecords(SOURCE_IP))).toEqual({
      hostname: 'p',
      services: [
        {type: '_ipp._tcp', name: 'Printer 2.1', txt: {usb_mfg: 'Brother'}},
      ],
    });
  });

  it('leaves out a service that the sender relays for another address', () => {
    expect(parseRecords(buildServiceRecords('192.0.2.99'))).toEqual({
      hostname: null,
      services: [],
    });
  });

  it('reads the host name from a reverse lookup', () => {
    const record = {
      type: 'PTR',
      name: '10.2.0.192.in-addr.arpa',
      data: 'Tablet.local',
    };

    expect(parseRecords([record]).hostname).toBe('Tablet');
  });

  it('ignores a query', () => {
    const bytes = buildPointerQuery('_ipp._tcp.local');

    expect(parseMdnsResponse({sourceIp: SOURCE_IP, bytes})).toBeNull();
  });
});

describe('describeMdnsServices', () => {
  it.each([
    [
      '_raop._tcp',
      {name: '00005E005301@Den', txt: {am: 'AppleTV6,2', md: '0,1,2'}},
      {
        friendlyName: 'Den',
        mac: '00:00:5e:00:53:01',
        vendor: 'Apple',
        model: 'AppleTV6,2',
      },
    ],
    [
      '_workstation._tcp',
      {name: 'build [00:00:5e:00:53:02]', txt: {}},
      {friendlyName: 'build', mac: '00:00:5e:00:53:02'},
    ],
    [
      '_googlecast._tcp',
      {name: 'Chromecast-0a1b', txt: {fn: 'Lounge', md: 'Chromecast'}},
      {friendlyName: 'Lounge', model: 'Chromecast'},
    ],
    [
      '_matter._tcp',
      {name: '0A1B-2C3D', txt: {}},
      {friendlyName: null, vendor: null},
    ],
  ])('follows the conventions of %s', (type, service, expected) => {
    expect(describeMdnsServices({[type]: service})).toMatchObject(expected);
  });
});
