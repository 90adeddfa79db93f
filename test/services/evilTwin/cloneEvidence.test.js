import {MINUTE_MS, SECOND_MS} from '../../../src/domain/time/units';
import {CAFE_ROW, trustCafeNet} from '../../support/evilTwinHarness';

const CHANNEL_1_ROW = {...CAFE_ROW, frequencyMhz: 2412};
const CHANNEL_11_ROW = {...CAFE_ROW, frequencyMhz: 2462};

const processScans = async (harness, scans, intervalMs) => {
  for (const rows of scans) {
    await harness.processScan(rows, intervalMs);
  }
};

describe('an approved BSSID on two frequencies in one scan', () => {
  const BOTH_ROWS = [CAFE_ROW, CHANNEL_11_ROW];

  it.each([
    ['30 seconds', 30 * SECOND_MS],
    ['30 minutes', 30 * MINUTE_MS],
  ])(
    'is a clone once both timestamps advance %s later',
    async (_, intervalMs) => {
      const harness = await trustCafeNet();

      await processScans(harness, [BOTH_ROWS, BOTH_ROWS], intervalMs);

      expect(await harness.getEvidenceTypes()).toEqual(['cloned_bssid']);
    },
  );

  it('is a clone although one scan in between missed it', async () => {
    const harness = await trustCafeNet();

    await processScans(harness, [BOTH_ROWS, [CAFE_ROW], BOTH_ROWS]);

    expect(await harness.getEvidenceTypes()).toEqual(['cloned_bssid']);
  });

  it('is a high finding although the process died between the scans', async () => {
    const harness = await trustCafeNet();
    await harness.processScan(BOTH_ROWS);
    const restarted = await harness.restartProcess();

    await restarted.processScan(BOTH_ROWS);

    expect(await restarted.getFinding()).toMatchObject({severity: 'high'});
  });

  it('raises nothing while the old row only jitters in the cache', async () => {
    const harness = await trustCafeNet();

    await processScans(harness, [
      [{...CAFE_ROW, ageMs: 5000}, CHANNEL_11_ROW],
      [{...CAFE_ROW, ageMs: 34100}, CHANNEL_11_ROW],
    ]);

    expect(await harness.getFinding()).toBeNull();
  });

  it('raises nothing when the channel changes back half an hour later', async () => {
    const harness = await trustCafeNet();

    await processScans(
      harness,
      [
        [{...CAFE_ROW, ageMs: 5000}, CHANNEL_11_ROW],
        [CHANNEL_11_ROW],
        [CAFE_ROW, {...CHANNEL_11_ROW, ageMs: 5000}],
      ],
      15 * MINUTE_MS,
    );

    expect(await harness.getFinding()).toBeNull();
  });

  it('raises nothing when the second row is hidden', async () => {
    const harness = await trustCafeNet();
    const rows = [CAFE_ROW, {...CHANNEL_11_ROW, ssid: ''}];

    await processScans(harness, [rows, rows]);

    expect(await harness.getFinding()).toBeNull();
  });
});

describe('an approved BSSID that changes channel between scans', () => {
  // The scan at trust time is the first of the sequence.
  const ALTERNATING_SCANS = [[CHANNEL_11_ROW], [CAFE_ROW], [CHANNEL_11_ROW]];

  it('is a clone after A, B, A, B within 10 minutes', async () => {
    const harness = await trustCafeNet();

    await processScans(harness, ALTERNATING_SCANS, 3 * MINUTE_MS);

    expect(await harness.getEvidenceTypes()).toEqual(['cloned_bssid']);
  });

  it.each([
    ['A, B, A, B over 12 minutes', ALTERNATING_SCANS, 4 * MINUTE_MS],
    ['A, B, A', [[CHANNEL_11_ROW], [CAFE_ROW], [CAFE_ROW]], MINUTE_MS],
    ['A, B, A, C', [[CHANNEL_11_ROW], [CAFE_ROW], [CHANNEL_1_ROW]], MINUTE_MS],
  ])('raises nothing after %s', async (_, scans, intervalMs) => {
    const harness = await trustCafeNet();

    await processScans(harness, scans, intervalMs);

    expect(await harness.getFinding()).toBeNull();
  });

  it('stays resolved once the alternation stops', async () => {
    const harness = await trustCafeNet();
    await processScans(harness, ALTERNATING_SCANS);
    await harness.setFindingStatus('resolved');

    await harness.processScan([CHANNEL_11_ROW]);

    expect(await harness.getFinding()).toMatchObject({status: 'resolved'});
  });
});

describe('a connection on another frequency than its scan row', () => {
  it('is a medium finding after two fresh scans', async () => {
    const harness = await trustCafeNet();
    await harness.joinNetwork({frequencyMhz: 2462});

    await processScans(harness, [[CAFE_ROW], [CAFE_ROW]]);

    expect(await harness.getFinding()).toMatchObject({
      severity: 'medium',
      summary: 'connected on another channel',
    });
  });

  it.each([
    ['the next scan agrees', [CHANNEL_11_ROW]],
    ['the next scan repeats the cached row', [{...CAFE_ROW, ageMs: 30000}]],
  ])('raises nothing if %s', async (_, secondRows) => {
    const harness = await trustCafeNet();
    await harness.joinNetwork({frequencyMhz: 2462});

    await processScans(harness, [[CAFE_ROW], secondRows]);

    expect(await harness.getFinding()).toBeNull();
  });
});
