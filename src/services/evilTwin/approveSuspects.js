import {listEvidenceKeys} from '../../domain/evilTwin/mergeSuspects';
import {buildApprovalEvent} from '../../domain/evilTwin/networkHistory';
import {isConflict} from '../../domain/evilTwin/suspects';
import {addSuspectsToBaseline} from '../../domain/evilTwin/trustedNetwork';

/**
 * Moves `reviewedSuspects` from a network's finding into its baseline, and resolves
 * the finding if none remain. It skips a suspect that gained evidence since the user
 * reviewed it, and a security conflict that is not approved on its own.
 * @returns {Promise<number>} How many suspects were approved.
 */
export const approveSuspects = async (
  {clock, networkStore, alarmStore, notifier},
  network,
  reviewedSuspects,
) => {
  const alarm = await alarmStore.getAlarm(network.id);
  const suspects = alarm?.incident.suspects ?? [];
  const reviewedKeys = new Set(reviewedSuspects.flatMap(listEvidenceKeys));
  const isApprovable = suspect =>
    (reviewedSuspects.length === 1 || !isConflict(suspect)) &&
    listEvidenceKeys(suspect).every(key => reviewedKeys.has(key));
  const approvedSuspects = suspects.filter(isApprovable);
  if (approvedSuspects.length === 0) {
    return 0;
  }

  // The baseline is written first. If a later write fails, the finding stays open.
  const updatedNetwork = addSuspectsToBaseline(
    network,
    approvedSuspects,
    clock.now(),
  );
  await networkStore.saveNetwork(
    updatedNetwork,
    buildApprovalEvent(approvedSuspects),
  );
  const remainingSuspects = suspects.filter(suspect => !isApprovable(suspect));
  if (remainingSuspects.length === 0) {
    await alarmStore.saveIncident(network, {
      ...alarm.incident,
      isApproved: true,
    });
    await alarmStore.resolveAlarm(network.id);
  } else {
    await alarmStore.saveIncident(updatedNetwork, {
      ...alarm.incident,
      suspects: remainingSuspects,
    });
  }
  await notifier.cancelNotification(network.id);
  return approvedSuspects.length;
};
