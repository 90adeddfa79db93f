import {splitIntoBlocks} from '../../../domain/collections/splitIntoBlocks';
import {buildPortTarget, parseBanner} from '../../../domain/sweep/banners';
import {
  PROBE_TIMEOUT_MS,
  PROBED_PORTS,
} from '../../../domain/sweep/probedPorts';
import {parseUpnpDescription} from '../../../domain/sweep/upnpDescription';

const DESCRIPTION_ATTEMPT_COUNT = 2;
// Firewalled Windows hosts often leave SMB open, and no portal intercepts it.
const PRESENCE_PORT = 445;
const PRESENCE_BLOCK_SIZE = 32;

const connectTo = async (session, targets) => {
  const results = await session.connectTcp({
    targets,
    timeoutMs: PROBE_TIMEOUT_MS,
  });
  return results.map((result, index) => ({...result, target: targets[index]}));
};

const isOpen = ({status}) => status === 'open';
const isRefused = ({status}) => status === 'refused';
const isAnswered = result => isOpen(result) || isRefused(result);

// On a host that refuses closed ports, silence suggests packet loss. Behind a
// firewall it is the norm, and each retry costs a full timeout per port.
const getRetryLimit = results => {
  if (results.some(isRefused)) {
    return 3;
  }
  return results.some(isOpen) ? 1 : 0;
};

const recordPorts = (hostTable, ip, results, isPortScanComplete) => {
  const openResults = results
    .filter(isOpen)
    .sort((first, second) => first.target.port - second.target.port);
  hostTable.recordEvidence(ip, results.some(isAnswered) ? 'tcp' : null, {
    openPorts: openResults.map(({target}) => target.port),
    banners: openResults.flatMap(({response}) => parseBanner(response) ?? []),
    isPortScanComplete,
  });
};

/** Probes `PROBED_PORTS` on the live host `ip`, retrying those that got no answer. */
export const scanPorts = async ({session, hostTable}, ip) => {
  const targets = PROBED_PORTS.map(port => buildPortTarget(ip, port));
  let results = await connectTo(session, targets);
  let retryCount = 0;
  while (!results.every(isAnswered) && retryCount < getRetryLimit(results)) {
    recordPorts(hostTable, ip, results, false);
    const retryTargets = results
      .filter(result => !isAnswered(result))
      .map(({target}) => target);
    const retryResults = await connectTo(session, retryTargets);
    results = [...results.filter(isAnswered), ...retryResults];
    retryCount += 1;
  }
  recordPorts(hostTable, ip, results, true);
};

/** Gives each address without a host one TCP probe. A refusal proves a host too. */
export const probeSilentAddresses = ({
  session,
  addresses,
  hostTable,
  progress,
}) => {
  const probeBlock = async block => {
    const targets = block.map(ip => ({ip, port: PRESENCE_PORT}));
    const results = await connectTo(session, targets);
    for (const {target} of results.filter(isAnswered)) {
      hostTable.recordEvidence(target.ip, 'tcp');
    }
  };
  const silentIps = addresses.filter(ip => !hostTable.hasHost(ip));
  return Promise.all(
    splitIntoBlocks(silentIps, PRESENCE_BLOCK_SIZE).map(block =>
      progress.trackProbes(block.length, probeBlock(block)),
    ),
  );
};

export const fetchUpnpDescription = async ({session, hostTable}, target) => {
  for (let attempt = 0; attempt < DESCRIPTION_ATTEMPT_COUNT; attempt += 1) {
    const [{response}] = await connectTo(session, [target]);
    const upnpDevice = parseUpnpDescription(response);
    if (upnpDevice !== null) {
      hostTable.recordEvidence(target.ip, 'ssdp', {upnpDevice});
      return;
    }
  }
};
