import { groupByCategory, type MenuItem } from './menu';

/** A row's position among the rows of its kind: an item's in its category, a category's in the menu. */
export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

export interface CategoryRow extends RowPosition {
  type: 'category';
  key: string;
  category: string;
}

export interface ItemRow extends RowPosition {
  type: 'item';
  key: string;
  item: MenuItem;
}

export type MenuRow = CategoryRow | ItemRow;

function getRowPosition(index: number, count: number): RowPosition {
  return { isFirst: index === 0, isLast: index === count - 1 };
}

/** Flattens `items` into one row for each category, followed by one for each of its items. */
export function listMenuRows(items: readonly MenuItem[]): MenuRow[] {
  const groups = [...groupByCategory(items)];
  return groups.flatMap(([category, categoryItems], groupIndex): MenuRow[] => [
    {
      type: 'category',
      key: `category:${category}`,
      category,
      ...getRowPosition(groupIndex, groups.length),
    },
    ...categoryItems.map((item, index): ItemRow => ({
      type: 'item',
      key: item.id,
      item,
      ...getRowPosition(index, categoryItems.length),
    })),
  ]);
}

function moveElement<T>(values: readonly T[], fromIndex: number, toIndex: number): T[] {
  const movedValues = [...values];
  movedValues.splice(toIndex, 0, ...movedValues.splice(fromIndex, 1));
  return movedValues;
}

/**
 * Moves an item between two indexes of `listMenuRows(items)`. The item takes the category of the
 * heading above it, and never goes above the first heading.
 */
export function moveItemRow(
  items: readonly MenuItem[],
  fromIndex: number,
  toIndex: number,
): MenuItem[] {
  const movedItems: MenuItem[] = [];
  let category = '';
  for (const row of moveElement(listMenuRows(items), fromIndex, Math.max(1, toIndex))) {
    if (row.type === 'category') category = row.category;
    else movedItems.push(row.item.category === category ? row.item : { ...row.item, category });
  }
  return movedItems;
}

export type CategoryMove = 'top' | 'up' | 'down' | 'bottom';

/** Moves `category` with all of its items. */
export function moveCategory(
  items: readonly MenuItem[],
  category: string,
  move: CategoryMove,
): MenuItem[] {
  const groups = groupByCategory(items);
  const index = [...groups.keys()].indexOf(category);
  const toIndexes = { top: 0, up: Math.max(0, index - 1), down: index + 1, bottom: groups.size };
  return moveElement([...groups.values()], index, toIndexes[move]).flat();
}
