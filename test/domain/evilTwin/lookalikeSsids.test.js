import fc from 'fast-check';
import {distance as calculateEditDistance} from 'fastest-levenshtein';

import {splitIntoSegments} from '../../../src/domain/evilTwin/lookalikeSsids';

const SHORT_SSID = fc.stringMatching(/^[abc]{1,7}$/);

describe('splitIntoSegments', () => {
  it('leaves a segment intact in every SSID within two edits', () => {
    fc.assert(
      fc.property(SHORT_SSID, SHORT_SSID, (trustedSsid, ssid) => {
        fc.pre(calculateEditDistance(trustedSsid, ssid) <= 2);

        expect(
          splitIntoSegments(trustedSsid).some(segment =>
            ssid.includes(segment),
          ),
        ).toBe(true);
      }),
    );
  });
});
