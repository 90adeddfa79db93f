import {BACKGROUND_OBSTACLES} from '../../../src/domain/monitors/backgroundObstacles';
import {getDelayObstacle} from '../../../src/domain/monitors/delayObstacle';
import {describeMonitor} from '../../../src/domain/monitors/describeMonitor';
import {describeWatch} from '../../../src/domain/monitors/describeWatch';
import {MONITOR_OBSTACLES} from '../../../src/domain/monitors/monitorObstacles';
import {HOUR_MS, MINUTE_MS} from '../../../src/domain/time/units';

const NOW = Date.UTC(2027, 0, 8, 9, 41);

const SKIPPED = {
  lastOutcome: {
    status: 'skipped',
    skippedChecks: [{obstacle: MONITOR_OBSTACLES.notOnWifi}],
  },
};
const INTERRUPTED = {status: 'error', lastOutcome: {status: 'cancelled'}};
const OVERDUE = {nextRunAt: NOW - 2 * HOUR_MS};

const buildMonitor = overrides => ({
  type: 'guardian',
  intervalMin: 15,
  enabled: true,
  status: 'idle',
  lastRunAt: NOW - 3 * MINUTE_MS,
  nextRunAt: NOW + 12 * MINUTE_MS,
  lastDelayMs: 0,
  lastOutcome: {status: 'done'},
  ...overrides,
});

describe('describeMonitor', () => {
  it.each([
    ['Every 15 min · ran 3 min ago', {}],
    ['Every 15 min · started 3 min ago', {status: 'running'}],
    ['Every 15 min · was due 2 h ago', OVERDUE],
    ['Interrupted · retries in 12 min', INTERRUPTED],
    ['Not on Wi-Fi', SKIPPED],
  ])('says "%s"', (expectedText, overrides) => {
    expect(
      describeMonitor(buildMonitor(overrides), {now: NOW, isPaused: false}),
    ).toBe(expectedText);
  });
});

describe('describeWatch', () => {
  it.each([
    ['Guardian is watching', {}, [BACKGROUND_OBSTACLES.backgroundLocation]],
    ['Guardian needs attention', {}, [BACKGROUND_OBSTACLES.serviceStopped]],
    ['Guardian is waiting', SKIPPED, []],
    ['Monitors need attention', INTERRUPTED, []],
    ['Monitors are on', {type: 'audit'}, []],
    ['A check was skipped', {type: 'sweep', ...SKIPPED}, []],
  ])('says "%s"', (expectedTitle, overrides, obstacles) => {
    const watchStatus = {
      monitors: [buildMonitor(overrides)],
      obstacles,
      isPaused: false,
    };

    expect(describeWatch(watchStatus, NOW).title).toBe(expectedTitle);
  });
});

describe('getDelayObstacle', () => {
  const getObstacle = overrides =>
    getDelayObstacle([buildMonitor(overrides)], {now: NOW, os: 'android'});

  it('offers the battery settings for an overdue monitor', () => {
    expect(getObstacle(OVERDUE)).toMatchObject({
      title: 'Guardian check is overdue',
      fix: {settingsPage: 'battery'},
    });
  });

  it('accepts a delay of 2 hours for a daily monitor', () => {
    expect(getObstacle({...OVERDUE, intervalMin: 1440})).toBeNull();
  });
});
