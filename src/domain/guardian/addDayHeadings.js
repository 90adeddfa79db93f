import {isSameDay} from 'date-fns/isSameDay';

import {formatDay} from '../time/timeFormat';

/** Sets `dayHeading` on the first of `events` for each day, and null on the others. */
export const addDayHeadings = (events, now) =>
  events.map((event, index) => {
    const startsDay = index === 0 || !isSameDay(event.at, events[index - 1].at);
    return {...event, dayHeading: startsDay ? formatDay(event.at, now) : null};
  });
