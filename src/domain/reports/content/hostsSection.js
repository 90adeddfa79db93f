import {
  describeNetworkRoles,
  describeOpenPorts,
  describeServices,
  describeVendor,
  getHostName,
} from '../../hosts/hostLabels';
import {sortHosts} from '../../hosts/hostList';
import {RISKY_SCORE} from '../../hosts/hostRisk';
import {buildAddressRows} from '../../hosts/sweepLabels';
import {getDeviceType} from '../../sweep/deviceTypes';
import {PROBED_PORTS} from '../../sweep/probedPorts';
import {formatCount, formatNumber} from '../../text/numberFormat';
import {findNetworkName} from '../findNetworkName';
import {listSkippedSweepChecks, MISSING_SWEEP_CHECK} from '../reportGrade';
import {formatReportTime} from '../reportLabels';
import {
  buildBadge,
  buildLazyTable,
  buildNote,
  buildParagraph,
  buildSubheading,
  buildUncheckedSection,
  formatMonospace,
  formatMuted,
  formatStrong,
} from './blocks';

const HOST_COLUMNS = {
  Device: 22,
  Address: 19,
  'Maker and type': 17,
  'Open ports and services': 29,
  Risk: 13,
};

const describeHostState = (host, sweep) =>
  [
    sweep && describeNetworkRoles(host, sweep),
    host.known && 'Known',
    host.isNew && !host.known && 'New',
    (!sweep || host.lastSeen < sweep.startedAt) &&
      `Last seen ${formatReportTime(host.lastSeen)}`,
  ]
    .filter(Boolean)
    .join(' · ');

const buildHostRow = (host, sweep) => [
  [
    formatStrong(getHostName(host)),
    formatMuted(describeHostState(host, sweep)),
  ],
  [formatMonospace(host.ip), formatMonospace(host.mac)],
  [
    describeVendor(host),
    host.deviceType && formatMuted(getDeviceType(host.deviceType).label),
  ],
  [describeOpenPorts(host), formatMuted(describeServices(host))],
  host.isRisky
    ? buildBadge(`Risky · ${host.riskScore}`, 'high')
    : String(host.riskScore),
];

const summarizeHosts = hosts => {
  const riskyCount = hosts.filter(host => host.isRisky).length;
  return hosts.length === 0
    ? 'No device answered'
    : `${formatCount(hosts.length, 'device')}, ${formatNumber(riskyCount)} risky`;
};

const describeSweep = sweep =>
  [
    `Last swept ${formatReportTime(sweep.startedAt)}`,
    ...buildAddressRows(sweep).map(({label, value}) => `${label} ${value}`),
  ].join(' · ');

const buildInventoryBlocks = ({network, sweep, hosts}, networks) => {
  const name = findNetworkName(networks, {networkId: network.id});
  const rows = sortHosts(hosts, 'address');
  const buildCells = host => buildHostRow(host, sweep);
  return [
    buildSubheading(name, sweep && describeSweep(sweep)),
    rows.length > 0
      ? buildLazyTable(HOST_COLUMNS, {rows, buildCells, name})
      : buildNote('No device answered.'),
  ];
};

export const buildHostsSection = ({inventories, networks}) => {
  if (inventories.length === 0) {
    const {title, message} = MISSING_SWEEP_CHECK.obstacle;
    return buildUncheckedSection(title, message);
  }
  return {
    summary: summarizeHosts(inventories.flatMap(({hosts}) => hosts)),
    blocks: [
      buildParagraph(
        `Every device that answered in this period, checked on ${PROBED_PORTS.length} common TCP ports. Telnet, file sharing, remote desktop, an unknown maker and being new each add to its risk score. At ${RISKY_SCORE} it is risky.`,
      ),
      ...inventories.flatMap(inventory =>
        buildInventoryBlocks(inventory, networks),
      ),
    ],
    skippedChecks: inventories.flatMap(listSkippedSweepChecks),
  };
};
