import {getReportNetworks} from '../../storage/reports/reportNetworkRepository';
import {createReportArchive} from './createReportArchive';
import {createReportGenerator} from './createReportGenerator';

/** Generates, lists, shares and deletes PDF reports. Retention never purges them. */
export const createReportServices = context => {
  const {database, reportError} = context;
  const {saveReport, deleteOrphanedFiles, ...archive} =
    createReportArchive(context);
  const generator = createReportGenerator(context, saveReport);

  return {
    reports: {
      ...archive,
      ...generator,
      getNetworks: () => getReportNetworks(database),
      start: () => deleteOrphanedFiles().catch(reportError),
      stop: generator.cancelReport,
    },
  };
};
