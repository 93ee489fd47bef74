import { groupBy } from '@/domain/collection';
import {
  groupByCategory,
  type Extra,
  type MenuItem,
  type MenuItemDraft,
  type Variant,
} from '@/domain/menu/menu';
import type { PriceLine, PriceLineType } from '@/domain/menu/price-line';
import type { SqlValue, Transaction } from './database';
import { insertRows, queryRequiredRow } from './rows';

const PRICE_COLUMNS = ['price_cents', 'weekly_volume', 'sort_index'];
const ITEM_COLUMNS = ['id', 'menu_id', 'category', 'name', 'description', 'sku', ...PRICE_COLUMNS];
const VARIANT_COLUMNS = ['id', 'item_id', 'label', 'sku', ...PRICE_COLUMNS];
const EXTRA_COLUMNS = ['id', 'item_id', 'label', ...PRICE_COLUMNS];

const TABLES_BY_LINE_TYPE: Record<PriceLineType, string> = {
  ITEM: 'menu_items',
  VARIANT: 'variants',
  EXTRA: 'extras',
};

async function loadOptionsByItemId<Option>(
  transaction: Transaction,
  menuId: string,
  table: 'variants' | 'extras',
): Promise<(itemId: string) => Option[]> {
  const rows = await transaction.query<Option & { itemId: string }>(
    `SELECT item_id AS itemId, option.id, label, ${table === 'variants' ? 'option.sku,' : ''}
       option.price_cents AS priceCents, option.weekly_volume AS weeklyVolume
     FROM ${table} AS option JOIN menu_items ON menu_items.id = item_id
     WHERE menu_id = ? ORDER BY option.sort_index`,
    [menuId],
  );
  const rowsByItemId = groupBy(rows, (row) => row.itemId);
  return (itemId) =>
    (rowsByItemId.get(itemId) ?? []).map(({ itemId: _, ...option }) => option as Option);
}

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

export function markMenuUpdated(transaction: Transaction, menuId: string) {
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
  const { firstIndex } = await queryRequiredRow<{ firstIndex: number }>(
    transaction,
    'SELECT coalesce(max(sort_index) + 1, 0) AS firstIndex FROM menu_items WHERE menu_id = ?',
    [menuId],
  );
  const itemRows: SqlValue[][] = [];
  const variantRows: SqlValue[][] = [];
  const extraRows: SqlValue[][] = [];
  items.forEach((item, itemIndex) => {
    const itemId = transaction.generateId();
    const { category, name, description, sku, priceCents, weeklyVolume } = item;
    const sortIndex = firstIndex + itemIndex;
    itemRows.push([
      itemId,
      menuId,
      category,
      name,
      description,
      sku,
      priceCents,
      weeklyVolume,
      sortIndex,
    ]);
    item.variants.forEach(({ label, sku, priceCents, weeklyVolume }, index) =>
      variantRows.push([
        transaction.generateId(),
        itemId,
        label,
        sku,
        priceCents,
        weeklyVolume,
        index,
      ]),
    );
    item.extras.forEach(({ label, priceCents, weeklyVolume }, index) =>
      extraRows.push([transaction.generateId(), itemId, label, priceCents, weeklyVolume, index]),
    );
  });
  await insertRows(transaction, 'menu_items', ITEM_COLUMNS, itemRows);
  await insertRows(transaction, 'variants', VARIANT_COLUMNS, variantRows);
  await insertRows(transaction, 'extras', EXTRA_COLUMNS, extraRows);
  await markMenuUpdated(transaction, menuId);
}

export function deleteAllMenuItems(transaction: Transaction, menuId: string) {
  return transaction.execute('DELETE FROM menu_items WHERE menu_id = ?', [menuId]);
}

export interface PriceLineUpdate extends Pick<PriceLine, 'targetId' | 'type'> {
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
