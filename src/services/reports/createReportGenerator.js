import {v4 as createUuid} from 'uuid';

import {buildFileName} from '../../domain/reports/reportLabels';
import {describeProgress} from '../../domain/reports/reportProgress';
import {createSharedRun} from '../concurrency/createSharedRun';
import {readReportRecords} from './readReportRecords';

class CancellationError extends Error {}

const yieldToEventLoop = () => new Promise(resolve => setTimeout(resolve, 0));

const buildReport = (
  {createdAt, rangeFrom, rangeTo, sections, networkName},
  pageCount,
) => {
  const id = createUuid();
  return {
    id,
    createdAt,
    rangeFrom,
    rangeTo,
    sections,
    networkName,
    pageCount,
    fileName: buildFileName({id, createdAt}),
  };
};

/** Generates one report at a time. The live topic "report" has `{label, fraction}`. */
export const createReportGenerator = (context, saveReport) => {
  const {onProgress} = context;
  const sharedRun = createSharedRun(() => onProgress('report', null));

  const executeRun = async (options, theme, signal) => {
    const onStep = async (stage, fraction) => {
      onProgress('report', describeProgress(stage, fraction));
      await yieldToEventLoop();
      if (signal.aborted) {
        throw new CancellationError('The report was cancelled');
      }
    };

    await onStep('reading', 0);
    // The PDF library and the fonts are large, so they load on first use.
    const {renderPdf} = await import('./pdf/renderPdf');
    await onStep('reading', 0.5);
    const records = await readReportRecords(context, options);
    await onStep('reading', 1);
    const {base64, pageCount} = await renderPdf(records, {theme, onStep});
    await onStep('saving', 1);

    const report = buildReport(records, pageCount);
    await saveReport(report, base64);
    return report;
  };

  /**
   * Resolves with the stored report, or null if it was cancelled or another is running.
   * @param {{rangeFrom: number, rangeTo: number, sections: string[], networkId: ?string}} options
   * @param {{palette: object, tones: object}} theme The colours to print with.
   */
  const generateReport = async (options, theme) => {
    if (sharedRun.isRunning()) {
      return null;
    }
    try {
      return await sharedRun.startOrJoinRun(signal =>
        executeRun(options, theme, signal),
      );
    } catch (error) {
      if (error instanceof CancellationError) {
        return null;
      }
      throw error;
    }
  };

  return {generateReport, cancelReport: sharedRun.cancelRun};
};
