import {DAY_MS, HOUR_MS} from '../../../src/domain/time/units';
import {
  buildMeshRow,
  CAFE_ROW,
  OPEN_TWIN_ROW,
  OTHER_VENDOR_ROW,
  trustCafeNet,
} from '../../support/evilTwinHarness';

const OPEN_TWIN_LINK = {bssid: OPEN_TWIN_ROW.bssid, securityType: 'open'};

const raiseAlarm = async row => {
  const harness = await trustCafeNet();
  await harness.processScan([row]);
  return harness;
};

describe('the notification', () => {
  it('gives the verdict and leads to the alarm', async () => {
    const {platform, getFinding} = await raiseAlarm(OPEN_TWIN_ROW);

    expect(platform.notifications.simulator.getDisplayed()).toMatchObject([
      {
        category: 'evilTwin',
        title: 'A network is imitating CafeNet',
        isAudible: true,
        route: {
          name: 'EvilTwinAlarm',
          params: {findingId: (await getFinding()).id},
        },
      },
    ]);
  });

  it('is replaced when a second suspect appears', async () => {
    const {platform, processScan} = await raiseAlarm(buildMeshRow(1));

    await processScan([buildMeshRow(2)]);

    expect(platform.notifications.simulator.getDisplayed()).toMatchObject([
      {body: expect.stringContaining('2 suspects')},
    ]);
  });

  it('is posted once for two scans that arrive together', async () => {
    const {processScan, getSounds} = await trustCafeNet();

    await Promise.all([
      processScan([OPEN_TWIN_ROW]),
      processScan([OPEN_TWIN_ROW]),
    ]);

    expect(getSounds()).toEqual([true]);
  });

  it('is not posted while the alarm is off', async () => {
    const harness = await trustCafeNet();
    await harness.disableAlarm();

    await harness.processScan([OPEN_TWIN_ROW]);

    expect(harness.getSounds()).toEqual([]);
  });

  it('follows with the next sighting once alerts are switched on again', async () => {
    const {services, processScan, getSounds} = await trustCafeNet();
    await services.settings.updateSettings({notifyEvilTwin: false});
    await processScan([OPEN_TWIN_ROW]);
    await services.settings.updateSettings({notifyEvilTwin: true});

    await processScan([OPEN_TWIN_ROW]);

    expect(getSounds()).toEqual([true]);
  });

  it('follows with the next sighting once notifications are allowed', async () => {
    const {platform, processScan, getSounds} = await trustCafeNet();
    await platform.appState.simulator.setActive(false);
    platform.permissions.simulator.setStatus('notifications', 'blocked');
    await processScan([OPEN_TWIN_ROW]);
    platform.permissions.simulator.setStatus('notifications', 'granted');

    await processScan([OPEN_TWIN_ROW]);

    expect(getSounds()).toEqual([true]);
  });

  it('is not repeated as a banner while notifications are blocked', async () => {
    const {platform, processScan, liveState} = await trustCafeNet();
    platform.permissions.simulator.setStatus('notifications', 'blocked');
    await processScan([OPEN_TWIN_ROW]);
    liveState.banner = null;

    await processScan([OPEN_TWIN_ROW]);

    expect(liveState.banner).toBeNull();
  });
});

describe('after a first mesh point', () => {
  it.each([
    ['the same BSSID posts nothing', buildMeshRow(1), HOUR_MS, [true]],
    ['another BSSID is silent', buildMeshRow(2), DAY_MS - 1, [true, false]],
    ['another BSSID sounds a day later', buildMeshRow(2), DAY_MS, [true, true]],
    ['its return after a day sounds', buildMeshRow(1), DAY_MS, [true, true]],
    ['a profile mismatch sounds', OTHER_VENDOR_ROW, HOUR_MS, [true, true]],
    ['a security conflict sounds', OPEN_TWIN_ROW, HOUR_MS, [true, true]],
    [
      'a disguised name sounds',
      buildMeshRow(2, {ssid: 'CafeNet '}),
      HOUR_MS,
      [true, true],
    ],
    [
      'a low look-alike is silent',
      buildMeshRow(2, {ssid: 'cafenet'}),
      HOUR_MS,
      [true, false],
    ],
  ])('%s', async (_, row, intervalMs, expectedSounds) => {
    const {processScan, getSounds} = await raiseAlarm(buildMeshRow(1));

    await processScan([row], intervalMs);

    expect(getSounds()).toEqual(expectedSounds);
  });

  it('another BSSID is still silent after process death', async () => {
    const harness = await raiseAlarm(buildMeshRow(1));
    const {processScan, getSounds} = await harness.restartProcess();

    await processScan([buildMeshRow(1), buildMeshRow(2)]);

    expect(getSounds()).toEqual([false]);
  });
});

describe('after a medium finding', () => {
  it('the first unknown BSSID sounds', async () => {
    const {processScan, getSounds} = await raiseAlarm({
      ...CAFE_ROW,
      frequencyMhz: 5180,
    });

    await processScan([buildMeshRow(1)]);

    expect(getSounds()).toEqual([true, true]);
  });
});

describe('a connection through a listed suspect', () => {
  it('sounds only the first time in a finding', async () => {
    const {processScan, joinNetwork, getSounds} = await trustCafeNet();
    await processScan([buildMeshRow(1), buildMeshRow(2)]);

    await joinNetwork({bssid: buildMeshRow(1).bssid});
    await joinNetwork({bssid: buildMeshRow(2).bssid});

    expect(getSounds()).toEqual([true, true]);
  });

  it.each([
    ['a security conflict', OPEN_TWIN_ROW, OPEN_TWIN_LINK],
    [
      'another gateway',
      buildMeshRow(1),
      {bssid: buildMeshRow(1).bssid, gateway: '192.168.1.66'},
    ],
  ])('with %s sounds at every join', async (_, row, linkChanges) => {
    const {joinNetwork, getSounds} = await raiseAlarm(row);

    await joinNetwork(linkChanges);
    await joinNetwork(linkChanges);

    expect(getSounds()).toEqual([true, true, true]);
  });

  it('does not sound again for each roam between conflicts', async () => {
    const {platform, joinNetwork, getSounds} = await trustCafeNet();
    const {updateLink} = platform.localNetwork.simulator;
    await joinNetwork(OPEN_TWIN_LINK);

    await updateLink({bssid: OTHER_VENDOR_ROW.bssid});
    await updateLink({bssid: OPEN_TWIN_ROW.bssid});
    await updateLink({bssid: OTHER_VENDOR_ROW.bssid});

    expect(getSounds()).toEqual([true, false]);
  });

  it('does not sound again for each scan while it lasts', async () => {
    const {processScan, joinNetwork, getSounds} = await trustCafeNet();
    await joinNetwork(OPEN_TWIN_LINK);

    await processScan([OPEN_TWIN_ROW]);

    expect(getSounds()).toEqual([true]);
  });
});

describe('while notifications are postponed for a walk', () => {
  it.each([
    ['a mesh point posts nothing', buildMeshRow(1), []],
    ['a security conflict sounds', OPEN_TWIN_ROW, [true]],
    ['a confusable SSID sounds', buildMeshRow(1, {ssid: 'CafeNet '}), [true]],
  ])('%s', async (_, row, expectedSounds) => {
    const {services, networkId, processScan, getSounds} = await trustCafeNet();
    services.evilTwin.postponeNotifications(networkId);

    await processScan([row]);

    expect(getSounds()).toEqual(expectedSounds);
  });

  it('a mesh point that stays unapproved sounds afterwards', async () => {
    const {services, networkId, processScan, getSounds} = await trustCafeNet();
    const endPostponement = services.evilTwin.postponeNotifications(networkId);
    await processScan([buildMeshRow(1)]);
    endPostponement();

    await processScan([buildMeshRow(1)]);

    expect(getSounds()).toEqual([true]);
  });
});

describe('subscribeToSuspects', () => {
  const subscribeListener = ({services}) => {
    const listener = jest.fn();
    services.evilTwin.subscribeToSuspects(listener);
    return listener;
  };

  it('reports each piece of evidence once', async () => {
    const harness = await trustCafeNet();
    const listener = subscribeListener(harness);

    await harness.processScan([OTHER_VENDOR_ROW]);
    await harness.processScan([OTHER_VENDOR_ROW]);
    await harness.joinNetwork({
      bssid: OTHER_VENDOR_ROW.bssid,
      gateway: '192.168.1.66',
    });

    expect(listener.mock.calls).toMatchObject([
      [{newEvidenceTypes: ['unknown_mismatch']}],
      [{newEvidenceTypes: ['ip_changed']}],
    ]);
  });
});
