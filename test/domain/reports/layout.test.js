import fc from 'fast-check';

import {
  buildHeading,
  buildTable,
} from '../../../src/domain/reports/content/blocks';
import {CONTENT_BOTTOM} from '../../../src/domain/reports/layout/pageMetrics';
import {
  getPageShapes,
  paginateBlocks,
} from '../../../src/domain/reports/layout/paginate';
import {wrapText} from '../../../src/domain/reports/layout/wrapText';

// Covers Latin and Cyrillic. Each character is half an em wide.
const font = {
  hasCharacter: character => character < '\u0500',
  measureText: text => text.length / 2,
};
const fonts = {regular: font, bold: font, monospace: font};
const TEN_CHARACTERS = {font, maxWidth: 5};

const buildNumberedTable = rowCount =>
  buildTable(
    {Device: 100},
    Array.from({length: rowCount}, (_, index) => [`Row ${index}`]),
  );

const getPageTexts = blocks => {
  const pages = [...paginateBlocks(blocks, fonts)];
  return pages.map((_, index) =>
    getPageShapes(pages, index, {footer: 'Picket', fonts}).flatMap(
      shape => shape.text ?? [],
    ),
  );
};

describe('wrapText', () => {
  it.each([
    ['breaks at spaces', 'one two three', ['one two', 'three']],
    ['splits a long word', 'abcdefghijklm', ['abcdefghij', 'klm']],
    ['keeps characters that the font has', 'Кафе', ['Кафе']],
    [
      'prints missing characters as whole code points',
      '咖🍕',
      ['<U+5496>', '<U+1F355>'],
    ],
    ['prints control characters as code points', 'a\0', ['a<U+0000>']],
  ])('%s', (_, text, expected) => {
    expect(wrapText(text, TEN_CHARACTERS)).toEqual(expected);
  });

  it('returns no line wider than maxWidth', () => {
    fc.assert(
      fc.property(fc.string({unit: 'binary'}), text =>
        wrapText(text, TEN_CHARACTERS).every(line => line.length <= 10),
      ),
    );
  });
});

describe('pagination', () => {
  it('repeats the table header on every page', () => {
    const pages = getPageTexts([buildNumberedTable(100)]);

    expect(pages.map(texts => texts[0])).toEqual([
      'Device',
      'Device',
      'Device',
    ]);
  });

  it('prints every row once and in order', () => {
    const table = buildNumberedTable(100);

    const texts = getPageTexts([table]).flat();

    expect(texts.filter(text => text.startsWith('Row'))).toEqual(
      table.rows.flat(),
    );
  });

  it('numbers the pages', () => {
    const pages = getPageTexts([buildNumberedTable(50)]);

    expect(pages.map(texts => texts.at(-1))).toEqual([
      'Page 1 of 2',
      'Page 2 of 2',
    ]);
  });

  it('moves a heading to the page of its first row', () => {
    const pages = getPageTexts([
      buildNumberedTable(32),
      buildHeading('Honeypot'),
      buildNumberedTable(1),
    ]);

    expect(pages[1].slice(0, 3)).toEqual(['Honeypot', 'Device', 'Row 0']);
  });

  it('replaces an anchor with the page number of its heading', () => {
    const [firstPage] = getPageTexts([
      buildTable({Page: 100}, [[{text: '', anchor: 'hosts'}]]),
      {type: 'pageBreak'},
      buildHeading('Devices', 'hosts'),
    ]);

    expect(firstPage.slice(0, 2)).toEqual(['Page', '2']);
  });

  it('keeps a very long cell within its page', () => {
    const table = buildTable({Device: 20}, [['word '.repeat(10000)]]);

    const pages = [...paginateBlocks([table], fonts)];

    expect(Math.max(...pages.map(page => page.bottom))).toBeLessThanOrEqual(
      CONTENT_BOTTOM,
    );
  });
});
