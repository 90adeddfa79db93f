import {
  INITIAL_SCAN_CURSOR,
  parseScan,
} from '../../../src/domain/wifi/parseScan';

const BOOT_TIME = Date.UTC(2027, 0, 8);

const buildRow = overrides => ({
  ssid: 'CafeNet',
  bssid: '3c:84:6a:1f:20:b4',
  capabilities: '[ESS]',
  frequencyMhz: 2437,
  rssi: -58,
  timestampUs: 50_000_000,
  ...overrides,
});

const parseRows = (
  rows,
  {uptimeMs = 60_000, bootTime = BOOT_TIME, cursor = INITIAL_SCAN_CURSOR} = {},
) => {
  const {scan, nextCursor} = parseScan(
    {elapsedRealtimeMs: uptimeMs, rows},
    bootTime + uptimeMs,
    cursor,
  );
  return {accessPoints: scan.accessPoints, cursor: nextCursor};
};

it('dates a row by its timestamp, however old', () => {
  const {accessPoints} = parseRows([buildRow()], {uptimeMs: 86_400_000});

  expect(accessPoints).toMatchObject([
    {seenAt: BOOT_TIME + 50_000, isNew: true},
  ]);
});

it('dates no row in the future', () => {
  const {accessPoints} = parseRows([buildRow({timestampUs: 9e15})]);

  expect(accessPoints[0].seenAt).toBe(BOOT_TIME + 60_000);
});

it.each([
  ['', null],
  ['<unknown ssid>', null],
  ['(hidden SSID)', null],
  ['\0\0\0', null],
  [' CafeNet ', ' CafeNet '],
])('reads the SSID %j as %j', (ssid, expected) => {
  expect(parseRows([buildRow({ssid})]).accessPoints[0].ssid).toBe(expected);
});

it('normalizes the BSSID', () => {
  const {accessPoints} = parseRows([buildRow({bssid: '3C:84:6A:F:0:B4'})]);

  expect(accessPoints[0].bssid).toBe('3c:84:6a:0f:00:b4');
});

it('drops a row with a placeholder BSSID', () => {
  expect(
    parseRows([buildRow({bssid: '02:00:00:00:00:00'})]).accessPoints,
  ).toEqual([]);
});

it.each([
  ['the same timestamp', false, {}],
  ['an older timestamp', false, {timestampUs: 40_000_000}],
  ['a newer timestamp', true, {timestampUs: 55_000_000}],
  ['another frequency', true, {frequencyMhz: 2462}],
  ['another name', true, {ssid: 'Other'}],
])('marks a repeated BSSID with %s as isNew: %s', (_, expected, changes) => {
  const {cursor} = parseRows([buildRow()]);

  expect(parseRows([buildRow(changes)], {cursor}).accessPoints[0].isNew).toBe(
    expected,
  );
});

it('retains a row that one scan omits', () => {
  const {cursor} = parseRows([], {cursor: parseRows([buildRow()]).cursor});

  expect(parseRows([buildRow()], {cursor}).accessPoints[0].isNew).toBe(false);
});

it('evicts a row that has been absent for an hour', () => {
  const {cursor} = parseRows([buildRow()]);

  expect(
    parseRows([], {cursor, uptimeMs: 3_600_000}).cursor.timestamps.size,
  ).toBe(0);
});

it.each([30_000, 90_000])(
  'accepts a lower timestamp %i ms after a reboot',
  uptimeMs => {
    const {cursor} = parseRows([buildRow()]);

    const {accessPoints} = parseRows([buildRow({timestampUs: 20_000_000})], {
      cursor,
      uptimeMs,
      bootTime: BOOT_TIME + 120_000,
    });

    expect(accessPoints[0].isNew).toBe(true);
  },
);
