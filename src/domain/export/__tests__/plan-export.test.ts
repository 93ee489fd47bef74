import { buildItem } from '@dev/samples/builders';
import { listDraftLines, raiseLines } from '@test/support/plan-lines';
import { isPlanExportOutdated, listNewPriceLines } from '../plan-export';
import { writeTillCsv } from '../till-csv';

const SCONE = buildItem({ name: 'Scone', sku: '007', priceCents: 450 });
const PLAN_LINES = raiseLines(listDraftLines([SCONE]), 50);

describe('writeTillCsv', () => {
  test('writes a row for each plain item, variant and extra', () => {
    const latte = buildItem({
      name: 'Latte',
      variants: [{ label: 'Small', sku: '1-2', priceCents: 480, weeklyVolume: 0 }],
      extras: [{ label: 'Oat milk', priceCents: 80, weeklyVolume: 0 }],
    });

    expect(writeTillCsv(raiseLines(listDraftLines([SCONE, latte]), 20)).split('\r\n')).toEqual([
      '\ufeffSKU,name,variant,old price,new price',
      '007,Scone,,4.50,4.70',
      '1-2,Latte,Small,4.80,5.00',
      ',Latte,Oat milk,0.80,1.00',
      '',
    ]);
  });

  test('escapes a formula in every text column', () => {
    const line = { ...PLAN_LINES[0], sku: '@1', itemName: '=A1', label: '+1 shot' };

    expect(writeTillCsv([line])).toContain("'@1,'=A1,'+1 shot,4.50,5.00");
  });
});

test('listNewPriceLines replaces each price with the new one', () => {
  expect(listNewPriceLines(PLAN_LINES)).toMatchObject([{ itemName: 'Scone', priceCents: 500 }]);
});

describe('isPlanExportOutdated', () => {
  test.each([{}, { priceCents: 500 }, { weeklyVolume: 9 }])(
    'is false after the edit %j',
    (edit) => {
      expect(isPlanExportOutdated([{ ...SCONE, ...edit }], PLAN_LINES)).toBe(false);
    },
  );

  test.each([
    { priceCents: 475 },
    { name: 'Date scone' },
    { category: 'Cabinet' },
    { description: 'With jam' },
    { sku: '008' },
  ])('is true after the edit %j', (edit) => {
    expect(isPlanExportOutdated([{ ...SCONE, ...edit }], PLAN_LINES)).toBe(true);
  });

  test('is true after an item is added', () => {
    expect(isPlanExportOutdated([SCONE, SCONE], PLAN_LINES)).toBe(true);
  });
});
