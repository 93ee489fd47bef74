import { groupBy } from '../collection';
import type { IsoTimestamp } from '../date';

export const MAX_WEEKLY_VOLUME = 999_999;

export type MenuSource = 'MANUAL' | 'CSV' | 'PHOTO';

export interface ExtraDraft {
  label: string;
  priceCents: number;
  weeklyVolume: number;
}

export interface VariantDraft extends ExtraDraft {
  sku: string | null;
}

/** An item that has not been stored, so neither it nor its variants and extras have an id. */
export interface MenuItemDraft {
  /** Empty for an item without a category. */
  category: string;
  name: string;
  description: string | null;
  sku: string | null;
  /** The item's own price and volume count only while `variants` is empty. */
  priceCents: number;
  weeklyVolume: number;
  variants: VariantDraft[];
  extras: ExtraDraft[];
}

export interface Variant extends VariantDraft {
  id: string;
}

export interface Extra extends ExtraDraft {
  id: string;
}

export interface MenuItem extends MenuItemDraft {
  id: string;
  variants: Variant[];
  extras: Extra[];
}

export interface Menu {
  id: string;
  venueId: string;
  name: string;
  /** The last line of the printed menu; empty for none. */
  footerLine: string;
  /** In menu order, with the items of each category adjacent. */
  items: MenuItem[];
}

export interface MenuSummary {
  id: string;
  name: string;
  itemCount: number;
  planCount: number;
  lastPlanCreatedAt: IsoTimestamp | null;
  /** When a plan's prices were last copied to the menu. */
  repricedAt: IsoTimestamp | null;
}

export function getCategoryLabel(category: string): string {
  return category === '' ? 'Other items' : category;
}

/** Groups `entries` by category, keeping the order in which the categories first appear. */
export function groupByCategory<T extends { category: string }>(
  entries: readonly T[],
): Map<string, T[]> {
  return groupBy(entries, (entry) => entry.category);
}
