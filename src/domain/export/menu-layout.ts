import { groupBy } from '../collection';
import { groupByCategory } from '../menu/menu';
import type { PriceLine } from '../menu/price-line';
import { formatMoney } from '../money';

const MAX_COLUMN_COUNT = 4;
/** The longest label or price that fits a column. */
const MAX_COLUMN_TEXT_LENGTH = 10;
/** Keeps a block far shorter than a page, so that moving it whole leaves no large gap. */
const MAX_BLOCK_ITEM_COUNT = 6;

export interface PrintedItem {
  name: string;
  description: string | null;
  /** The item's own line, or one line for each variant. */
  prices: PriceLine[];
  extras: PriceLine[];
}

/** Items that a page break must not separate: one item, or several under shared column labels. */
export interface MenuBlock {
  /** Empty unless the items' variants are set in columns. */
  columnLabels: string[];
  items: PrintedItem[];
}

interface MenuSection {
  category: string;
  blocks: MenuBlock[];
}

function listItems(lines: readonly PriceLine[]): PrintedItem[] {
  return [...groupBy(lines, (line) => line.itemId).values()].map((itemLines) => ({
    name: itemLines[0]!.itemName,
    description: itemLines[0]!.description,
    prices: itemLines.filter((line) => line.type !== 'EXTRA'),
    extras: itemLines.filter((line) => line.type === 'EXTRA'),
  }));
}

function listColumnLabels(item: PrintedItem, currency: string): string[] {
  const labels = item.prices.flatMap((line) => line.label ?? []);
  const priceTexts = item.prices.map((line) => formatMoney(line.priceCents, currency));
  const fitsColumns =
    labels.length <= MAX_COLUMN_COUNT &&
    [...labels, ...priceTexts].every((text) => text.length <= MAX_COLUMN_TEXT_LENGTH);
  return fitsColumns ? labels : [];
}

function canJoinBlock(block: MenuBlock, columnLabels: string[]): boolean {
  return (
    columnLabels.length > 0 &&
    columnLabels.length === block.columnLabels.length &&
    columnLabels.every((label, index) => label === block.columnLabels[index]) &&
    block.items.length < MAX_BLOCK_ITEM_COUNT
  );
}

function listBlocks(items: PrintedItem[], currency: string): MenuBlock[] {
  const blocks: MenuBlock[] = [];
  for (const item of items) {
    const columnLabels = listColumnLabels(item, currency);
    const lastBlock = blocks[blocks.length - 1];
    if (lastBlock && canJoinBlock(lastBlock, columnLabels)) lastBlock.items.push(item);
    else blocks.push({ columnLabels, items: [item] });
  }
  return blocks;
}

/** Arranges `lines` for print, keeping their order. */
export function listMenuSections(lines: readonly PriceLine[], currency: string): MenuSection[] {
  return [...groupByCategory(lines)].map(([category, categoryLines]) => ({
    category,
    blocks: listBlocks(listItems(categoryLines), currency),
  }));
}
