import {SET_BREACH_SOURCE_LABEL} from '../../dev/events/exposureEvents';
import {BREACHED_EMAIL} from '../../dev/fakes/exposure/sampleBreaches';
import {SAMPLE_TAGS} from '../../dev/fakes/nfc/sampleTags';
import {buildReportContent} from '../../src/domain/reports/content/buildReportContent';
import {buildRecentRange} from '../../src/domain/reports/reportRange';
import {SECTION_IDS} from '../../src/domain/reports/reportSections';
import {MINUTE_MS} from '../../src/domain/time/units';
import {readReportRecords} from '../../src/services/reports/readReportRecords';
import {createDatabase} from '../../src/storage/createDatabase';
import {PRINT_THEME} from '../../src/theme/printTheme';
import {createManualClock} from './createManualClock';
import {createTestServices} from './createTestServices';
import {triggerPreviewEvent} from './triggerPreviewEvent';

const recordPersonalResults = async app => {
  const {audit, bluetooth, exposure, nfc, qr, traffic} = app.services;
  await audit.runAudit();
  await traffic.startCapture();
  await triggerPreviewEvent(app, 'Use everyday apps');
  await triggerPreviewEvent(app, 'Connect to an unusual port');
  await traffic.stopCapture();
  await bluetooth.runScan('classic');
  await qr.saveRead('http://example.test/login');
  await nfc.saveRead(SAMPLE_TAGS.link);
  await triggerPreviewEvent(app, SET_BREACH_SOURCE_LABEL);
  await exposure.checkEmail(BREACHED_EMAIL);
};

const expandLazyTable = ({buildCells, ...block}) =>
  buildCells ? {...block, rows: block.rows.map(buildCells)} : block;

/** The real services with a manual clock. A report covers everything of 7 days by default. */
export const createReportHarness = async options => {
  const clock = createManualClock();
  const app = await createTestServices({clock, scenarioId: 'cafe', ...options});
  const {platform, services} = app;
  const database = createDatabase(platform.database);

  const getNetworkId = async () =>
    (await services.connection.getConnection()).networkId;
  const buildOptions = overrides => ({
    ...buildRecentRange(7, clock.now()),
    sections: SECTION_IDS,
    networkId: null,
    ...overrides,
  });
  const getContent = async overrides => {
    const content = buildReportContent(
      await readReportRecords(
        {...services, database, clock},
        buildOptions(overrides),
      ),
    );
    return {...content, blocks: content.blocks.map(expandLazyTable)};
  };

  return {
    ...app,
    clock,
    database,
    getContent,
    getNetworkId,
    triggerEvent: label => triggerPreviewEvent(app, label),
    recordPersonalResults: () => recordPersonalResults(app),
    joinSite: async site => {
      clock.advanceBy(30 * MINUTE_MS);
      await platform.localNetwork.simulator.joinSite(site);
      return getNetworkId();
    },
    /** Resolves with the id of the graded network. */
    gradeNetwork: async () => {
      const networkId = await getNetworkId();
      await services.sweep.grantConsent(networkId);
      await services.grades.runGrade();
      return networkId;
    },
    generateReport: overrides =>
      services.reports.generateReport(buildOptions(overrides), PRINT_THEME),
    /** Everything that the PDF would print, as one string. */
    getText: async overrides => JSON.stringify(await getContent(overrides)),
    getGrade: async overrides => (await getContent(overrides)).blocks[0].grade,
  };
};
