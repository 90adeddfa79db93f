import {formatHexLines} from '../../../src/domain/binary/hexFormat';
import {
  describeAttempt,
  formatPreviewText,
} from '../../../src/domain/honeypot/preview';

it('replaces control and non-ASCII bytes with dots', () => {
  expect(formatPreviewText('41000a1b7fe280ae42')).toBe('A.......B');
});

it('prints eight bytes on a line', () => {
  expect(formatHexLines('000102030405060708')).toBe(
    '00 01 02 03 04 05 06 07\n08',
  );
});

it.each([
  ['', /port is open/],
  ['474554202f20', /web page/],
  ['5353482d322e30', /remote login/],
  ['1603010200', /encrypted/],
  ['030000130ee00000', /remote desktop/],
  ['ff00', /sent data/],
])('describes the preview "%s"', (hex, expectedTitle) => {
  expect(describeAttempt(hex).title).toMatch(expectedTitle);
});
