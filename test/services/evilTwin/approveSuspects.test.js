import {CAPABILITIES} from '../../../dev/fakes/wifi/capabilities';
import {
  buildMeshRow,
  CAFE_ROW,
  OPEN_TWIN_ROW,
  trustCafeNet,
} from '../../support/evilTwinHarness';

const approveAll = async harness =>
  harness.approveSuspects(await harness.getSuspects());

describe('approveSuspects', () => {
  it.each([
    ['two mesh points', [buildMeshRow(1), buildMeshRow(2)]],
    ['one conflict', [OPEN_TWIN_ROW]],
    ['changed security', [{...CAFE_ROW, capabilities: CAPABILITIES.wpa}]],
    ['another band', [{...CAFE_ROW, frequencyMhz: 5180}]],
    ['two channels', [CAFE_ROW, {...CAFE_ROW, frequencyMhz: 2462}]],
    ['two bands', [CAFE_ROW, {...CAFE_ROW, frequencyMhz: 5180}]],
    ['a look-alike name', [buildMeshRow(1, {ssid: 'Cafe-Net'})]],
  ])('resolves the finding permanently after approving %s', async (_, rows) => {
    const harness = await trustCafeNet();
    await harness.processScan(rows);
    await harness.processScan(rows);

    await approveAll(harness);
    await harness.processScan(rows);

    expect(await harness.getFinding()).toMatchObject({status: 'resolved'});
  });

  it('accepts an approved gateway beside the original one', async () => {
    const harness = await trustCafeNet();
    await harness.joinNetwork({gateway: '192.168.1.66'});

    await approveAll(harness);

    expect((await harness.getNetwork()).ipBaseline.gateways).toEqual([
      '192.168.1.1',
      '192.168.1.66',
    ]);
  });

  it('leaves the other suspects in the finding', async () => {
    const harness = await trustCafeNet({
      nearbyRows: [OPEN_TWIN_ROW, buildMeshRow(1)],
    });
    const [, meshSuspect] = await harness.getSuspects();

    await harness.approveSuspects([meshSuspect]);

    expect(await harness.getFinding()).toMatchObject({
      status: 'open',
      summary: 'open copy, very close by',
    });
  });

  it('skips a conflict that is approved together with others', async () => {
    const harness = await trustCafeNet({
      nearbyRows: [OPEN_TWIN_ROW, buildMeshRow(1)],
    });

    await approveAll(harness);

    expect((await harness.getNetwork()).knownBssids).toEqual([
      CAFE_ROW.bssid,
      buildMeshRow(1).bssid,
    ]);
  });

  it('skips a suspect that became a conflict after the user reviewed it', async () => {
    const harness = await trustCafeNet({nearbyRows: [buildMeshRow(1)]});
    const reviewedSuspects = await harness.getSuspects();
    await harness.processScan([
      buildMeshRow(1, {capabilities: CAPABILITIES.open}),
    ]);

    await harness.approveSuspects(reviewedSuspects);

    expect((await harness.getNetwork()).knownBssids).toEqual([CAFE_ROW.bssid]);
  });

  it('does not let an allowed look-alike use the trusted SSID', async () => {
    const harness = await trustCafeNet({
      nearbyRows: [buildMeshRow(1, {ssid: 'Cafe-Net'})],
    });
    await approveAll(harness);

    await harness.processScan([buildMeshRow(1)]);

    expect(await harness.getEvidenceTypes()).toEqual(['unknown_match']);
  });

  it('lets a second conflict sound after the first was approved', async () => {
    const harness = await trustCafeNet({
      nearbyRows: [OPEN_TWIN_ROW, buildMeshRow(1)],
    });
    const [conflict] = await harness.getSuspects();
    await harness.approveSuspects([conflict]);

    await harness.processScan([
      buildMeshRow(2, {capabilities: CAPABILITIES.wpa2Enterprise}),
    ]);

    expect(harness.getSounds()).toEqual([true, true]);
  });
});
