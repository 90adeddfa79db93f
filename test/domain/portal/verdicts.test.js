import {assessTrace} from '../../../src/domain/portal/assessTrace';
import {needsAddress} from '../../../src/domain/portal/portalTrace';
import {getSystemState} from '../../../src/domain/portal/probeTargets';
import {describeAdvice} from '../../../src/domain/portal/verdicts';

it.each([
  ['reserved', /^Portal found/],
  ['typed', /^You typed this address/],
])('says how a page at a %s address was reached', (source, expected) => {
  expect(describeAdvice({verdict: 'encrypted', trace: {source}})).toMatch(
    expected,
  );
});

it('accepts another address after a typed one', () => {
  expect(needsAddress({verdict: 'encrypted', trace: {source: 'typed'}})).toBe(
    true,
  );
});

it('explains that no answer is normal on an iPhone', () => {
  const systemState = getSystemState({
    hasCaptivePortal: null,
    isValidated: null,
  });

  const {reasons} = assessTrace({
    source: null,
    ending: 'no_answer',
    systemState,
  });

  expect(reasons[0].message).toMatch(/normal.*iPhone/);
});
