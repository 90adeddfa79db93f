import pLimit from 'p-limit';

import {parseLink} from '../../domain/wifi/parseLink';
import {getJoinedNetwork} from '../../storage/wifi/joinedNetworkRepository';
import {createListenerSet} from '../concurrency/createListenerSet';
import {createNetworkIdentifier} from './createNetworkIdentifier';

const NO_NETWORK = {
  link: null,
  networkId: null,
  trustedNetworkId: null,
  isTrusted: false,
};

// The signal level differs on nearly every read, so it does not count as a change.
const serializeState = state =>
  JSON.stringify(state, (key, value) => (key === 'rssi' ? undefined : value));

const hasChanged = (state, previousState) =>
  serializeState(state) !== serializeState(previousState);

/** Knows which Wi-Fi network the phone is on, and reports each join and roam to the alarm. */
export const createConnectionService = context => {
  const {platform, database, evilTwin, onRecordsChanged, reportError} = context;
  const enqueue = pLimit(1);
  const networkIdentifier = createNetworkIdentifier(context);
  const listeners = createListenerSet(reportError);
  let latestConnection = NO_NETWORK;
  let evaluatedLink = null;
  let isStopped = false;
  let unsubscribeFunctions = [];

  const readConnection = async () => {
    const state = await platform.localNetwork.getNetworkState();
    const link = parseLink(state.link);
    // The alarm runs first, because a conflict that it finds withdraws trust.
    if (hasChanged(link, evaluatedLink)) {
      evaluatedLink = link;
      await evilTwin
        .evaluateObservation({accessPoints: [], link})
        .catch(reportError);
    }
    if (link === null) {
      return {...state, ...NO_NETWORK};
    }
    const {trustedNetworkId, isTrusted} = await evilTwin.getLinkTrust(link);
    const networkId = await networkIdentifier.identifyNetwork(
      link,
      trustedNetworkId,
    );
    return {...state, link, networkId, trustedNetworkId, isTrusted};
  };

  /**
   * Resolves with `{isWifiEnabled, isLocationEnabled, isOnline, isVpnActive,
   * link, networkId, trustedNetworkId, isTrusted}`.
   */
  const getConnection = () =>
    enqueue(async () => {
      // A screen may still query while the data is being erased.
      if (isStopped) {
        return NO_NETWORK;
      }
      const previousConnection = latestConnection;
      const connection = await readConnection();
      latestConnection = connection;
      if (hasChanged(connection, previousConnection)) {
        onRecordsChanged(['JoinedNetwork']);
        // Listeners are not awaited here, so that they may call `getConnection`.
        listeners.notifyListeners(connection, previousConnection);
      }
      return connection;
    });

  /** Handles a link event. Resolves once the alarm and every listener have finished. */
  const refreshConnection = async () => {
    await getConnection().catch(reportError);
    await listeners.waitForListeners();
  };

  const start = () => {
    isStopped = false;
    unsubscribeFunctions = [
      platform.localNetwork.subscribeToLinkChanges(refreshConnection),
      // A suspended app receives no link events.
      platform.appState.subscribe(isActive => isActive && refreshConnection()),
    ];
  };

  const stop = async () => {
    unsubscribeFunctions.splice(0).forEach(unsubscribe => unsubscribe());
    await listeners.waitForListeners();
    await enqueue(() => {
      isStopped = true;
      latestConnection = NO_NETWORK;
      evaluatedLink = null;
      networkIdentifier.clearCache();
    });
  };

  return {
    getConnection,
    refreshConnection,
    /** Calls `listener(connection, previousConnection)` after each change, the first read included. */
    subscribeToConnection: listeners.addListener,
    getJoinedNetwork: id => getJoinedNetwork(database, id),
    start,
    stop,
  };
};
