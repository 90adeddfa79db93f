import {v4 as createUuid} from 'uuid';

import {listEvidenceLabels} from '../../domain/evilTwin/describeSuspect';
import {detectSuspects} from '../../domain/evilTwin/detectSuspects';
import {
  EMPTY_INCIDENT,
  updateIncident,
} from '../../domain/evilTwin/updateIncident';

const isSuccessfulCheck = ({accessPoints, link}, platform) =>
  platform.wifi.canListNetworks
    ? accessPoints.some(accessPoint => accessPoint.isNew)
    : Boolean(link?.bssid);

const updateAlarm = async (
  {alarmStore, networkStore, onError},
  network,
  matches,
) => {
  const previousAlarm = await alarmStore.getAlarm(network.id);
  const isIgnored = previousAlarm?.status === 'ignored';
  const observationId = createUuid();
  const {incident, additions} = updateIncident(
    previousAlarm?.incident ?? EMPTY_INCIDENT,
    {matches, observationId, isIgnored},
  );

  const alarm = await alarmStore
    .saveIncident(network, incident)
    .catch(error => {
      const unsavedAlarm = {
        findingId: previousAlarm?.findingId ?? null,
        status: isIgnored && additions.length === 0 ? 'ignored' : 'open',
        incident,
        isStored: false,
      };
      alarmStore.retainUnsavedAlarm(network.id, unsavedAlarm);
      onError(error);
      return unsavedAlarm;
    });
  if (incident.escalationId === observationId && additions.length > 0) {
    const [label] = listEvidenceLabels(additions[0].suspect);
    await networkStore
      .saveNetwork(network, {type: 'suspect_found', label})
      .catch(onError);
  }
  return {alarm, additions};
};

/**
 * Compares one observation with the trusted networks, stores the findings and
 * notifies. A failed write or notification prevents no other: it is returned in
 * `errors`, and retried with a later observation.
 * @param {Map} trustIndex The trusted networks to compare with.
 * @returns {Promise<{suspectEvents: object[], errors: Error[]}>}
 */
export const evaluateObservation = async (context, observation, trustIndex) => {
  const {platform, clock, alarmStore, stateStore, notifier} = context;
  const suspectEvents = [];
  const errors = [];
  const onError = error => errors.push(error);
  if (trustIndex.size === 0) {
    return {suspectEvents, errors};
  }

  const now = clock.now();
  const {matchesByNetwork, frequencyHistories} = detectSuspects({
    observation,
    trustIndex,
    frequencyHistories: (await stateStore.getState()).frequencyHistories,
    now,
  });
  await stateStore.updateState({
    frequencyHistories,
    ...(isSuccessfulCheck(observation, platform) && {lastCheckAt: now}),
  });

  for (const {network} of trustIndex.values()) {
    const matches = matchesByNetwork.get(network) ?? [];
    if (matches.length === 0 && !alarmStore.hasUnsavedAlarm(network.id)) {
      continue;
    }
    const {alarm, additions} = await updateAlarm(
      {...context, onError},
      network,
      matches,
    );
    await notifier.notifyIfDue(network, alarm, observation.link).catch(onError);
    for (const addition of additions) {
      suspectEvents.push({
        trustedNetworkId: network.id,
        findingId: alarm.findingId,
        ...addition,
      });
    }
  }

  await stateStore.persistState().catch(onError);
  return {suspectEvents, errors};
};
