import type { PriceLine } from '@/domain/menu/price-line';

interface Segment {
  isFirst: boolean;
  isLast: boolean;
  hasDivider: boolean;
}

/** `lineIndex` is the row's own line, or the first line of its category or item. */
export type PriceListRow = { key: string; lineIndex: number } & (
  { type: 'category' } | ({ type: 'item' | 'line' | 'nestedLine' } & Segment)
);

/** Lays out the lines at `visibleIndexes` under their category and item headings. */
export function createPriceListRows(
  lines: readonly PriceLine[],
  visibleIndexes: readonly number[],
): PriceListRow[] {
  const rows: PriceListRow[] = [];
  visibleIndexes.forEach((lineIndex, position) => {
    const line = lines[lineIndex]!;
    const previousLine = lines[visibleIndexes[position - 1] ?? -1];
    const nextLine = lines[visibleIndexes[position + 1] ?? -1];
    const isFirst = previousLine?.category !== line.category;
    const isLast = nextLine?.category !== line.category;
    const key = line.targetId;

    if (isFirst) rows.push({ type: 'category', key: `category:${line.category}`, lineIndex });
    if (line.type === 'ITEM') {
      rows.push({ type: 'line', key, lineIndex, isFirst, isLast, hasDivider: !isFirst });
      return;
    }
    if (previousLine?.itemId !== line.itemId) {
      let firstIndex = lineIndex;
      while (lines[firstIndex - 1]?.itemId === line.itemId) firstIndex--;
      rows.push({
        type: 'item',
        key: `item:${line.itemId}`,
        lineIndex: firstIndex,
        isFirst,
        isLast: false,
        hasDivider: !isFirst,
      });
    }
    rows.push({ type: 'nestedLine', key, lineIndex, isFirst: false, isLast, hasDivider: false });
  });
  return rows;
}
