import {CAPABILITIES} from '../../../dev/fakes/wifi/capabilities';
import {describeSecurity} from '../../../src/domain/wifi/describeSecurity';
import {parseCapabilities} from '../../../src/domain/wifi/parseCapabilities';
import {formatSecurity, formatSsid} from '../../../src/domain/wifi/wifiLabels';

it.each([
  [CAPABILITIES.owe, 'Enhanced Open'],
  [CAPABILITIES.wpa2Wpa3, 'WPA2/WPA3'],
  [CAPABILITIES.wpa2Enterprise, 'WPA2 Enterprise'],
  [null, 'Unknown'],
])('labels %s as %s', (capabilities, expected) => {
  expect(formatSecurity(parseCapabilities(capabilities))).toBe(expected);
});

it.each([
  [CAPABILITIES.open, 'medium'],
  [CAPABILITIES.wep, 'high'],
  [CAPABILITIES.wpaWpa2, 'medium'],
  [CAPABILITIES.wpa2Wpa3, 'pass'],
  [null, 'neutral'],
])('gives %s the tone %s', (capabilities, expected) => {
  expect(describeSecurity(parseCapabilities(capabilities)).tone).toBe(expected);
});

it('shows an invisible character in a name', () => {
  expect(formatSsid('Cafe\u200bNet')).toBe('Cafe<U+200B>Net');
});
