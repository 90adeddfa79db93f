import {buildRouter} from '../../dev/fakes/probes/deviceTemplates';
import {MINUTE_MS} from '../../src/domain/time/units';
import {createManualClock} from './createManualClock';
import {createTestServices} from './createTestServices';

export const ROUTER = buildRouter('192.168.4.1', 'TP-Link', 'Archer AX55');
export const LAPTOP = {
  ip: '192.168.4.20',
  mac: 'f8:bc:12:00:00:20',
  netbiosName: 'LAPTOP',
};
/** Answers ping and TCP only, so its address is its only identity. */
export const ANONYMOUS_DEVICE = {ip: '192.168.4.30'};

/** Starts the services on the home network, which holds `devices` and may be swept. */
export const createSweepHarness = async (devices = [ROUTER, LAPTOP]) => {
  const clock = createManualClock();
  const {platform, services, liveState} = await createTestServices({clock});
  const lan = platform.probes.simulator;
  lan.setDevices(devices);
  const {networkId} = await services.connection.getConnection();
  await services.sweep.grantConsent(networkId);

  const completedSweeps = [];
  services.sweep.subscribeToCompletedSweeps(event => {
    completedSweeps.push(event);
  });

  const runSweep = options => {
    clock.advanceBy(MINUTE_MS);
    return services.sweep.runSweep(options);
  };

  /** Runs a sweep and calls `interrupt` after its last probe, before it has ended. */
  const runInterruptedSweep = interrupt => {
    const {createSession} = platform.probes;
    jest
      .spyOn(platform.probes, 'createSession')
      .mockImplementationOnce(options => {
        const session = createSession(options);
        const close = async () => {
          await interrupt();
          await session.close();
        };
        return {...session, close};
      });
    return runSweep();
  };

  return {
    platform,
    services,
    liveState,
    clock,
    lan,
    networkId,
    completedSweeps,
    runSweep,
    runInterruptedSweep,
    runCancelledSweep: () =>
      runInterruptedSweep(() => {
        services.sweep.cancelSweep();
      }),
    getHosts: () => services.hosts.getNetworkHosts(networkId),
    findHost: ip => services.hosts.findHostByIp({networkId, ip}),
    getLatestSweep: () => services.sweepHistory.getLatestSweep(networkId),
    getChangeTypes: () =>
      completedSweeps.flatMap(({changes}) => changes.map(({type}) => type)),
    getOpenFindingKinds: async () => {
      const findings = await services.findings.getFindingSummaries({
        status: 'open',
        limit: 100,
      });
      return findings.map(finding => finding.kind);
    },
  };
};
