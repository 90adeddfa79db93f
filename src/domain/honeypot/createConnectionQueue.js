import {MAX_QUEUED_PER_SOURCE, MAX_QUEUED_SOURCES} from './honeypotLimits';

/**
 * The iOS counterpart of ConnectionQueue.kt. Each source has its own quota, so
 * a flood displaces no other source.
 */
export const createConnectionQueue = () => {
  const connectionsBySource = new Map();
  let previews = {};
  let previousSources = new Set();

  /** Returns false if `connection` got no entry of its own, because it was merged or the queue is full. */
  const addConnection = connection => {
    const {remoteIp, port} = connection;
    const entries = connectionsBySource.get(remoteIp) ?? [];
    if (
      entries.length === 0 &&
      connectionsBySource.size >= MAX_QUEUED_SOURCES
    ) {
      return false;
    }
    const latestOnPort = entries.findLast(entry => entry.port === port);
    if (latestOnPort && entries.length >= MAX_QUEUED_PER_SOURCE) {
      latestOnPort.connectionCount += 1;
      return false;
    }
    entries.push({...connection, connectionCount: 1});
    connectionsBySource.set(remoteIp, entries);
    return true;
  };

  const takeBatch = () => {
    const batch = {
      connections: [...connectionsBySource.values()].flat(),
      previews,
    };
    previousSources = new Set(connectionsBySource.keys());
    connectionsBySource.clear();
    previews = {};
    return batch;
  };

  return {
    addConnection,
    takeBatch,
    setPreview: (connectionId, hex) => {
      previews[connectionId] = hex;
    },
    /** Whether `remoteIp` is in the queue or was in the previous batch. */
    isRecentSource: remoteIp =>
      connectionsBySource.has(remoteIp) || previousSources.has(remoteIp),
  };
};
