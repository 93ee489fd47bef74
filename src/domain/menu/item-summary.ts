import { sumBy } from '../collection';
import { formatNumber, formatCount } from '../count';
import { formatMoney } from '../money';
import type { MenuItem } from './menu';

/** An item with variants sells their sum. Extras are counted separately. */
function getItemVolume(item: MenuItem): number {
  if (item.variants.length === 0) return item.weeklyVolume;
  return sumBy(item.variants, (variant) => variant.weeklyVolume);
}

/** `310 a week`, or null without a volume. */
export function formatWeeklyVolume(weeklyVolume: number): string | null {
  return weeklyVolume > 0 ? `${formatNumber(weeklyVolume)} a week` : null;
}

/** `3 sizes · 2 extras · 920 a week`, without the parts that are zero. */
export function describeItem(item: MenuItem): string {
  const { variants, extras } = item;
  return [
    variants.length > 0 && formatCount(variants.length, 'size'),
    extras.length > 0 && formatCount(extras.length, 'extra'),
    formatWeeklyVolume(getItemVolume(item)),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns the item's lowest price, and whether another of its variants costs more. */
export function getStartingPrice(item: MenuItem, currency: string) {
  const holders = item.variants.length > 0 ? item.variants : [item];
  const pricesCents = holders.map((holder) => holder.priceCents);
  const lowestCents = Math.min(...pricesCents);
  return {
    priceText: formatMoney(lowestCents, currency),
    hasHigherPrice: pricesCents.some((priceCents) => priceCents > lowestCents),
  };
}
