import { normalizeSearchText } from '../text';
import { getCategoryLabel, groupByCategory, type MenuItem } from './menu';

export const MAX_SUGGESTED_CATEGORIES = 30;

/** Returns the menu's categories in order, including the empty one if an item has it. */
export function listCategories(items: readonly MenuItem[]): string[] {
  return [...groupByCategory(items).keys()];
}

/** Returns the existing category that `text` names in any letter case, or else `text`. */
export function resolveCategory(categories: readonly string[], text: string): string {
  if (categories.includes(text)) return text;
  const isSameLabel = (category: string) =>
    getCategoryLabel(category).toLowerCase() === text.toLowerCase();
  return categories.find(isSameLabel) ?? text;
}

/** Returns the named categories. Only a list too long to show is narrowed to those matching `text`. */
export function suggestCategories(categories: readonly string[], text: string): string[] {
  const namedCategories = categories.filter((category) => category !== '');
  if (namedCategories.length <= MAX_SUGGESTED_CATEGORIES) return namedCategories;
  const query = normalizeSearchText(text);
  return namedCategories
    .filter((category) => normalizeSearchText(category).includes(query))
    .slice(0, MAX_SUGGESTED_CATEGORIES);
}
