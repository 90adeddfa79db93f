import {v4 as createUuid} from 'uuid';

import {
  closeOpenSessions,
  deleteSession,
  insertSession,
} from '../../storage/traffic/captureSessionRepository';
import {countKnownDestinations} from '../../storage/traffic/knownDestinationRepository';

const establishTunnel = async trafficVpn => {
  // Android refuses a tunnel with several exception types and no usable cause.
  const [{status}] = await Promise.allSettled([trafficVpn.startTunnel()]);
  return status === 'fulfilled' ? 'running' : 'error';
};

/**
 * Stores a session, asks for consent and establishes the tunnel. Resolves with
 * `{state, sessionId, isBaseline, startedAt}`. The session is kept only if
 * `state` is "running"; otherwise `state` is "consent_needed" or "error".
 */
export const openSession = async ({
  platform: {trafficVpn},
  database,
  clock,
}) => {
  const sessionId = createUuid();
  const isBaseline = (await countKnownDestinations(database)) === 0;
  await closeOpenSessions(database, 'recording_failed');
  // Writing first means that a full disk fails before another VPN is replaced.
  await insertSession(database, {
    id: sessionId,
    startedAt: clock.now(),
    isBaseline,
  });

  const hasConsent = (await trafficVpn.requestConsent()) === 'granted';
  const startedAt = clock.now();
  const state = hasConsent
    ? await establishTunnel(trafficVpn)
    : 'consent_needed';
  if (state !== 'running') {
    await deleteSession(database, sessionId);
  }
  return {state, sessionId, isBaseline, startedAt};
};
