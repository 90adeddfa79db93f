import {buildTwinDetection} from '../../domain/evilTwin/buildTwinDetection';

/**
 * @typedef {object} Alarm The unresolved evil-twin finding of one trusted network.
 * @property {?string} findingId Null while the first write of the finding fails.
 * @property {'open' | 'ignored'} status
 * @property {import('../../domain/evilTwin/updateIncident').Incident} incident
 * @property {boolean} isStored False while the latest evidence is only in memory.
 */

const convertToAlarm = finding => ({
  findingId: finding.id,
  status: finding.status,
  incident: finding.evidence.incident,
  isStored: true,
});

/** Reads and writes alarms as findings, and keeps in memory those that failed to save. */
export const createAlarmStore = ({findings, onRecordsChanged}) => {
  const unsavedAlarms = new Map();

  const getAlarm = async networkId => {
    if (unsavedAlarms.has(networkId)) {
      return unsavedAlarms.get(networkId);
    }
    const finding = await findings.getFindingBySubject({
      kind: 'evil_twin',
      subject: networkId,
    });
    return finding && finding.status !== 'resolved'
      ? convertToAlarm(finding)
      : null;
  };

  /** Resolves with the stored alarm. */
  const saveIncident = async (network, incident) => {
    const [{finding}] = await findings.recordFindings({
      detected: [buildTwinDetection(network, incident)],
    });
    if (unsavedAlarms.delete(network.id)) {
      onRecordsChanged(['Finding']);
    }
    return convertToAlarm(finding);
  };

  const retainUnsavedAlarm = (networkId, alarm) => {
    unsavedAlarms.set(networkId, alarm);
    onRecordsChanged(['Finding']);
  };

  const resolveAlarm = async networkId => {
    const alarm = await getAlarm(networkId);
    if (alarm?.findingId) {
      await findings.setFindingStatus({
        id: alarm.findingId,
        status: 'resolved',
      });
    }
    unsavedAlarms.delete(networkId);
  };

  return {
    getAlarm,
    saveIncident,
    retainUnsavedAlarm,
    resolveAlarm,
    hasUnsavedAlarm: networkId => unsavedAlarms.has(networkId),
    clearCache: () => unsavedAlarms.clear(),
  };
};
