import {createFakeEmitter} from '../createFakeEmitter';
import {createFakeConsent} from './createFakeConsent';
import {createRecordBuilder} from './createRecordBuilder';
import {APP_LABELS} from './sampleTraffic';

const START_LATENCY_MS = 400;
const STOP_LATENCY_MS = 50;
const MAX_QUEUED_RECORDS = 8192;
const MAX_BATCH_RECORDS = 1024;
const CELLULAR_RESOLVER_IP = '100.64.0.1';

export const createTrafficFakes = ({
  scenario,
  disk,
  clock,
  simulateLatency,
  localNetwork,
}) => {
  disk.trafficVpn ??= {hasConsent: false};
  const consent = createFakeConsent(scenario, disk.trafficVpn);
  const recordListeners = createFakeEmitter();
  const closeListeners = createFakeEmitter();
  const {buildRequestRecords} = createRecordBuilder({
    clock,
    getResolverIp: () =>
      localNetwork.simulator.getLink()?.dnsServers[0] ?? CELLULAR_RESOLVER_IP,
  });
  const status = {isRunning: false, privateDnsMode: 'off'};
  const queuedRecords = [];
  let droppedCount = 0;
  let startError = null;

  const startTunnel = async () => {
    await simulateLatency(START_LATENCY_MS);
    if (startError !== null || !disk.trafficVpn.hasConsent) {
      throw startError ?? new Error('VpnService is not prepared');
    }
    status.isRunning = true;
    queuedRecords.length = 0;
    // Android runs one VPN at a time, so this tunnel replaces any other.
    if ((await localNetwork.getNetworkState()).isVpnActive) {
      await localNetwork.simulator.setVpnActive(false);
    }
  };

  const closeTunnel = async event => {
    if (status.isRunning) {
      status.isRunning = false;
      await closeListeners.emit(event);
    }
  };

  const stopTunnel = async () => {
    await simulateLatency(STOP_LATENCY_MS);
    // As on a phone, the call does not wait for the event's listeners.
    closeTunnel({reason: 'stopped'});
  };

  const takeRecords = async () => {
    const batch = {
      records: queuedRecords.splice(0, MAX_BATCH_RECORDS),
      droppedCount,
    };
    droppedCount = 0;
    return batch;
  };

  /** Adds `records` to the native queue without announcing them. */
  const queueRecords = records => {
    if (status.isRunning) {
      const acceptedRecords = records.slice(
        0,
        MAX_QUEUED_RECORDS - queuedRecords.length,
      );
      queuedRecords.push(...acceptedRecords);
      droppedCount += records.length - acceptedRecords.length;
    }
  };

  /** Queues `records` and announces each batch. Resolves once the listeners finish. */
  const emitRecords = async records => {
    queueRecords(records);
    const batchCount = Math.ceil(queuedRecords.length / MAX_BATCH_RECORDS);
    for (let index = 0; index < batchCount; index++) {
      await recordListeners.emit();
    }
  };

  return {
    trafficVpn: {
      isSupported: scenario.os === 'android',
      requestConsent: consent.requestConsent,
      startTunnel,
      stopTunnel,
      getStatus: async () => ({...status}),
      takeRecords,
      getAppLabel: async uid => APP_LABELS[uid] ?? null,
      subscribeToRecords: recordListeners.subscribe,
      subscribeToTunnelClosed: closeListeners.subscribe,
      simulator: {
        ...consent.simulator,
        /** Whether the status bar shows the VPN icon. */
        isTunnelUp: () => status.isRunning,
        buildRequestRecords,
        queueRecords,
        emitRecords,
        sendRequests: requests =>
          emitRecords(requests.flatMap(buildRequestRecords)),
        dropRecords: count => {
          droppedCount += count;
          return recordListeners.emit();
        },
        stopFromNotification: () => closeTunnel({reason: 'stopped'}),
        revokeConsent: () => {
          disk.trafficVpn.hasConsent = false;
          return closeTunnel({reason: 'revoked'});
        },
        failForwarder: () =>
          closeTunnel({reason: 'error', message: 'read failed: EIO'}),
        setStartError: error => {
          startError = error;
        },
        setPrivateDnsMode: mode => {
          status.privateDnsMode = mode;
        },
      },
    },
  };
};
