const rejectScan = () =>
  Promise.reject(new Error('iOS has no scan API: check wifi.canListNetworks'));

export const wifi = {
  canListNetworks: false,
  requestScan: rejectScan,
  getScanResults: rejectScan,
};

export const subscribeToScanResults = () => () => {};
