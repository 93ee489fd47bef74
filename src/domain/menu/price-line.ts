import type { MenuItem } from './menu';

export type PriceLineType = 'ITEM' | 'VARIANT' | 'EXTRA';

/** One price on a menu: an item without variants, a variant, or an extra. */
export interface PriceLine {
  /** The id of the item, variant or extra that holds the price. */
  targetId: string;
  type: PriceLineType;
  itemId: string;
  category: string;
  itemName: string;
  description: string | null;
  /** The variant's or extra's label; null for an item. */
  label: string | null;
  sku: string | null;
  priceCents: number;
  weeklyVolume: number;
}

interface PriceHolder {
  id: string;
  label?: string;
  sku?: string | null;
  priceCents: number;
  weeklyVolume: number;
}

function createPriceLine(item: MenuItem, type: PriceLineType, holder: PriceHolder): PriceLine {
  return {
    targetId: holder.id,
    type,
    itemId: item.id,
    category: item.category,
    itemName: item.name,
    description: item.description,
    label: holder.label ?? null,
    sku: holder.sku ?? null,
    priceCents: holder.priceCents,
    weeklyVolume: holder.weeklyVolume,
  };
}

/** Lists each item's own price or its variants, followed by its extras. */
export function listPriceLines(items: readonly MenuItem[]): PriceLine[] {
  const lines: PriceLine[] = [];
  for (const item of items) {
    if (item.variants.length === 0) lines.push(createPriceLine(item, 'ITEM', item));
    for (const variant of item.variants) lines.push(createPriceLine(item, 'VARIANT', variant));
    for (const extra of item.extras) lines.push(createPriceLine(item, 'EXTRA', extra));
  }
  return lines;
}

/** `Flat white` for an item, `Flat white, Small` for a variant or an extra. */
export function formatLineName(line: Pick<PriceLine, 'itemName' | 'label'>): string {
  return line.label === null ? line.itemName : `${line.itemName}, ${line.label}`;
}
