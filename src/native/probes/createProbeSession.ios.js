import pLimit from 'p-limit';
import {NativeModules} from 'react-native';

import {MAX_CONCURRENT_PROBES} from '../../domain/sweep/probedPorts';
import {createProbeError} from '../../domain/sweep/probeErrors';
import {browseBonjour, isLocalNetworkDenied} from './bonjour.ios';
import {createDatagramSession} from './createDatagramSession';
import {startTcpProbe} from './startTcpProbe.ios';

const {Probes} = NativeModules;

// Shared by all sessions, so that a rescan during a sweep stays within the limit.
const limitConnections = pLimit(MAX_CONCURRENT_PROBES);

export const createProbeSession = ({localIp}) => {
  const datagramSession = createDatagramSession(Probes, {localIp});
  const stopFunctions = new Set();
  let isClosed = false;

  const assertOpen = () => {
    if (isClosed) {
      throw createProbeError('session_closed');
    }
  };

  const open = async ({serviceTypes, onBonjourHost, ...listeners}) => {
    if (await isLocalNetworkDenied()) {
      throw createProbeError('local_network_denied');
    }
    assertOpen();
    for (const serviceType of serviceTypes) {
      stopFunctions.add(browseBonjour(serviceType, onBonjourHost));
    }
    await datagramSession.open(listeners);
  };

  const probeTarget = async (target, timeoutMs) => {
    assertOpen();
    const {completion, stop} = startTcpProbe({localIp, target, timeoutMs});
    stopFunctions.add(stop);
    const result = await completion;
    stopFunctions.delete(stop);
    assertOpen();
    return result;
  };

  return {
    open,
    sendDatagrams: datagramSession.sendDatagrams,
    connectTcp: ({targets, timeoutMs}) =>
      Promise.all(
        targets.map(target => limitConnections(probeTarget, target, timeoutMs)),
      ),
    // Darwin does not charge queued datagrams to their socket, and hides its ARP table.
    checkArp: async () => null,
    readArpTable: async () => null,
    waitFor: durationMs =>
      new Promise(resolve => setTimeout(resolve, durationMs)),
    close: () => {
      isClosed = true;
      stopFunctions.forEach(stop => stop());
      return datagramSession.close();
    },
  };
};
