import { normalizeSearchText } from '../text';
import type { MenuItem } from './menu';

function getSearchText(item: MenuItem): string {
  const texts = [
    item.name,
    item.category,
    item.sku,
    ...item.variants.flatMap((variant) => [variant.label, variant.sku]),
    ...item.extras.map((extra) => extra.label),
  ];
  return normalizeSearchText(texts.join(' '));
}

/**
 * Returns a function that finds the items whose name, category, SKUs and labels contain every word
 * of a query. It normalises the items' text once, on the first query that is not blank.
 */
export function createItemSearch(items: readonly MenuItem[]) {
  let searchTexts: string[] | undefined;
  return (query: string): readonly MenuItem[] => {
    const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
    if (words.length === 0) return items;
    const texts = (searchTexts ??= items.map(getSearchText));
    return items.filter((_, index) => words.every((word) => texts[index]!.includes(word)));
  };
}
