import {detectHostChanges, getHostDifference} from './hostChanges';
import {assessHostRisk} from './hostRisk';
import {hasIdentifier} from './matchHosts';

const hasUserData = host => Boolean(host.known || host.label || host.notes);

// A cancelled sweep can record a bare address before its host is identified.
// If another record turns out to own the address, the bare one is a duplicate.
const findDuplicateHosts = (hosts, scanId) => {
  const seenIps = new Set(
    hosts.filter(host => host.scanId === scanId).map(host => host.ip),
  );
  return hosts.filter(
    host =>
      host.scanId !== scanId &&
      host.checkpoint === null &&
      seenIps.has(host.ip) &&
      !hasIdentifier(host) &&
      !hasUserData(host),
  );
};

const updateStatus = (host, {scanId, isBaseline}) => {
  const updatedHost = {
    ...host,
    isPresent: host.scanId === scanId,
    isNew: !isBaseline && host.checkpoint === null,
  };
  return {...updatedHost, ...assessHostRisk(updatedHost)};
};

const advanceCheckpoint = host => {
  const {ip, openPorts, isRisky, isPresent} = host;
  return {...host, checkpoint: {ip, openPorts, isRisky, isPresent}};
};

/**
 * Derives what only a completed sweep can tell: which hosts are absent, which
 * are no longer new, and what changed since the previous completed sweep.
 * @param {import('./mergeObservations').Host[]} networkHosts Every host of the
 *   network, with the observations of the scan `scanId` already merged.
 */
export const applyCompletedSweep = (networkHosts, {scanId, isBaseline}) => {
  const duplicateHosts = new Set(findDuplicateHosts(networkHosts, scanId));
  const hosts = networkHosts
    .filter(host => !duplicateHosts.has(host))
    .map(host => updateStatus(host, {scanId, isBaseline}));
  const comparedHosts = isBaseline ? [] : hosts;

  return {
    hosts: hosts.map(advanceCheckpoint),
    duplicateHostIds: [...duplicateHosts].map(host => host.id),
    changes: comparedHosts.flatMap(detectHostChanges),
    differences: comparedHosts.map(getHostDifference).filter(Boolean),
  };
};
