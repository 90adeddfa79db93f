import {
  formatAppLabel,
  formatElapsedTime,
} from '../../../src/domain/traffic/trafficLabels';

it.each([
  [-500, '0:00'],
  [59999, '0:59'],
  [252000, '4:12'],
  [3852000, '1:04:12'],
  [90000000, '25:00:00'],
])('formats %i ms as %s', (durationMs, expected) => {
  expect(formatElapsedTime(durationMs)).toBe(expected);
});

it('shows a bidirectional override in an app label', () => {
  expect(formatAppLabel('Mail\u202e')).toBe('Mail<U+202E>');
});
