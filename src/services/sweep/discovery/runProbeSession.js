import {MDNS_SERVICE_TYPES} from '../../../domain/sweep/mdnsServiceTypes';
import {PROBED_PORTS} from '../../../domain/sweep/probedPorts';
import {createCompletionTracker} from './createCompletionTracker';
import {handleDatagram, recordMdnsHost} from './replyHandlers';
import {runDiscovery} from './runDiscovery';
import {scanPorts} from './tcpProbes';
import {verifyLink} from './verifyLink';

/**
 * Fills `context.hostTable` through one probe session. Resolves when all work is
 * done or `signal` aborts; rejects when a probe fails or the link changes.
 */
export const runProbeSession = async ({platform, signal, ...context}) => {
  const {link, hostTable, progress} = context;
  const {completion, addTask, interrupt, fail} = createCompletionTracker();
  const session = platform.probes.createSession({localIp: link.ip});
  const sweep = {...context, session, addTask};

  const unsubscribeFromHosts = hostTable.subscribeToNewHosts(ip =>
    addTask(progress.trackProbes(PROBED_PORTS.length, scanPorts(sweep, ip))),
  );
  const unsubscribeFromLink = platform.localNetwork.subscribeToLinkChanges(() =>
    verifyLink(platform, link).catch(fail),
  );
  signal?.addEventListener('abort', interrupt);

  const openAndDiscover = async () => {
    await session.open({
      serviceTypes: MDNS_SERVICE_TYPES,
      onDatagram: datagram => handleDatagram(sweep, datagram),
      onBonjourHost: host => recordMdnsHost(sweep, host),
      onError: fail,
    });
    await verifyLink(platform, link);
    await runDiscovery(sweep);
  };

  try {
    addTask(openAndDiscover());
    await completion;
  } finally {
    signal?.removeEventListener('abort', interrupt);
    unsubscribeFromLink();
    unsubscribeFromHosts();
    await session.close();
  }
};
