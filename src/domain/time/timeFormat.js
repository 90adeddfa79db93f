import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {isSameYear} from 'date-fns/isSameYear';

import {formatCount} from '../text/numberFormat';
import {DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, WEEK_MS} from './units';

const JUST_NOW_MS = 5 * SECOND_MS;

/** The largest whole unit: "8 s", "12 min", "2 h", "3 days", "5 weeks". */
export const formatDuration = durationMs => {
  if (durationMs < MINUTE_MS) {
    return `${Math.max(0, Math.floor(durationMs / SECOND_MS))} s`;
  }
  if (durationMs < HOUR_MS) {
    return `${Math.floor(durationMs / MINUTE_MS)} min`;
  }
  if (durationMs < DAY_MS) {
    return `${Math.floor(durationMs / HOUR_MS)} h`;
  }
  if (durationMs < 2 * WEEK_MS) {
    return formatCount(Math.floor(durationMs / DAY_MS), 'day');
  }
  return formatCount(Math.floor(durationMs / WEEK_MS), 'week');
};

/** "just now" or "2 min ago". */
export const formatAge = (time, now) =>
  now - time < JUST_NOW_MS ? 'just now' : `${formatDuration(now - time)} ago`;

/** "9:32", in local time. */
export const formatTime = time => format(time, 'H:mm');

/** "9:41:07", in local time. */
export const formatTimeWithSeconds = time => format(time, 'H:mm:ss');

/** "8 January 2027". */
export const formatFullDate = time => format(time, 'd MMMM yyyy');

/** "12 December", with the year unless it is the year of `now`. */
export const formatDate = (time, now) =>
  format(time, isSameYear(time, now) ? 'd MMMM' : 'd MMMM yyyy');

export const formatDay = (time, now) => {
  const dayCount = differenceInCalendarDays(now, time);
  if (dayCount === 0) {
    return 'Today';
  }
  if (dayCount === 1) {
    return 'Yesterday';
  }
  return dayCount > 1 && dayCount < 7
    ? format(time, 'EEEE')
    : formatDate(time, now);
};

/** "Today, 9:32", "Tuesday, 18:04" or "12 December, 18:04". */
export const formatDateTime = (time, now) =>
  `${formatDay(time, now)}, ${formatTime(time)}`;

export const formatDateTimeWithSeconds = (time, now) =>
  `${formatDay(time, now)}, ${formatTimeWithSeconds(time)}`;
