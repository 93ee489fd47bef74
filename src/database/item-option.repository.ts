// An option is a variant or an extra of a menu item.
import { groupBy } from '@/domain/collection';
import type { ExtraDraft, VariantDraft } from '@/domain/menu/menu';
import type { Transaction } from './database';
import { insertRows } from './rows';

export const PRICE_COLUMNS = ['price_cents', 'weekly_volume', 'sort_index'];
const EXTRA_COLUMNS = ['id', 'item_id', 'label', ...PRICE_COLUMNS];
const VARIANT_COLUMNS = [...EXTRA_COLUMNS, 'sku'];

export async function loadOptionsByItemId<Option>(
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

export async function insertOptions<Option extends ExtraDraft>(
  transaction: Transaction,
  items: readonly { id: string; variants: (Option & VariantDraft)[]; extras: Option[] }[],
  getOptionId: (option: Option) => string,
) {
  const toRow = (itemId: string, option: Option, sortIndex: number) => [
    getOptionId(option),
    itemId,
    option.label,
    option.priceCents,
    option.weeklyVolume,
    sortIndex,
  ];
  const variantRows = items.flatMap(({ id, variants }) =>
    variants.map((variant, index) => [...toRow(id, variant, index), variant.sku]),
  );
  const extraRows = items.flatMap(({ id, extras }) =>
    extras.map((extra, index) => toRow(id, extra, index)),
  );
  await insertRows(transaction, 'variants', VARIANT_COLUMNS, variantRows);
  await insertRows(transaction, 'extras', EXTRA_COLUMNS, extraRows);
}

export async function deleteOptions(transaction: Transaction, itemId: string) {
  await transaction.execute('DELETE FROM variants WHERE item_id = ?', [itemId]);
  await transaction.execute('DELETE FROM extras WHERE item_id = ?', [itemId]);
}
