import {formatNumber} from '../../text/numberFormat';

/**
 * A report's content is a list of blocks, which `layout/` turns into pages.
 *
 * @typedef {string | {text: string, style?: string, color?: string, tone?: string, anchor?: string}
 *   | {badge: string, tone: string}} Span `style` is a key of `TEXT_STYLES` and `color` a
 *   palette key. With `anchor`, the text becomes the page number of that heading.
 * @typedef {Span | Span[]} Cell Spans are stacked, and falsy ones are left out.
 *
 * @typedef {object} Section
 * @property {string} summary The result in a few words, for the first page.
 * @property {object[]} blocks Empty if the period has no records.
 * @property {{name: string, obstacle: object}[]} [skippedChecks]
 * @property {{title: string, message: string}} [obstacle] Why there are no blocks.
 */

const MAX_LOG_ROW_COUNT = 200;

export const formatStrong = text => ({text, style: 'cellStrong'});
export const formatMuted = text => text && {text, style: 'note'};
export const formatMonospace = text => text && {text, style: 'monospace'};
export const buildBadge = (badge, tone) => ({badge, tone});

export const buildHeading = (text, anchor) => ({type: 'heading', text, anchor});
export const buildSubheading = (text, note) => ({
  type: 'subheading',
  text,
  note,
});
export const buildParagraph = text => ({
  type: 'paragraph',
  text,
  style: 'body',
});
export const buildNote = text => ({type: 'paragraph', text, style: 'note'});

/**
 * `columns` maps each title to its percentage of the width, and `rows` are lists of
 * `Cell`s. The optional `name` is printed above the table on its later pages.
 */
export const buildTable = (columns, rows, name) => ({
  type: 'table',
  titles: Object.keys(columns),
  shares: Object.values(columns),
  rows,
  name,
});

/** A table of any length. `buildCells(row)` runs during layout, one page at a time. */
export const buildLazyTable = (columns, {rows, buildCells, name}) => ({
  ...buildTable(columns, rows, name),
  buildCells,
});

/** A table of the first records of a log, and a note if there are more. */
export const buildLogBlocks = (columns, records, buildRow) => {
  const rows = records.slice(0, MAX_LOG_ROW_COUNT).map(buildRow);
  const omittedCount = records.length - rows.length;
  return [
    rows.length > 0 && buildTable(columns, rows),
    omittedCount > 0 &&
      buildNote(`${formatNumber(omittedCount)} more are listed in Picket.`),
  ].filter(Boolean);
};

/** The section of a tool that was not run. */
export const buildUncheckedSection = (title, message) => ({
  summary: 'Not checked',
  blocks: [],
  obstacle: {title, message},
});

/** The section of a watcher without records, which may or may not have been running. */
export const buildUnrecordedSection = message => ({
  summary: 'Nothing recorded',
  blocks: [],
  obstacle: {title: 'Nothing recorded in this period', message},
});
