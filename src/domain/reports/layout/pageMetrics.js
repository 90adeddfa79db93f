// Lengths are in points, and y grows downwards from the top of the page.

// ISO A4.
export const PAGE_WIDTH = 595;
export const PAGE_HEIGHT = 842;

export const MARGIN = 46;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
export const CONTENT_BOTTOM = PAGE_HEIGHT - 60;

/** `color` is a palette key. */
export const TEXT_STYLES = {
  letter: {font: 'bold', size: 38, lineHeight: 44, color: 'onHeader'},
  title: {font: 'bold', size: 22, lineHeight: 27, color: 'text'},
  heading: {font: 'bold', size: 15, lineHeight: 20, color: 'header'},
  subheading: {font: 'bold', size: 11, lineHeight: 15, color: 'text'},
  lead: {font: 'regular', size: 11, lineHeight: 16, color: 'text'},
  body: {font: 'regular', size: 9.5, lineHeight: 14, color: 'text'},
  cell: {font: 'regular', size: 8.5, lineHeight: 12, color: 'text'},
  cellStrong: {font: 'bold', size: 8.5, lineHeight: 12, color: 'text'},
  monospace: {font: 'monospace', size: 8, lineHeight: 12, color: 'text'},
  note: {font: 'regular', size: 8, lineHeight: 12, color: 'textMuted'},
  label: {font: 'bold', size: 7.5, lineHeight: 12, color: 'textMuted'},
};
