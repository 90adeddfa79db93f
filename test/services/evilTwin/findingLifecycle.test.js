import {CAPABILITIES} from '../../../dev/fakes/wifi/capabilities';
import {MINUTE_MS} from '../../../src/domain/time/units';
import {
  buildMeshRow,
  CAFE_ROW,
  OPEN_TWIN_ROW,
  OTHER_VENDOR_ROW,
  trustCafeNet,
} from '../../support/evilTwinHarness';

const closeFinding = async (row, status) => {
  const harness = await trustCafeNet();
  await harness.processScan([row]);
  await harness.setFindingStatus(status);
  return harness;
};

describe('the finding of a trusted network', () => {
  it('lists every suspect, strongest first', async () => {
    const {processScan, getEvidenceTypes} = await trustCafeNet();

    await processScan([OTHER_VENDOR_ROW]);
    await processScan([buildMeshRow(1), OPEN_TWIN_ROW]);

    expect(await getEvidenceTypes()).toEqual([
      'unknown_weaker',
      'unknown_mismatch',
      'unknown_match',
    ]);
  });

  it('is the only one after concurrent observations', async () => {
    const {services, processScan, getFinding} = await trustCafeNet();
    const {accessPoints} = await processScan([OPEN_TWIN_ROW, OTHER_VENDOR_ROW]);
    await services.findings.deleteFinding((await getFinding()).id);

    await Promise.all(
      accessPoints.map(row =>
        services.evilTwin.evaluateObservation({
          accessPoints: [row],
          link: null,
        }),
      ),
    );

    expect(
      await services.findings.getFindingSummaries({status: 'open', limit: 10}),
    ).toMatchObject([{summary: 'open copy, 2 suspects'}]);
  });

  it('records when a suspect was first and last seen', async () => {
    const {processScan, getSuspects, clock} = await trustCafeNet();
    await processScan([OPEN_TWIN_ROW]);

    await processScan([OPEN_TWIN_ROW], MINUTE_MS);

    expect(await getSuspects()).toMatchObject([
      {firstSeenAt: clock.now() - MINUTE_MS, lastSeenAt: clock.now()},
    ]);
  });

  it('keeps the weakest security that a suspect has shown', async () => {
    const {processScan, getSuspects} = await trustCafeNet();
    await processScan([OPEN_TWIN_ROW]);

    await processScan([{...OPEN_TWIN_ROW, capabilities: CAPABILITIES.wpa2}]);

    expect(await getSuspects()).toMatchObject([
      {evidenceTypes: ['unknown_weaker'], profile: {strongestMode: 'open'}},
    ]);
  });

  it('is recorded while the alarm is off', async () => {
    const {disableAlarm, processScan, getFinding} = await trustCafeNet();
    await disableAlarm();

    await processScan([OPEN_TWIN_ROW]);

    expect(await getFinding()).toMatchObject({status: 'open'});
  });

  it('stays open after the suspect disappears', async () => {
    const {processScan, getFinding} = await trustCafeNet();
    await processScan([OPEN_TWIN_ROW]);

    await processScan([CAFE_ROW]);

    expect(await getFinding()).toMatchObject({status: 'open'});
  });

  it('has evidence rows that need no further context', async () => {
    const {processScan, getFinding} = await trustCafeNet();

    await processScan([OPEN_TWIN_ROW]);

    const {rows} = (await getFinding()).evidence;
    expect(rows.map(({label, value}) => `${label}: ${value}`)).toEqual([
      'Trusted network: CafeNet',
      'Trusted access point: 3c:84:6a:1f:20:b4',
      'Expected security: WPA2',
      'Suspect: 02:1a:7e:9c:44:01',
      'Why it was flagged: Open copy',
      'Its security: Open',
      'Its maker: Not registered',
      'Its channel: 11 (2.4 GHz)',
      'Its last signal: −38 dBm',
      expect.stringMatching(/^First seen: \d January 2027, \d+:\d\d$/),
      expect.stringMatching(/^Last seen: \d January 2027, \d+:\d\d$/),
    ]);
  });

  it('summarizes 800 suspects in a bounded number of rows', async () => {
    const {processScan, getFinding} = await trustCafeNet();

    await processScan(
      Array.from({length: 800}, (_, index) => buildMeshRow(index)),
    );

    expect((await getFinding()).evidence.rows.at(-1)).toEqual({
      label: 'Further suspects',
      value: '779, listed in Picket',
    });
  });
});

describe('a resolved finding', () => {
  it('reopens with a sound when the suspect is seen again', async () => {
    const harness = await closeFinding(OPEN_TWIN_ROW, 'resolved');

    await harness.processScan([OPEN_TWIN_ROW]);

    expect(await harness.getFinding()).toMatchObject({status: 'open'});
    expect(harness.getSounds()).toEqual([true, true]);
  });

  it('is not reopened by a cached row', async () => {
    const harness = await closeFinding(OPEN_TWIN_ROW, 'resolved');

    await harness.processScan(
      [{...OPEN_TWIN_ROW, ageMs: MINUTE_MS}],
      MINUTE_MS,
    );

    expect(await harness.getFinding()).toMatchObject({status: 'resolved'});
  });

  it('reopens without its former suspects', async () => {
    const harness = await closeFinding(OPEN_TWIN_ROW, 'resolved');

    await harness.processScan([buildMeshRow(1)]);

    expect(await harness.getEvidenceTypes()).toEqual(['unknown_match']);
  });
});

describe('an ignored finding', () => {
  const MISMATCHED_ROW = buildMeshRow(1, {capabilities: CAPABILITIES.wpa3});

  it.each([
    ['the same evidence', MISMATCHED_ROW],
    ['a lower evidence class', buildMeshRow(1)],
  ])('stays ignored and silent for %s', async (_, row) => {
    const harness = await closeFinding(MISMATCHED_ROW, 'ignored');

    await harness.processScan([row]);

    expect(await harness.getFinding()).toMatchObject({status: 'ignored'});
    expect(harness.getSounds()).toHaveLength(1);
  });

  it.each([
    ['a new BSSID', buildMeshRow(2)],
    [
      'a higher evidence class',
      buildMeshRow(1, {capabilities: CAPABILITIES.open}),
    ],
  ])('reopens and notifies for %s', async (_, row) => {
    const harness = await closeFinding(MISMATCHED_ROW, 'ignored');

    await harness.processScan([row]);

    expect(await harness.getFinding()).toMatchObject({status: 'open'});
    expect(harness.getSounds()).toHaveLength(2);
  });

  it.each([
    ['a security conflict', OPEN_TWIN_ROW, 'open'],
    ['a profile mismatch', OTHER_VENDOR_ROW, 'psk'],
    ['a confusable SSID', {...OTHER_VENDOR_ROW, ssid: 'CafeNet '}, 'psk'],
  ])('sounds when the phone first joins %s', async (_, row, securityType) => {
    const harness = await closeFinding(row, 'ignored');

    await harness.joinNetwork({ssid: row.ssid, bssid: row.bssid, securityType});

    expect(harness.getSounds()).toEqual([true, true]);
  });

  it('stays ignored when the phone joins a listed profile match', async () => {
    const harness = await closeFinding(buildMeshRow(1), 'ignored');

    await harness.joinNetwork({bssid: buildMeshRow(1).bssid});

    expect(await harness.getFinding()).toMatchObject({status: 'ignored'});
  });

  it.each([
    ['192.168.1.66', 'ignored'],
    ['192.168.1.67', 'open'],
  ])(
    'about gateway 192.168.1.66 is, after a join with %s, %s',
    async (gateway, status) => {
      const harness = await trustCafeNet();
      await harness.joinNetwork({gateway: '192.168.1.66'});
      await harness.setFindingStatus('ignored');

      await harness.joinNetwork({gateway, dnsServers: []});

      expect(await harness.getFinding()).toMatchObject({status});
    },
  );
});
