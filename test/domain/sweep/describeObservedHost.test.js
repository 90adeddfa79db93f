import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import {
  describeObservedHost,
  EMPTY_EVIDENCE,
} from '../../../src/domain/sweep/describeObservedHost';
import {
  DEVICE_TYPES,
  getDeviceType,
} from '../../../src/domain/sweep/deviceTypes';

const describeEvidence = facts =>
  describeObservedHost({...EMPTY_EVIDENCE, ip: '192.0.2.10', ...facts});

it.each([
  [
    'router',
    'It is this network’s gateway',
    {isGateway: true, openPorts: [9100]},
  ],
  [
    'tv',
    'Its model is “BRAVIA 4K”',
    {upnpDevice: {modelName: 'BRAVIA 4K', friendlyName: 'Camera room'}},
  ],
  ['phone', 'Its name is “Work-iPhone”', {mdnsName: 'Work-iPhone'}],
  [
    'storage',
    'It calls itself a media server',
    {upnpDevice: {deviceType: 'urn:schemas-upnp-org:device:MediaServer:1'}},
  ],
  [
    'printer',
    'It advertises the IPP service',
    {mdnsServices: {'_ipp._tcp': {name: 'Study', txt: {}}}},
  ],
  [
    'camera',
    'Its software identifies as “Hikvision-Webs”',
    {banners: ['Hikvision-Webs']},
  ],
  ['computer', 'Port 3389 (RDP) is open', {openPorts: [80, 3389]}],
  ['computer', 'It has a Windows network name', {nodeStatus: {hostname: 'A1'}}],
  [null, null, {openPorts: [80]}],
])('guesses %s with the basis %j', (deviceType, deviceTypeBasis, facts) => {
  expect(describeEvidence(facts)).toMatchObject({deviceType, deviceTypeBasis});
});

it('prefers the manufacturer that a host states to its OUI', () => {
  const facts = {
    arpMac: 'f8:bc:12:00:00:01',
    upnpDevice: {manufacturer: 'Sony'},
  };

  expect(describeEvidence(facts).vendor).toBe('Sony');
});

it('names no vendor for a randomized MAC', () => {
  expect(describeEvidence({arpMac: 'da:a1:19:00:00:01'}).vendor).toBeNull();
});

it.each([...Object.keys(DEVICE_TYPES), null])(
  'device type %s has an icon',
  type => {
    expect(glyphMap[getDeviceType(type).icon]).toBeDefined();
  },
);
