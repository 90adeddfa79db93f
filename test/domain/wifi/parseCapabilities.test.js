import {parseCapabilities} from '../../../src/domain/wifi/parseCapabilities';
import cases from '../../fixtures/wifi/capabilities.json';

it.each(cases)('parses $name', ({input, expected}) => {
  expect(parseCapabilities(input)).toMatchObject(expected);
});

it.each([
  null,
  '',
  'garbage',
  '[RSN-?-CCMP][ESS]',
  '[WAPI-PSK-SMS4][ESS]',
  '[FUTURE-KEY-GCMP-256][ESS]',
])('gives the mode "unknown" for %p', capabilities => {
  expect(parseCapabilities(capabilities).strongestMode).toBe('unknown');
});

it.each([
  ['[ESS]', 'none'],
  ['[RSN-OWE-CCMP][ESS]', 'none'],
  ['[WEP][ESS]', 'password'],
  ['[RSN-SAE-CCMP][ESS]', 'password'],
  ['[RSN-EAP_SUITE_B_192-GCMP-256][ESS]', 'enterprise'],
  ['[WPA-?][ESS]', 'unknown'],
])('reads the authentication of %s as %s', (capabilities, expected) => {
  expect(parseCapabilities(capabilities).authentication).toBe(expected);
});
