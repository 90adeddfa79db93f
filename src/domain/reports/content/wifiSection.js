import {formatCount} from '../../text/numberFormat';
import {
  calculateBandLoads,
  CHARTED_BANDS,
  findQuietestChannel,
} from '../../wifi/channelCongestion';
import {
  formatBand,
  formatBandAndChannel,
  formatRssi,
  formatSecurity,
  formatSsid,
} from '../../wifi/wifiLabels';
import {findNetworkName} from '../findNetworkName';
import {formatReportTime} from '../reportLabels';
import {
  buildParagraph,
  buildSubheading,
  buildTable,
  buildUncheckedSection,
  formatMonospace,
  formatMuted,
  formatStrong,
} from './blocks';

const buildBandBlocks = ({accessPoints, connectedBssid}, band) => {
  const ownAccessPoint = accessPoints.find(
    row => row.bssid === connectedBssid && row.band === band,
  );
  const quietestChannel = findQuietestChannel(
    accessPoints,
    band,
    ownAccessPoint,
  );
  const notes = [
    ownAccessPoint && `The network is on channel ${ownAccessPoint.channel}.`,
    `Channel ${quietestChannel} is the quietest choice.`,
    band === '2.4' && 'Counts include networks up to two channels away.',
  ];
  return [
    buildSubheading(formatBand(band), notes.filter(Boolean).join(' ')),
    {
      type: 'channelChart',
      bars: calculateBandLoads(accessPoints, band).map(
        ({channel, totalCount, congestion}) => ({
          channel,
          totalCount,
          congestion,
        }),
      ),
    },
  ];
};

const buildAccessPointBlocks = ({network, survey, accessPoints}) => [
  network
    ? buildSubheading(
        'Access points using this network’s name',
        'Other networks are counted in the charts, but not named.',
      )
    : buildSubheading('Access points in range', 'Strongest first.'),
  buildTable(
    {Name: 28, Address: 21, Security: 17, Channel: 22, Signal: 12},
    accessPoints.map(accessPoint => [
      [
        formatStrong(formatSsid(accessPoint.ssid)),
        accessPoint.bssid === survey.connectedBssid && formatMuted('Connected'),
      ],
      formatMonospace(accessPoint.bssid),
      formatSecurity(accessPoint.profile),
      formatBandAndChannel(accessPoint),
      formatRssi(accessPoint.rssi),
    ]),
  ),
];

export const buildWifiSection = records => {
  const {survey, networks, accessPoints} = records;
  if (survey === null) {
    return buildUncheckedSection(
      'No Wi-Fi survey in this period',
      'Channel congestion and nearby access points are unknown.',
    );
  }
  const networkName = findNetworkName(networks, survey);
  const connection = networkName ? `, while connected to ${networkName}` : '';
  const bands = CHARTED_BANDS.filter(band =>
    survey.accessPoints.some(row => row.band === band),
  );

  return {
    summary: `${formatCount(survey.accessPointCount, 'access point')} in range`,
    blocks: [
      buildParagraph(
        `Surveyed on ${formatReportTime(survey.scannedAt)}${connection}. The more networks share a channel, the slower each one gets.`,
      ),
      ...bands.flatMap(band => buildBandBlocks(survey, band)),
      ...(accessPoints.length > 0 ? buildAccessPointBlocks(records) : []),
    ],
  };
};
