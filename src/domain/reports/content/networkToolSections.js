import {getNetworkName} from '../../network/networkNames';
import {VERDICTS} from '../../portal/verdicts';
import {formatCount, formatNumber} from '../../text/numberFormat';
import {escapeUntrustedText} from '../../text/untrustedText';
import {findNetworkName} from '../findNetworkName';
import {formatReportTime} from '../reportLabels';
import {
  buildBadge,
  buildLogBlocks,
  buildParagraph,
  buildUncheckedSection,
  buildUnrecordedSection,
  formatMonospace,
  formatMuted,
  formatStrong,
} from './blocks';

export const buildGuardianSection = ({guardianEvents}) => {
  if (guardianEvents.length === 0) {
    return buildUnrecordedSection(
      'Guardian sees changes only while it is on and the phone is on the network.',
    );
  }
  return {
    summary: formatCount(guardianEvents.length, 'change'),
    blocks: buildLogBlocks(
      {Time: 21, Change: 54, Network: 25},
      guardianEvents,
      event => [
        formatReportTime(event.at),
        [formatStrong(event.title), formatMuted(event.detail)],
        event.networkName,
      ],
    ),
  };
};

export const buildHoneypotSection = ({honeypotSources, networks}) => {
  if (honeypotSources.length === 0) {
    return buildUnrecordedSection(
      'Decoy ports catch a scanner only while they are on and the phone is on the network.',
    );
  }
  return {
    summary: `${formatCount(honeypotSources.length, 'device')} connected to a decoy`,
    blocks: [
      buildParagraph(
        'Decoy ports on the phone offer nothing and aren’t advertised. A device that connects to one is probably scanning the network.',
      ),
      ...buildLogBlocks(
        {
          Source: 21,
          Network: 23,
          'Decoy ports': 20,
          Connections: 15,
          Latest: 21,
        },
        honeypotSources,
        source => [
          formatMonospace(source.remoteIp),
          findNetworkName(networks, source),
          source.ports.join(', '),
          formatNumber(source.connectionCount),
          formatReportTime(source.lastAt),
        ],
      ),
    ],
  };
};

export const buildPortalSection = ({portalChecks}) => {
  if (portalChecks.length === 0) {
    return buildUncheckedSection('No sign-in page was checked in this period');
  }
  const latestVerdict = VERDICTS[portalChecks[0].verdict];
  return {
    summary: `${formatCount(portalChecks.length, 'check')}, latest: ${latestVerdict.label}`,
    blocks: buildLogBlocks(
      {Time: 21, Network: 25, 'Sign-in page': 32, Verdict: 22},
      portalChecks,
      ({checkedAt, ssid, host, verdict}) => [
        formatReportTime(checkedAt),
        getNetworkName(ssid),
        host && formatMonospace(escapeUntrustedText(host)),
        buildBadge(VERDICTS[verdict].label, VERDICTS[verdict].tone),
      ],
    ),
  };
};
