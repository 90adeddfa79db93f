import {matchHosts} from './matchHosts';

const NO_ANNOTATIONS = {known: false, label: null, notes: null};

// A host has one label, so a second one is kept in its notes.
const combineAnnotations = (targetHost, sourceHost) => {
  const label = targetHost.label ?? sourceHost.label;
  const hasSecondLabel =
    sourceHost.label !== null && sourceHost.label !== label;
  const paragraphs = new Set([
    targetHost.notes,
    hasSecondLabel && `Also named “${sourceHost.label}”`,
    sourceHost.notes,
  ]);
  return {
    known: targetHost.known || sourceHost.known,
    label,
    notes: [...paragraphs].filter(Boolean).join('\n\n') || null,
  };
};

// `matchHosts` takes one host per address.
const selectLatestPerAddress = hosts => {
  const entries = [...hosts]
    .sort((first, second) => first.lastSeen - second.lastSeen)
    .map(host => [host.ip, host]);
  return [...new Map(entries).values()];
};

/**
 * Lists the hosts that change when `sourceHosts` join the network `targetId`. A device
 * that both networks know keeps its target record, which receives its annotations.
 */
export const mergeNetworkHosts = ({sourceHosts, targetHosts, targetId}) => {
  const latestHosts = selectLatestPerAddress(sourceHosts);
  const matches = matchHosts(latestHosts, targetHosts);

  return sourceHosts.flatMap(sourceHost => {
    const match =
      latestHosts.includes(sourceHost) && matches.get(sourceHost.ip);
    if (!match) {
      return [{...sourceHost, networkId: targetId}];
    }
    const targetHost = match.storedHost;
    return [
      {...targetHost, ...combineAnnotations(targetHost, sourceHost)},
      {...sourceHost, ...NO_ANNOTATIONS},
    ];
  });
};
