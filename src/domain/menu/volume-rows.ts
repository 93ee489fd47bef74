import type { MenuItem } from './menu';
import { listMenuRows, type CategoryRow, type ItemRow, type RowPosition } from './menu-order';
import { listPriceLines, type PriceLine } from './price-line';

/** The sum of an item's variants. Its `key` is the item's id. */
export interface TotalRow extends RowPosition {
  type: 'total';
  key: string;
  item: MenuItem;
}

/** The volume of one price. Its `key` is the line's `targetId`. */
export interface LineRow extends RowPosition {
  type: 'line';
  key: string;
  line: PriceLine;
}

export type VolumeFieldRow = TotalRow | LineRow;
export type VolumeRow = CategoryRow | VolumeFieldRow;

function listItemRows({ item, isFirst, isLast }: ItemRow): VolumeFieldRow[] {
  const hasTotal = item.variants.length > 0;
  const lineRows = listPriceLines([item]).map((line, index, lines): LineRow => ({
    type: 'line',
    key: line.targetId,
    line,
    isFirst: isFirst && line.type === 'ITEM',
    isLast: isLast && index === lines.length - 1,
  }));
  if (!hasTotal) return lineRows;
  return [{ type: 'total', key: item.id, item, isFirst, isLast: false }, ...lineRows];
}

/** Lists each category, and under it each price, with a total above an item's variants. */
export function listVolumeRows(items: readonly MenuItem[]): VolumeRow[] {
  return listMenuRows(items).flatMap((row): VolumeRow[] =>
    row.type === 'category' ? [row] : listItemRows(row),
  );
}
