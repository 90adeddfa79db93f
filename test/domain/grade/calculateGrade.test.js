import {
  calculateGrade,
  getLetter,
} from '../../../src/domain/grade/calculateGrade';

const buildFindings = severities =>
  severities.map((severity, index) => ({id: `finding-${index}`, severity}));

it.each([
  [[], 100],
  [['info'], 100],
  [['low'], 97],
  [['medium'], 90],
  [['high'], 75],
  [['high', 'medium', 'low'], 62],
])('scores the severities %j as %i', (severities, expectedScore) => {
  expect(calculateGrade(buildFindings(severities)).score).toBe(expectedScore);
});

it('does not score below zero', () => {
  expect(calculateGrade(buildFindings(Array(5).fill('high'))).score).toBe(0);
});

it.each([
  [100, 'A'],
  [90, 'A'],
  [89, 'B'],
  [80, 'B'],
  [79, 'C'],
  [70, 'C'],
  [69, 'D'],
  [60, 'D'],
  [59, 'F'],
  [0, 'F'],
])('maps the score %i to the letter %s', (score, expectedLetter) => {
  expect(getLetter(score)).toBe(expectedLetter);
});
