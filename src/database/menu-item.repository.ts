import { groupBy } from '@/domain/collection';
import type { MenuItemEdit, OptionEdit } from '@/domain/menu/item-edit';
import {
  groupByCategory,
  type Extra,
  type MenuItem,
  type MenuItemDraft,
  type Variant,
} from '@/domain/menu/menu';
import type { PriceLine, PriceLineType } from '@/domain/menu/price-line';
import type { Transaction } from './database';
import {
  deleteOptions,
  insertOptions,
  loadOptionsByItemId,
  PRICE_COLUMNS,
} from './item-option.repository';
import { getNextSortIndex, renumberMenuItems } from './menu-order.repository';
import { insertRows } from './rows';

const ITEM_COLUMNS = ['id', 'menu_id', 'category', 'name', 'description', 'sku', ...PRICE_COLUMNS];

const TABLES_BY_LINE_TYPE: Record<PriceLineType, string> = {
  ITEM: 'menu_items',
  VARIANT: 'variants',
  EXTRA: 'extras',
};

/** Returns the items in menu order, with the items of each category adjacent. */
export async function listMenuItems(transaction: Transaction, menuId: string): Promise<MenuItem[]> {
  const rows = await transaction.query<Omit<MenuItem, 'variants' | 'extras'>>(
    `SELECT id, category, name, description, sku, price_cents AS priceCents,
       weekly_volume AS weeklyVolume
     FROM menu_items WHERE menu_id = ? ORDER BY sort_index`,
    [menuId],
  );
  const getVariants = await loadOptionsByItemId<Variant>(transaction, menuId, 'variants');
  const getExtras = await loadOptionsByItemId<Extra>(transaction, menuId, 'extras');
  return [...groupByCategory(rows).values()]
    .flat()
    .map((row) => ({ ...row, variants: getVariants(row.id), extras: getExtras(row.id) }));
}

function markMenuUpdated(transaction: Transaction, menuId: string) {
  return transaction.execute('UPDATE menus SET updated_at = ? WHERE id = ?', [
    transaction.timestamp,
    menuId,
  ]);
}

/** Appends `items` to the menu. */
export async function insertMenuItems(
  transaction: Transaction,
  menuId: string,
  items: readonly MenuItemDraft[],
) {
  const firstIndex = await getNextSortIndex(transaction, menuId);
  const newItems = items.map((item) => ({ ...item, id: transaction.generateId() }));
  const itemRows = newItems.map((item, index) => [
    item.id,
    menuId,
    item.category,
    item.name,
    item.description,
    item.sku,
    item.priceCents,
    item.weeklyVolume,
    firstIndex + index,
  ]);
  await insertRows(transaction, 'menu_items', ITEM_COLUMNS, itemRows);
  await insertOptions(transaction, newItems, () => transaction.generateId());
  await markMenuUpdated(transaction, menuId);
}

/** Replaces an item's contents. An item that changes category becomes the last of the new one. */
export async function updateMenuItem(
  transaction: Transaction,
  menuId: string,
  itemId: string,
  edit: MenuItemEdit,
) {
  const { category, name, description, sku, priceCents, weeklyVolume } = edit;
  await renumberMenuItems(transaction, menuId);
  const lastIndex = await getNextSortIndex(transaction, menuId);
  await transaction.execute(
    `UPDATE menu_items SET sort_index = iif(category = ?1, sort_index, ?2), category = ?1,
       name = ?3, description = ?4, sku = ?5, price_cents = ?6, weekly_volume = ?7
     WHERE id = ?8`,
    [category, lastIndex, name, description, sku, priceCents, weeklyVolume, itemId],
  );
  await deleteOptions(transaction, itemId);
  await insertOptions(
    transaction,
    [{ ...edit, id: itemId }],
    (option: OptionEdit) => option.id ?? transaction.generateId(),
  );
  await markMenuUpdated(transaction, menuId);
}

export async function deleteMenuItem(transaction: Transaction, menuId: string, itemId: string) {
  await renumberMenuItems(transaction, menuId);
  await transaction.execute('DELETE FROM menu_items WHERE id = ?', [itemId]);
  await markMenuUpdated(transaction, menuId);
}

/** Stores the order and the categories of `items`, which must be all of the menu's. */
export async function updateItemOrder(
  transaction: Transaction,
  menuId: string,
  items: readonly Pick<MenuItem, 'id' | 'category'>[],
) {
  await transaction.execute(
    `UPDATE menu_items SET sort_index = entry.key, category = entry.value ->> 1
     FROM json_each(?) AS entry WHERE menu_items.id = entry.value ->> 0`,
    [JSON.stringify(items.map(({ id, category }) => [id, category]))],
  );
  await markMenuUpdated(transaction, menuId);
}

export function deleteAllMenuItems(transaction: Transaction, menuId: string) {
  return transaction.execute('DELETE FROM menu_items WHERE menu_id = ?', [menuId]);
}

interface PriceLineUpdate extends Pick<PriceLine, 'targetId' | 'type'> {
  value: number;
}

/** Sets the price or the volume of the given lines, with one statement for each line type. */
export async function updatePriceLines(
  transaction: Transaction,
  menuId: string,
  column: 'price_cents' | 'weekly_volume',
  updates: readonly PriceLineUpdate[],
) {
  for (const [type, typeUpdates] of groupBy(updates, (update) => update.type)) {
    const table = TABLES_BY_LINE_TYPE[type];
    await transaction.execute(
      `UPDATE ${table} SET ${column} = change.value ->> 1
       FROM json_each(?) AS change WHERE ${table}.id = change.value ->> 0`,
      [JSON.stringify(typeUpdates.map(({ targetId, value }) => [targetId, value]))],
    );
  }
  await markMenuUpdated(transaction, menuId);
}
