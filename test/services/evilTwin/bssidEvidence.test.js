import {CAPABILITIES} from '../../../dev/fakes/wifi/capabilities';
import {getStrongestEvidence} from '../../../src/domain/evilTwin/suspects';
import {HOUR_MS} from '../../../src/domain/time/units';
import {
  buildMeshRow,
  CAFE_ROW,
  OPEN_TWIN_ROW,
  OTHER_VENDOR_ROW,
  trustCafeNet,
} from '../../support/evilTwinHarness';

const {open, owe, wep, wpaWpa2, wpa2, wpa2Wps, wpa2Wpa3, wpa3, wpa2Enterprise} =
  CAPABILITIES;

const trustWithCapabilities = capabilities =>
  trustCafeNet({
    rows: [{...CAFE_ROW, capabilities}],
    linkChanges: {securityType: 'unknown'},
  });

const getVerdict = async harness => {
  const [suspect] = await harness.getSuspects();
  return {
    severity: (await harness.getFinding()).severity,
    evidenceClass: getStrongestEvidence(suspect).evidenceClass,
  };
};

describe('an unknown BSSID with a trusted SSID', () => {
  it.each([
    ['no encryption', 'security_conflict', OPEN_TWIN_ROW],
    ['WEP', 'security_conflict', buildMeshRow(1, {capabilities: wep})],
    [
      'enterprise authentication',
      'security_conflict',
      buildMeshRow(1, {capabilities: wpa2Enterprise}),
    ],
    ['a new OUI', 'profile_mismatch', OTHER_VENDOR_ROW],
    [
      'stronger security',
      'profile_mismatch',
      buildMeshRow(1, {capabilities: wpa3}),
    ],
    [
      'unknown security',
      'profile_mismatch',
      buildMeshRow(1, {capabilities: null}),
    ],
    ['an approved OUI and profile', 'profile_match', buildMeshRow(1)],
  ])('with %s is a high finding of class %s', async (_, evidenceClass, row) => {
    const harness = await trustCafeNet();

    await harness.processScan([CAFE_ROW, row]);

    expect(await getVerdict(harness)).toEqual({
      severity: 'high',
      evidenceClass,
    });
  });

  it('is no conflict if one approved BSSID is as weak', async () => {
    const harness = await trustCafeNet({
      rows: [CAFE_ROW, buildMeshRow(1, {capabilities: wpa3})],
    });

    await harness.processScan([buildMeshRow(2)]);

    expect(await harness.getEvidenceTypes()).toEqual(['unknown_match']);
  });

  it('is flagged however old its row is', async () => {
    const harness = await trustCafeNet();

    await harness.processScan([{...OPEN_TWIN_ROW, ageMs: HOUR_MS}]);

    expect(await harness.getEvidenceTypes()).toEqual(['unknown_weaker']);
  });
});

describe('an approved BSSID', () => {
  it.each([
    ['WPA2 to open', wpa2, open],
    ['WPA3 to WPA2', wpa3, wpa2],
    ['WPA3 to transition mode', wpa3, wpa2Wpa3],
    ['transition mode to WPA2', wpa2Wpa3, wpa2],
    ['WPA2 to mixed WPA and WPA2', wpa2, wpaWpa2],
    ['OWE to unencrypted', owe, open],
    ['password to enterprise', wpa2, wpa2Enterprise],
    ['open to password', open, wpa2],
  ])('is a high conflict after a change from %s', async (_, before, after) => {
    const harness = await trustWithCapabilities(before);

    await harness.processScan([{...CAFE_ROW, capabilities: after}]);

    expect(await getVerdict(harness)).toEqual({
      severity: 'high',
      evidenceClass: 'security_conflict',
    });
  });

  it.each([
    ['an upgrade to WPA3', {capabilities: wpa3}],
    ['an upgrade to transition mode', {capabilities: wpa2Wpa3}],
    [
      'another spelling of its capabilities',
      {capabilities: '[WPA2-PSK-CCMP][ESS]'},
    ],
    ['WPS', {capabilities: wpa2Wps}],
    ['an unrecognized suite', {capabilities: '[RSN-?-CCMP][ESS]'}],
    ['missing capabilities', {capabilities: null}],
    ['another channel', {frequencyMhz: 2412}],
    ['a signal jump', {rssi: -25}],
    ['an upper-case address', {bssid: '3C:84:6A:1F:20:B4'}],
  ])('raises nothing with %s', async (_, changes) => {
    const harness = await trustCafeNet();

    await harness.processScan([{...CAFE_ROW, ...changes}]);

    expect(await harness.getFinding()).toBeNull();
  });

  it('is recognized without leading zeros', async () => {
    const harness = await trustCafeNet({rows: [CAFE_ROW, buildMeshRow(1)]});

    await harness.processScan([{...CAFE_ROW, bssid: '3c:84:6a:70:0:1'}]);

    expect(await harness.getFinding()).toBeNull();
  });

  it('raises nothing with WPA2 on 5 GHz beside WPA3 on 6 GHz', async () => {
    const rows = [
      {...CAFE_ROW, frequencyMhz: 5180},
      buildMeshRow(1, {capabilities: wpa3, frequencyMhz: 6135}),
    ];
    const harness = await trustCafeNet({
      rows,
      linkChanges: {frequencyMhz: 5180},
    });

    await harness.processScan(rows);

    expect(await harness.getFinding()).toBeNull();
  });

  it('is a medium mismatch on another band', async () => {
    const harness = await trustCafeNet();

    await harness.processScan([{...CAFE_ROW, frequencyMhz: 5180}]);

    expect(await getVerdict(harness)).toEqual({
      severity: 'medium',
      evidenceClass: 'profile_mismatch',
    });
  });
});

describe('a row without an identity', () => {
  it.each([
    {ssid: ''},
    {ssid: '<unknown ssid>'},
    {bssid: '02:00:00:00:00:00'},
    {ssid: '', bssid: CAFE_ROW.bssid},
  ])('never matches: %j', async changes => {
    const harness = await trustCafeNet();

    await harness.processScan([{...OPEN_TWIN_ROW, ...changes}]);

    expect(await harness.getFinding()).toBeNull();
  });
});
