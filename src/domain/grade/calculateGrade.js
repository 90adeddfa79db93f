import {SEVERITY_PENALTIES} from '../findings/severity';

export const MAX_SCORE = 100;

const LETTER_THRESHOLDS = [
  {letter: 'A', minScore: 90},
  {letter: 'B', minScore: 80},
  {letter: 'C', minScore: 70},
  {letter: 'D', minScore: 60},
  {letter: 'F', minScore: 0},
];

export const getLetter = score =>
  LETTER_THRESHOLDS.find(({minScore}) => score >= minScore).letter;

export const calculateGrade = openFindings => {
  const totalPenalty = openFindings.reduce(
    (sum, finding) => sum + SEVERITY_PENALTIES[finding.severity],
    0,
  );
  const score = Math.max(0, MAX_SCORE - totalPenalty);
  return {
    score,
    letter: getLetter(score),
    findingIds: openFindings.map(finding => finding.id).sort(),
  };
};
