import {DAY_MS} from '../../../src/domain/time/units';
import {buildDetection} from '../../support/buildDetection';
import {createReportHarness} from '../../support/createReportHarness';

const createGradedHarness = async options => {
  const harness = await createReportHarness(options);
  await harness.gradeNetwork();
  return harness;
};

it('says that an empty period is not a pass', async () => {
  const {getText} = await createReportHarness();

  expect(await getText()).toContain(
    'Nothing was graded in this period. That is not a pass.',
  );
});

it('prints the grade that Home shows', async () => {
  const {services, getGrade} = await createGradedHarness();

  const {score, verdict} = await services.grades.getCurrentGrade();

  expect(await getGrade()).toMatchObject({score, verdict});
});

it('names a check that a partial grade skipped', async () => {
  const {services, getText} = await createGradedHarness({scenarioId: 'denied'});

  const {skippedChecks} = await services.grades.getCurrentGrade();

  expect(await getText({sections: []})).toContain(
    skippedChecks[0].obstacle.title,
  );
});

it('states once that a sweep was clipped', async () => {
  const {getContent} = await createGradedHarness({scenarioId: 'office'});

  const [cover, ...blocks] = (await getContent()).blocks;

  const [{obstacle}] = cover.grade.skippedChecks;
  expect(JSON.stringify(blocks).split(obstacle.message)).toHaveLength(2);
});

it('states what an iPhone cannot see', async () => {
  const {getText} = await createGradedHarness({scenarioId: 'iphone'});

  expect(await getText()).toContain('iPhone hides');
});

it('omits a grade that was run before the range and revised in it', async () => {
  const {clock, services, getGrade} = await createGradedHarness();
  clock.advanceBy(8 * DAY_MS);

  await services.findings.recordFindings({detected: [buildDetection()]});

  expect(await getGrade()).toBeNull();
});

it('omits hosts that were last seen before the range', async () => {
  const {clock, getText} = await createGradedHarness();

  clock.advanceBy(8 * DAY_MS);

  expect(await getText()).not.toContain('Office printer');
});

it('keeps a finding that is older than the range and still open', async () => {
  const {clock, getText} = await createGradedHarness();

  clock.advanceBy(8 * DAY_MS);

  expect(await getText()).toContain('Lobby camera is risky');
});

it('omits a finding that is newer than the range', async () => {
  const {clock, getText} = await createGradedHarness();

  expect(await getText({rangeTo: clock.now() - 1})).not.toContain(
    'Lobby camera',
  );
});

it('lists a finding that was closed by leaving as not fixed', async () => {
  const {joinSite, getText} = await createGradedHarness();

  await joinSite('home');

  expect(await getText()).toContain('Not fixed when the phone left');
});

it('prints the fix from the article of a finding', async () => {
  const {services, getText} = await createGradedHarness();

  const {fix} = await services.library.getArticle('host_risky');

  expect(await getText()).toContain(fix.split('\n')[0]);
});

it('prints no finding or host without their sections', async () => {
  const {getText} = await createGradedHarness();

  expect(await getText({sections: ['wifi']})).not.toContain('Lobby camera');
});

it('names the sections that were left out', async () => {
  const {getText} = await createReportHarness();

  expect(await getText({sections: ['wifi']})).toContain(
    'Left out of this report: Findings, Evil-twin incidents, Devices',
  );
});

it('counts the log entries that it does not print', async () => {
  const {services, getText} = await createReportHarness();

  for (let index = 0; index < 203; index++) {
    await services.qr.saveRead(`Table ${index}`);
  }

  expect(await getText()).toContain('3 more are listed in Picket.');
});
