export const createWifiServices = () => ({
  connection: {getConnection: async () => ({link: null, networkId: null})},
  wifi: {runWifiCheck: () => Promise.reject(new Error('Not implemented'))},
});
