import {formatAge, formatDateTime} from '../../../src/domain/time/timeFormat';
import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  WEEK_MS,
} from '../../../src/domain/time/units';

const NOW = new Date(2027, 0, 8, 9, 41).getTime();

it.each([
  [-MINUTE_MS, 'just now'],
  [0, 'just now'],
  [8 * SECOND_MS, '8 s ago'],
  [2 * MINUTE_MS, '2 min ago'],
  [2 * HOUR_MS, '2 h ago'],
  [DAY_MS, '1 day ago'],
  [3 * WEEK_MS, '3 weeks ago'],
])('formats an age of %i ms as %j', (ageMs, expected) => {
  expect(formatAge(NOW - ageMs, NOW)).toBe(expected);
});

it.each([
  ['Today, 9:32', new Date(2027, 0, 8, 9, 32)],
  ['Yesterday, 23:59', new Date(2027, 0, 7, 23, 59)],
  ['Tuesday, 18:04', new Date(2027, 0, 5, 18, 4)],
  ['1 January, 8:00', new Date(2027, 0, 1, 8, 0)],
  ['12 December 2026, 8:00', new Date(2026, 11, 12, 8, 0)],
])('formats a time as %j', (expected, date) => {
  expect(formatDateTime(date.getTime(), NOW)).toBe(expected);
});
