import {
  BURST_REQUESTS,
  TYPICAL_REQUESTS,
  LONG_NAME_REQUEST,
  TRACKER_REQUEST,
  UNUSUAL_PORT_REQUEST,
} from '../fakes/traffic/sampleTraffic';

const buildTunnelEvent = (label, operation) => ({
  label,
  trigger: ({platform}) => operation(platform.trafficVpn.simulator),
});

const buildRequestEvent = (label, requests) =>
  buildTunnelEvent(label, tunnel => tunnel.sendRequests(requests));

export const TRAFFIC_EVENTS = [
  buildRequestEvent('Use everyday apps', TYPICAL_REQUESTS),
  buildRequestEvent('Connect to an unusual port', [UNUSUAL_PORT_REQUEST]),
  buildRequestEvent('Contact a tracker over QUIC', [TRACKER_REQUEST]),
  buildRequestEvent('Contact a long host name', [LONG_NAME_REQUEST]),
  buildRequestEvent('Contact 120 ad networks', BURST_REQUESTS),
  buildTunnelEvent('Overflow the record queue', tunnel =>
    tunnel.dropRecords(1280),
  ),
  buildTunnelEvent('Turn Private DNS on', tunnel => {
    tunnel.setPrivateDnsMode('automatic');
    return tunnel.sendRequests([
      {uid: null, destIp: '192.0.2.53', destPort: 853},
      {kind: 'udp', destIp: '203.0.113.201'},
    ]);
  }),
  buildTunnelEvent('Turn Private DNS off', tunnel =>
    tunnel.setPrivateDnsMode('off'),
  ),
  buildTunnelEvent('Stop from the VPN notification', tunnel =>
    tunnel.stopFromNotification(),
  ),
  buildTunnelEvent('Revoke VPN consent', tunnel => tunnel.revokeConsent()),
  buildTunnelEvent('Crash the forwarder', tunnel => tunnel.failForwarder()),
  {
    label: 'Connect another app’s VPN',
    trigger: async ({platform: {trafficVpn, localNetwork}}) => {
      await trafficVpn.simulator.revokeConsent();
      await localNetwork.simulator.setVpnActive(true);
    },
  },
];
