/** Android runs one VPN at a time, so an active one is another app's unless Picket's tunnel is up. */
export const isAnotherVpnActive = async ({localNetwork, trafficVpn}) =>
  (await localNetwork.getNetworkState()).isVpnActive &&
  !(await trafficVpn.getStatus()).isRunning;
