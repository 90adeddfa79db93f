import {CAPABILITIES} from '../../../dev/fakes/wifi/capabilities';
import {
  CAFE_ROW,
  OPEN_TWIN_ROW,
  OTHER_VENDOR_ROW,
  trustCafeNet,
} from '../../support/evilTwinHarness';

const buildRow = (ssid, security) => ({
  ...OTHER_VENDOR_ROW,
  ssid,
  capabilities: CAPABILITIES[security],
});

describe('a name that resembles a trusted one', () => {
  it.each([
    ['a zero-width space', 'high', buildRow('Cafe\u200BNet', 'wpa2')],
    ['a bidirectional mark', 'high', buildRow('\u202ACafeNet', 'wpa2')],
    ['a trailing space', 'high', buildRow('CafeNet ', 'wpa2')],
    ['a no-break space', 'high', buildRow('\u00A0CafeNet', 'wpa2')],
    ['a blank Braille pattern', 'high', buildRow('CafeNet\u2800', 'wpa2')],
    ['Cyrillic letters', 'high', buildRow('\u0421\u0430feNet', 'wpa2')],
    ['a full-width letter', 'high', buildRow('\uFF23afeNet', 'wpa2')],
    ['other case and no password', 'medium', buildRow('CAFENET', 'open')],
    ['a separator and no password', 'medium', buildRow('Cafe_Net', 'open')],
    ['other case and a password', 'low', buildRow('cafenet', 'wpa2')],
    ['a separator and a password', 'low', buildRow('Cafe Net', 'wpa2')],
    ['one edit and no password', 'low', buildRow('CafeNet2', 'open')],
    ['two edits and no password', 'low', buildRow('CafeNet5G', 'open')],
  ])('with %s is a %s finding', async (_, severity, row) => {
    const harness = await trustCafeNet();

    await harness.processScan([row]);

    expect(await harness.getFinding()).toMatchObject({severity});
  });

  it.each([
    ['one edit and a password', buildRow('CafeNet2', 'wpa2')],
    ['three edits and no password', buildRow('CafeNet-5G', 'open')],
    ['a visible accent and a password', buildRow('CaféNet', 'wpa2')],
    [
      'one edit and unknown security',
      {...buildRow('CafeNet2'), capabilities: null},
    ],
  ])('with %s raises nothing', async (_, row) => {
    const harness = await trustCafeNet();

    await harness.processScan([row]);

    expect(await harness.getFinding()).toBeNull();
  });

  it.each([
    ['Hotel Lobby', 'Hote1 Lobby'],
    ['Home', 'Horne'],
    ['OFFICE', '0FFICE'],
    ['Two Words', 'Two  Words'],
    ['Untrimmed ', 'Untrimmed'],
  ])('of "%s" is disguised by "%s"', async (trustedSsid, ssid) => {
    const harness = await trustCafeNet({
      rows: [{...CAFE_ROW, ssid: trustedSsid}],
    });

    await harness.processScan([buildRow(ssid, 'wpa2')]);

    expect(await harness.getEvidenceTypes()).toEqual(['ssid_confusable']);
  });

  it('with one edit raises nothing if the trusted network is open too', async () => {
    const harness = await trustCafeNet({
      rows: [{...CAFE_ROW, capabilities: CAPABILITIES.open}],
      linkChanges: {securityType: 'open'},
    });

    await harness.processScan([buildRow('CafeNet2', 'open')]);

    expect(await harness.getFinding()).toBeNull();
  });

  it('raises nothing once it is trusted itself', async () => {
    const harness = await trustCafeNet();
    const row = buildRow('cafenet', 'wpa2');
    const {accessPoints} = await harness.processScan([row]);
    await harness.services.trustedNetworks.trustNetwork({
      ssid: 'cafenet',
      accessPoints,
      nearbyAccessPoints: accessPoints,
      link: null,
    });
    await harness.setFindingStatus('resolved');

    await harness.processScan([CAFE_ROW, row]);

    expect(await harness.services.evilTwin.getAlarms()).toEqual([]);
  });

  it('is flagged when an iPhone joins it', async () => {
    const harness = await trustCafeNet({os: 'ios'});

    await harness.joinNetwork({ssid: 'CafeNet ', bssid: OPEN_TWIN_ROW.bssid});

    expect(await harness.getEvidenceTypes()).toEqual(['ssid_confusable']);
  });
});
