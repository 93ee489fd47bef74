import type { RuleOutcome } from './plan';
import type { PricedMenu } from './priced-menu';
import type { PlanDraft, PlanInputs, PlanLine } from './saved-plan';
import { calculateUplift } from './uplift';

/** Copies everything that a saved plan needs to read the same after its menu changes. */
export function createPlanDraft(
  menuId: string,
  inputs: PlanInputs,
  { lines, newPricesCents, overrides }: PricedMenu,
  outcome: RuleOutcome,
): PlanDraft {
  return {
    menuId,
    inputs: { ...inputs, isBalanced: outcome.maxPricesCents !== null },
    upliftPct: calculateUplift(inputs).upliftPct,
    weeklyTargetCents: outcome.weeklyTargetCents,
    weeklyRevenueChangeCents: outcome.weeklyRevenueChangeCents,
    raisedCount: outcome.raisedCount,
    lines: lines.map((line, index) => ({
      ...line,
      newPriceCents: newPricesCents[index]!,
      isOverridden: overrides.has(line.targetId),
    })),
  };
}

export function toPricedMenu(lines: readonly PlanLine[]): PricedMenu {
  const overriddenLines = lines.filter((line) => line.isOverridden);
  return {
    lines,
    newPricesCents: lines.map((line) => line.newPriceCents),
    overrides: new Map(overriddenLines.map((line) => [line.targetId, line.newPriceCents])),
  };
}
