const rejectAsUnsupported = async () => {
  throw new Error('trafficVpn.isSupported is false on iOS');
};

const subscribeToNothing = () => () => {};

/** Apple does not support a packet tunnel without a remote server, so none ever runs. */
export const createTrafficVpn = () => ({
  isSupported: false,
  requestConsent: rejectAsUnsupported,
  startTunnel: rejectAsUnsupported,
  stopTunnel: async () => {},
  getStatus: async () => ({isRunning: false, privateDnsMode: 'off'}),
  takeRecords: async () => ({records: [], droppedCount: 0}),
  getAppLabel: async () => null,
  subscribeToRecords: subscribeToNothing,
  subscribeToTunnelClosed: subscribeToNothing,
});
