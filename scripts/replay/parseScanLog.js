import * as v from 'valibot';

const MAC_ADDRESS_PATTERN =
  /^([\da-f]{12}|[\da-f]{1,2}([:-][\da-f]{1,2}){5})$/i;
const FINITE_NUMBER = v.pipe(v.number(), v.finite());

const SCAN_SCHEMA = v.object({
  elapsedSeconds: FINITE_NUMBER,
  networks: v.array(
    v.object({
      ssid: v.nullable(v.string(), ''),
      bssid: v.pipe(
        v.string(),
        v.regex(MAC_ADDRESS_PATTERN, 'Expected a MAC address'),
      ),
      capabilities: v.nullish(v.string(), null),
      frequencyMhz: FINITE_NUMBER,
      rssi: FINITE_NUMBER,
      ageSeconds: v.nullish(FINITE_NUMBER, 0),
    }),
  ),
});

const LINE_SCHEMA = v.pipe(v.string(), v.parseJson(), SCAN_SCHEMA);

const describeIssue = issue =>
  [v.getDotPath(issue), issue.message].filter(Boolean).join(': ');

/**
 * Parses a scan log in JSON Lines into chronological order; docs/evil-twin.md gives the format.
 * @returns {{scans: object[], errors: {lineNumber: number, message: string}[]}}
 */
export const parseScanLog = text => {
  const scans = [];
  const errors = [];
  text.split('\n').forEach((rawLine, index) => {
    // Trimming also removes a carriage return and a byte order mark.
    const line = rawLine.trim();
    if (line === '') {
      return;
    }
    const result = v.safeParse(LINE_SCHEMA, line, {abortEarly: true});
    if (result.success) {
      scans.push(result.output);
    } else {
      errors.push({
        lineNumber: index + 1,
        message: describeIssue(result.issues[0]),
      });
    }
  });
  // Scans out of order would imitate an access point that alternates between channels.
  scans.sort((first, second) => first.elapsedSeconds - second.elapsedSeconds);
  return {scans, errors};
};
