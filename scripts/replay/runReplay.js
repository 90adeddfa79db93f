import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {parseArgs} from 'node:util';

import {SEVERITIES} from '../../src/domain/findings/severity';
import {formatCount, formatNumber} from '../../src/domain/text/numberFormat';
import {escapeUntrustedText} from '../../src/domain/text/untrustedText';
import {parseScanLog} from './parseScanLog';
import {replayScans} from './replayScans';

const USAGE = 'Usage: npm run --silent replay -- FILE.jsonl [--json]';
const MAX_REPORTED_ERROR_COUNT = 20;

const formatLineErrors = errors => {
  const unreportedCount = errors.length - MAX_REPORTED_ERROR_COUNT;
  return [
    ...errors
      .slice(0, MAX_REPORTED_ERROR_COUNT)
      .map(
        ({lineNumber, message}) =>
          `Malformed line ${lineNumber}: ${escapeUntrustedText(message)}`,
      ),
    ...(unreportedCount > 0
      ? [formatCount(unreportedCount, 'more malformed line')]
      : []),
  ].join('\n');
};

const compareFindings = (first, second) =>
  SEVERITIES.indexOf(first.severity) - SEVERITIES.indexOf(second.severity) ||
  second.bssids.length - first.bssids.length;

const formatFinding = ({ssid, severity, bssids}) =>
  `  ${severity.padEnd(8)}${formatCount(bssids.length, 'BSSID').padEnd(14)}${escapeUntrustedText(ssid)}`;

const formatSummary = (scanCount, result) => {
  const {trustedNetworkCount, audibleAlertCount, findings} = result;
  const totals = {
    Scans: scanCount,
    'Trusted networks': trustedNetworkCount,
    'Flagged BSSIDs': findings.flatMap(finding => finding.bssids).length,
    'Audible alerts': audibleAlertCount,
    Findings: findings.length,
  };
  return [
    ...Object.entries(totals).map(
      ([label, count]) => `${label}: ${formatNumber(count)}`,
    ),
    ...[...findings].sort(compareFindings).map(formatFinding),
  ].join('\n');
};

/** Runs the command line `args` and resolves with its output. It rejects on invalid input. */
export const runReplay = async (args, workingDirectory) => {
  const {values, positionals} = parseArgs({
    args,
    options: {json: {type: 'boolean'}},
    allowPositionals: true,
  });
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }

  const filePath = path.resolve(workingDirectory, positionals[0]);
  const {scans, errors} = parseScanLog(await readFile(filePath, 'utf8'));
  if (errors.length > 0) {
    throw new Error(formatLineErrors(errors));
  }
  const result = await replayScans(scans);
  return values.json
    ? JSON.stringify(result)
    : formatSummary(scans.length, result);
};
