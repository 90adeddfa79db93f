import {summarizeSignal} from '../../../src/domain/evilTwin/signalTrend';

const buildReadings = levels => levels.map(rssi => ({rssi, seenAt: 0}));

describe('summarizeSignal', () => {
  it.each([
    [[-60], 'first'],
    [[-60, -56], 'stronger'],
    [[-60, -64], 'weaker'],
    [[-80, -60, -57], 'steady'],
  ])('reads %j as "%s"', (levels, trend) => {
    expect(summarizeSignal(buildReadings(levels), 0).trend).toBe(trend);
  });

  it('gives no trend for a reading that two scans have not renewed', () => {
    expect(summarizeSignal(buildReadings([-60, -50]), 76000).trend).toBe(
      'stale',
    );
  });

  it.each([
    [-100, 0],
    [-60, 0.5],
    [-20, 1],
  ])('maps %d dBm to the meter level %d', (rssi, fraction) => {
    expect(summarizeSignal(buildReadings([rssi]), 0).fraction).toBe(fraction);
  });
});
