import {createManualClock} from './createManualClock';
import {createTestServices} from './createTestServices';

export const DECOY_PORT = 8081;
export const CLIENT_IP = '192.168.4.30';

/** Adds the readers that honeypot tests and benchmarks share to `{platform, services}`. */
export const addHoneypotReaders = ({platform, services}) => ({
  platform,
  services,
  honeypot: services.honeypot,
  getEvents: () => services.honeypot.getEvents({limit: 100000}),
  getFindings: () =>
    services.findings.getFindingSummaries({status: 'open', limit: 1000}),
  getNotifications: platform.notifications.simulator.getHistory,
});

/** Starts the services over fakes, with a decoy on each of `ports`. */
export const createHoneypotPhone = async ({
  ports = [DECOY_PORT],
  ...options
} = {}) => {
  const app = await createTestServices({
    clock: createManualClock(),
    ...options,
  });
  const listener = app.platform.honeypot.simulator;
  for (const port of ports) {
    await app.services.honeypot.addDecoy(String(port));
  }
  return {
    ...addHoneypotReaders(app),
    listener,
    connectClient: client =>
      listener.connectClient({
        remoteIp: CLIENT_IP,
        port: DECOY_PORT,
        ...client,
      }),
    getFirstDecoy: async () =>
      (await app.services.honeypot.getStatus()).decoys[0],
  };
};
