import {MINUTE_MS} from '../time/units';
import {isPublicIp} from './destinations';
import {DNS_PORT, getStandardService, PRIVATE_DNS_PORT} from './standardPorts';

export const MAX_NEW_DESTINATIONS_PER_MINUTE = 100;

const hasUnusualPort = ({destIp, destPort}) =>
  getStandardService(destPort) === null && isPublicIp(destIp);

// Each network has its own resolver, so every lookup on a new one would be flagged.
const isLocalResolver = ({destIp, destPort}) =>
  [DNS_PORT, PRIVATE_DNS_PORT].includes(destPort) && !isPublicIp(destIp);

/** Applies the three traffic flags to the connections of one session. */
export const createFlagger = ({sessionId, isBaseline}) => {
  const newDestinationTimes = [];

  /** Returns whether the destination first contacted at `time` exceeds the limit. */
  const countNewDestination = time => {
    newDestinationTimes.push(time);
    return (
      newDestinationTimes.length > MAX_NEW_DESTINATIONS_PER_MINUTE &&
      Math.abs(time - newDestinationTimes.shift()) < MINUTE_MS
    );
  };

  /**
   * Returns `connections`, each with its `flagReasons`.
   * @param {object[]} connections Oldest first, each with its `destinationKey`.
   * @param {{destinationKey: string, firstSessionId: string, lastSessionId: string}[]} knownDestinations
   *   What was stored about those keys before this call.
   */
  const flagConnections = (connections, knownDestinations) => {
    const collectKeys = predicate =>
      new Set(
        knownDestinations.filter(predicate).map(row => row.destinationKey),
      );
    const earlierKeys = collectKeys(row => row.firstSessionId !== sessionId);
    const sessionKeys = collectKeys(row => row.lastSessionId === sessionId);

    return connections.map(connection => {
      const {destinationKey, destIp, at} = connection;
      const isNeverSeen =
        !isBaseline &&
        !earlierKeys.has(destinationKey) &&
        !isLocalResolver(connection);
      const isInBurst =
        !sessionKeys.has(destinationKey) && countNewDestination(at);
      sessionKeys.add(destinationKey).add(destIp);
      const flagReasons = [
        hasUnusualPort(connection) && 'unusual_port',
        isInBurst && 'burst',
        isNeverSeen && 'never_seen',
      ].filter(Boolean);
      return {...connection, flagReasons};
    });
  };

  return {flagConnections};
};
