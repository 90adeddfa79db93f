import {mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';

import {runReplay} from '../../scripts/replay/runReplay';
import {
  buildMeshRow,
  CAFE_ROW,
  OPEN_TWIN_ROW,
} from '../support/evilTwinHarness';

const buildLines = scans =>
  scans.map((networks, index) =>
    JSON.stringify({elapsedSeconds: 30 * index, networks}),
  );

const TWIN_LINES = buildLines([
  [CAFE_ROW],
  [CAFE_ROW, {...OPEN_TWIN_ROW, rssi: -75}],
]);

let directory;

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'picket-replay-'));
});

afterEach(() => rm(directory, {recursive: true}));

const replayText = async (text, flags) => {
  await writeFile(path.join(directory, 'log.jsonl'), text);
  return runReplay(['log.jsonl', ...flags], directory);
};

const replayAsJson = async text =>
  JSON.parse(await replayText(text, ['--json']));

const replayScans = scans => replayAsJson(buildLines(scans).join('\n'));

describe('the output', () => {
  it('is one JSON document with --json', async () => {
    expect(await replayAsJson(TWIN_LINES.join('\n'))).toEqual({
      trustedNetworkCount: 1,
      audibleAlertCount: 1,
      findings: [
        {
          ssid: 'CafeNet',
          kind: 'evil_twin',
          severity: 'high',
          bssids: [OPEN_TWIN_ROW.bssid],
        },
      ],
    });
  });

  it('is a summary by default', async () => {
    expect(await replayText(TWIN_LINES.join('\n'), [])).toMatch(
      /Audible alerts: 1\nFindings: 1\n +high +1 BSSID +CafeNet$/,
    );
  });
});

describe('the method', () => {
  it('trusts only named networks that reach -70 dBm', async () => {
    const {trustedNetworkCount} = await replayScans([
      [
        buildMeshRow(1, {ssid: 'Near', rssi: -70}),
        buildMeshRow(2, {ssid: 'Distant', rssi: -71}),
        buildMeshRow(3, {ssid: '', rssi: -40}),
      ],
    ]);

    expect(trustedNetworkCount).toBe(1);
  });

  it('compares only the scans after the strongest one', async () => {
    const {findings} = await replayScans([
      [buildMeshRow(1, {rssi: -60})],
      [buildMeshRow(2, {rssi: -50}), buildMeshRow(3, {rssi: -85})],
      [buildMeshRow(3, {rssi: -60}), buildMeshRow(4, {rssi: -50})],
    ]);

    expect(findings).toMatchObject([{bssids: [buildMeshRow(4).bssid]}]);
  });

  it.each([
    [0, 1],
    [30, 0],
  ])(
    'with a second frequency aged %d s gives %d findings',
    async (ageSeconds, findingCount) => {
      const cloneRow = {...CAFE_ROW, frequencyMhz: 2462};

      const {findings} = await replayScans([
        [CAFE_ROW, cloneRow],
        [CAFE_ROW, {...cloneRow, ageSeconds}],
      ]);

      expect(findings).toHaveLength(findingCount);
    },
  );
});

describe('the input', () => {
  it('may have a byte order mark, CRLF and blank lines', async () => {
    const text = `\uFEFF${TWIN_LINES.join('\r\n\r\n')}\r\n`;

    expect((await replayAsJson(text)).findings).toHaveLength(1);
  });

  it('may have upper-case BSSIDs and null capabilities', async () => {
    const {findings} = await replayScans([
      [{...CAFE_ROW, capabilities: null}],
      [
        {...CAFE_ROW, capabilities: null, bssid: '3C:84:6A:1F:20:B4'},
        {...CAFE_ROW, capabilities: null, bssid: '3C:84:6A:1F:20:B5'},
      ],
    ]);

    expect(findings).toMatchObject([{bssids: ['3c:84:6a:1f:20:b5']}]);
  });

  it('may list its scans in any order', async () => {
    const text = [...TWIN_LINES].reverse().join('\n');

    expect((await replayAsJson(text)).findings).toHaveLength(1);
  });

  it('may be empty', async () => {
    expect(await replayAsJson('')).toEqual({
      trustedNetworkCount: 0,
      audibleAlertCount: 0,
      findings: [],
    });
  });

  it.each([
    ['{"elapsedSeconds":', /^Malformed line 3: Invalid JSON/],
    ['null', /^Malformed line 3: /],
    ['{"networks":[]}', /^Malformed line 3: elapsedSeconds/],
    [
      buildLines([[{...CAFE_ROW, rssi: 'strong'}]])[0],
      /^Malformed line 3: networks\.0\.rssi/,
    ],
    [
      buildLines([[{...CAFE_ROW, bssid: '3c:84:6a:1f:20'}]])[0],
      /^Malformed line 3: networks\.0\.bssid/,
    ],
  ])(
    'is refused with the number of the line %s',
    async (line, expectedMessage) => {
      await expect(replayAsJson(`${TWIN_LINES[0]}\n\n${line}`)).rejects.toThrow(
        expectedMessage,
      );
    },
  );

  it('must be named', async () => {
    await expect(runReplay(['--json'], directory)).rejects.toThrow(/^Usage/);
  });
});
