import {formatCount} from '../text/numberFormat';

const HOUR_MIN = 60;
const DAY_MIN = 24 * HOUR_MIN;
const WEEK_MIN = 7 * DAY_MIN;

export const MIN_INTERVAL_MIN = 15;
const MAX_INTERVAL_MIN = 30 * DAY_MIN;
export const MAX_INTERVAL_TEXT_LENGTH = 40;

const UNITS = [
  {pattern: /^(m|mins?|minutes?)?$/, minutes: 1},
  {pattern: /^(s|secs?|seconds?)$/, minutes: 1 / 60},
  {pattern: /^(h|hrs?|hours?|hourly)$/, minutes: HOUR_MIN},
  {pattern: /^(d|days?|daily)$/, minutes: DAY_MIN},
  {pattern: /^(w|wks?|weeks?|weekly)$/, minutes: WEEK_MIN},
];

// An amount with its unit. Only the last term may omit the unit, as in "1h30".
const TERM_PATTERN = /(\d*\.?\d+)\s*(?:([a-z]+)[\s,]*(?:and\s+)?|$)/g;

const ERROR_MESSAGES = {
  empty: 'Enter how often to check, such as 30 min or 2 hours.',
  malformed: 'That isn’t a length of time. Try 30 min, 2 hours or 1 day.',
  tooShort: `Choose ${MIN_INTERVAL_MIN} minutes or more. Phones don’t let apps check more often in the background.`,
  tooLong: 'Choose 30 days or less.',
};

const normalizeIntervalText = text =>
  text
    .toLowerCase()
    .replace(/^(every|once)\s+/, '')
    .replace(/\.$/, '')
    .replace(/^(\d+):([0-5]\d)$/, '$1h$2')
    .replace(/^(?:an?\s+|one\s+)?([a-z]+)$/, '1 $1')
    // A comma groups thousands in "1,440" and is a decimal separator in "1,5".
    .replace(/(\d),(\d{3})/g, '$1$2')
    .replace(/(\d),(\d)/g, '$1.$2');

/** Returns NaN unless `text` consists of terms with known units. */
const sumMinutes = text => {
  if (text === '' || text.replace(TERM_PATTERN, '') !== '') {
    return NaN;
  }
  return [...text.matchAll(TERM_PATTERN)]
    .map(([, amount, unitName = '']) => {
      const unit = UNITS.find(({pattern}) => pattern.test(unitName));
      return unit ? Number(amount) * unit.minutes : NaN;
    })
    .reduce((sum, minutes) => sum + minutes, 0);
};

/**
 * Reads an interval as people type it: "30", "2h", "1 hour 30 min", "daily".
 * @returns {{intervalMin: number} | {error: string}}
 */
export const parseInterval = input => {
  const text = input.trim();
  if (text === '') {
    return {error: ERROR_MESSAGES.empty};
  }
  const minutes =
    text.length > MAX_INTERVAL_TEXT_LENGTH
      ? NaN
      : sumMinutes(normalizeIntervalText(text));
  if (Number.isNaN(minutes)) {
    return {error: ERROR_MESSAGES.malformed};
  }
  if (minutes < MIN_INTERVAL_MIN) {
    return {error: ERROR_MESSAGES.tooShort};
  }
  return minutes > MAX_INTERVAL_MIN
    ? {error: ERROR_MESSAGES.tooLong}
    : {intervalMin: Math.round(minutes)};
};

/** "15 min", "1 hour" or "1 day 6 hours". `parseInterval` reads it back exactly. */
export const formatInterval = intervalMin => {
  const days = Math.floor(intervalMin / DAY_MIN);
  const hours = Math.floor((intervalMin % DAY_MIN) / HOUR_MIN);
  const minutes = intervalMin % HOUR_MIN;
  return [
    days > 0 && formatCount(days, 'day'),
    hours > 0 && formatCount(hours, 'hour'),
    minutes > 0 && `${minutes} min`,
  ]
    .filter(Boolean)
    .join(' ');
};

/** "Every 15 min" or "Every hour". */
export const formatFrequency = intervalMin =>
  `Every ${formatInterval(intervalMin).replace(/^1 (hour|day)$/, '$1')}`;
