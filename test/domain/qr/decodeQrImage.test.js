import {decodeQrImage} from '../../../src/domain/qr/decodeQrImage';
import {renderQrImage} from '../../support/renderQrImage';

const TEXT = 'WIFI:T:WPA;S:Café ☕;P:sample-pass;;';

it.each([0, 17, 45, 90, 180, 290])(
  'decodes a code rotated by %i degrees',
  degrees => {
    expect(decodeQrImage(renderQrImage(TEXT, {degrees}))).toBe(TEXT);
  },
);

it.each([0, 30, 180])(
  'decodes an inverted code rotated by %i degrees',
  degrees => {
    expect(
      decodeQrImage(renderQrImage(TEXT, {degrees, isInverted: true})),
    ).toBe(TEXT);
  },
);

it('decodes a dense code in a large frame', () => {
  const text = `https://example.test/${'path/'.repeat(150)}`;

  expect(decodeQrImage(renderQrImage(text, {sizePx: 900, degrees: 8}))).toBe(
    text,
  );
});

it('returns null for a frame without a code', () => {
  expect(decodeQrImage(renderQrImage(null))).toBeNull();
});
