import {DAY_MS} from './units';

/** A task is also due if it never ran, or if the clock was set back to before `lastRunAt`. */
export const isDailyTaskDue = (lastRunAt, now) =>
  lastRunAt === null || now < lastRunAt || now - lastRunAt >= DAY_MS;
