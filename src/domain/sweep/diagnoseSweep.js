/**
 * Explains a finished sweep of a whole range in which no other client answered,
 * or returns null. ARP does not count as an answer, because an access point
 * that isolates its clients may still answer ARP for them.
 */
export const diagnoseSweep = ({
  hosts,
  gatewayIp,
  addressCount,
  isVpnActive,
}) => {
  const respondingHosts = hosts.filter(host =>
    host.methods.some(method => method !== 'arp'),
  );
  if (respondingHosts.length === 0) {
    return isVpnActive ? 'vpn_blocked' : 'no_replies';
  }
  const hasRoomForClients = addressCount > 1;
  return hasRoomForClients && respondingHosts.every(({ip}) => ip === gatewayIp)
    ? 'client_isolation'
    : null;
};
