import { buildItem } from '@dev/samples/builders';
import { CAFE_MENU_ITEMS } from '@dev/samples/cafe-menu';
import { generateMenuItems } from '@dev/samples/generated-menu';
import { insertSampleVenue } from '@dev/samples/sample-venue';
import { CAFE_DETAILS } from '@dev/samples/venues';
import { createFakeDatabase } from '@test/fakes/database';

import { listPriceLines } from '@/domain/menu/price-line';
import {
  deleteAllMenuItems,
  deleteMenuItem,
  insertMenuItems,
  listMenuItems,
  updateItemOrder,
  updateMenuItem,
  updatePriceLines,
} from '../menu-item.repository';
import { deleteMenu, getMenu, getMenuOverview, renameMenu } from '../menu.repository';

/** Mocha was appended after Chai, so the stored indexes of the two categories interleave. */
const INTERLEAVED_ITEMS = [
  { category: 'Coffee', name: 'Latte' },
  { category: 'Tea', name: 'Chai' },
  { category: 'Coffee', name: 'Mocha' },
].map(buildItem);

/** Stores a menu of `drafts` beside a second menu. `runOnMenu` calls a repository function on it. */
async function createMenu(drafts) {
  const { database, connection } = await createFakeDatabase();
  const menus = [
    { name: 'Main', items: drafts },
    { name: 'Other', items: INTERLEAVED_ITEMS },
  ];
  const { menuIds } = await database.runTransaction((transaction) =>
    insertSampleVenue(transaction, { details: CAFE_DETAILS, menus }),
  );
  const runOnMenu = (repositoryFunction, ...parameters) =>
    database.runTransaction((transaction) =>
      repositoryFunction(transaction, menuIds[0], ...parameters),
    );
  const loadNames = async () => (await runOnMenu(listMenuItems)).map((item) => item.name);
  return { connection, runOnMenu, loadNames, items: await runOnMenu(listMenuItems) };
}

describe('menus', () => {
  test('renames a menu', async () => {
    const { runOnMenu } = await createMenu([]);

    await runOnMenu(renameMenu, 'Winter');

    expect(await runOnMenu(getMenu)).toMatchObject({ name: 'Winter' });
  });

  test('counts only the menu’s own contents', async () => {
    const { runOnMenu } = await createMenu(CAFE_MENU_ITEMS);

    expect(await runOnMenu(getMenuOverview)).toMatchObject({
      itemCount: 32,
      planCount: 0,
      photoCount: 0,
      repricedAt: null,
    });
  });

  test.each([
    ['the menu', deleteMenu],
    ['all items', deleteAllMenuItems],
  ])('deleting %s leaves only the other menu’s rows', async (_, deleteRows) => {
    const { connection, runOnMenu } = await createMenu(CAFE_MENU_ITEMS);

    await runOnMenu(deleteRows);

    const remainingRows = await connection.query(
      'SELECT id FROM menu_items UNION SELECT id FROM variants UNION SELECT id FROM extras',
    );
    expect(remainingRows).toHaveLength(INTERLEAVED_ITEMS.length);
  });
});

describe('inserting items', () => {
  test('stores every field of items, variants and extras', async () => {
    const { items } = await createMenu(CAFE_MENU_ITEMS);

    expect(items).toMatchObject(CAFE_MENU_ITEMS);
  });

  test('appends an item to the end of its category', async () => {
    const { runOnMenu, loadNames } = await createMenu(INTERLEAVED_ITEMS);

    await runOnMenu(insertMenuItems, [buildItem({ category: 'Coffee', name: 'Espresso' })]);

    expect(await loadNames()).toEqual(['Latte', 'Mocha', 'Espresso', 'Chai']);
  });

  test('uses as many statements for 1,000 prices as for 45', async () => {
    const smallMenu = await createMenu(CAFE_MENU_ITEMS);
    const largeMenu = await createMenu(generateMenuItems(1000));

    expect(largeMenu.connection.statements).toHaveLength(smallMenu.connection.statements.length);
  });
});

describe('updating an item', () => {
  test('keeps stored option ids and generates the missing ones', async () => {
    const { runOnMenu, items } = await createMenu(CAFE_MENU_ITEMS);
    const [item] = items;
    const newVariant = { id: null, label: 'Mug', sku: null, priceCents: 700, weeklyVolume: 0 };

    await runOnMenu(updateMenuItem, item.id, { ...item, variants: [newVariant, item.variants[2]] });

    const [{ variants, extras }] = await runOnMenu(listMenuItems);
    expect(variants).toEqual([{ ...newVariant, id: expect.any(String) }, item.variants[2]]);
    expect(extras).toEqual(item.extras);
  });

  test('keeps its position in an unchanged category', async () => {
    const { runOnMenu, loadNames, items } = await createMenu(INTERLEAVED_ITEMS);

    await runOnMenu(updateMenuItem, items[0].id, { ...items[0], name: 'Piccolo' });

    expect(await loadNames()).toEqual(['Piccolo', 'Mocha', 'Chai']);
  });

  test('moves it to the end of its new category without moving a category', async () => {
    const { runOnMenu, loadNames, items } = await createMenu(INTERLEAVED_ITEMS);

    await runOnMenu(updateMenuItem, items[0].id, { ...items[0], category: 'Tea' });

    expect(await loadNames()).toEqual(['Mocha', 'Chai', 'Latte']);
  });
});

test('keeps a category in position when its first item is deleted', async () => {
  const { runOnMenu, loadNames, items } = await createMenu(INTERLEAVED_ITEMS);

  await runOnMenu(deleteMenuItem, items[0].id);

  expect(await loadNames()).toEqual(['Mocha', 'Chai']);
});

test('stores a new order with its categories', async () => {
  const { runOnMenu, items } = await createMenu(INTERLEAVED_ITEMS);
  const [latte, mocha, chai] = items;
  const expectedItems = [chai, { ...mocha, category: 'Tea' }, latte];

  await runOnMenu(updateItemOrder, expectedItems);

  expect(await runOnMenu(listMenuItems)).toEqual(expectedItems);
});

test('updates the volumes of items, variants and extras', async () => {
  const { runOnMenu, items } = await createMenu(CAFE_MENU_ITEMS);
  const updates = listPriceLines(items).map((line, index) => ({ ...line, value: index }));

  await runOnMenu(updatePriceLines, 'weekly_volume', updates);

  const volumes = listPriceLines(await runOnMenu(listMenuItems)).map((line) => line.weeklyVolume);
  expect(volumes).toEqual(updates.map((update) => update.value));
});
