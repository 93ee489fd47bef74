import type { Transaction } from './database';
import { queryRequiredRow } from './rows';

export async function getNextSortIndex(transaction: Transaction, menuId: string) {
  const { sortIndex } = await queryRequiredRow<{ sortIndex: number }>(
    transaction,
    'SELECT coalesce(max(sort_index) + 1, 0) AS sortIndex FROM menu_items WHERE menu_id = ?',
    [menuId],
  );
  return sortIndex;
}

/**
 * Gives the items of each category consecutive indexes, without changing the menu's order. A
 * category is positioned by its lowest index, so it could otherwise move when that item leaves it.
 */
export function renumberMenuItems(transaction: Transaction, menuId: string) {
  return transaction.execute(
    `WITH grouped AS (
       SELECT id, sort_index, min(sort_index) OVER (PARTITION BY category) AS category_index
       FROM menu_items WHERE menu_id = ?
     ), numbered AS (
       SELECT id, row_number() OVER (ORDER BY category_index, sort_index) - 1 AS new_index
       FROM grouped
     )
     UPDATE menu_items SET sort_index = new_index
     FROM numbered WHERE menu_items.id = numbered.id AND sort_index != new_index`,
    [menuId],
  );
}
