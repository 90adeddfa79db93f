import {detectHostChanges, getHostDifference} from './hostChanges';
import {assessHostRisk} from './hostRisk';
import {hasIdentifier} from './matchHosts';
import {getDisplacedHosts} from './mergeObservations';

// A cancelled sweep can record a bare address before its host is identified.
// If another record turns out to own the address, the bare one is a duplicate.
const isBareAddress = host =>
  host.checkpoint === null &&
  !hasIdentifier(host) &&
  !(host.known || host.label || host.notes);

/**
 * Derives what only a completed sweep can tell: which hosts are absent, which
 * are no longer new, and what changed since the previous completed sweep.
 * `missedHosts` are the network's stored hosts that the sweep did not see.
 */
export const applyCompletedSweep = ({seenHosts, missedHosts, isBaseline}) => {
  const updateStatus = (host, isPresent) => {
    const isNew = !isBaseline && host.checkpoint === null;
    return {...host, isPresent, isNew, ...assessHostRisk({...host, isNew})};
  };

  const duplicateHostIds = getDisplacedHosts(seenHosts, missedHosts)
    .filter(isBareAddress)
    .map(host => host.id);
  const hosts = [
    ...seenHosts.map(host => updateStatus(host, true)),
    ...missedHosts
      .filter(host => !duplicateHostIds.includes(host.id))
      .map(host => updateStatus(host, false)),
  ];
  const comparedHosts = isBaseline ? [] : hosts;

  return {
    hosts,
    duplicateHostIds,
    changes: comparedHosts.flatMap(detectHostChanges),
    differences: comparedHosts.map(getHostDifference).filter(Boolean),
  };
};
