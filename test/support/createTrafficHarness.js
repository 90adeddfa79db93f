import {createManualClock} from './createManualClock';
import {createTestServices} from './createTestServices';

/** The real traffic service over the fake tunnel. The reads refer to the latest session. */
export const createTrafficHarness = async options => {
  const clock = createManualClock();
  const app = await createTestServices({clock, ...options});
  const {traffic} = app.services;
  const getSession = async () => (await traffic.getSessions(1))[0];

  return {
    ...app,
    clock,
    traffic,
    tunnel: app.platform.trafficVpn.simulator,
    getSession,
    getConnections: async filter =>
      traffic.getConnections({
        sessionId: (await getSession()).id,
        limit: 1000,
        ...filter,
      }),
    restartCapture: async () => {
      await traffic.stopCapture();
      return traffic.startCapture();
    },
  };
};

export const startTestCapture = async options => {
  const harness = await createTrafficHarness(options);
  const {sessionId} = await harness.traffic.startCapture();
  return {...harness, sessionId};
};
