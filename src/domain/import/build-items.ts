import type { ExtraDraft, MenuItemDraft, VariantDraft } from '../menu/menu';
import { normalizeName } from './cell';
import type { ParsedRow } from './parse-rows';
import { SKIP_REASONS } from './skip-reason';

/** The rows of one item: those that share its name and category, and those that continue them. */
interface RowGroup {
  name: string;
  category: string;
  rows: ParsedRow[];
}

/** The labels that tills give to the only variant of an item. */
const DEFAULT_VARIANT_LABEL = /^(?:regular|default title|)$/i;

const isPriced = (row: ParsedRow) => row.skipReason === null && row.prices.length > 0;
const isExtraOnly = (row: ParsedRow) => row.extraLabel !== '' && row.prices.length === 0;

/** Groups `rows` in the order of first appearance, and skips those that belong to no item. */
function groupRows(rows: readonly ParsedRow[]): RowGroup[] {
  const groupsByKey = new Map<string, RowGroup>();
  /** Undefined before the first item, and null after an item whose name is unknown. */
  let group: RowGroup | null | undefined;

  for (const row of rows) {
    const { name, category } = row;
    if (name === '') {
      const continuesItem = row.variantLabel !== '' || isExtraOnly(row);
      if (!continuesItem) group = null;
    } else if (row.skipReason === SKIP_REASONS.tooManyCells) {
      group = null;
    } else if (!(group && isExtraOnly(row) && category === '' && name === group.name)) {
      const key = `${normalizeName(category)}\n${normalizeName(name)}`;
      group = groupsByKey.get(key) ?? { name, category, rows: [] };
      groupsByKey.set(key, group);
    }

    if (group) group.rows.push(row);
    else if (!isExtraOnly(row)) row.skipReason ??= SKIP_REASONS.noName;
    else if (group === null) row.skipReason ??= SKIP_REASONS.extraOfSkippedItem;
    else row.skipReason ??= SKIP_REASONS.extraWithoutItem;
  }
  return [...groupsByKey.values()];
}

/** Numbers the missing and repeated labels of `variants`, so that each is distinct. */
function numberLabels(variants: readonly VariantDraft[]): VariantDraft[] {
  const takenKeys = new Set(variants.map(({ label }) => normalizeName(label)));
  const unseenKeys = new Set(takenKeys);
  const lastNumbersByLabel = new Map<string, number>();
  return variants.map((variant, index) => {
    const isFirstUse = unseenKeys.delete(normalizeName(variant.label));
    if (isFirstUse && variant.label !== '') return variant;
    const baseLabel = variant.label || `Size ${index + 1}`;
    let number = lastNumbersByLabel.get(baseLabel) ?? 1;
    let label = baseLabel;
    while (takenKeys.has(normalizeName(label))) label = `${baseLabel} (${++number})`;
    lastNumbersByLabel.set(baseLabel, number);
    takenKeys.add(normalizeName(label));
    return { ...variant, label };
  });
}

/** Skips the rows of a group that give no price, except a parent: the row that only names it. */
function skipUnpricedRows({ rows }: RowGroup, hasPrice: boolean) {
  rows.forEach((row, index) => {
    if (row.prices.length > 0) return;
    if (isExtraOnly(row)) {
      if (!hasPrice) row.skipReason ??= SKIP_REASONS.extraOfSkippedItem;
      return;
    }
    const isFollowedByVariant = Boolean(rows[index + 1]?.variantLabel);
    const isParent = hasPrice && row.variantLabel === '' && isFollowedByVariant;
    if (!isParent) row.skipReason ??= SKIP_REASONS.noPrice;
  });
}

function buildItem({ name, category, rows }: RowGroup): MenuItemDraft {
  const variants: VariantDraft[] = [];
  const extras: ExtraDraft[] = [];
  for (const { prices, sku, weeklyVolume, extraLabel, extraPriceCents, skipReason } of rows) {
    if (skipReason !== null) continue;
    // A row's volume counts once, for the first of its prices.
    prices.forEach(({ label, priceCents }, index) =>
      variants.push({
        label,
        priceCents,
        sku: sku || null,
        weeklyVolume: index === 0 ? weeklyVolume : 0,
      }),
    );
    if (extraPriceCents === null) continue;
    extras.push({
      label: extraLabel,
      priceCents: extraPriceCents,
      weeklyVolume: prices.length === 0 ? weeklyVolume : 0,
    });
  }

  const { label, sku, priceCents, weeklyVolume } = variants[0]!;
  const hasVariants = variants.length > 1 || !DEFAULT_VARIANT_LABEL.test(label);
  return {
    category,
    name,
    description:
      rows.find((row) => row.description !== '' && !isExtraOnly(row))?.description ?? null,
    sku: hasVariants ? null : sku,
    priceCents,
    weeklyVolume: hasVariants ? 0 : weeklyVolume,
    variants: hasVariants ? numberLabels(variants) : [],
    extras,
  };
}

/** Builds the items of `rows`, and sets `skipReason` on each row that becomes part of none. */
export function buildItems(rows: readonly ParsedRow[]): MenuItemDraft[] {
  const items: MenuItemDraft[] = [];
  for (const group of groupRows(rows)) {
    const hasPrice = group.rows.some(isPriced);
    skipUnpricedRows(group, hasPrice);
    if (hasPrice) items.push(buildItem(group));
  }
  return items;
}
