import {formatCount} from '../text/numberFormat';
import {DAY_MS} from '../time/units';

const YEAR_DAYS = 365;

export const RETENTION_DAY_OPTIONS = [1, 7, 30, 90, 180, YEAR_DAYS];

export const formatRetentionPeriod = retentionDays =>
  retentionDays === YEAR_DAYS ? '1 year' : formatCount(retentionDays, 'day');

export const getCutoffTime = (retentionDays, now) =>
  now - retentionDays * DAY_MS;
