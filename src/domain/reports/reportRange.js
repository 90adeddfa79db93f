import {endOfDay} from 'date-fns/endOfDay';
import {format} from 'date-fns/format';
import {isSameDay} from 'date-fns/isSameDay';
import {isSameMonth} from 'date-fns/isSameMonth';
import {isSameYear} from 'date-fns/isSameYear';
import {startOfDay} from 'date-fns/startOfDay';
import {subDays} from 'date-fns/subDays';

import {formatFullDate} from '../time/timeFormat';

/** The inclusive range of whole local days from `firstDay` to `lastDay`. */
export const buildRange = (firstDay, lastDay) => ({
  rangeFrom: startOfDay(firstDay).getTime(),
  rangeTo: endOfDay(lastDay).getTime(),
});

/** The last `dayCount` local days, including that of `now`. */
export const buildRecentRange = (dayCount, now) =>
  buildRange(subDays(now, dayCount - 1), now);

/** Moves the last day too if `day` is after it. */
export const setFirstDay = ({rangeTo}, day) =>
  buildRange(day, Math.max(day, rangeTo));

/** Moves the first day too if `day` is before it. */
export const setLastDay = ({rangeFrom}, day) =>
  buildRange(Math.min(day, rangeFrom), day);

/** "8 Jan 2027, 9:41". A report is read later, so it holds no relative time. */
export const formatReportTime = time => format(time, 'd MMM yyyy, H:mm');

/** "UTC+01:00". */
export const formatUtcOffset = time => format(time, "'UTC'xxx");

/** "2–8 January 2027" or "28 January – 3 February 2027". */
export const formatRange = ({rangeFrom, rangeTo}) => {
  const lastDay = formatFullDate(rangeTo);
  if (isSameDay(rangeFrom, rangeTo)) {
    return lastDay;
  }
  if (isSameMonth(rangeFrom, rangeTo)) {
    return `${format(rangeFrom, 'd')}–${lastDay}`;
  }
  return isSameYear(rangeFrom, rangeTo)
    ? `${format(rangeFrom, 'd MMMM')} – ${lastDay}`
    : `${formatFullDate(rangeFrom)} – ${lastDay}`;
};
