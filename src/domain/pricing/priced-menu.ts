import type { PriceLine } from '../menu/price-line';

/** The prices that the user held, lowered or typed, keyed by `targetId`. */
export type Overrides = ReadonlyMap<string, number>;

/** A menu's lines with a plan's price for each, at the same index. */
export interface PricedMenu {
  lines: readonly PriceLine[];
  newPricesCents: readonly number[];
  overrides: Overrides;
}

export type LineAction = 'RAISE' | 'HOLD' | 'LOWER';

const LARGE_RISE_PCT = 10;

export function getLineAction(oldPriceCents: number, newPriceCents: number): LineAction {
  if (newPriceCents === oldPriceCents) return 'HOLD';
  return newPriceCents > oldPriceCents ? 'RAISE' : 'LOWER';
}

/** Returns null for a line that was free, which has no percentage change. */
export function calculateChangePct(oldPriceCents: number, newPriceCents: number): number | null {
  return oldPriceCents > 0 ? (100 * (newPriceCents - oldPriceCents)) / oldPriceCents : null;
}

export function isLargeRise(oldPriceCents: number, newPriceCents: number): boolean {
  return 100 * (newPriceCents - oldPriceCents) > LARGE_RISE_PCT * oldPriceCents;
}

export function countLineActions({ lines, newPricesCents }: PricedMenu) {
  const counts: Record<LineAction, number> = { RAISE: 0, HOLD: 0, LOWER: 0 };
  lines.forEach((line, index) => counts[getLineAction(line.priceCents, newPricesCents[index]!)]++);
  return counts;
}

/** Returns the indexes of the variants of the item whose first line is at `firstIndex`. */
export function listVariantIndexes(lines: readonly PriceLine[], firstIndex: number): number[] {
  const { itemId } = lines[firstIndex]!;
  const indexes: number[] = [];
  for (let index = firstIndex; lines[index]?.itemId === itemId; index++) {
    if (lines[index]!.type === 'VARIANT') indexes.push(index);
  }
  return indexes;
}

/** Tells whether variants that had different prices now have the same price or the opposite order. */
export function findVariantConflict(
  { lines, newPricesCents }: PricedMenu,
  variantIndexes: readonly number[],
): 'MERGED' | 'SWAPPED' | null {
  const prices = variantIndexes
    .map((index) => ({ oldCents: lines[index]!.priceCents, newCents: newPricesCents[index]! }))
    .sort((left, right) => left.oldCents - right.oldCents || left.newCents - right.newCents);
  const newGapsCents = prices.flatMap((price, index) => {
    const cheaper = prices[index - 1];
    return cheaper && cheaper.oldCents < price.oldCents ? [price.newCents - cheaper.newCents] : [];
  });
  if (newGapsCents.some((gapCents) => gapCents < 0)) return 'SWAPPED';
  return newGapsCents.includes(0) ? 'MERGED' : null;
}
