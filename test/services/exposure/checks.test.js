import {createHash} from 'node:crypto';

import {
  BREACHED_EMAIL,
  BREACHED_PASSWORD,
} from '../../../dev/fakes/exposure/sampleBreaches';
import {createExposureHarness} from '../../support/createExposureHarness';
import {createTestServices} from '../../support/createTestServices';
import {countRows, readDiskText} from '../../support/readDisk';

const computeSha1 = text => createHash('sha1').update(text).digest('hex');

/** Calls `interrupt` once, just before the source is asked about an address. */
const interruptRequest = ({exposureSource}, interrupt) => {
  const {checkEmail} = exposureSource;
  jest
    .spyOn(exposureSource, 'checkEmail')
    .mockImplementationOnce(async (...args) => {
      await interrupt();
      return checkEmail(...args);
    });
};

it.each([
  ['home', 'no_source'],
  ['airplane', 'needs_internet'],
])(
  'in the %s scenario, a default build returns %s',
  async (scenarioId, status) => {
    const {exposure} = (await createTestServices({scenarioId})).services;

    expect(await exposure.checkEmail(BREACHED_EMAIL)).toEqual({status});
  },
);

it('stores a breached address under its mask', async () => {
  const {exposure, getResults} = await createExposureHarness();

  await exposure.checkEmail(BREACHED_EMAIL);

  expect(await getResults()).toMatchObject([
    {
      targetKind: 'email',
      targetLabel: 'b•••@example.com',
      found: true,
      breachCount: 3,
    },
  ]);
});

it('sends nothing for invalid input', async () => {
  const {exposure, source} = await createExposureHarness();

  await exposure.checkEmail('not an address');

  expect(source.getRequests()).toEqual([]);
});

it.each([' spaced ', 'MixedCase', 'cafe\u0301🔑'])(
  'hashes the password %j unaltered',
  async password => {
    const {exposure, source} = await createExposureHarness();

    await exposure.checkPassword(password);

    const expectedPrefix = computeSha1(password).slice(0, 5).toUpperCase();
    expect(source.getRequests()[0].url).toBe(
      `https://breaches.example/range/${expectedPrefix}`,
    );
  },
);

it('returns needs_internet if the phone goes offline during the request', async () => {
  const {platform, exposure} = await createExposureHarness();
  interruptRequest(platform, () =>
    platform.localNetwork.simulator.setOnline(false),
  );

  expect(await exposure.checkEmail(BREACHED_EMAIL)).toEqual({
    status: 'needs_internet',
  });
});

it('records nothing for a cancelled check', async () => {
  const {platform, exposure} = await createExposureHarness();
  interruptRequest(platform, exposure.cancelChecks);

  await exposure.checkEmail(BREACHED_EMAIL);

  expect(await countRows(platform, 'scans')).toBe(0);
});

it.each([
  ['the address', BREACHED_EMAIL],
  ['the address’s hash', computeSha1(BREACHED_EMAIL)],
  ['the password', BREACHED_PASSWORD.toLowerCase()],
  [
    'the suffix of the password’s hash',
    computeSha1(BREACHED_PASSWORD).slice(5),
  ],
])('keeps %s off the disk', async (_, secret) => {
  const {platform, exposure} = await createExposureHarness();

  await exposure.checkEmail(BREACHED_EMAIL);
  await exposure.checkPassword(BREACHED_PASSWORD);

  expect(readDiskText(platform)).not.toContain(secret);
});

it('stores the same values for any two breached passwords', async () => {
  const getStoredValues = async password => {
    const {services, exposure, getOpenFindings} = await createExposureHarness();
    const {resultId} = await exposure.checkPassword(password);
    const [{id: findingId}] = await getOpenFindings();
    const records = [
      await exposure.getResult(resultId),
      await services.findings.getFinding(findingId),
    ];
    return JSON.stringify(records)
      .replaceAll(resultId, '')
      .replaceAll(findingId, '');
  };

  expect(await getStoredValues(BREACHED_PASSWORD)).toBe(
    await getStoredValues('123456'),
  );
});

it('keeps earlier results when a write fails', async () => {
  const {platform, exposure, getResults} = await createExposureHarness();
  await exposure.checkEmail('office@example.com');
  platform.database.simulator.limitWrites(2);

  await expect(exposure.checkEmail(BREACHED_EMAIL)).rejects.toThrow('full');

  expect(await getResults()).toMatchObject([{found: false}]);
});

it('deletes one result and keeps the others', async () => {
  const {exposure, getResults} = await createExposureHarness();
  const {resultId} = await exposure.checkEmail(BREACHED_EMAIL);
  await exposure.checkPassword(BREACHED_PASSWORD);

  await exposure.deleteResult(resultId);

  expect(await getResults()).toMatchObject([{targetKind: 'password'}]);
});
