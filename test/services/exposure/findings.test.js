import {
  BREACHED_EMAIL,
  BREACHED_PASSWORD,
  SAMPLE_BREACHES,
} from '../../../dev/fakes/exposure/sampleBreaches';
import {createExposureHarness} from '../../support/createExposureHarness';

const NEW_BREACH = {name: 'Example Shop', date: '2026-05-04', dataClasses: []};

it.each([
  ['checkEmail', BREACHED_EMAIL, 'exposure_email', 'medium'],
  ['checkPassword', BREACHED_PASSWORD, 'exposure_password', 'high'],
])(
  'raises one finding for a repeated %s',
  async (method, input, kind, severity) => {
    const {exposure, getOpenFindings} = await createExposureHarness();

    await exposure[method](input);
    await exposure[method](input);

    expect(await getOpenFindings()).toMatchObject([{kind, severity}]);
  },
);

it('raises no finding for an address that is not found', async () => {
  const {exposure, getOpenFindings} = await createExposureHarness();

  await exposure.checkEmail('office@example.com');

  expect(await getOpenFindings()).toEqual([]);
});

it('separates two addresses that share a mask', async () => {
  const {exposure, source, getOpenFindings} = await createExposureHarness();
  source.setBreaches('billing@example.com', [NEW_BREACH]);

  await exposure.checkEmail(BREACHED_EMAIL);
  await exposure.checkEmail('billing@example.com');

  expect(await getOpenFindings()).toHaveLength(2);
});

it('leaves the password finding open when another password is not found', async () => {
  const {exposure, getOpenFindings} = await createExposureHarness();
  await exposure.checkPassword(BREACHED_PASSWORD);

  await exposure.checkPassword('an unlisted passphrase');

  expect(await getOpenFindings()).toHaveLength(1);
});

it('keeps a finding when the history is deleted', async () => {
  const {exposure, getOpenFindings} = await createExposureHarness();
  await exposure.checkEmail(BREACHED_EMAIL);

  await exposure.deleteAllResults();

  expect(await getOpenFindings()).toHaveLength(1);
});

it.each([
  ['stays ignored for the same breaches', SAMPLE_BREACHES, 0],
  ['reopens for a new breach', [...SAMPLE_BREACHES, NEW_BREACH], 1],
])('an ignored address %s', async (_, breaches, expectedOpenCount) => {
  const {services, exposure, source, getOpenFindings} =
    await createExposureHarness();
  await exposure.checkEmail(BREACHED_EMAIL);
  const [{id}] = await getOpenFindings();
  await services.findings.setFindingStatus({id, status: 'ignored'});
  source.setBreaches(BREACHED_EMAIL, breaches);

  await exposure.checkEmail(BREACHED_EMAIL);

  expect(await getOpenFindings()).toHaveLength(expectedOpenCount);
});
