import {buildSkippedOutcome} from '../system/checkOutcome';
import {formatCount} from '../text/numberFormat';
import {HONEYPOT_OBSTACLES} from './honeypotObstacles';

const CHECK_NAME = 'Decoys';

/** A decoy is "waiting" while it is on and an obstacle keeps every decoy closed. */
export const DECOY_STATUSES = {
  listening: {label: 'Listening', tone: 'pass'},
  waiting: {label: 'Waiting', tone: 'neutral'},
  off: {label: 'Off', tone: 'neutral'},
  busy: {
    label: 'Port busy',
    tone: 'medium',
    problem: 'Another app is using this port',
  },
  failed: {
    label: 'Couldn’t start',
    tone: 'medium',
    problem: 'Your phone refused to open this port',
  },
};

export const countListeningDecoys = decoys =>
  decoys.filter(({status}) => status === 'listening').length;

/** Returns the `{title, tone}` that sums up `decoys`. */
export const summarizeDecoys = decoys => {
  const enabledCount = decoys.filter(({enabled}) => enabled).length;
  const listeningCount = countListeningDecoys(decoys);
  if (enabledCount === 0) {
    return {title: 'Decoys are off', tone: 'primary'};
  }
  if (listeningCount === 0) {
    return {title: 'Not listening', tone: 'medium'};
  }
  const title = `${formatCount(enabledCount, 'decoy')} listening`;
  return listeningCount === enabledCount
    ? {title, tone: 'pass'}
    : {title: `${listeningCount} of ${title}`, tone: 'medium'};
};

/** Builds the `CheckOutcome` of the honeypot monitor. */
export const buildListenerOutcome = ({decoys, obstacle}) => {
  if (!decoys.some(({enabled}) => enabled)) {
    return buildSkippedOutcome(CHECK_NAME, HONEYPOT_OBSTACLES.noDecoys);
  }
  if (obstacle) {
    return buildSkippedOutcome(CHECK_NAME, obstacle);
  }
  const skippedChecks = decoys
    .filter(({status}) => DECOY_STATUSES[status].problem)
    .map(({port}) => ({
      name: `Port ${port}`,
      obstacle: HONEYPOT_OBSTACLES.portUnavailable,
    }));
  return countListeningDecoys(decoys) === 0
    ? {status: 'skipped', summary: null, skippedChecks}
    : {status: 'done', summary: summarizeDecoys(decoys).title, skippedChecks};
};
