import { buildItem } from '@dev/samples/builders';

import { carryOverVolumes, countExistingNames } from '../existing-menu';

const buildOption = (label, weeklyVolume = 0, sku = null) => ({
  label,
  sku,
  priceCents: 100,
  weeklyVolume,
});

function listCarriedVolumes(importedFields, existingFields) {
  const items = carryOverVolumes(importedFields.map(buildItem), existingFields.map(buildItem));
  return items.flatMap((item) =>
    [...(item.variants.length > 0 ? item.variants : [item]), ...item.extras].map(
      (line) => line.weeklyVolume,
    ),
  );
}

test('matches by SKU before names', () => {
  const volumes = listCarriedVolumes(
    [{ name: 'Tea' }, { name: 'Pot of tea', sku: '7' }],
    [{ name: 'Tea', sku: '7', weeklyVolume: 30 }],
  );

  expect(volumes).toEqual([0, 30]);
});

test('matches variants and extras by their names, in any case', () => {
  const volumes = listCarriedVolumes(
    [
      {
        name: 'TEA',
        variants: [buildOption('pot'), buildOption('Cup')],
        extras: [buildOption('Pot')],
      },
    ],
    [{ name: 'Tea', variants: [buildOption('Pot', 30)], extras: [buildOption('Pot', 5)] }],
  );

  expect(volumes).toEqual([30, 0, 5]);
});

test('tells equal names apart by their category', () => {
  const volumes = listCarriedVolumes(
    [
      { name: 'Latte', category: 'Iced' },
      { name: 'Latte', category: 'Hot' },
    ],
    [
      { name: 'Latte', category: 'Hot', weeklyVolume: 90 },
      { name: 'Latte', category: 'Iced', weeklyVolume: 20 },
    ],
  );

  expect(volumes).toEqual([20, 90]);
});

test('follows an item into another category', () => {
  const volumes = listCarriedVolumes(
    [{ name: 'Tea', category: 'Drinks' }],
    [{ name: 'Tea', category: 'Hot', weeklyVolume: 30 }],
  );

  expect(volumes).toEqual([30]);
});

test('matches by names when several imported lines share a SKU', () => {
  const volumes = listCarriedVolumes(
    [{ name: 'Tea', variants: [buildOption('Pot', 0, '7'), buildOption('Cup', 0, '7')] }],
    [{ name: 'Tea', variants: [buildOption('Cup', 40, '7'), buildOption('Pot', 10, '7')] }],
  );

  expect(volumes).toEqual([10, 40]);
});

test('leaves the imported items unchanged', () => {
  const importedItems = [buildItem({ name: 'Tea' })];

  carryOverVolumes(importedItems, [buildItem({ name: 'Tea', weeklyVolume: 30 })]);

  expect(importedItems[0].weeklyVolume).toBe(0);
});

test('counts the imported names that the menu has, in any case', () => {
  const buildItems = (...names) => names.map((name) => buildItem({ name }));

  expect(countExistingNames(buildItems('TEA', 'Pie'), buildItems('Tea', 'Scone'))).toBe(1);
});
