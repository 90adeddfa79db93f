import {SEVERITY_PENALTIES} from '../../findings/severity';
import {MAX_SCORE} from '../../grade/calculateGrade';
import {formatCount} from '../../text/numberFormat';
import {formatUtcOffset} from '../reportLabels';
import {
  NETWORK_SECTION_IDS,
  REPORT_SECTIONS,
  SECTION_IDS,
} from '../reportSections';
import {
  buildNote,
  buildParagraph,
  buildSubheading,
  buildTable,
  formatMuted,
  formatStrong,
} from './blocks';

const listSectionChecks = ({title, obstacle, skippedChecks = []}) =>
  obstacle ? [{name: title, obstacle}] : skippedChecks;

const isSameObstacle = (first, second) =>
  first.title === second.title && first.message === second.message;

const listSkippedChecks = (grade, sections) => {
  const sectionChecks = sections.flatMap(listSectionChecks);
  const gradeChecks = (grade?.skippedChecks ?? []).filter(
    ({obstacle}) =>
      !sectionChecks.some(check => isSameObstacle(check.obstacle, obstacle)),
  );
  return [...gradeChecks, ...sectionChecks];
};

const listOmittedTitles = ({network, sections}) =>
  (network ? NETWORK_SECTION_IDS : SECTION_IDS)
    .filter(id => !sections.includes(id))
    .map(id => REPORT_SECTIONS[id].title);

// On iOS this summary names what the Wi-Fi check can never see.
const findWifiSummary = ({storedGrade, survey}) =>
  survey === null &&
  storedGrade?.completedChecks.find(({checkId}) => checkId === 'wifi')?.summary;

const describeMethod = ({createdAt}) => {
  const {high, medium, low} = SEVERITY_PENALTIES;
  return [
    `A grade starts at ${MAX_SCORE} and loses ${high} points for each high finding, ${medium} for each medium and ${low} for each low.`,
    'Findings show their state when the report was generated.',
    `Times are local (${formatUtcOffset(createdAt)}).`,
    'A code such as <U+4E2D> stands for a character that can’t be printed.',
  ].join(' ');
};

/** The last section of every report: what the grade and `sections` did not cover. */
export const buildCoverageSection = (records, {grade, sections}) => {
  const skippedChecks = listSkippedChecks(grade, sections);
  const omittedTitles = listOmittedTitles(records);
  const wifiSummary = findWifiSummary(records);

  return {
    id: 'coverage',
    title: 'What was not checked',
    summary:
      skippedChecks.length > 0
        ? `${formatCount(skippedChecks.length, 'item')} with no result`
        : 'The limits of these checks',
    blocks: [
      buildParagraph(
        'Picket sees only what a phone can reach while a check runs. It tries no passwords and doesn’t test software for flaws. A check with no result is not a pass.',
      ),
      skippedChecks.length > 0 &&
        buildTable(
          {Check: 30, 'Why there is no result': 70},
          skippedChecks.map(({name, obstacle}) => [
            formatStrong(name),
            [obstacle.title, formatMuted(obstacle.message)],
          ]),
        ),
      wifiSummary && buildNote(`Wi-Fi check: ${wifiSummary}.`),
      omittedTitles.length > 0 &&
        buildNote(`Left out of this report: ${omittedTitles.join(', ')}.`),
      buildSubheading('How to read this report', describeMethod(records)),
    ].filter(Boolean),
  };
};
