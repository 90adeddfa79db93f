import {sha1} from '@noble/hashes/legacy';
import {bytesToHex} from '@noble/hashes/utils';

import {createExposureSource} from '../../../src/sources/createExposureSource';
import {createFakeServer} from '../createFakeServer';
import {
  BREACH_ORIGIN,
  BREACHED_EMAIL,
  PASSWORD_COUNTS,
  SAMPLE_BREACHES,
} from './sampleBreaches';

const RANGE_PATH_PATTERN = /^\/range\/([0-9A-F]{5})$/;
const FILLER_LINE_COUNT = 800;

const computeSha1 = text => bytesToHex(sha1(text));

const buildRangeBody = prefix => {
  const buildLine = (text, count) =>
    `${computeSha1(text).toUpperCase()}:${count}`;
  const matchingLines = Object.entries(PASSWORD_COUNTS)
    .map(([password, count]) => buildLine(password, count))
    .filter(line => line.startsWith(prefix));
  // Every fifth filler line has a count of zero, as padding does.
  const fillerLines = Array.from({length: FILLER_LINE_COUNT}, (_, index) =>
    buildLine(`${prefix} ${index}`, index % 5),
  );
  return [...matchingLines, ...fillerLines]
    .map(line => line.slice(prefix.length))
    .sort()
    .join('\r\n');
};

/** The real `ExposureSource` over a simulated server. */
export const createExposureFakes = context => {
  const breachesByEmail = new Map([[BREACHED_EMAIL, SAMPLE_BREACHES]]);

  const buildBody = ({pathname}, data) => {
    if (pathname === '/email') {
      const breaches = breachesByEmail.get(data.email) ?? [];
      return JSON.stringify({found: breaches.length > 0, breaches});
    }
    const match = RANGE_PATH_PATTERN.exec(pathname);
    return match && buildRangeBody(match[1]);
  };
  const server = createFakeServer(context, {origin: BREACH_ORIGIN, buildBody});

  return {
    crypto: {computeSha1},
    exposureSource: {
      ...createExposureSource(server.sendRequest),
      simulator: {
        ...server.simulator,
        setBreaches: (email, breaches) => {
          breachesByEmail.set(email, breaches);
        },
      },
    },
  };
};
