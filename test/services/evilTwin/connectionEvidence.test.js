import {CAPABILITIES} from '../../../dev/fakes/wifi/capabilities';
import {
  buildMeshRow,
  CAFE_ROW,
  OPEN_TWIN_ROW,
  trustCafeNet,
} from '../../support/evilTwinHarness';

const OTHER_ADDRESS = '192.168.1.66';

const trustWithSae = capabilities =>
  trustCafeNet({
    rows: [{...CAFE_ROW, capabilities}],
    linkChanges: {securityType: 'sae'},
  });

describe('the IP settings of a connection', () => {
  it.each([
    ['Gateway', {gateway: OTHER_ADDRESS}],
    ['DHCP server', {dhcpServer: OTHER_ADDRESS}],
    ['DNS', {dnsServers: [OTHER_ADDRESS]}],
  ])('give a medium finding for a changed %s', async (label, changes) => {
    const harness = await trustCafeNet();

    await harness.joinNetwork(changes);

    expect(await harness.getFinding()).toMatchObject({
      severity: 'medium',
      evidence: {
        rows: expect.arrayContaining([
          {label, value: '192.168.1.66 (expected 192.168.1.1)'},
        ]),
      },
    });
  });

  it.each([
    [
      'values that are not reported yet',
      {gateway: null, dhcpServer: null, dnsServers: []},
    ],
    ['reordered DNS servers', {dnsServers: ['192.0.2.53', '192.168.1.1']}],
    ['one of the DNS servers', {dnsServers: ['192.0.2.53']}],
    ['an IPv6 resolver', {dnsServers: ['192.168.1.1', 'fe80::1%wlan0']}],
    ['another address for the phone', {ip: '192.168.1.77'}],
  ])('raise nothing for %s', async (_, changes) => {
    const harness = await trustCafeNet({
      linkChanges: {dnsServers: ['192.168.1.1', '192.0.2.53']},
    });

    await harness.joinNetwork(changes);

    expect(await harness.getFinding()).toBeNull();
  });
});

describe('the security of a connection on Android', () => {
  it('is a downgrade with a pre-shared key on a WPA3-only access point', async () => {
    const harness = await trustWithSae(CAPABILITIES.wpa3);

    await harness.joinNetwork({securityType: 'psk'});

    expect(await harness.getEvidenceTypes()).toEqual(['known_weaker']);
  });

  it('is no downgrade with a pre-shared key in transition mode', async () => {
    const harness = await trustWithSae(CAPABILITIES.wpa2Wpa3);

    await harness.joinNetwork({securityType: 'psk'});

    expect(await harness.getFinding()).toBeNull();
  });

  it('is replaced by the more precise scan row', async () => {
    const harness = await trustCafeNet();
    const row = buildMeshRow(1);
    await harness.joinNetwork({bssid: row.bssid, securityType: 'unknown'});

    await harness.processScan([row]);

    expect(await harness.getSuspects()).toMatchObject([
      {profile: {strongestMode: 'wpa2'}, wasConnected: true},
    ]);
  });
});

describe('a connection on iOS', () => {
  it.each([
    [
      'an open twin',
      {bssid: OPEN_TWIN_ROW.bssid, securityType: 'open'},
      ['unknown_weaker'],
    ],
    ['a new mesh point', {bssid: buildMeshRow(1).bssid}, ['unknown_match']],
    [
      'the approved BSSID without a password',
      {securityType: 'open'},
      ['known_weaker'],
    ],
    ['the approved BSSID with WEP', {securityType: 'wep'}, ['known_weaker']],
    [
      'the approved BSSID with enterprise sign-in',
      {securityType: 'enterprise'},
      ['known_authentication'],
    ],
    ['an unspecified WPA version', {securityType: 'personal'}, []],
    ['unknown security', {securityType: 'unknown'}, []],
  ])('through %s is classified', async (_, changes, expectedTypes) => {
    const harness = await trustCafeNet({os: 'ios'});

    await harness.joinNetwork(changes);

    expect(await harness.getEvidenceTypes()).toEqual(expectedTypes);
  });
});

describe('link trust', () => {
  it.each([
    ['an approved BSSID', true, {}],
    ['an unapproved BSSID', false, {bssid: buildMeshRow(1).bssid}],
    ['an approved BSSID without its password', false, {securityType: 'open'}],
    ['an approved BSSID under another SSID', false, {ssid: 'Harbour Books'}],
  ])('through %s is %s', async (_, isTrusted, changes) => {
    const {joinNetwork, services} = await trustCafeNet();

    await joinNetwork(changes);

    expect(await services.connection.getConnection()).toMatchObject({
      isTrusted,
    });
  });

  it('is withdrawn when a scan shows a conflict on the connected BSSID', async () => {
    const {joinNetwork, processScan, services} = await trustCafeNet();
    await joinNetwork();

    await processScan([{...CAFE_ROW, capabilities: CAPABILITIES.open}]);

    expect(await services.connection.getConnection()).toMatchObject({
      isTrusted: false,
    });
  });
});
