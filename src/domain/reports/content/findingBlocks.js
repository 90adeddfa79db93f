import {describeFindingStatus} from '../../findings/findingStatus';
import {SEVERITY_LABELS} from '../../findings/severity';
import {splitFixSteps} from '../../library/articleText';
import {formatCount} from '../../text/numberFormat';
import {findNetworkName} from '../findNetworkName';
import {wasClosedByLeaving} from '../reportGrade';
import {formatReportTime} from '../reportLabels';
import {
  buildBadge,
  buildLazyTable,
  buildSubheading,
  formatMonospace,
  formatMuted,
  formatStrong,
} from './blocks';

// More findings of one kind are printed as a table.
const MAX_DETAILED_FINDING_COUNT = 3;

export const buildSeverityBadge = ({severity}) =>
  buildBadge(SEVERITY_LABELS[severity], severity);

// The reader is not the phone's owner, so the app's "you" does not fit.
const describeStatus = finding => {
  if (wasClosedByLeaving(finding)) {
    return 'Not fixed when the phone left';
  }
  if (finding.status === 'open') {
    return 'Not fixed';
  }
  return finding.resolutionReason === 'user'
    ? 'Marked resolved'
    : describeFindingStatus(finding);
};

// A report on one network has that network's name as its title.
const describeLocation = (finding, {network, networks}) =>
  network ? null : findNetworkName(networks, finding);

export const buildDetailBlocks = (finding, records) => [
  {
    type: 'finding',
    badge: buildSeverityBadge(finding),
    title: finding.title,
    note: [
      describeStatus(finding),
      describeLocation(finding, records),
      `last seen ${formatReportTime(finding.lastSeenAt)}`,
    ]
      .filter(Boolean)
      .join(' · '),
    detail: finding.detail,
  },
  {
    type: 'evidence',
    rows: finding.evidence.rows.map(({label, value, isMonospace}) => [
      formatMuted(label),
      isMonospace ? formatMonospace(String(value)) : String(value),
    ]),
  },
];

const buildFindingRow = (finding, records) => [
  buildSeverityBadge(finding),
  [
    formatStrong(finding.title),
    formatMuted(describeLocation(finding, records)),
  ],
  formatMuted(
    finding.evidence.rows
      .map(({label, value}) => `${label}: ${value}`)
      .join(' · '),
  ),
  [
    describeStatus(finding),
    formatMuted(formatReportTime(finding.statusChangedAt)),
  ],
];

const buildFindingTable = (findings, records) =>
  buildLazyTable(
    {Severity: 12, Finding: 25, Evidence: 46, Status: 17},
    {rows: findings, buildCells: finding => buildFindingRow(finding, records)},
  );

export const findArticle = ({articleId}, {articles}) =>
  articles.find(({id}) => id === articleId);

export const buildFixBlocks = article =>
  article
    ? [{type: 'steps', title: 'How to fix it', steps: splitFixSteps(article)}]
    : [];

export const buildKindBlocks = (findings, records) => {
  const article = findArticle(findings[0], records);
  if (findings.length <= MAX_DETAILED_FINDING_COUNT) {
    return [
      ...findings.flatMap(finding => buildDetailBlocks(finding, records)),
      ...buildFixBlocks(article),
    ];
  }
  return [
    buildSubheading(
      (article ?? findings[0]).title,
      formatCount(findings.length, 'finding'),
    ),
    ...buildFixBlocks(article),
    buildFindingTable(findings, records),
  ];
};

export const buildClosedBlocks = (findings, records) =>
  findings.length > 0
    ? [
        buildSubheading('Resolved or ignored'),
        buildFindingTable(findings, records),
      ]
    : [];
