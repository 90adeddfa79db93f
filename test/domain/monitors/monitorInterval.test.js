import fc from 'fast-check';

import {
  formatFrequency,
  formatInterval,
  parseInterval,
} from '../../../src/domain/monitors/monitorInterval';

describe('parseInterval', () => {
  it.each([
    ['15', 15],
    [' 30 ', 30],
    ['45min', 45],
    ['20 mins.', 20],
    ['2h', 120],
    ['2 HRS', 120],
    ['1 hour', 60],
    ['an hour', 60],
    ['Every hour', 60],
    ['1.5 hours', 90],
    ['1,5h', 90],
    ['.5h', 30],
    ['1h30', 90],
    ['1:30', 90],
    ['1 hour and 30 minutes', 90],
    ['1,440', 1440],
    ['daily', 1440],
    ['once a day', 1440],
    ['1 week', 10080],
    ['30 days', 43200],
  ])('reads "%s" as %d minutes', (text, intervalMin) => {
    expect(parseInterval(text)).toEqual({intervalMin});
  });

  it.each(['14', '0', '14.9', '5 min', '30s'])(
    'refuses "%s" and names the minimum',
    text => {
      expect(parseInterval(text).error).toMatch(/15 minutes or more/);
    },
  );

  it.each(['31 days', '9'.repeat(30)])(
    'refuses "%s" and names the maximum',
    text => {
      expect(parseInterval(text).error).toMatch(/30 days or less/);
    },
  );

  it.each([
    'often',
    '-30',
    '2 months',
    '15 30',
    '1.2.3h',
    '1e3',
    '.',
    '9'.repeat(400),
  ])('refuses malformed input %#', text => {
    expect(parseInterval(text).error).toMatch(/isn’t a length of time/);
  });

  it('asks for a value if the text is blank', () => {
    expect(parseInterval('  ').error).toMatch(/^Enter how often/);
  });

  it('reads back every formatted interval', () => {
    fc.assert(
      fc.property(fc.integer({min: 15, max: 43200}), intervalMin => {
        expect(parseInterval(formatInterval(intervalMin))).toEqual({
          intervalMin,
        });
      }),
    );
  });
});

describe('formatFrequency', () => {
  it.each([
    [15, 'Every 15 min'],
    [60, 'Every hour'],
    [90, 'Every 1 hour 30 min'],
    [1440, 'Every day'],
    [2880, 'Every 2 days'],
  ])('formats %d minutes as "%s"', (intervalMin, expectedText) => {
    expect(formatFrequency(intervalMin)).toBe(expectedText);
  });
});
