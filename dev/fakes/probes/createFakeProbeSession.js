import pLimit from 'p-limit';

import {MDNS_GROUP} from '../../../src/domain/sweep/mdns';
import {createProbeError} from '../../../src/domain/sweep/probeErrors';
import {SSDP_GROUP} from '../../../src/domain/sweep/ssdp';
import {answerConnection, answerDatagram} from './deviceReplies';

const CONCURRENT_BATCH_COUNT = 4;
const TCP_BATCH_LATENCY_MS = 60;
const ARP_TABLE_HEADER = 'IP address  HW type  Flags  HW address  Mask  Device';

/** Simulates one probe session over `getDevices()`, a Map from IP to device. */
export const createFakeProbeSession = ({
  os,
  conditions,
  getDevices,
  simulateLatency,
}) => {
  const limitBatches = pLimit(CONCURRENT_BATCH_COUNT);
  let listeners = null;
  let isClosed = false;

  const assertUsable = () => {
    if (isClosed) {
      throw createProbeError('session_closed');
    }
    if (conditions.isVpnBlocking) {
      throw createProbeError('vpn_blocked');
    }
    if (conditions.isLocalNetworkDenied) {
      throw createProbeError('local_network_denied');
    }
  };

  const waitFor = async durationMs => {
    assertUsable();
    await simulateLatency(durationMs);
    assertUsable();
  };

  const findRecipients = ip => {
    if (ip === MDNS_GROUP || ip === SSDP_GROUP) {
      // Without Apple's multicast entitlement, iOS drops these datagrams.
      return os === 'ios' ? [] : [...getDevices().values()];
    }
    return getDevices().has(ip) ? [getDevices().get(ip)] : [];
  };

  const browseBonjour = ({serviceTypes, onBonjourHost}) => {
    for (const {ip, mdns} of getDevices().values()) {
      const services = (mdns?.services ?? [])
        .filter(({type}) => serviceTypes.includes(type))
        .map(service => ({txt: {}, ...service}));
      if (services.length > 0) {
        onBonjourHost({ip, hostname: mdns.hostname, services});
      }
    }
  };

  const open = async options => {
    assertUsable();
    listeners = options;
    if (os === 'ios') {
      browseBonjour(options);
    }
  };

  const sendDatagrams = async ({protocol, datagrams, durationMs}) => {
    await waitFor(durationMs);
    for (const datagram of datagrams) {
      for (const device of findRecipients(datagram.ip)) {
        const payload = answerDatagram(device, protocol, datagram);
        if (payload !== null) {
          const {port} = datagram;
          listeners.onDatagram({protocol, ip: device.ip, port, payload});
        }
      }
    }
  };

  const connectTcp = async ({targets, timeoutMs}) => {
    const results = targets.map(target =>
      answerConnection(getDevices().get(target.ip), target),
    );
    const hasTimeout = results.some(({status}) => status === 'silent');
    await waitFor(hasTimeout ? timeoutMs : TCP_BATCH_LATENCY_MS);
    return results;
  };

  const checkArp = async ({ips, timeoutMs}) => {
    if (os === 'ios') {
      return null;
    }
    await waitFor(timeoutMs);
    return ips.filter(ip => conditions.hasProxyArp || getDevices().has(ip));
  };

  const readArpTable = async () => {
    if (!conditions.isArpTableReadable) {
      return null;
    }
    const rows = [...getDevices().values()]
      .filter(({mac}) => mac)
      .map(({ip, mac}) => `${ip}  0x1  0x2  ${mac}  *  wlan0`);
    return [ARP_TABLE_HEADER, ...rows].join('\n');
  };

  return {
    open,
    sendDatagrams,
    connectTcp: batch => limitBatches(connectTcp, batch),
    checkArp,
    readArpTable,
    waitFor,
    close: async () => {
      isClosed = true;
    },
  };
};
