import {
  buildMeshRow,
  CAFE_ROW,
  OPEN_TWIN_ROW,
  trustCafeNet,
} from '../../support/evilTwinHarness';

describe('trustNetwork', () => {
  it('stores a baseline that survives process death', async () => {
    const harness = await trustCafeNet({rows: [CAFE_ROW, buildMeshRow(1)]});

    const {getNetwork} = await harness.restartProcess();

    expect(await getNetwork()).toMatchObject({
      ssid: 'CafeNet',
      knownBssids: [CAFE_ROW.bssid, buildMeshRow(1).bssid],
      security: 'wpa2',
      evilTwinAlarm: true,
      ipBaseline: {
        gateways: ['192.168.1.1'],
        dhcpServers: ['192.168.1.1'],
        dnsServers: ['192.168.1.1'],
      },
    });
  });

  it.each([
    ['twin', OPEN_TWIN_ROW],
    ['look-alike', {...OPEN_TWIN_ROW, ssid: 'CafeNet '}],
  ])('sounds at once for a %s that is already in range', async (_, row) => {
    const {getSounds} = await trustCafeNet({nearbyRows: [row]});

    expect(getSounds()).toEqual([true]);
  });

  it('starts the background service', async () => {
    const {platform} = await trustCafeNet();

    expect(await platform.monitorRuntime.getStatus()).toMatchObject({
      isServiceRunning: true,
    });
  });

  it('approves nothing for an SSID that is already trusted', async () => {
    const {services, processScan} = await trustCafeNet();
    const {accessPoints} = await processScan([OPEN_TWIN_ROW]);

    await services.trustedNetworks.trustNetwork({
      ssid: 'CafeNet',
      accessPoints,
      nearbyAccessPoints: [],
      link: null,
    });

    expect(await services.trustedNetworks.getTrustedNetworks()).toMatchObject([
      {knownBssids: [CAFE_ROW.bssid]},
    ]);
  });
});

describe('stopTrusting', () => {
  const stopDuringAlarm = async () => {
    const harness = await trustCafeNet({nearbyRows: [OPEN_TWIN_ROW]});
    await harness.services.trustedNetworks.stopTrusting(harness.networkId);
    return harness;
  };

  it('resolves the finding permanently', async () => {
    const {processScan, getFinding} = await stopDuringAlarm();

    await processScan([OPEN_TWIN_ROW]);

    expect(await getFinding()).toMatchObject({status: 'resolved'});
  });

  it('cancels the notification', async () => {
    const {platform} = await stopDuringAlarm();

    expect(platform.notifications.simulator.getDisplayed()).toEqual([]);
  });

  it('stops the background service', async () => {
    const {platform} = await stopDuringAlarm();

    expect(await platform.monitorRuntime.getStatus()).toMatchObject({
      isServiceRunning: false,
    });
  });
});

describe('an approved access point', () => {
  it.each([
    ['  Counter ', 'Counter'],
    ['   ', null],
  ])('stores the label "%s" as %p', async (label, expectedLabel) => {
    const {services, networkId, getNetwork} = await trustCafeNet();

    await services.trustedNetworks.labelAccessPoint({
      id: networkId,
      bssid: CAFE_ROW.bssid,
      label,
    });

    expect((await getNetwork()).accessPoints[0].label).toBe(expectedLabel);
  });

  it('is a suspect after its removal', async () => {
    const row = buildMeshRow(1);
    const harness = await trustCafeNet({rows: [CAFE_ROW, row]});
    await harness.services.trustedNetworks.removeAccessPoint({
      id: harness.networkId,
      bssid: row.bssid,
    });

    await harness.processScan([row]);

    expect(await harness.getSuspects()).toMatchObject([{bssid: row.bssid}]);
  });

  it('cannot be removed if it is the last one', async () => {
    const {services, networkId, getNetwork} = await trustCafeNet();

    await services.trustedNetworks.removeAccessPoint({
      id: networkId,
      bssid: CAFE_ROW.bssid,
    });

    expect((await getNetwork()).knownBssids).toEqual([CAFE_ROW.bssid]);
  });
});

describe('the history', () => {
  it('lists alarms and the changes by the user, newest first', async () => {
    const harness = await trustCafeNet({nearbyRows: [buildMeshRow(1)]});

    await harness.approveSuspects(await harness.getSuspects());

    expect((await harness.getNetwork()).history).toMatchObject([
      {type: 'access_points_added'},
      {type: 'suspect_found'},
      {type: 'trusted'},
    ]);
  });

  it('keeps the latest 50 events', async () => {
    const {services, networkId, getNetwork} = await trustCafeNet();

    for (let index = 0; index < 60; index++) {
      await services.trustedNetworks.setAlarmEnabled({
        id: networkId,
        isEnabled: index % 2 === 1,
      });
    }

    expect((await getNetwork()).history).toHaveLength(50);
  });
});

describe('erasing the stored data', () => {
  it('leaves no cached network, even if a query ran in between', async () => {
    const {platform, services, getNetwork} = await trustCafeNet();
    await services.lifecycle.stopApp();
    await getNetwork();

    await platform.keyValueStore.clear();
    await services.lifecycle.startApp();

    expect(await services.trustedNetworks.getTrustedNetworks()).toEqual([]);
  });
});
