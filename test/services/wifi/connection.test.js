import {CAPABILITIES} from '../../../dev/fakes/wifi/capabilities';
import {buildDetection} from '../../support/buildDetection';
import {
  createTestServices,
  restartPlatform,
  startServices,
} from '../../support/createTestServices';
import {triggerPreviewEvent} from '../../support/triggerPreviewEvent';

const DOWNSTAIRS_BSSID = '74:83:c2:51:10:a1';
const UPSTAIRS_BSSID = '74:83:c2:51:3e:70';

const getNetworkId = async ({services}) =>
  (await services.connection.getConnection()).networkId;

const rejoinThrough = async ({platform}, bssid) => {
  await platform.localNetwork.simulator.disconnect();
  await platform.localNetwork.simulator.connectTo(bssid);
};

const trustConnectedNetwork = app =>
  triggerPreviewEvent(app, 'Trust the connected network');

const recordWpsFinding = async app => {
  const networkId = await getNetworkId(app);
  const [{finding}] = await app.services.findings.recordFindings({
    detected: [
      buildDetection({kind: 'wifi_wps', subject: networkId, networkId}),
    ],
  });
  return finding.id;
};

describe('network identity', () => {
  it('is kept when the phone rejoins through the same BSSID', async () => {
    const app = await createTestServices();
    const networkId = await getNetworkId(app);

    await rejoinThrough(app, DOWNSTAIRS_BSSID);

    expect(await getNetworkId(app)).toBe(networkId);
  });

  it('does not follow from the SSID', async () => {
    const app = await createTestServices();
    const networkId = await getNetworkId(app);

    await rejoinThrough(app, UPSTAIRS_BSSID);

    expect(await getNetworkId(app)).not.toBe(networkId);
  });

  it('extends to a BSSID that the phone once roamed to', async () => {
    const app = await createTestServices();
    const networkId = await getNetworkId(app);
    await app.platform.localNetwork.simulator.connectTo(UPSTAIRS_BSSID);

    await rejoinThrough(app, UPSTAIRS_BSSID);

    expect(await getNetworkId(app)).toBe(networkId);
  });

  it('merges two networks that a roam connects', async () => {
    const app = await createTestServices();
    await getNetworkId(app);
    await rejoinThrough(app, UPSTAIRS_BSSID);

    await app.platform.localNetwork.simulator.connectTo(DOWNSTAIRS_BSSID);

    expect(await app.services.reports.getNetworks()).toHaveLength(1);
  });

  it('is that of the swept network after a merge', async () => {
    const app = await createTestServices();
    const networkId = await getNetworkId(app);
    await app.services.scans.runScan(
      {kind: 'sweep', networkId},
      async () => {},
    );
    await rejoinThrough(app, UPSTAIRS_BSSID);

    await app.platform.localNetwork.simulator.connectTo(DOWNSTAIRS_BSSID);

    expect(await getNetworkId(app)).toBe(networkId);
  });

  it('is that of the network with a labelled host after a merge', async () => {
    const app = await createTestServices();
    const networkId = await getNetworkId(app);
    await app.platform.database.execute(
      `INSERT INTO hosts (id, networkId, ip, lastSeen, label, profile)
       VALUES ('printer', ?, '192.168.4.40', 0, 'Printer', '{}')`,
      [networkId],
    );
    await rejoinThrough(app, UPSTAIRS_BSSID);

    await app.platform.localNetwork.simulator.connectTo(DOWNSTAIRS_BSSID);

    expect(await getNetworkId(app)).toBe(networkId);
  });

  it('is kept when the user trusts the network', async () => {
    const app = await createTestServices();
    const networkId = await getNetworkId(app);

    await trustConnectedNetwork(app);

    expect(await app.services.connection.getConnection()).toMatchObject({
      networkId,
      isTrusted: true,
    });
  });

  it('covers every approved BSSID of a trusted network', async () => {
    const app = await createTestServices();
    const networkId = await getNetworkId(app);
    await trustConnectedNetwork(app);

    await rejoinThrough(app, UPSTAIRS_BSSID);

    expect(await getNetworkId(app)).toBe(networkId);
  });

  it('is kept when the user grants location', async () => {
    const app = await createTestServices({scenarioId: 'denied'});
    const networkId = await getNetworkId(app);

    app.platform.permissions.simulator.setStatus('location', 'granted');

    expect(await app.services.connection.getConnection()).toMatchObject({
      networkId,
      link: {ssid: 'Maple House'},
    });
  });

  it('survives process death without a readable BSSID', async () => {
    const app = await createTestServices({scenarioId: 'denied'});
    const networkId = await getNetworkId(app);

    const restartedApp = await startServices(
      await restartPlatform(app.platform),
    );

    expect(await getNetworkId(restartedApp)).toBe(networkId);
  });

  it('differs between two links without a readable BSSID', async () => {
    const app = await createTestServices({scenarioId: 'denied'});
    const networkId = await getNetworkId(app);

    await app.platform.localNetwork.simulator.joinSite('cafe');

    expect(await getNetworkId(app)).not.toBe(networkId);
  });

  it('is still known on a full disk', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const app = await createTestServices();
    const networkId = await getNetworkId(app);
    app.platform.database.simulator.limitWrites(0);

    await rejoinThrough(app, DOWNSTAIRS_BSSID);

    expect(await getNetworkId(app)).toBe(networkId);
  });

  it('is not recorded after the app has stopped', async () => {
    const {services} = await createTestServices();
    await services.lifecycle.stopApp();

    await services.connection.getConnection();

    expect(await services.reports.getNetworks()).toEqual([]);
  });
});

describe('findings of the previous network', () => {
  it('resolve when the phone joins another', async () => {
    const app = await createTestServices();
    const findingId = await recordWpsFinding(app);

    await app.platform.localNetwork.simulator.joinSite('cafe');

    expect(await app.services.findings.getFinding(findingId)).toMatchObject({
      status: 'resolved',
      resolutionReason: 'network_changed',
    });
  });

  it('stay open while the phone is on no network', async () => {
    const app = await createTestServices();
    const findingId = await recordWpsFinding(app);

    await app.platform.localNetwork.simulator.disconnect();

    expect((await app.services.findings.getFinding(findingId)).status).toBe(
      'open',
    );
  });

  it('stay open if it is trusted', async () => {
    const app = await createTestServices();
    await trustConnectedNetwork(app);
    const findingId = await recordWpsFinding(app);

    await app.platform.localNetwork.simulator.joinSite('cafe');

    expect((await app.services.findings.getFinding(findingId)).status).toBe(
      'open',
    );
  });
});

describe('link changes', () => {
  it('reach the alarm on a roam', async () => {
    const {platform, services} = await createTestServices();
    await services.connection.getConnection();
    const evaluateObservation = jest.spyOn(
      services.evilTwin,
      'evaluateObservation',
    );

    await platform.localNetwork.simulator.connectTo(UPSTAIRS_BSSID);

    expect(evaluateObservation.mock.calls).toMatchObject([
      [{accessPoints: [], link: {bssid: UPSTAIRS_BSSID}}],
    ]);
  });

  it('withdraw trust from an open clone of an approved BSSID', async () => {
    const app = await createTestServices();
    await trustConnectedNetwork(app);
    app.platform.wifi.simulator.updateAccessPoint(DOWNSTAIRS_BSSID, {
      capabilities: CAPABILITIES.open,
    });

    await rejoinThrough(app, DOWNSTAIRS_BSSID);

    expect((await app.services.connection.getConnection()).isTrusted).toBe(
      false,
    );
  });

  it('exclude the signal level', async () => {
    const {platform, services} = await createTestServices();
    await services.connection.getConnection();
    const listener = jest.fn();
    services.connection.subscribeToConnection(listener);

    await platform.localNetwork.simulator.updateLink({rssi: -80});

    expect(listener).not.toHaveBeenCalled();
  });

  it('let a listener read the connection', async () => {
    const {platform, services} = await createTestServices();
    let connection = null;
    services.connection.subscribeToConnection(async () => {
      connection = await services.connection.getConnection();
    });

    await platform.localNetwork.simulator.joinSite('cafe');

    expect(connection.link.ssid).toBe('CafeNet');
  });
});
