import {HOUR_MS, MINUTE_MS, SECOND_MS} from '../time/units';

// A cached row's timestamp jitters by up to this much between scans.
const TIMESTAMP_JITTER_MS = SECOND_MS;
const ALTERNATION_WINDOW_MS = 10 * MINUTE_MS;
const ALTERNATION_LENGTH = 4;
const MISMATCH_SCAN_COUNT = 2;
// Android may leave 30 minutes or more between background scans.
const HISTORY_LIFETIME_MS = 2 * HOUR_MS;

/**
 * @typedef {object} FrequencyHistory What earlier scans showed of one approved BSSID.
 * @property {{frequencyMhz: number, seenAt: number}[]} sequence The latest frequencies
 *   of each scan's newest row, without consecutive repeats.
 * @property {?{rows: {frequencyMhz: number, timestampMs: number}[], seenAt: number}} overlap
 *   The latest timestamp per frequency, once one scan has listed several frequencies.
 * @property {number} mismatchCount Consecutive scans that disagreed with the connection.
 */
const EMPTY_HISTORY = {sequence: [], overlap: null, mismatchCount: 0};

const findNewestRow = rows =>
  rows.reduce((newest, row) =>
    row.timestampMs > newest.timestampMs ? row : newest,
  );

const appendToSequence = (sequence, {frequencyMhz, seenAt}) => {
  const isRepeat = sequence.at(-1)?.frequencyMhz === frequencyMhz;
  return [
    ...(isRepeat ? sequence.slice(0, -1) : sequence),
    {frequencyMhz, seenAt},
  ].slice(-ALTERNATION_LENGTH);
};

const findAlternatingFrequencies = sequence => {
  const [first, second, third, fourth] = sequence;
  const isAlternating =
    sequence.length === ALTERNATION_LENGTH &&
    first.frequencyMhz === third.frequencyMhz &&
    second.frequencyMhz === fourth.frequencyMhz &&
    fourth.seenAt - first.seenAt <= ALTERNATION_WINDOW_MS;
  return isAlternating ? [first.frequencyMhz, second.frequencyMhz] : null;
};

const hasAdvanced = (row, overlap) =>
  overlap.rows.some(
    ({frequencyMhz, timestampMs}) =>
      frequencyMhz === row.frequencyMhz &&
      row.timestampMs > timestampMs + TIMESTAMP_JITTER_MS,
  );

const findConcurrentFrequencies = (overlap, rows) => {
  if (overlap === null) {
    return null;
  }
  const frequenciesMhz = new Set(
    rows.filter(row => hasAdvanced(row, overlap)).map(row => row.frequencyMhz),
  );
  return frequenciesMhz.size > 1 ? [...frequenciesMhz] : null;
};

const pickTimestamp = ({frequencyMhz, timestampMs}) => ({
  frequencyMhz,
  timestampMs,
});

const updateOverlap = (overlap, rows, newestRow) => {
  const {frequencyMhz, seenAt} = newestRow;
  if (rows.some(row => row.frequencyMhz !== frequencyMhz)) {
    return {rows: rows.map(pickTimestamp), seenAt};
  }
  // A channel change also lists two frequencies once. Forgetting it keeps a later
  // change back from counting as the second sighting.
  if (overlap === null || seenAt - overlap.seenAt > ALTERNATION_WINDOW_MS) {
    return null;
  }
  return {
    ...overlap,
    rows: overlap.rows.map(row =>
      row.frequencyMhz === frequencyMhz ? pickTimestamp(newestRow) : row,
    ),
  };
};

const buildEvidence = (evidenceType, frequenciesMhz) => ({
  evidenceType,
  details: {frequenciesMhz},
});

/**
 * Adds one scan to the history of an approved BSSID.
 * @param {FrequencyHistory | undefined} previousHistory
 * @param {object[]} rows The scan's rows for that BSSID. At least one is new.
 * @param {?number} linkFrequencyMhz Set if the phone is connected to that BSSID.
 * @returns {{history: FrequencyHistory, evidence: ?{evidenceType: string, details: object}}}
 */
export const trackFrequencies = (previousHistory, rows, linkFrequencyMhz) => {
  const previous = previousHistory ?? EMPTY_HISTORY;
  const newestRow = findNewestRow(rows);
  const disagreesWithLink =
    linkFrequencyMhz !== null &&
    rows.every(row => row.frequencyMhz !== linkFrequencyMhz);
  const hasSwitched =
    previous.sequence.at(-1)?.frequencyMhz !== newestRow.frequencyMhz;
  const history = {
    sequence: appendToSequence(previous.sequence, newestRow),
    overlap: updateOverlap(previous.overlap, rows, newestRow),
    mismatchCount: disagreesWithLink ? previous.mismatchCount + 1 : 0,
  };
  const clonedFrequenciesMhz =
    findConcurrentFrequencies(previous.overlap, rows) ??
    (hasSwitched ? findAlternatingFrequencies(history.sequence) : null);

  if (clonedFrequenciesMhz) {
    return {
      history,
      evidence: buildEvidence('cloned_bssid', clonedFrequenciesMhz),
    };
  }
  if (history.mismatchCount >= MISMATCH_SCAN_COUNT) {
    const frequenciesMhz = [newestRow.frequencyMhz, linkFrequencyMhz];
    return {
      history,
      evidence: buildEvidence('frequency_mismatch', frequenciesMhz),
    };
  }
  return {history, evidence: null};
};

/** Returns a copy of `histories` without those of BSSIDs that left range long ago. */
export const removeExpiredHistories = (histories, now) =>
  Object.fromEntries(
    Object.entries(histories).filter(
      ([, {sequence}]) => now - sequence.at(-1).seenAt <= HISTORY_LIFETIME_MS,
    ),
  );
