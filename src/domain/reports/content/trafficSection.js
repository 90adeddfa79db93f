import {formatCount, formatNumber} from '../../text/numberFormat';
import {escapeUntrustedText} from '../../text/untrustedText';
import {formatDuration} from '../../time/timeFormat';
import {
  describeCounts,
  FLAGS,
  formatAppLabel,
  getConnectionTitle,
} from '../../traffic/trafficLabels';
import {formatReportTime} from '../reportLabels';
import {
  buildLogBlocks,
  buildParagraph,
  buildUncheckedSection,
  formatMuted,
  formatStrong,
} from './blocks';

const buildSessionRow = session => [
  formatReportTime(session.startedAt),
  formatDuration(session.endedAt - session.startedAt),
  [
    describeCounts(session),
    session.isBaseline &&
      formatMuted(
        'Picket was still learning, so new destinations weren’t flagged',
      ),
    session.droppedCount > 0 &&
      formatMuted(`${formatCount(session.droppedCount, 'record')} missed`),
  ],
];

const buildDestinationRow = destination => {
  const {destIp, protocol, destPort, flagReasons} = destination;
  return [
    [
      formatStrong(escapeUntrustedText(getConnectionTitle(destination))),
      formatMuted(`${destIp} · ${protocol.toUpperCase()} ${destPort}`),
    ],
    formatAppLabel(destination.appLabel),
    [...new Set(flagReasons.split(','))].map(reason => FLAGS[reason].label),
    formatNumber(destination.connectionCount),
  ];
};

export const buildTrafficSection = ({traffic}) => {
  const {sessions, flaggedDestinations} = traffic;
  if (sessions.length === 0) {
    return buildUncheckedSection('No traffic was recorded in this period');
  }
  return {
    summary: `${formatCount(sessions.length, 'session')}, ${formatCount(flaggedDestinations.length, 'flagged destination')}`,
    blocks: [
      buildParagraph(
        'Connections that the phone’s own apps made while the traffic monitor was on. A flag means unusual, not harmful.',
      ),
      ...buildLogBlocks(
        {Session: 21, Length: 19, Result: 60},
        sessions,
        buildSessionRow,
      ),
      ...buildLogBlocks(
        {'Flagged destination': 40, App: 23, Reason: 22, Connections: 15},
        flaggedDestinations,
        buildDestinationRow,
      ),
    ],
  };
};
