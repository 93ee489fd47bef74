import type { MenuItem } from '../menu/menu';
import { listPriceLines, type PriceLine } from '../menu/price-line';
import type { PlanLine } from '../pricing/saved-plan';

const EXPORTED_TEXT_FIELDS = ['category', 'itemName', 'description', 'label', 'sku'] as const;

export function listNewPriceLines(planLines: readonly PlanLine[]): PriceLine[] {
  return planLines.map((line) => ({ ...line, priceCents: line.newPriceCents }));
}

function matchesPlanLine(line: PriceLine, planLine: PlanLine): boolean {
  return (
    EXPORTED_TEXT_FIELDS.every((field) => line[field] === planLine[field]) &&
    (line.priceCents === planLine.priceCents || line.priceCents === planLine.newPriceCents)
  );
}

/**
 * True when files made from `planLines` would miss an edit to `items`. Applying the plan's prices
 * is no such edit, and neither is a change of weekly volumes.
 */
export function isPlanExportOutdated(items: readonly MenuItem[], planLines: readonly PlanLine[]) {
  const lines = listPriceLines(items);
  return (
    lines.length !== planLines.length ||
    lines.some((line, index) => !matchesPlanLine(line, planLines[index]!))
  );
}
