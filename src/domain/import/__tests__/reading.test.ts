import { readFileSync } from 'node:fs';
import { CFB, utils } from 'xlsx';
import { CAFE_MENU_ITEMS } from '@dev/samples/cafe-menu';

import { applyLayout, openImportFile } from '../import-file';
import { guessLayout, NO_HEADER_ROW } from '../layout';
import { MAX_DATA_ROW_COUNT, MAX_FILE_SIZE_BYTES } from '../limits';
import { SKIP_REASONS } from '../skip-reason';
import {
  encodeLines,
  getReasonsByRowNumber,
  importBytes,
  importLines,
  listPrices,
  writeWorkbook,
} from './support';

const HEADER = ['Name', 'Price'];
const ROWS = [HEADER, ['Crème brûlée', '12.50'], ['Tea', '4']];
const EXPECTED_PRICES = ['Crème brûlée 1250', 'Tea 400'];

const joinRows = (delimiter, lineEnd = '\n') =>
  ROWS.map((row) => row.join(delimiter)).join(lineEnd);
const generateRows = (rowCount) =>
  Array.from({ length: rowCount }, (_, index) => [`Dish ${index}`, 5]);

function getRefusalCode(bytes) {
  try {
    openImportFile(new Uint8Array(bytes));
  } catch (error) {
    return error.code;
  }
  return null;
}

test('reads the sample café’s menu', () => {
  const bytes = readFileSync('test/fixtures/sample-cafe-menu.csv');

  expect(importBytes(bytes).items).toEqual(CAFE_MENU_ITEMS);
});

test.each([
  ['UTF-8', Buffer.from(joinRows(','))],
  ['UTF-8 with a byte order mark', Buffer.from(`\ufeff${joinRows(',')}`)],
  ['Latin-1', Buffer.from(joinRows(','), 'latin1')],
  ['UTF-16 with tabs', Buffer.from(`\ufeff${joinRows('\t', '\r\n')}`, 'utf16le')],
  ['big-endian UTF-16', Buffer.from(`\ufeff${joinRows('\t')}`, 'utf16le').swap16()],
  ['UTF-16 with semicolons', Buffer.from(`\ufeff${joinRows(';')}`, 'utf16le')],
  ['semicolons', Buffer.from(joinRows(';'))],
  ['tabs', Buffer.from(joinRows('\t'))],
  ['vertical bars', Buffer.from(joinRows('|'))],
  ['spaces around cells', Buffer.from(joinRows(' , '))],
  ['a sep= line', Buffer.from(`sep=;\r\n${joinRows(';')}`)],
  ['CRLF line ends', Buffer.from(joinRows(',', '\r\n'))],
  ['CR line ends', Buffer.from(joinRows(',', '\r'))],
  ['empty rows', Buffer.from(joinRows(',', '\n\n,\n'))],
  ['title rows', Buffer.from(`Our menu\nPrinted,8 Jan 2027\n\n${joinRows(',')}`)],
  ['a repeated header', Buffer.from(`${joinRows(',')}\nName,Price`)],
  ['a stray NUL', Buffer.from(joinRows(',').replace('Tea', 'Te\0a'))],
  ['XLSX', writeWorkbook({ Menu: ROWS })],
  ['XLS', writeWorkbook({ Menu: ROWS }, 'xls')],
  [
    'an HTML table',
    Buffer.from(`<table><tr><td>${joinRows('</td><td>', '</td></tr><tr><td>')}</td></tr></table>`),
  ],
])('reads a file with %s', (_, bytes) => {
  const result = importBytes(bytes);

  expect(listPrices(result)).toEqual(EXPECTED_PRICES);
  expect(result.skippedRows).toEqual([]);
});

test('reads the euro sign of Windows-1252', () => {
  const bytes = Buffer.from('Name;Price\nTea;4,50 \x80', 'latin1');

  expect(listPrices(importBytes(bytes))).toEqual(['Tea 450']);
});

test.each(['00118', '1-2', '12E3', '9300675024235', '1/2'])('keeps the SKU %s as typed', (sku) => {
  expect(importLines('Name,Price,SKU', `Tea,4,${sku}`).items[0].sku).toBe(sku);
});

test('unwraps a SKU that is written as a text formula', () => {
  expect(importLines('Name,Price,SKU', 'Tea,4,="00118"').items[0].sku).toBe('00118');
});

test('numbers rows as a spreadsheet program does', () => {
  const result = importLines('Menu', 'Name,Price', '"Two', 'lines",4', '', 'Tea,abc');

  expect(result.skippedRows.map((row) => row.rowNumber)).toEqual([5]);
});

test('lists the row whose quotation mark is never closed', () => {
  const result = importLines('Name,Price,Description', 'Tea,4,', 'Pie,7,"Beef', 'Scone,5,');

  expect(getReasonsByRowNumber(result)).toEqual({ 3: SKIP_REASONS.unclosedQuote });
});

test('lists an item above the header', () => {
  const result = importLines('Pie,7', 'Name,Price', 'Tea,4');

  expect(getReasonsByRowNumber(result)).toEqual({ 1: SKIP_REASONS.aboveHeader });
});

describe('layout', () => {
  test('finds the delimiter and the header of a file with unknown headers', () => {
    const { table } = openImportFile(
      encodeLines('Lista', 'Ruoka;Hinta', 'Keitto;14,50', 'Pulla;4'),
    );

    expect(table.columns.map((column) => column.label)).toEqual(['Ruoka', 'Hinta']);
  });

  test('keeps the first row of a file without a header', () => {
    const { layout, table } = openImportFile(encodeLines('Tea,Small,4.00', 'Tea,Large,5.00'));

    expect(layout.headerRowNumber).toBe(NO_HEADER_ROW);
    expect(table.columns[1]).toMatchObject({ label: 'Column B', samples: ['Small', 'Large'] });
  });

  test('takes the sheet whose header matches best and has rows', () => {
    const bytes = writeWorkbook({
      Help: [
        ['Term', 'Description'],
        ['Price', 'What it costs'],
      ],
      Template: [['Name', 'Price', 'Category']],
      Items: ROWS,
    });

    expect(listPrices(importBytes(bytes))).toEqual(EXPECTED_PRICES);
  });

  test('finds the header of a sheet that the user chooses', () => {
    const bytes = writeWorkbook({ Food: ROWS, Drinks: [['Bar'], HEADER, ['Beer', 9]] });
    const { spreadsheet } = openImportFile(bytes);

    const { table } = applyLayout(spreadsheet, guessLayout(spreadsheet, 1));

    expect(table.dataRows).toEqual([{ rowNumber: 3, cells: ['Beer', 9] }]);
  });
});

describe('workbook cells', () => {
  const importRow = (...cells) =>
    importBytes(writeWorkbook({ Menu: [['Name', 'Price', 'SKU', 'Weekly volume'], cells] }));

  test.each([
    [4.505, 451],
    [0.1 + 0.2, 30],
    [1.005, 101],
  ])('rounds the number %d to %i cents', (price, expectedCents) => {
    expect(importRow('Tea', price).items[0].priceCents).toBe(expectedCents);
  });

  test('keeps every digit of a numeric barcode', () => {
    expect(importRow('Tea', 4, 9300675024235).items[0].sku).toBe('9300675024235');
  });

  test('rounds a numeric volume', () => {
    expect(importRow('Tea', 4, '', 12.6).items[0].weeklyVolume).toBe(13);
  });

  test.each([
    ['a negative number', -1],
    ['an error, whose value is a number', { t: 'e', v: 0x07 }],
  ])('lists a price that is %s', (_, price) => {
    expect(importRow('Tea', price).skippedRows).toHaveLength(1);
  });

  test('repeats a category that is merged over several rows', () => {
    const sheet = utils.aoa_to_sheet([
      ['Category', ...HEADER],
      ['Hot', 'Tea', 4],
      [null, 'Chai', 5],
    ]);
    sheet['!merges'] = ['A2:A3', 'E1:E2'].map(utils.decode_range);

    const { items } = importBytes(writeWorkbook({ Menu: sheet }));

    expect(items.map((item) => item.category)).toEqual(['Hot', 'Hot']);
  });
});

describe('limits and refusals', () => {
  const writeCsvRows = (rowCount) => encodeLines(HEADER, ...generateRows(rowCount));

  function writeContainer(fileType, contentsByName) {
    const container = CFB.utils.cfb_new();
    for (const [name, content] of Object.entries(contentsByName)) {
      CFB.utils.cfb_add(container, name, Buffer.from(content));
    }
    return CFB.write(container, { type: 'buffer', fileType });
  }

  /** Overwrites the uncompressed size of the first entry in the archive's directory. */
  function declareUncompressedSize(zipBytes, sizeBytes) {
    const buffer = Buffer.from(zipBytes);
    buffer.writeUInt32LE(sizeBytes, buffer.indexOf('PK\x01\x02') + 24);
    return buffer;
  }

  test('accepts 10,000 rows', () => {
    expect(importBytes(writeCsvRows(MAX_DATA_ROW_COUNT)).items).toHaveLength(MAX_DATA_ROW_COUNT);
  });

  test('does not count empty rows or the lines inside a cell', () => {
    const text = `Name,Price,Description\nTea,4,"${'line\n'.repeat(30_000)}"${'\n,,'.repeat(30_000)}`;

    expect(importLines(text).items).toHaveLength(1);
  });

  test('accepts a large workbook that has few rows', () => {
    const rows = generateRows(300).map((row) => [...row, 'x'.repeat(25_000)]);
    const bytes = writeWorkbook({ Menu: [[...HEADER, 'Notes'], ...rows] });

    expect(importBytes(bytes).items).toHaveLength(300);
  });

  test.each([
    ['no bytes', 'EMPTY', () => []],
    ['only a header', 'EMPTY', () => encodeLines('Name,Price')],
    ['an empty workbook', 'EMPTY', () => writeWorkbook({ Menu: [] })],
    ['10,001 rows', 'TOO_MANY_ROWS', () => writeCsvRows(MAX_DATA_ROW_COUNT + 1)],
    [
      '100,000 rows',
      'TOO_MANY_ROWS',
      () => encodeLines('Name,Price\n' + 'Tea,4\n'.repeat(100_000)),
    ],
    [
      'a sheet of 80,000 rows',
      'TOO_MANY_ROWS',
      () => writeWorkbook({ Menu: [HEADER].concat(generateRows(80_000)) }),
    ],
    ['more than 10 MB', 'TOO_LARGE', () => new Uint8Array(MAX_FILE_SIZE_BYTES + 1)],
    [
      'a workbook that inflates to 1 GB',
      'TOO_LARGE',
      () => declareUncompressedSize(writeWorkbook({ Menu: ROWS }), 2 ** 30),
    ],
    ['a PDF', 'NOT_SPREADSHEET', () => encodeLines('%PDF-1.7', '1 0 obj')],
    ['JSON', 'NOT_SPREADSHEET', () => encodeLines('[{"name": "Tea", "price": 4}]')],
    ['a JPEG', 'NOT_SPREADSHEET', () => [0xff, 0xd8, 0xff, 0xe0, 0, 16, 74, 70, 73, 70, 0, 1, 1]],
    ['another kind of archive', 'NOT_SPREADSHEET', () => writeContainer('zip', { 'a.txt': 'a' })],
    ['a truncated workbook', 'NOT_SPREADSHEET', () => writeWorkbook({ Menu: ROWS }).slice(0, 900)],
    [
      'an encrypted workbook',
      'PASSWORD_PROTECTED',
      () => writeContainer('cfb', { EncryptedPackage: 'ciphertext' }),
    ],
  ])('refuses %s as %s', (_, expectedCode, createBytes) => {
    expect(getRefusalCode(createBytes())).toBe(expectedCode);
  });
});
