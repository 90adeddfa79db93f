import {CAPABILITIES} from '../../../dev/fakes/wifi/capabilities';
import {
  explainLikelyAlerts,
  groupTrustCandidates,
} from '../../../src/domain/evilTwin/trustCandidates';
import {buildAccessPoints} from '../../../src/domain/wifi/accessPoints';
import {parseLink} from '../../../src/domain/wifi/parseLink';
import {
  buildMeshRow,
  CAFE_ROW,
  OTHER_VENDOR_ROW,
} from '../../support/evilTwinHarness';

const {open, wpa, wpa2, wpa2Wpa3, wpa3, wpa2Enterprise} = CAPABILITIES;
const LINK = parseLink({...CAFE_ROW, securityType: 'psk'});

const groupRows = rows =>
  groupTrustCandidates(LINK, buildAccessPoints(rows), 0);

describe('groupTrustCandidates', () => {
  it.each([
    ['equal security', 'matching', {}, {}],
    ['stronger security', 'matching', {}, {capabilities: wpa3}],
    [
      'transition mode beside WPA3',
      'matching',
      {capabilities: wpa3},
      {capabilities: wpa2Wpa3},
    ],
    [
      'WPA2 beside WPA3 on 6 GHz',
      'matching',
      {capabilities: wpa3, frequencyMhz: 6135},
      {capabilities: wpa2},
    ],
    [
      'WPA2 beside WPA3 on 5 GHz',
      'different',
      {capabilities: wpa3, frequencyMhz: 5180},
      {capabilities: wpa2},
    ],
    ['no password', 'different', {}, {capabilities: open}],
    ['the original WPA', 'different', {}, {capabilities: wpa}],
    [
      'enterprise authentication',
      'different',
      {},
      {capabilities: wpa2Enterprise},
    ],
  ])('puts %s among the %s ones', (_, groupName, connectedChanges, changes) => {
    const row = buildMeshRow(1, changes);

    const groups = groupRows([{...CAFE_ROW, ...connectedChanges}, row]);

    expect(groups[groupName].at(-1).bssid).toBe(row.bssid);
  });

  it('lists the connected access point before stronger ones', () => {
    const {matching} = groupRows([buildMeshRow(1, {rssi: -30}), CAFE_ROW]);

    expect(matching[0].bssid).toBe(CAFE_ROW.bssid);
  });

  it('lists another vendor before stronger rows of the same one', () => {
    const derivedRow = {...CAFE_ROW, bssid: '3e:84:6a:1f:20:b5', rssi: -30};

    const {matching} = groupRows([CAFE_ROW, derivedRow, OTHER_VENDOR_ROW]);

    expect(matching[1].bssid).toBe(OTHER_VENDOR_ROW.bssid);
  });

  it('offers only the link when no row has its SSID', () => {
    expect(groupRows([buildMeshRow(1, {ssid: 'CafeNet '})])).toMatchObject({
      matching: [{bssid: CAFE_ROW.bssid, isLink: true}],
      different: [],
    });
  });
});

describe('explainLikelyAlerts', () => {
  it.each([
    ['CafeNet', 5, /this large/],
    ['NETGEAR', 1, /use this name/],
    ['TP-Link_5G', 1, /use this name/],
  ])('warns about %s with %d BSSIDs', (ssid, bssidCount, expectedText) => {
    expect(explainLikelyAlerts(ssid, bssidCount)).toMatch(expectedText);
  });

  it.each([
    ['CafeNet', 4],
    ['NETGEAR-4F21', 1],
  ])('does not warn about %s with %d BSSIDs', (ssid, bssidCount) => {
    expect(explainLikelyAlerts(ssid, bssidCount)).toBeNull();
  });
});
