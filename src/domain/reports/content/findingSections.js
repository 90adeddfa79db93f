import {groupBy} from '../../collections/groupBy';
import {describeFindingStatus} from '../../findings/findingStatus';
import {SEVERITY_LABELS} from '../../findings/severity';
import {splitFixSteps} from '../../library/articleText';
import {formatCount, formatNumber} from '../../text/numberFormat';
import {findNetworkName} from '../findNetworkName';
import {isIncident} from '../limitIncident';
import {isUnfixed, wasClosedByLeaving} from '../reportGrade';
import {formatReportTime} from '../reportRange';
import {
  buildBadge,
  buildLazyTable,
  buildParagraph,
  buildSubheading,
  buildUnrecordedSection,
  formatMonospace,
  formatMuted,
  formatStrong,
} from './blocks';

// More findings of one kind are printed as a table.
const MAX_DETAILED_FINDING_COUNT = 3;

const buildSeverityBadge = ({severity}) =>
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

const buildDetailBlocks = (finding, records) => [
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

const findArticle = ({articleId}, {articles}) =>
  articles.find(({id}) => id === articleId);

const buildFixBlocks = article =>
  article
    ? [{type: 'steps', title: 'How to fix it', steps: splitFixSteps(article)}]
    : [];

const buildKindBlocks = (findings, records) => {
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

const buildClosedBlocks = (findings, records) =>
  findings.length > 0
    ? [
        buildSubheading('Resolved or ignored'),
        buildFindingTable(findings, records),
      ]
    : [];

const summarizeFindings = (findings, noun) => {
  const unfixedCount = findings.filter(isUnfixed).length;
  return `${formatCount(findings.length, noun)}, ${formatNumber(unfixedCount)} not fixed`;
};

export const buildFindingsSection = (records, grade) => {
  if (records.findings.length === 0) {
    return grade
      ? {summary: 'None from the checks that ran', blocks: []}
      : buildUnrecordedSection('Only a check that ran can raise a finding.');
  }
  const findings = records.sections.includes('evilTwin')
    ? records.findings.filter(finding => !isIncident(finding))
    : records.findings;
  const incidentCount = records.findings.length - findings.length;
  const unfixedByKind = groupBy(findings.filter(isUnfixed), ({kind}) => kind);

  return {
    summary: summarizeFindings(records.findings, 'finding'),
    blocks: [
      incidentCount > 0 &&
        buildParagraph(
          `The next section covers ${formatCount(incidentCount, 'possible evil twin')}.`,
        ),
      ...[...unfixedByKind.values()].flatMap(kindFindings =>
        buildKindBlocks(kindFindings, records),
      ),
      ...buildClosedBlocks(
        findings.filter(finding => !isUnfixed(finding)),
        records,
      ),
    ].filter(Boolean),
  };
};

export const buildEvilTwinSection = records => {
  const incidents = records.findings.filter(isIncident);
  if (incidents.length === 0) {
    return buildUnrecordedSection(
      'The alarm covers only trusted networks, and only while the phone is in range and scanning.',
    );
  }
  return {
    summary: summarizeFindings(incidents, 'incident'),
    blocks: [
      buildParagraph(
        'An evil twin is an access point that imitates a trusted network, so that people join it by mistake.',
      ),
      ...incidents.flatMap(incident => buildDetailBlocks(incident, records)),
      ...buildFixBlocks(findArticle(incidents[0], records)),
    ],
  };
};
