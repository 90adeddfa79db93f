import {getActivityBuckets} from '../../domain/traffic/activityBuckets';
import * as sessionRepository from '../../storage/traffic/captureSessionRepository';
import {
  countConnectionsByTime,
  getAppTotals,
  getConnection,
  getConnections,
  getDestinationTotals,
} from '../../storage/traffic/connectionListRepository';
import {
  deleteConnection,
  deleteConnectionsBefore,
} from '../../storage/traffic/connectionRepository';
import {
  countKnownDestinations,
  deleteKnownDestinations,
} from '../../storage/traffic/knownDestinationRepository';
import {isAnotherVpnActive} from '../core/isAnotherVpnActive';
import {
  createCaptureController,
  TRAFFIC_RECORD_TYPES,
} from './createCaptureController';

const purgeSessions = async (transaction, cutoffTime) => {
  await sessionRepository.deleteSessionsStoppedBefore(transaction, cutoffTime);
  // A session can run for longer than the retention period.
  const sessionIds = await sessionRepository.getSessionIdsStartedBefore(
    transaction,
    cutoffTime,
  );
  for (const sessionId of sessionIds) {
    await deleteConnectionsBefore(transaction, {sessionId, cutoffTime});
  }
};

/** Captures this phone's connections through a local VPN, and serves the stored sessions. */
export const createTrafficServices = context => {
  const {platform, database, clock, onRecordsChanged} = context;
  const {getRunningSessionId, ...capture} = createCaptureController(context);

  const changeRecords = async (operation, argument) => {
    await database.runTransaction(transaction =>
      operation(transaction, argument),
    );
    onRecordsChanged(TRAFFIC_RECORD_TYPES);
  };

  // A session whose end could not be written is still stored as running.
  const correctState = session =>
    session?.state === 'running' && session.id !== getRunningSessionId()
      ? {
          ...session,
          state: 'error',
          stopReason: 'recording_failed',
          stoppedAt: session.lastActivityAt,
        }
      : session;

  const getSession = async id =>
    correctState(await sessionRepository.getSession(database, id));

  const getSessions = async limit =>
    (await sessionRepository.getRecentSessions(database, limit)).map(
      correctState,
    );

  const getActivity = async sessionId => {
    const session = await getSession(sessionId);
    return session === null
      ? []
      : countConnectionsByTime(database, {
          sessionId,
          ...getActivityBuckets(session, clock.now()),
        });
  };

  /** Ends any capture and makes the next session a new baseline. */
  const forgetDestinations = async () => {
    await capture.stopCapture();
    await changeRecords(deleteKnownDestinations);
  };

  return {
    traffic: {
      ...capture,
      isSupported: platform.trafficVpn.isSupported,
      isAnotherVpnActive: () => isAnotherVpnActive(platform),
      getSession,
      getSessions,
      getActivity,
      getConnections: filter => getConnections(database, filter),
      getConnection: id => getConnection(database, id),
      getAppTotals: filter => getAppTotals(database, filter),
      getDestinationTotals: filter => getDestinationTotals(database, filter),
      countKnownDestinations: () => countKnownDestinations(database),
      deleteSession: id => changeRecords(sessionRepository.deleteSession, id),
      deleteConnection: id => changeRecords(deleteConnection, id),
      forgetDestinations,
      purgeRecordsBefore: cutoffTime =>
        changeRecords(purgeSessions, cutoffTime),
    },
  };
};
