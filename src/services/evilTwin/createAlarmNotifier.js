import {
  buildAlarmAlert,
  buildTestAlert,
  getAlertId,
} from '../../domain/evilTwin/alarmAlerts';
import {planNotification} from '../../domain/evilTwin/planNotification';
import {hasEvidenceOfRule, isConflict} from '../../domain/evilTwin/suspects';

const isPostponable = suspect =>
  hasEvidenceOfRule(suspect, 'bssid') && !isConflict(suspect);

/** Posts and cancels each trusted network's one notification. */
export const createAlarmNotifier = context => {
  const {platform, clock, alerts, stateStore} = context;
  const postponedNetworkIds = new Set();

  const isMuted = (network, {status, incident}) =>
    !network.evilTwinAlarm ||
    status !== 'open' ||
    (postponedNetworkIds.has(network.id) &&
      isPostponable(incident.suspects[0]));

  const getAlertObstacles = () => alerts.getAlertObstacles('evilTwin');

  // The system drops a blocked notification without an error. An open app shows a banner.
  const canReachUser = async () =>
    platform.appState.isActive() || (await getAlertObstacles()).length === 0;

  /** A notification stays due until it has reached the user. */
  const notifyIfDue = async (network, alarm, link) => {
    const {receiptsByNetworkId} = await stateStore.getState();
    const plan = planNotification(
      alarm.incident,
      receiptsByNetworkId[network.id],
      clock.now(),
    );
    if (plan === null || isMuted(network, alarm)) {
      return;
    }
    const wasSent = await alerts.sendAlert({
      ...buildAlarmAlert(network, alarm, link),
      isAudible: plan.isAudible,
    });
    if (wasSent && (await canReachUser())) {
      await stateStore.updateState({
        receiptsByNetworkId: {
          ...receiptsByNetworkId,
          [network.id]: plan.receipt,
        },
      });
    }
  };

  /**
   * Postpones notifications about unknown BSSIDs without a conflict, while the user
   * looks for the network's other access points. Returns the function that ends this.
   */
  const postponeNotifications = networkId => {
    postponedNetworkIds.add(networkId);
    return () => {
      postponedNetworkIds.delete(networkId);
    };
  };

  /** Takes the path of a real alarm but records nothing. Resolves with `{obstacle}`, null if sent. */
  const sendTestAlarm = async network => {
    const [obstacle = null] = await getAlertObstacles();
    if (obstacle === null) {
      await alerts.sendAlert(buildTestAlert(network));
    }
    return {obstacle};
  };

  return {
    notifyIfDue,
    postponeNotifications,
    sendTestAlarm,
    cancelNotification: networkId => alerts.cancelAlert(getAlertId(networkId)),
  };
};
