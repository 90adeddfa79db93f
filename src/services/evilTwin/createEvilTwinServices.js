export const createEvilTwinServices = () => ({
  trustedNetworks: {getTrustedNetworks: async () => []},
  evilTwin: {
    evaluateObservation: async () => {},
    getLinkTrust: async () => ({trustedNetworkId: null, isTrusted: false}),
  },
});
