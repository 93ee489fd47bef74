// Compares a saved plan with its menu and venue as they are now.
import { groupBy } from '../collection';
import type { PriceLine } from '../menu/price-line';
import type { Venue } from '../venue';
import type { Overrides } from './priced-menu';
import type { PlanInputs, PlanLine, SavedPlan } from './saved-plan';

function getNameKey({ type, category, itemName, label }: PriceLine): string {
  return JSON.stringify([type, category, itemName, label]);
}

/**
 * Returns the menu's line for each plan line, at the same index. A line is found by its id, or by
 * its names when an import has replaced the menu's rows.
 */
function matchMenuLines(planLines: readonly PlanLine[], menuLines: readonly PriceLine[]) {
  const planTargetIds = new Set(planLines.map((line) => line.targetId));
  const linesById = new Map(menuLines.map((line) => [line.targetId, line]));
  const newLinesByName = groupBy(
    menuLines.filter((line) => !planTargetIds.has(line.targetId)),
    getNameKey,
  );
  return planLines.map(
    (line) => linesById.get(line.targetId) ?? newLinesByName.get(getNameKey(line))?.shift(),
  );
}

/** True when a line was added or removed, or has another name, price or volume than expected. */
export function hasMenuChanged(
  plan: Pick<SavedPlan, 'lines' | 'appliedAt'>,
  menuLines: readonly PriceLine[],
): boolean {
  if (menuLines.length !== plan.lines.length) return true;
  return matchMenuLines(plan.lines, menuLines).some((menuLine, index) => {
    const line = plan.lines[index]!;
    return (
      menuLine?.priceCents !== (plan.appliedAt ? line.newPriceCents : line.priceCents) ||
      menuLine.weeklyVolume !== line.weeklyVolume ||
      menuLine.itemName !== line.itemName ||
      menuLine.label !== line.label
    );
  });
}

export function hasPaymentMixChanged(inputs: PlanInputs, venue: Venue): boolean {
  return (
    inputs.averageTransactionCents !== venue.paymentMix?.averageTransactionCents ||
    JSON.stringify(inputs.rails) !== JSON.stringify(venue.paymentMix.rails) ||
    (inputs.includeCaps && inputs.acquirerMarginPct !== venue.acquirerMarginPct)
  );
}

/** Returns a plan's overrides for today's menu. A set price is dropped once the old one changes. */
export function carryOverOverrides(
  planLines: readonly PlanLine[],
  menuLines: readonly PriceLine[],
): Overrides {
  const overrides = new Map<string, number>();
  matchMenuLines(planLines, menuLines).forEach((menuLine, index) => {
    const { isOverridden, priceCents, newPriceCents } = planLines[index]!;
    if (!menuLine || !isOverridden) return;
    if (newPriceCents === priceCents) overrides.set(menuLine.targetId, menuLine.priceCents);
    else if (menuLine.priceCents === priceCents) overrides.set(menuLine.targetId, newPriceCents);
  });
  return overrides;
}

export type CopyDirection = 'APPLY' | 'UNDO';

/**
 * Returns the menu lines to update, with their next price, and the plan lines that forbid the
 * copy. A held line whose price differs also forbids it, because another plan may have raised it.
 */
export function preparePriceCopy(
  planLines: readonly PlanLine[],
  menuLines: readonly PriceLine[],
  direction: CopyDirection,
) {
  const updatedLines: PriceLine[] = [];
  const conflictingLines: PlanLine[] = [];
  matchMenuLines(planLines, menuLines).forEach((menuLine, index) => {
    const line = planLines[index]!;
    const fromCents = direction === 'APPLY' ? line.priceCents : line.newPriceCents;
    const toCents = direction === 'APPLY' ? line.newPriceCents : line.priceCents;
    if (!menuLine && fromCents === toCents) return;
    if (menuLine?.priceCents !== fromCents) conflictingLines.push(line);
    else if (fromCents !== toCents) updatedLines.push({ ...menuLine, priceCents: toCents });
  });
  return { updatedLines, conflictingLines };
}
