import {buildDetection} from '../../support/buildDetection';
import {createTestServices} from '../../support/createTestServices';

let findings;

beforeEach(async () => {
  ({findings} = (await createTestServices()).services);
});

const recordDetection = async overrides => {
  const [result] = await findings.recordFindings({
    detected: [buildDetection(overrides)],
  });
  return result;
};

const recordWithStatus = async (status, overrides) => {
  const {finding} = await recordDetection(overrides);
  await findings.setFindingStatus({id: finding.id, status});
  return finding;
};

describe('a repeated detection', () => {
  it('updates the finding with the same kind and subject', async () => {
    const {finding} = await recordDetection();

    await recordDetection({title: 'New title'});

    expect(
      await findings.getFindingSummaries({status: 'open', limit: 10}),
    ).toMatchObject([{id: finding.id, title: 'New title'}]);
  });

  it('creates one finding when two arrive together', async () => {
    const results = await Promise.all([recordDetection(), recordDetection()]);

    expect(results.map(({change}) => change)).toEqual(['created', 'updated']);
  });

  it('reopens a resolved finding', async () => {
    await recordWithStatus('resolved');

    expect(await recordDetection()).toMatchObject({
      change: 'reopened',
      finding: {status: 'open', resolutionReason: null},
    });
  });

  it('leaves a finding ignored while its evidence was listed', async () => {
    await recordWithStatus('ignored', {evidenceKeys: ['a', 'b']});
    await recordDetection({evidenceKeys: ['a']});

    const {finding} = await recordDetection({evidenceKeys: ['b']});

    expect(finding.status).toBe('ignored');
  });

  it('reopens an ignored finding on new evidence', async () => {
    await recordWithStatus('ignored', {evidenceKeys: ['a']});

    const {finding} = await recordDetection({evidenceKeys: ['a', 'b']});

    expect(finding.status).toBe('open');
  });
});

describe('a passed check', () => {
  it('resolves the finding of its subject', async () => {
    const {finding} = await recordDetection();

    await findings.recordFindings({passed: [finding]});

    expect(await findings.getFinding(finding.id)).toMatchObject({
      status: 'resolved',
      resolutionReason: 'recheck_passed',
    });
  });

  it('marks as fixed a finding that was closed by leaving its network', async () => {
    const {finding} = await recordDetection({
      kind: 'wifi_wep',
      networkId: 'cafe',
    });
    await findings.resolveFindingsOfOtherNetworks(['home']);

    await findings.recordFindings({passed: [finding]});

    expect((await findings.getFinding(finding.id)).resolutionReason).toBe(
      'recheck_passed',
    );
  });

  it('leaves the finding of another subject open', async () => {
    const {finding} = await recordDetection();

    await findings.recordFindings({
      passed: [{kind: finding.kind, subject: 'other'}],
    });

    expect((await findings.getFinding(finding.id)).status).toBe('open');
  });
});

it.each([
  ['host_risky', 'cafe', 'network_changed'],
  ['host_risky', 'home', null],
  ['evil_twin', 'cafe', null],
  ['honeypot_hit', 'cafe', null],
])(
  'gives a %s finding from %s the resolution %s when only home is retained',
  async (kind, networkId, expectedReason) => {
    const {finding} = await recordDetection({kind, networkId});

    await findings.resolveFindingsOfOtherNetworks(['home']);

    expect((await findings.getFinding(finding.id)).resolutionReason).toBe(
      expectedReason,
    );
  },
);

it('lists the most severe finding first', async () => {
  for (const kind of ['host_risky', 'wifi_wep', 'wifi_wps']) {
    await recordDetection({kind});
  }

  const summaries = await findings.getFindingSummaries({
    status: 'open',
    limit: 3,
  });

  expect(summaries.map(({severity}) => severity)).toEqual([
    'high',
    'medium',
    'low',
  ]);
});
