import {formatTarget} from '../../exposure/exposureLabels';
import {restoreNfcRead} from '../../nfc/nfcRead';
import {describePayloadWarnings} from '../../payloads/payloadWarnings';
import {parseQrPayload} from '../../qr/parseQrPayload';
import {formatCount, formatNumber} from '../../text/numberFormat';
import {escapeUntrustedText} from '../../text/untrustedText';
import {formatReportTime} from '../reportLabels';
import {
  buildBadge,
  buildLogBlocks,
  buildUncheckedSection,
  formatMuted,
  formatStrong,
} from './blocks';

const buildWarningsCell = warnings =>
  warnings.length > 0
    ? warnings.map(({title, severity}) => ({text: title, tone: severity}))
    : 'None';

const buildReadsSection = (reads, noun, buildResultCell) => {
  if (reads.length === 0) {
    return buildUncheckedSection(`No ${noun} was read in this period`);
  }
  const warnedCount = reads.filter(
    read => read.summary.warningCount > 0,
  ).length;
  return {
    summary: `${formatCount(reads.length, noun)}, ${formatNumber(warnedCount)} with warnings`,
    blocks: buildLogBlocks(
      {Time: 21, Content: 42, Warnings: 37},
      reads,
      read => [
        formatReportTime(read.readAt),
        [formatStrong(read.summary.title), formatMuted(read.summary.label)],
        buildResultCell(read),
      ],
    ),
  };
};

export const buildQrSection = ({qr}) =>
  buildReadsSection(qr, 'code', ({raw}) =>
    buildWarningsCell(describePayloadWarnings(parseQrPayload(raw))),
  );

export const buildNfcSection = ({nfc}) =>
  buildReadsSection(nfc, 'tag', read =>
    read.status === 'decoded'
      ? buildWarningsCell(restoreNfcRead(read).inspection.warnings)
      : 'Not checked',
  );

export const buildExposureSection = ({exposure: results}) => {
  if (results.length === 0) {
    return buildUncheckedSection(
      'No e-mail address or password was checked in this period',
    );
  }
  const foundCount = results.filter(result => result.found).length;
  return {
    summary: `${formatCount(results.length, 'check')}, ${formatNumber(foundCount)} found in breaches`,
    blocks: buildLogBlocks(
      {Time: 21, Checked: 28, Breaches: 33, Result: 18},
      results,
      result => [
        formatReportTime(result.checkedAt),
        formatStrong(formatTarget(result)),
        result.breaches.map(({name}) => escapeUntrustedText(name)).join(', '),
        result.found
          ? buildBadge('Found', 'high')
          : buildBadge('Not found', 'pass'),
      ],
    ),
  };
};
