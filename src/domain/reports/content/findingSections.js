import {groupBy} from '../../collections/groupBy';
import {formatCount, formatNumber} from '../../text/numberFormat';
import {isIncident} from '../limitIncident';
import {isUnfixed} from '../reportGrade';
import {buildParagraph, buildUnrecordedSection} from './blocks';
import {
  buildClosedBlocks,
  buildDetailBlocks,
  buildFixBlocks,
  buildKindBlocks,
  findArticle,
} from './findingBlocks';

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
