import type { MenuItemDraft } from '@/domain/menu/menu';
import { buildItem } from './builders';

const SIZE_LABELS = ['Small', 'Regular', 'Large'];
const ITEMS_PER_CATEGORY = 25;

/** Returns a deterministic menu of exactly `lineCount` prices, with variants and extras. */
export function generateMenuItems(lineCount: number, seed = 1): MenuItemDraft[] {
  let state = seed;
  const nextInteger = (limit: number) => {
    state = (state * 48_271) % 2_147_483_647;
    return state % limit;
  };

  const items: MenuItemDraft[] = [];
  for (let remainingCount = lineCount; remainingCount > 0;) {
    const itemNumber = items.length + 1;
    const priceCents = 300 + 10 * nextInteger(400);
    const hasOptions = remainingCount > SIZE_LABELS.length && nextInteger(4) === 0;
    const variants = (hasOptions ? SIZE_LABELS : []).map((label, index) => ({
      label,
      sku: `${itemNumber}-${index}`,
      priceCents: priceCents + 60 * index,
      weeklyVolume: nextInteger(300),
    }));
    const extras = hasOptions
      ? [{ label: 'Extra shot', priceCents: 80, weeklyVolume: nextInteger(50) }]
      : [];
    items.push(
      buildItem({
        category: `Category ${Math.ceil(itemNumber / ITEMS_PER_CATEGORY)}`,
        name: `Dish ${itemNumber}`,
        description: nextInteger(3) === 0 ? 'With seasonal greens, lemon and crème fraîche' : null,
        sku: hasOptions ? null : String(itemNumber).padStart(5, '0'),
        priceCents,
        weeklyVolume: hasOptions ? 0 : nextInteger(300),
        variants,
        extras,
      }),
    );
    remainingCount -= Math.max(1, variants.length) + extras.length;
  }
  return items;
}
