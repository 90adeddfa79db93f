import {CAPABILITIES} from '../../../dev/fakes/wifi/capabilities';
import {HOUR_MS, MINUTE_MS} from '../../../src/domain/time/units';
import {createDatabase} from '../../../src/storage/createDatabase';
import {getLatestSurveyInRange} from '../../../src/storage/wifi/wifiSurveyRepository';
import {createManualClock} from '../../support/createManualClock';
import {createTestServices} from '../../support/createTestServices';

const BSSID = '3c:84:6a:1f:20:b4';
const OTHER_BSSID = '3c:84:6a:1f:20:b5';

let platform, services, startTime;

beforeEach(async () => {
  ({platform, services} = await createTestServices({
    scenarioId: 'cafe',
    clock: createManualClock(),
  }));
  startTime = platform.clock.now();
});

/** Advances the clock by a minute and processes a scan with one row per argument. */
const processScan = (...rowOverrides) => {
  platform.clock.advanceBy(MINUTE_MS);
  const elapsedRealtimeMs = platform.clock.now() - startTime;
  const rows = rowOverrides.map(overrides => ({
    ssid: 'CafeNet',
    bssid: BSSID,
    capabilities: CAPABILITIES.wpa2,
    frequencyMhz: 2437,
    rssi: -58,
    timestampUs: elapsedRealtimeMs * 1000,
    ...overrides,
  }));
  return services.wifi.processWifiScan({elapsedRealtimeMs, rows});
};

const getStoredBssids = async () => {
  const {rows} = await platform.database.execute(
    'SELECT bssid FROM wifiBeacons',
    [],
  );
  return rows.map(({bssid}) => bssid);
};

describe('the alarm', () => {
  it('receives a scan that the system started', async () => {
    const evaluateObservation = jest.spyOn(
      services.evilTwin,
      'evaluateObservation',
    );

    await platform.wifi.simulator.emitSystemScan();

    expect(evaluateObservation.mock.calls[0][0].accessPoints).toHaveLength(14);
  });

  it('receives a scan that cannot be stored', async () => {
    const evaluateObservation = jest.spyOn(
      services.evilTwin,
      'evaluateObservation',
    );
    platform.database.simulator.limitWrites(0);

    await expect(processScan({})).rejects.toThrow('disk is full');

    expect(evaluateObservation.mock.calls[0][0].accessPoints).toMatchObject([
      {bssid: BSSID},
    ]);
  });

  it('receives rows as new again after it failed on them', async () => {
    jest
      .spyOn(services.evilTwin, 'evaluateObservation')
      .mockRejectedValueOnce(new Error('failed'));
    await expect(processScan({timestampUs: 1000})).rejects.toThrow('failed');

    expect((await processScan({timestampUs: 1000})).newRowCount).toBe(1);
  });
});

describe('stored surveys', () => {
  it.each([
    {},
    {ssid: '', capabilities: null},
    {ssid: `'); DROP TABLE scans; -- "☕"`},
    {ssid: '007'},
  ])('return the row %j unchanged', async overrides => {
    const {accessPoints} = await processScan(overrides);

    expect((await services.wifi.getLatestSurvey()).accessPoints).toEqual(
      accessPoints,
    );
  });

  it('keep the rest of a name after a NUL character', async () => {
    await processScan({ssid: 'Cafe\0Net'});

    expect((await services.wifi.getLatestSurvey()).accessPoints[0].ssid).toBe(
      'Cafe\0Net',
    );
  });

  it('keep the newer of two duplicate rows', async () => {
    await processScan({rssi: -40}, {rssi: -90, timestampUs: 1000});

    expect((await services.wifi.getLatestSurvey()).accessPoints).toMatchObject([
      {rssi: -40},
    ]);
  });

  it('exclude a scan without new rows', async () => {
    await processScan({timestampUs: 1000});
    await processScan({timestampUs: 1000});

    expect(await services.wifi.getSurveySummaries(10)).toHaveLength(1);
  });

  it('exclude a scan whose write failed halfway', async () => {
    await services.connection.getConnection();
    platform.database.simulator.limitWrites(4);

    await expect(processScan({})).rejects.toThrow('disk is full');

    expect(await services.wifi.getLatestSurvey()).toBeNull();
  });

  it('give one signal reading per new row', async () => {
    await processScan({rssi: -50, timestampUs: 1000});
    await processScan({rssi: -50, timestampUs: 1000}, {bssid: OTHER_BSSID});
    await processScan({rssi: -70});

    expect(
      await services.wifi.getRecentSignalHistories({
        bssids: [BSSID],
        durationMs: HOUR_MS,
      }),
    ).toEqual([
      [
        {seenAt: startTime + 1, rssi: -50},
        {seenAt: startTime + 3 * MINUTE_MS, rssi: -70},
      ],
    ]);
  });

  it('give the latest sighting of each recent BSSID with a name', async () => {
    await processScan({bssid: OTHER_BSSID});
    await processScan({rssi: -40});
    await processScan({rssi: -70}, {ssid: 'Other', bssid: OTHER_BSSID});

    expect(
      await services.wifi.getRecentAccessPoints({
        ssid: 'CafeNet',
        since: startTime + 2 * MINUTE_MS,
      }),
    ).toMatchObject([{bssid: BSSID, rssi: -70}]);
  });

  it('give the last survey that listed a vanished BSSID', async () => {
    await processScan({});
    await processScan({bssid: OTHER_BSSID});

    expect(
      (await services.wifi.getLatestSurveyWithBssid(BSSID)).scannedAt,
    ).toBe(startTime + MINUTE_MS);
  });
});

describe('deletion', () => {
  it('makes the previous sighting the latest', async () => {
    await processScan({rssi: -41});
    await processScan({rssi: -42});

    await services.wifi.deleteSurvey(
      (await services.wifi.getLatestSurvey()).id,
    );

    expect(
      (await services.wifi.getLatestSurveyWithBssid(BSSID)).accessPoints,
    ).toMatchObject([{rssi: -41}]);
  });

  it('removes the access points that only the deleted survey saw', async () => {
    await processScan({});
    await processScan({}, {bssid: OTHER_BSSID});

    await services.wifi.deleteSurvey(
      (await services.wifi.getLatestSurvey()).id,
    );

    expect(await getStoredBssids()).toEqual([BSSID]);
  });

  it('removes the access points of expired surveys', async () => {
    await processScan({}, {bssid: OTHER_BSSID});
    await processScan({});

    await services.scans.purgeRecordsBefore(platform.clock.now());

    expect(await getStoredBssids()).toEqual([BSSID]);
  });
});

describe('the latest survey in a date range', () => {
  const getSurvey = filter =>
    getLatestSurveyInRange(createDatabase(platform.database), {
      rangeFrom: 0,
      rangeTo: platform.clock.now(),
      ...filter,
    });

  it('ignores later surveys', async () => {
    await processScan({rssi: -41});
    await processScan({rssi: -42});
    await processScan({rssi: -43});

    expect(
      (await getSurvey({rangeTo: startTime + 2 * MINUTE_MS})).accessPoints,
    ).toMatchObject([{rssi: -42}]);
  });

  it('can be limited to one joined network', async () => {
    const {networkId} = await services.connection.getConnection();
    await processScan({});
    await platform.localNetwork.simulator.joinSite('home');
    await processScan({});

    expect((await getSurvey({networkId})).connectedSsid).toBe('CafeNet');
  });

  it('is null for a range without surveys', async () => {
    await processScan({});

    expect(await getSurvey({rangeTo: startTime})).toBeNull();
  });
});
