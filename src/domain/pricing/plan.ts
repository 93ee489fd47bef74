import type { PriceLine } from '../menu/price-line';
import { balancePrices, createBalanceBasis } from './balance';
import type { Overrides } from './priced-menu';
import { calculateCoveragePct, calculateWeeklyRevenueCents } from './revenue';
import { createRounding, ROUNDING_RULES, type RoundingRule } from './rounding';
import { calculateRiseCents } from './uplift';

/** The prices that one rounding rule gives. The weekly figures are null without volumes. */
export interface RuleOutcome {
  newPricesCents: number[];
  /** The highest prices that balancing could use; null when the prices are not balanced. */
  maxPricesCents: number[] | null;
  weeklyTargetCents: number | null;
  weeklyRevenueChangeCents: number | null;
  /** The revenue change less the target: negative for a shortfall. */
  weeklySurplusCents: number | null;
  coveragePct: number | null;
  raisedCount: number;
  largestRisePct: number;
  /** The mean change of the lines that are not free. */
  averageRisePct: number;
}

type RuleOutcomes = Record<RoundingRule, RuleOutcome>;

interface PlanOptions {
  upliftPpb: number;
  isBalanced: boolean;
  overrides: Overrides;
}

function summarizePrices(
  lines: readonly PriceLine[],
  newPricesCents: readonly number[],
  weeklyTargetCents: number | null,
) {
  let changeCents = 0;
  let raisedCount = 0;
  let pricedCount = 0;
  let totalRise = 0;
  let largestRise = 0;
  for (let index = 0; index < lines.length; index++) {
    const { priceCents, weeklyVolume } = lines[index]!;
    const riseCents = newPricesCents[index]! - priceCents;
    changeCents += riseCents * weeklyVolume;
    if (riseCents > 0) raisedCount++;
    if (priceCents === 0) continue;
    const rise = riseCents / priceCents;
    pricedCount++;
    totalRise += rise;
    if (rise > largestRise) largestRise = rise;
  }
  const hasVolume = weeklyTargetCents !== null;
  return {
    weeklyTargetCents,
    weeklyRevenueChangeCents: hasVolume ? changeCents : null,
    weeklySurplusCents: hasVolume ? changeCents - weeklyTargetCents : null,
    coveragePct: calculateCoveragePct(changeCents, weeklyTargetCents),
    raisedCount,
    largestRisePct: 100 * largestRise,
    averageRisePct: pricedCount > 0 ? (100 * totalRise) / pricedCount : 0,
  };
}

/** Prices `lines` under each of the six rounding rules. */
export function calculateRuleOutcomes(
  lines: readonly PriceLine[],
  { upliftPpb, isBalanced, overrides }: PlanOptions,
): RuleOutcomes {
  const overridesCents = lines.map((line) => overrides.get(line.targetId));
  const upliftedPricesCents = lines.map(
    ({ priceCents }) => priceCents + calculateRiseCents(priceCents, upliftPpb),
  );
  const weeklyTargetCents = lines.some((line) => line.weeklyVolume > 0)
    ? calculateRiseCents(calculateWeeklyRevenueCents(lines), upliftPpb)
    : null;
  const balanceTargetCents = isBalanced ? (weeklyTargetCents ?? 0) : 0;
  const balanceBasis = balanceTargetCents > 0 ? createBalanceBasis(lines, overridesCents) : null;

  function applyRule(rule: RoundingRule): number[] {
    const { roundPrice } = createRounding(rule);
    return lines.map(({ priceCents }, index) => {
      const overrideCents = overridesCents[index];
      if (overrideCents !== undefined) return overrideCents;
      if (upliftPpb <= 0 || priceCents === 0) return priceCents;
      const roundedCents = roundPrice(upliftedPricesCents[index]!);
      return roundedCents > priceCents ? roundedCents : priceCents;
    });
  }

  function calculateOutcome(rule: RoundingRule): RuleOutcome {
    const prices =
      balanceBasis && rule !== 'NONE'
        ? balancePrices(lines, balanceBasis, rule, applyRule(rule), balanceTargetCents)
        : { newPricesCents: applyRule(rule), maxPricesCents: null };
    return { ...prices, ...summarizePrices(lines, prices.newPricesCents, weeklyTargetCents) };
  }

  const entries = ROUNDING_RULES.map((rule) => [rule, calculateOutcome(rule)]);
  return Object.fromEntries(entries) as RuleOutcomes;
}
