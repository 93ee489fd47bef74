import { buildImportResult, openImportFile } from '../import-file';
import { assignColumns } from '../mapping';
import { SKIP_REASONS } from '../skip-reason';
import { encodeLines, getReasonsByRowNumber, importLines, listPrices } from './support';

/** Expects exactly these prices, and exactly these skipped rows. */
function expectResult(result, expectedPrices, expectedReasons = {}) {
  expect(listPrices(result)).toEqual(expectedPrices);
  expect(getReasonsByRowNumber(result)).toEqual(expectedReasons);
}

describe('variants', () => {
  const importRows = (...rows) => importLines('Name,Variant,Price,Category', ...rows);

  test('groups the rows that share a name and category, in any case and position', () => {
    const result = importRows('Latte,S,4,Hot', 'Tea,,3,Hot', ' LATTE ,L,5,hot', 'Latte,,6,Iced');

    expectResult(result, ['Latte, S 400', 'Latte, L 500', 'Tea 300', 'Latte 600']);
  });

  test('gives an item with variants its first price and no volume of its own', () => {
    const { items } = importLines('Name,Variant,Price,Weekly volume', 'Tea,S,4,9', 'Tea,L,5,7');

    expect(items).toMatchObject([{ priceCents: 400, weeklyVolume: 0 }]);
  });

  test('numbers missing labels', () => {
    expectResult(importRows('Tea,,3', 'Tea,,4'), ['Tea, Size 1 300', 'Tea, Size 2 400']);
  });

  test('numbers repeated labels', () => {
    expectResult(importRows('Tea,Pot,3', 'Tea,pot,4'), ['Tea, Pot 300', 'Tea, pot (2) 400']);
  });

  test('numbers past a label that the file already has', () => {
    const { items } = importRows('Tea,,3', 'Tea,Size 1,4', 'Tea,Size 1 (2),5');

    expect(items[0].variants.map(({ label }) => label)).toEqual([
      'Size 1 (3)',
      'Size 1',
      'Size 1 (2)',
    ]);
  });

  test.each(['Regular', 'Default Title'])('treats a lone %s as no variant', (label) => {
    expectResult(importRows(`Tea,${label},3`), ['Tea 300']);
  });

  test('continues the item above from a row with a blank name', () => {
    expectResult(importRows('Tea,Cup,3', ',Pot,5'), ['Tea, Cup 300', 'Tea, Pot 500']);
  });

  test('takes an unpriced row as the parent of the rows that continue it', () => {
    expectResult(importRows('Tea,,,Hot', ',Cup,3', ',Pot,5'), ['Tea, Cup 300', 'Tea, Pot 500']);
  });

  test('continues an item whose first price is invalid, not the one before it', () => {
    expectResult(importRows('Pie,,7', 'Tea,Cup,abc', ',Pot,5'), ['Pie 700', 'Tea, Pot 500'], {
      3: '“abc” is not a price.',
    });
  });

  test('joins several options into one label', () => {
    const result = importLines('Title,Option1 Value,Option2 Value,Price', 'Cake,Lemon,8 inch,40');

    expectResult(result, ['Cake, Lemon / 8 inch 4000']);
  });

  test('makes a variant of each filled size column', () => {
    const result = importLines(
      'Name,Small price,Large ($),Price',
      'Tea,3,4,',
      'Chai,-,5,',
      'Pie,,,7',
    );

    expectResult(result, ['Tea, Small 300', 'Tea, Large 400', 'Chai, Large 500', 'Pie 700']);
  });

  test('counts the volume of a row with several sizes once', () => {
    const { items } = importLines('Name,Small,Large,Weekly volume', 'Tea,3,4,50');

    expect(items[0].variants.map((variant) => variant.weeklyVolume)).toEqual([50, 0]);
  });
});

describe('extras', () => {
  const importRows = (...rows) => importLines('Name,Price,Extra,Extra price', ...rows);

  test('attaches an extra to the item that its row names', () => {
    expectResult(importRows('Tea,,Honey,0.50', 'Pie,7', 'Tea,3'), [
      'Tea 300',
      'Tea + Honey 50',
      'Pie 700',
    ]);
  });

  test('reads an item and an extra from one row', () => {
    expectResult(importRows('Tea,3,Honey,+0.50'), ['Tea 300', 'Tea + Honey 50']);
  });

  test('attaches an extra with a blank name to the item above', () => {
    expectResult(importRows('Tea,3', ',,Honey,0.50'), ['Tea 300', 'Tea + Honey 50']);
  });

  test('attaches an extra whose row repeats the name but not the category', () => {
    const result = importLines(
      'Category,Name,Price,Extra,Extra price',
      'Hot,Tea,3',
      ',Tea,,Honey,1',
    );

    expectResult(result, ['Tea 300', 'Tea + Honey 100']);
  });

  test('takes an extra’s price from the price column below its item', () => {
    expectResult(importRows('Tea,3', 'Tea,0.50,Honey'), ['Tea 300', 'Tea + Honey 50']);
  });

  test('attaches a flagged row to the item above', () => {
    const result = importLines('Name,Price,Is extra', 'Tea,3,0', 'Honey,0.50,1', 'Pie,7,no');

    expectResult(result, ['Tea 300', 'Tea + Honey 50', 'Pie 700']);
  });

  test('names a flagged row that repeats its item by its variant', () => {
    const result = importLines('Name,Variant,Price,Is extra', 'Tea,,3,', 'Tea,Honey,0.50,yes');

    expectResult(result, ['Tea 300', 'Tea + Honey 50']);
  });

  test('ignores an extra price of zero without a label', () => {
    expectResult(importRows('Tea,3,,0.00'), ['Tea 300']);
  });

  test('lists an extra with no item before it', () => {
    expectResult(importRows(',,Honey,0.50', 'Tea,3'), ['Tea 300'], {
      2: SKIP_REASONS.extraWithoutItem,
    });
  });

  test.each([
    ['Tea,', SKIP_REASONS.noPrice],
    [',3', SKIP_REASONS.noName],
    ['Tea,3,,,50', SKIP_REASONS.tooManyCells],
  ])('lists an extra below the skipped row %s', (itemRow, expectedReason) => {
    expectResult(importRows('Pie,7', itemRow, ',,Honey,0.50'), ['Pie 700'], {
      3: expectedReason,
      4: SKIP_REASONS.extraOfSkippedItem,
    });
  });

  test.each([
    ['Tea,3,Honey,', SKIP_REASONS.extraWithoutPrice],
    ['Tea,3,,0.50', SKIP_REASONS.extraWithoutName],
  ])('lists the incomplete extra in %s', (row, expectedReason) => {
    expectResult(importRows(row), [], { 2: expectedReason });
  });
});

describe('skipped rows', () => {
  test.each([
    ['Tea,abc', '“abc” is not a price.'],
    ['Tea,-1', '“-1” is not a price.'],
    ['Tea,4.505', '“4.505” is not a price.'],
    [`Tea,${'x'.repeat(31)}`, `“${'x'.repeat(30)}…” is not a price.`],
    ['Tea,"1,70/1,90"', '“1,70/1,90” is more than one price.'],
    ['Tea,10000', '“10000” is over the highest price, 9,999.99.'],
    ['Tea,"4,500"', '“4,500” can be read two ways. Write it with two decimals.'],
    ['Tea,variable', SKIP_REASONS.variablePrice],
    ['Tea,', SKIP_REASONS.noPrice],
    [',4.50', SKIP_REASONS.noName],
    ['Latte,4,50', SKIP_REASONS.tooManyCells],
  ])('lists %s', (row, expectedReason) => {
    expectResult(importLines('Name,Price', row), [], { 2: expectedReason });
  });

  test('reads a comma as a thousands mark beside prices with a decimal point', () => {
    expectResult(importLines('Name,Price', 'Tea,4.50', 'Banquet,"1,200"'), [
      'Tea 450',
      'Banquet 120000',
    ]);
  });

  test('does not list a row with neither a name nor a price', () => {
    expectResult(importLines('Name,Price,Image', 'Tea,4,a.jpg', ',,b.jpg'), ['Tea 400']);
  });

  test.each(['Total,11,', ',11,Total'])('lists the closing total %s', (row) => {
    const result = importLines('Name,Price,Category', 'Tea,4', 'Pie,7', row);

    expectResult(result, ['Tea 400', 'Pie 700'], { 4: SKIP_REASONS.total });
  });

  test('imports an item that is called Total', () => {
    expect(importLines('Name,Price', 'Tea,4', 'Pie,7', 'Total,5').items).toHaveLength(3);
  });

  test('reads a last column that has no header once it is mapped', () => {
    const file = openImportFile(encodeLines('Name,Category', 'Tea,Hot,4'));

    const result = buildImportResult({
      ...file,
      mapping: assignColumns(file.mapping, 'price', [2]),
    });

    expectResult(result, ['Tea 400']);
  });

  test('reads a file without a header once it is mapped', () => {
    const file = openImportFile(encodeLines('Tea,4', 'Pie,7'));

    const result = buildImportResult({
      ...file,
      mapping: { ...file.mapping, name: [0], price: [1] },
    });

    expectResult(result, ['Tea 400', 'Pie 700']);
  });
});

describe('volumes and descriptions', () => {
  const importVolume = (text) => importLines('Name;Price;Weekly volume', `Tea;4;${text}`);

  test.each([
    ['1,200', 1200],
    ['12,5', 13],
    ['n/a', 0],
  ])('reads the volume %s as %i', (text, expectedVolume) => {
    expect(importVolume(text).items[0].weeklyVolume).toBe(expectedVolume);
  });

  test.each(['lots', '-3', '1000000'])('lists the volume %s', (text) => {
    expectResult(importVolume(text), [], { 2: `“${text}” is not a number sold a week.` });
  });

  test.each([
    ['5', true],
    ['', false],
  ])('with the volume %j, hasVolumes is %s', (text, expectedValue) => {
    expect(importVolume(text).hasVolumes).toBe(expectedValue);
  });

  test.each([
    ['<p>Ham &amp; <b>egg</b></p><p>Toasted&nbsp;roll</p>', 'Ham & egg Toasted roll'],
    ['Serves <4 or >6', 'Serves <4 or >6'],
  ])('reads the description %s as %s', (text, expectedText) => {
    const { items } = importLines('Name,Price,Description', `Roll,9,${text}`);

    expect(items[0].description).toBe(expectedText);
  });
});
