import {PDFDocument} from '@cantoo/pdf-lib';
import {toBase64} from '@exodus/bytes/base64.js';

import {buildReportContent} from '../../../domain/reports/content/buildReportContent';
import {
  estimateBoxCount,
  getPageShapes,
  paginateBlocks,
} from '../../../domain/reports/layout/paginate';
import {drawPage} from './drawPage';
import {embedFonts} from './embedFonts';

// pdf-lib compresses pages while it saves, and yields after this many objects.
const OBJECTS_PER_TICK = 6;

const layOutPages = async (blocks, {fonts, onStep}) => {
  const totalBoxCount = estimateBoxCount(blocks);
  const pages = [];
  let boxCount = 0;
  for (const page of paginateBlocks(blocks, fonts)) {
    pages.push(page);
    boxCount += page.boxCount;
    await onStep('layout', Math.min(1, boxCount / totalBoxCount));
  }
  return pages;
};

/**
 * Renders `records` as a PDF, and awaits `onStep(stage, fraction)` after each page.
 * @returns {Promise<{base64: string, pageCount: number}>}
 */
export const renderPdf = async (records, {theme, onStep}) => {
  const {title, footer, blocks} = buildReportContent(records);
  const document = await PDFDocument.create();
  document.setTitle(title, {showInWindowTitleBar: true});
  document.setCreator('Picket');
  document.setLanguage('en');
  await onStep('layout', 0);
  const fonts = await embedFonts(document, () => onStep('layout', 0));

  const pages = await layOutPages(blocks, {fonts, onStep});
  for (let index = 0; index < pages.length; index++) {
    const shapes = getPageShapes(pages, index, {footer, fonts});
    drawPage(document, shapes, {fonts, theme});
    await onStep('drawing', (index + 1) / pages.length);
  }

  await onStep('saving', 0);
  const bytes = await document.save({
    objectsPerTick: OBJECTS_PER_TICK,
    useObjectStreams: false,
  });
  return {base64: toBase64(bytes), pageCount: pages.length};
};
