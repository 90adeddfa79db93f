import {v4 as createUuid} from 'uuid';

import {readIpSettings} from '../../domain/evilTwin/ipBaseline';
import {
  createTrustedNetwork,
  MAX_LABEL_LENGTH,
  replaceAccessPoints,
} from '../../domain/evilTwin/trustedNetwork';
import {approveSuspects} from './approveSuspects';

/** The user's changes to trusted networks. Nothing else approves a BSSID. */
export const createTrustedNetworkService = context => {
  const {clock, enqueue, networkStore, alarmStore, notifier, detector} =
    context;
  const {onWatchersChanged, reportError} = context;

  // A network that was removed in the meantime has nothing left to change.
  const changeNetwork = (id, operation) =>
    enqueue(async () => {
      const network = await networkStore.getNetwork(id);
      return network && operation(network);
    });

  /**
   * Trusts `ssid` and resolves with its record. An SSID that is already trusted
   * stays as it is.
   * @param {object} options
   * @param {object[]} options.accessPoints The sightings that the user approved.
   * @param {object[]} options.nearbyAccessPoints Everything in range, evaluated at once.
   * @param {?object} options.link
   */
  const trustNetwork = async ({
    ssid,
    accessPoints,
    nearbyAccessPoints,
    link,
  }) => {
    await enqueue(async () => {
      const trustIndex = await networkStore.getTrustIndex();
      if (!trustIndex.has(ssid)) {
        const identity = {id: createUuid(), ssid, now: clock.now()};
        await networkStore.saveNetwork(
          createTrustedNetwork({...identity, accessPoints, link}),
          {type: 'trusted'},
        );
      }
    });
    await detector
      .evaluateEarlierRows(ssid, {accessPoints: nearbyAccessPoints, link})
      .catch(reportError);
    await onWatchersChanged();
    return (await networkStore.getTrustIndex()).get(ssid)?.network;
  };

  const stopTrusting = async id => {
    await changeNetwork(id, async () => {
      await alarmStore.resolveAlarm(id);
      await notifier.cancelNotification(id);
      await networkStore.deleteNetwork(id);
    });
    await onWatchersChanged();
  };

  const setAlarmEnabled = async ({id, isEnabled}) => {
    await changeNetwork(id, network =>
      networkStore.saveNetwork(
        {...network, evilTwinAlarm: isEnabled},
        {type: isEnabled ? 'alarm_enabled' : 'alarm_disabled'},
      ),
    );
    await onWatchersChanged();
  };

  const labelAccessPoint = ({id, bssid, label}) =>
    changeNetwork(id, network => {
      const cleanLabel = label.trim().slice(0, MAX_LABEL_LENGTH) || null;
      const accessPoints = network.accessPoints.map(approved =>
        approved.bssid === bssid ? {...approved, label: cleanLabel} : approved,
      );
      return networkStore.saveNetwork({...network, accessPoints});
    });

  /** The last access point stays, because the rules compare with the approved ones. */
  const removeAccessPoint = ({id, bssid}) =>
    changeNetwork(id, async network => {
      const removed = network.accessPoints.find(other => other.bssid === bssid);
      const remaining = network.accessPoints.filter(other => other !== removed);
      if (removed && remaining.length > 0) {
        await networkStore.saveNetwork(
          replaceAccessPoints(network, remaining),
          {
            type: 'access_point_removed',
            label: removed.label ?? bssid,
          },
        );
      }
    });

  const removeLookalike = ({id, ssid}) =>
    changeNetwork(id, network =>
      networkStore.saveNetwork({
        ...network,
        approvedLookalikes: network.approvedLookalikes.filter(
          other => other.ssid !== ssid,
        ),
      }),
    );

  const resetIpBaseline = ({id, link}) =>
    changeNetwork(id, network =>
      networkStore.saveNetwork(
        {...network, ipBaseline: readIpSettings(link)},
        {type: 'ip_baseline_reset'},
      ),
    );

  const deleteHistoryEvent = ({id, eventId}) =>
    changeNetwork(id, network =>
      networkStore.saveNetwork({
        ...network,
        history: network.history.filter(event => event.id !== eventId),
      }),
    );

  return {
    getTrustedNetworks: networkStore.getNetworks,
    getTrustedNetwork: networkStore.getNetwork,
    trustNetwork,
    stopTrusting,
    setAlarmEnabled,
    labelAccessPoint,
    removeAccessPoint,
    removeLookalike,
    resetIpBaseline,
    deleteHistoryEvent,
    approveSuspects: ({id, suspects}) =>
      changeNetwork(id, network => approveSuspects(context, network, suspects)),
  };
};
