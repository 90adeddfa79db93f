import {createAlertService} from './createAlertService';
import {createFindingService} from './createFindingService';
import {createLibraryService} from './createLibraryService';
import {createLinkService} from './createLinkService';
import {createScanService} from './createScanService';
import {createSettingsService} from './createSettingsService';
import {createSystemService} from './createSystemService';

/** Builds the services that every feature depends on. */
export const createCoreServices = context => {
  const settings = createSettingsService(context);
  return {
    settings,
    alerts: createAlertService({...context, settings}),
    findings: createFindingService(context),
    library: createLibraryService({...context, settings}),
    links: createLinkService(context),
    scans: createScanService(context),
    system: createSystemService(context),
  };
};
