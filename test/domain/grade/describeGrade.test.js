import {describeGrade} from '../../../src/domain/grade/describeGrade';
import {OBSTACLES} from '../../../src/domain/system/obstacles';

const COMPLETE_GRADE = {letter: 'A', networkId: 'home', skippedChecks: []};
const SKIPPED_CHECKS = [{name: 'Your Wi-Fi', obstacle: OBSTACLES.wifiOff}];

it('is complete on the network where every check ran', () => {
  expect(describeGrade(COMPLETE_GRADE, 'home').isPartial).toBe(false);
});

it('stays complete while the phone is on no network', () => {
  expect(describeGrade(COMPLETE_GRADE, null).isPartial).toBe(false);
});

it('is partial on another network', () => {
  expect(describeGrade(COMPLETE_GRADE, 'cafe').isPartial).toBe(true);
});

it('does not call a partial A safe', () => {
  const grade = {...COMPLETE_GRADE, skippedChecks: SKIPPED_CHECKS};

  expect(describeGrade(grade, 'home').verdict).toBe('Not fully checked');
});

it('keeps the warning of a partial F', () => {
  const grade = {...COMPLETE_GRADE, letter: 'F', skippedChecks: SKIPPED_CHECKS};

  expect(describeGrade(grade, 'home').verdict).toBe('At risk');
});
