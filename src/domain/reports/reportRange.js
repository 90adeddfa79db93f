import {endOfDay} from 'date-fns/endOfDay';
import {startOfDay} from 'date-fns/startOfDay';
import {subDays} from 'date-fns/subDays';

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
