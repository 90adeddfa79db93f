import {SEVERITY_LABELS} from '../../findings/severity';
import {getNetworkName} from '../../network/networkNames';
import {formatCount, formatNumber} from '../../text/numberFormat';
import {isUnfixed, wasClosedByLeaving} from '../reportGrade';
import {formatRange, formatReportTime} from '../reportLabels';
import {buildSubheading, buildTable, formatStrong} from './blocks';
import {buildSeverityBadge} from './findingBlocks';

const GRADED_SEVERITIES = ['high', 'medium', 'low'];
const TOP_FINDING_COUNT = 3;

const describeGradeBasis = (grade, {network, findings}) => {
  if (grade === null) {
    return 'Nothing was graded in this period. That is not a pass.';
  }
  if (network) {
    return 'Graded from this network’s findings that are not fixed.';
  }
  const location = grade.networkId ? ` on ${getNetworkName(grade.ssid)}` : '';
  const leftCount = findings.filter(wasClosedByLeaving).length;
  return [
    `The phone’s overall grade, run${location} on ${formatReportTime(grade.checkedAt)}.`,
    leftCount > 0 &&
      `It leaves out ${formatCount(leftCount, 'finding')} on networks that the phone has left.`,
  ]
    .filter(Boolean)
    .join(' ');
};

const buildSeverityTiles = findings => ({
  type: 'tiles',
  tiles: GRADED_SEVERITIES.map(severity => {
    const count = findings.filter(
      finding => finding.severity === severity,
    ).length;
    return {
      value: formatNumber(count),
      label: `${SEVERITY_LABELS[severity]} severity, not fixed`,
      tone: count > 0 ? severity : 'neutral',
    };
  }),
});

const buildTopFindingBlocks = findings => [
  buildSubheading('Fix these first'),
  buildTable(
    {Severity: 12, Finding: 67, 'Last seen': 21},
    findings
      .slice(0, TOP_FINDING_COUNT)
      .map(({severity, title, lastSeenAt}) => [
        buildSeverityBadge({severity}),
        formatStrong(title),
        formatReportTime(lastSeenAt),
      ]),
  ),
];

const buildContentsRow = ({id, title, summary, blocks}) =>
  blocks.length > 0
    ? [formatStrong(title), summary, {text: '', anchor: id}]
    : [title, summary, '–'].map(text => ({text, color: 'textMuted'}));

/** The first page: the grade, the counts of findings and each section's result. */
export const buildSummaryBlocks = (records, {title, grade, sections}) => {
  const unfixedFindings = records.findings.filter(isUnfixed);
  const hasFindings = unfixedFindings.length > 0;
  return [
    {
      type: 'cover',
      title,
      period: `${formatRange(records)} · generated ${formatReportTime(records.createdAt)}`,
      grade,
      basis: describeGradeBasis(grade, records),
    },
    // Without a grade, a row of zeros would read as a pass.
    ...(grade || hasFindings ? [buildSeverityTiles(unfixedFindings)] : []),
    ...(hasFindings && records.sections.includes('findings')
      ? buildTopFindingBlocks(unfixedFindings)
      : []),
    buildSubheading('Summary'),
    buildTable(
      {Section: 30, Result: 62, Page: 8},
      sections.map(buildContentsRow),
    ),
  ];
};
