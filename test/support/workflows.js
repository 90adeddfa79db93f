import {
  BREACH_SOURCE_URLS,
  BREACHED_EMAIL,
} from '../../dev/fakes/exposure/sampleBreaches';
import {SAMPLE_TAGS} from '../../dev/fakes/nfc/sampleTags';
import {buildRecentRange} from '../../src/domain/reports/reportRange';
import {HOUR_MS} from '../../src/domain/time/units';
import {PRINT_THEME} from '../../src/theme/printTheme';
import {createManualClock} from './createManualClock';
import {createTestServices} from './createTestServices';
import {trustCurrentNetwork} from './createWatchingPhone';
import {triggerPreviewEvent} from './triggerPreviewEvent';

/** Each workflow that stores records, as a function of `{platform, services}`. */
export const WORKFLOWS = {
  grade: ({services}) => services.grades.runGrade(),
  sweep: async app => {
    await triggerPreviewEvent(app, 'A risky camera joins');
    await app.services.sweep.runSweep();
  },
  wifiCheck: ({services}) => services.wifi.runWifiCheck(),
  trust: async ({platform, services}) => {
    await platform.localNetwork.simulator.joinSite('cafe');
    await trustCurrentNetwork(services);
  },
  alarm: app => triggerPreviewEvent(app, 'Open twin appears'),
  audit: ({services}) => services.audit.runAudit(),
  monitorRun: async ({services: {monitors}}) => {
    const [guardian] = await monitors.getMonitors();
    await monitors.runMonitor(guardian.id);
  },
  honeypotHit: async app => {
    await app.services.honeypot.syncListeners();
    await triggerPreviewEvent(app, 'A device requests a page from a decoy');
  },
  capture: async app => {
    await app.services.traffic.startCapture();
    await triggerPreviewEvent(app, 'Connect to an unusual port');
    await app.services.traffic.stopCapture();
  },
  qr: ({services}) => services.qr.saveRead('http://example.test/login'),
  nfc: ({services}) => services.nfc.saveRead(SAMPLE_TAGS.link),
  bluetooth: ({services}) => services.bluetooth.runScan('classic'),
  portal: async app => {
    await triggerPreviewEvent(app, 'Portal without https');
    await app.services.portal.runCheck();
  },
  exposure: async ({platform, services}) => {
    await triggerPreviewEvent({platform}, 'Sign in to the portal');
    await services.exposure.checkEmail(BREACHED_EMAIL);
  },
  report: ({platform, services}) =>
    services.reports.generateReport(
      {
        ...buildRecentRange(1, platform.clock.now()),
        sections: ['honeypot'],
        networkId: null,
      },
      PRINT_THEME,
    ),
};

/** A phone on its trusted home network, with Guardian, a decoy and a breach source. */
export const createConfiguredPhone = async options => {
  const app = await createTestServices({
    clock: createManualClock(),
    ...options,
  });
  const {services} = app;
  await services.settings.updateSettings(BREACH_SOURCE_URLS);
  await trustCurrentNetwork(services);
  await services.monitors.saveMonitor({type: 'guardian', intervalText: '1440'});
  await services.honeypot.addDecoy('8081');
  return app;
};

/** Runs the workflows `names` in order, an hour apart. */
export const runWorkflows = async (app, names) => {
  for (const name of names) {
    await WORKFLOWS[name](app);
    app.platform.clock.advanceBy(HOUR_MS);
  }
};
