import {MINUTE_MS} from '../../../src/domain/time/units';
import {restartPlatform, startServices} from '../../support/createTestServices';
import {
  createTrafficHarness,
  startTestCapture,
} from '../../support/createTrafficHarness';

const REQUESTS = [{hostname: 'news.example.com'}];

describe('starting', () => {
  it('opens no tunnel without consent', async () => {
    const {traffic, tunnel} = await createTrafficHarness();
    tunnel.setConsentAnswer('declined');

    expect(await traffic.startCapture()).toEqual({state: 'consent_needed'});
    expect(tunnel.isTunnelUp()).toBe(false);
  });

  it('keeps no session for a tunnel that Android refuses', async () => {
    const {traffic, tunnel} = await createTrafficHarness();
    tunnel.setStartError(new Error('establish() returned null'));

    expect(await traffic.startCapture()).toEqual({state: 'error'});
    expect(await traffic.getSessions(10)).toEqual([]);
  });

  it('opens one session for two simultaneous calls', async () => {
    const {traffic} = await createTrafficHarness();

    await Promise.all([traffic.startCapture(), traffic.startCapture()]);

    expect(await traffic.getSessions(10)).toMatchObject([{state: 'running'}]);
  });

  it.each([0, 1, 2, 3])(
    'leaves no tunnel when the disk fills after %i writes',
    async writeCount => {
      const {platform, traffic, tunnel} = await createTrafficHarness();
      platform.database.simulator.limitWrites(writeCount);

      await expect(traffic.startCapture()).rejects.toThrow('disk is full');
      expect(tunnel.isTunnelUp()).toBe(false);
    },
  );
});

describe('ending', () => {
  it.each([
    [
      'Stop in the app',
      ({traffic}) => traffic.stopCapture(),
      'stopped',
      'user',
    ],
    [
      'Stop in the notification',
      ({tunnel}) => tunnel.stopFromNotification(),
      'stopped',
      'user',
    ],
    [
      'the app’s shutdown',
      ({services}) => services.lifecycle.stopApp(),
      'stopped',
      'user',
    ],
    ['revocation', ({tunnel}) => tunnel.revokeConsent(), 'stopped', 'revoked'],
    [
      'a forwarder failure',
      ({tunnel}) => tunnel.failForwarder(),
      'error',
      'tunnel_failed',
    ],
  ])(
    'closes the session on %s',
    async (description, endCapture, state, stopReason) => {
      const harness = await startTestCapture();
      harness.clock.advanceBy(MINUTE_MS);

      await endCapture(harness);

      expect(await harness.getSession()).toMatchObject({
        state,
        stopReason,
        stoppedAt: harness.clock.now(),
      });
    },
  );

  it('closes a tunnel that was still starting', async () => {
    const {traffic, tunnel} = await createTrafficHarness();

    await Promise.all([traffic.startCapture(), traffic.stopCapture()]);

    expect(tunnel.isTunnelUp()).toBe(false);
  });

  it('closes the tunnel while recording is stalled', async () => {
    const {platform, traffic, tunnel} = await startTestCapture();
    jest
      .spyOn(platform.trafficVpn, 'takeRecords')
      .mockReturnValue(new Promise(() => {}));
    const tunnelClosed = new Promise(
      platform.trafficVpn.subscribeToTunnelClosed,
    );
    tunnel.sendRequests(REQUESTS);

    traffic.stopCapture();

    expect(await tunnelClosed).toEqual({reason: 'stopped'});
  });

  it('keeps a session running that starts right after a stop', async () => {
    const {tunnel, restartCapture, getSession} = await startTestCapture();

    await restartCapture();
    await tunnel.sendRequests(REQUESTS);

    expect(await getSession()).toMatchObject({
      state: 'running',
      connectionCount: 1,
    });
  });

  it('still offers Stop after the tunnel refused to close', async () => {
    const {platform, traffic, liveState, sessionId} = await startTestCapture();
    jest
      .spyOn(platform.trafficVpn, 'stopTunnel')
      .mockRejectedValueOnce(new Error('busy'));

    await expect(traffic.stopCapture()).rejects.toThrow('busy');
    expect(liveState.traffic).toEqual({sessionId});
  });
});

describe('with a full disk', () => {
  const fillDiskDuringCapture = async () => {
    const harness = await startTestCapture();
    await harness.tunnel.sendRequests(REQUESTS);
    harness.platform.database.simulator.limitWrites(0);
    jest.spyOn(console, 'error').mockImplementation(() => {});
    return harness;
  };

  it('closes the tunnel on Stop', async () => {
    const {traffic, tunnel} = await fillDiskDuringCapture();

    await Promise.allSettled([traffic.stopCapture()]);

    expect(tunnel.isTunnelUp()).toBe(false);
  });

  it('closes the tunnel when a batch cannot be stored', async () => {
    const {tunnel} = await fillDiskDuringCapture();

    await tunnel.sendRequests(REQUESTS);

    expect(tunnel.isTunnelUp()).toBe(false);
  });

  it('shows the session as failed, with what it had stored', async () => {
    const {tunnel, getSession} = await fillDiskDuringCapture();

    await tunnel.sendRequests(REQUESTS);

    expect(await getSession()).toMatchObject({
      state: 'error',
      stopReason: 'recording_failed',
      connectionCount: 1,
    });
  });

  it('starts again once there is space', async () => {
    const {platform, traffic, tunnel} = await fillDiskDuringCapture();
    await tunnel.sendRequests(REQUESTS);
    platform.database.simulator.limitWrites(Infinity);

    await traffic.startCapture();

    expect(await traffic.getSessions(10)).toMatchObject([
      {state: 'running'},
      {state: 'error'},
    ]);
  });
});

describe('at the next start', () => {
  it('closes a session left by process death, at its last activity', async () => {
    const {platform, tunnel, clock, sessionId} = await startTestCapture();
    clock.advanceBy(MINUTE_MS);
    await tunnel.sendRequests(REQUESTS);
    const stoppedAt = clock.now();
    clock.advanceBy(MINUTE_MS);

    const {services} = await startServices(await restartPlatform(platform));

    expect(await services.traffic.getSession(sessionId)).toMatchObject({
      state: 'error',
      stopReason: 'interrupted',
      stoppedAt,
    });
  });

  it('closes a tunnel that outlived the JavaScript runtime', async () => {
    const {platform, tunnel} = await startTestCapture();

    await startServices(platform);

    expect(tunnel.isTunnelUp()).toBe(false);
  });
});

describe('erasing all data during a capture', () => {
  const eraseDuringCapture = async () => {
    const harness = await startTestCapture();
    await harness.tunnel.sendRequests(REQUESTS);
    await harness.services.erasure.eraseAllData();
    return harness;
  };

  it('closes the tunnel', async () => {
    const {tunnel} = await eraseDuringCapture();

    expect(tunnel.isTunnelUp()).toBe(false);
  });

  it('deletes the baseline', async () => {
    const {traffic} = await eraseDuringCapture();

    expect(await traffic.countKnownDestinations()).toBe(0);
  });
});
