import {buildRuntimeConfig} from '../../../src/domain/monitors/runtimeConfig';

const buildConfig = ({types = [], enabled = true, ...counts}) =>
  buildRuntimeConfig({
    alarmCount: 0,
    decoyCount: 0,
    monitors: types.map(type => ({type, enabled})),
    ...counts,
  });

describe('buildRuntimeConfig', () => {
  it.each([
    ['nothing', {}, false, false, false],
    [
      'a disabled monitor',
      {types: ['wifi'], enabled: false},
      false,
      false,
      false,
    ],
    ['an audit monitor', {types: ['audit']}, true, false, false],
    ['a decoy', {decoyCount: 1}, true, true, false],
    ['an alarm', {alarmCount: 1}, true, true, true],
    ['Guardian', {types: ['guardian']}, true, true, true],
  ])(
    'requests only what %s needs',
    (name, watchers, isScheduleNeeded, isServiceNeeded, isWifiNeeded) => {
      expect(buildConfig(watchers)).toMatchObject({
        isScheduleNeeded,
        isServiceNeeded,
        isWifiNeeded,
      });
    },
  );

  it('names everything that is running', () => {
    const config = buildConfig({
      alarmCount: 2,
      decoyCount: 2,
      types: ['guardian', 'audit'],
    });

    expect(config.summary).toBe(
      'Evil-twin alarm · Guardian · 2 decoys · 1 monitor',
    );
  });
});
