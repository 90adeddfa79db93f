import {formatCount, formatNumber} from '../text/numberFormat';
import {escapeUntrustedText} from '../text/untrustedText';
import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../time/units';
import {MAX_NEW_DESTINATIONS_PER_MINUTE} from './createFlagger';
import {getStandardService} from './standardPorts';

const MAX_APP_LABEL_LENGTH = 64;

export const FLAGS = {
  unusual_port: {
    label: 'Unusual port',
    icon: 'lan-pending',
    describeFlag: ({destPort}) =>
      `Port ${destPort} isn’t one that the web, mail or notifications use. Games and calls often pick their own. Other apps rarely need to.`,
  },
  burst: {
    label: 'Sudden burst',
    icon: 'lightning-bolt-outline',
    describeFlag: () =>
      `This phone contacted more than ${MAX_NEW_DESTINATIONS_PER_MINUTE} new destinations within a minute. Pages full of ads can do that, and so can an app that scans or tracks.`,
  },
  never_seen: {
    label: 'Never seen before',
    icon: 'eye-plus-outline',
    describeFlag: ({destinationKey}) =>
      `No earlier session contacted ${destinationKey}. That’s normal for a new site or app, and worth a look if you weren’t using one.`,
  },
};

export const HOST_SOURCES = {
  sni: {
    shortLabel: 'from SNI',
    label: 'TLS handshake (SNI)',
    explanation:
      'The app announced this name before encryption began. Picket can’t see what was sent.',
  },
  http: {
    shortLabel: 'from Host',
    label: 'HTTP Host header',
    explanation:
      'This request wasn’t encrypted, so others on the way could read it. Picket kept only the name.',
  },
  dns: {
    shortLabel: 'from DNS',
    label: 'Earlier DNS lookup',
    explanation:
      'This phone had looked up that name and got this address. Several sites can share one address.',
  },
  none: {
    shortLabel: null,
    label: 'No name seen',
    explanation:
      'The app used the address directly, or looked it up privately or before the session began.',
  },
};

/** Joins `facts` so that a line breaks only between them. */
const joinFacts = facts =>
  facts
    .filter(Boolean)
    .map(fact => fact.replaceAll(' ', '\u00a0'))
    .join(' · ');

export const formatAppLabel = appLabel =>
  appLabel === null
    ? 'Unknown app'
    : escapeUntrustedText(appLabel, MAX_APP_LABEL_LENGTH);

/** A lookup is titled by the name that it asked for, and not by its resolver. */
export const getConnectionTitle = ({dnsQuery, destHost, destIp}) =>
  dnsQuery ?? destHost ?? destIp;

export const getConnectionIcon = ({flagged, destPort}) =>
  flagged ? 'flag-outline' : (getStandardService(destPort)?.icon ?? 'lan');

export const getConnectionTone = ({flagged, dnsQuery}) => {
  if (flagged) {
    return 'medium';
  }
  return dnsQuery === null ? 'primary' : 'neutral';
};

/** For example "Browser · TCP 443 · from SNI". */
export const describeConnection = ({
  appLabel,
  protocol,
  destPort,
  dnsQuery,
  hostSource,
}) => {
  const facts = [
    `${protocol.toUpperCase()} ${destPort}`,
    dnsQuery === null ? HOST_SOURCES[hostSource].shortLabel : 'lookup',
  ];
  return `${formatAppLabel(appLabel)} · ${joinFacts(facts)}`;
};

/** For example "214 connections · 2 flagged". */
export const describeCounts = ({connectionCount, flaggedCount}) =>
  joinFacts([
    formatCount(connectionCount, 'connection'),
    flaggedCount > 0 && `${formatNumber(flaggedCount)} flagged`,
  ]);

export const describeAppTotals = ({connectionCount, destinationCount}) =>
  joinFacts([
    formatCount(connectionCount, 'connection'),
    formatCount(destinationCount, 'destination'),
  ]);

/** "4:12", or "1:04:12" from an hour on. */
export const formatElapsedTime = durationMs => {
  const elapsedMs = Math.max(0, durationMs);
  const hours = Math.floor(elapsedMs / HOUR_MS);
  const minutes = Math.floor((elapsedMs % HOUR_MS) / MINUTE_MS);
  const seconds = Math.floor((elapsedMs % MINUTE_MS) / SECOND_MS);
  const [leadingPart, ...parts] =
    hours > 0 ? [hours, minutes, seconds] : [minutes, seconds];
  return [
    leadingPart,
    ...parts.map(part => String(part).padStart(2, '0')),
  ].join(':');
};
