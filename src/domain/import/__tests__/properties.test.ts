import fc from 'fast-check';
import { buildItem } from '@dev/samples/builders';

import { writeMenuCsv } from '../../export/menu-csv';
import { MAX_WEEKLY_VOLUME } from '../../menu/menu';
import { listPriceLines } from '../../menu/price-line';
import { MAX_PRICE_CENTS } from '../../money';
import { normalizeName } from '../cell';
import { buildImportResult, openImportFile } from '../import-file';
import { ImportRefusalError } from '../refusal';
import { encodeLines, importBytes, importLines, writeWorkbook } from './support';

const SPECIAL_FRAGMENTS = [
  ...'",;\t\n|=+-@\' ',
  ...['sep=', '00118', '1/2', '12E3', '4,50', 'é', '抹茶', '🍩', 'Price', 'Large', '__proto__'],
];

/** Text as the forms store it: trimmed and not empty. */
const anyText = fc
  .array(fc.oneof(fc.constantFrom(...SPECIAL_FRAGMENTS), fc.string({ maxLength: 4 })), {
    maxLength: 4,
  })
  .map((fragments) => fragments.join('').trim())
  .filter((text) => text !== '');

const repeatingText = fc.constantFrom('Tea', 'tea', 'Regular', 'Default Title', 'Size 2', 'Name');

function createItemsArbitrary(text, createArray) {
  const amounts = { priceCents: fc.nat(MAX_PRICE_CENTS), weeklyVolume: fc.nat(MAX_WEEKLY_VOLUME) };
  const record = (model) => fc.record(model, { noNullPrototype: true });
  const item = record({
    ...amounts,
    name: text,
    category: fc.oneof(fc.constant(''), text),
    description: fc.option(text),
    sku: fc.option(text),
    variants: createArray(record({ ...amounts, label: text, sku: fc.option(text) }), 'label', 0),
    extras: createArray(record({ ...amounts, label: text }), 'label', 0),
  }).map((fields) => {
    const [firstVariant] = fields.variants;
    const ownFields = { sku: null, priceCents: firstVariant?.priceCents, weeklyVolume: 0 };
    return buildItem(firstVariant ? { ...fields, ...ownFields } : fields);
  });
  return createArray(item, 'name', 1);
}

const distinctItems = createItemsArbitrary(anyText, (element, key, minLength) =>
  fc.uniqueArray(element, {
    minLength,
    maxLength: 5,
    selector: (value) => normalizeName(value[key]),
  }),
);

const anyItems = createItemsArbitrary(fc.oneof(anyText, repeatingText), (element, _, minLength) =>
  fc.array(element, { minLength, maxLength: 5 }),
);

const listSortedPrices = (items) =>
  listPriceLines(items)
    .map((line) => line.priceCents)
    .sort((left, right) => left - right);

function expectResultOrRefusal(bytes) {
  try {
    expect(importBytes(bytes).items).toBeInstanceOf(Array);
  } catch (error) {
    expect(error).toBeInstanceOf(ImportRefusalError);
  }
}

test('an exported menu with distinct names and labels imports as the same menu', () => {
  fc.assert(
    fc.property(distinctItems, (items) => {
      expect(importLines(writeMenuCsv(items)).items).toEqual(items);
    }),
  );
});

test('any exported menu imports with all of its prices', () => {
  fc.assert(
    fc.property(anyItems, (items) => {
      const result = importLines(writeMenuCsv(items));

      expect(listSortedPrices(result.items)).toEqual(listSortedPrices(items));
    }),
  );
});

test('every price in a file is either imported or on a listed row', () => {
  const label = fc.constantFrom('', 'Tea', 'Pie');
  const price = fc.constantFrom('', '1', 'abc');
  const rows = fc.array(fc.tuple(label, label, price, label, price), { maxLength: 8 });
  fc.assert(
    fc.property(rows, (dataRows) => {
      const header = 'Name,Variant,Price,Extra,Extra price';
      const file = openImportFile(encodeLines(header, ...dataRows, 'Scone,Plain,1,Jam,1'));

      const { items, skippedRows } = buildImportResult(file);

      const skippedNumbers = skippedRows.map((row) => row.rowNumber);
      const expectedCells = file.table.dataRows
        .filter((row) => !skippedNumbers.includes(row.rowNumber))
        .flatMap(({ cells }) => [cells[2], cells[4]].filter(Boolean));
      expect(listPriceLines(items)).toHaveLength(expectedCells.length);
    }),
  );
});

test('arbitrary bytes give a result or a refusal', () => {
  const prefix = fc.constantFrom(
    ...['', 'PK\x03\x04', '\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1', '\xff\xfe', '\xef\xbb\xbf'],
    ...['sep=', '<table>', '<?xml', 'Name,Price\n'],
  );
  const body = fc.oneof(
    fc.uint8Array({ maxLength: 600, size: 'max' }),
    anyText.map((text) => Buffer.from(text)),
  );
  fc.assert(
    fc.property(prefix, body, (prefixText, bodyBytes) =>
      expectResultOrRefusal(Buffer.concat([Buffer.from(prefixText, 'latin1'), bodyBytes])),
    ),
    { numRuns: 1000 },
  );
});

test('a damaged workbook gives a result or a refusal', () => {
  const bytes = writeWorkbook({
    Menu: [
      ['Name', 'Price'],
      ['Tea', 4],
    ],
  });
  fc.assert(
    fc.property(fc.nat(bytes.length - 1), fc.nat(255), (index, byte) =>
      expectResultOrRefusal(bytes.slice().fill(byte, index, index + 1)),
    ),
  );
});
