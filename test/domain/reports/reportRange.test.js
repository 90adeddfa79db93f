import {formatRange} from '../../../src/domain/reports/reportLabels';
import {
  buildRange,
  buildRecentRange,
  setFirstDay,
  setLastDay,
} from '../../../src/domain/reports/reportRange';

const parseLocalDay = day => new Date(`${day}T12:00`).getTime();
const parseRange = (firstDay, lastDay) =>
  buildRange(parseLocalDay(firstDay), parseLocalDay(lastDay));

it('counts today as one of the last 7 local days', () => {
  expect(buildRecentRange(7, parseLocalDay('2027-03-30'))).toEqual({
    rangeFrom: new Date('2027-03-24T00:00').getTime(),
    rangeTo: new Date('2027-03-30T23:59:59.999').getTime(),
  });
});

it('moves the last day when the first day passes it', () => {
  const range = parseRange('2027-01-02', '2027-01-04');

  expect(setFirstDay(range, parseLocalDay('2027-01-06'))).toEqual(
    parseRange('2027-01-06', '2027-01-06'),
  );
});

it('moves the first day when the last day precedes it', () => {
  const range = parseRange('2027-01-02', '2027-01-04');

  expect(setLastDay(range, parseLocalDay('2027-01-01'))).toEqual(
    parseRange('2027-01-01', '2027-01-01'),
  );
});

it.each([
  ['2027-01-08', '2027-01-08', '8 January 2027'],
  ['2027-01-02', '2027-01-08', '2–8 January 2027'],
  ['2027-01-28', '2027-02-03', '28 January – 3 February 2027'],
  ['2026-01-28', '2027-01-03', '28 January 2026 – 3 January 2027'],
])('formats %s to %s as "%s"', (firstDay, lastDay, expected) => {
  expect(formatRange(parseRange(firstDay, lastDay))).toBe(expected);
});
