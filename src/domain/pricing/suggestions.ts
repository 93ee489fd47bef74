import type { PriceLine } from '../menu/price-line';
import type { RuleOutcome } from './plan';
import { findCrossedPoint, findPointJustBelow } from './price-point';
import type { PricedMenu } from './priced-menu';
import {
  calculateCoveragePct,
  calculateRevenueChangeCents,
  calculateWeeklyRevenueCents,
} from './revenue';

const MAX_COST_PCT_OF_REVENUE = 1;

interface Suggestion {
  action: 'HOLD' | 'LOWER';
  /** The price point that the suggestion keeps the line at or under. */
  pointCents: number;
  priceCents: number;
  weeklyCostCents: number;
}

/** Returns the suggestion for each line, or null, at the line's index. */
export function suggestPrices({
  lines,
  newPricesCents,
  overrides,
}: PricedMenu): (Suggestion | null)[] {
  const costLimitCents = (calculateWeeklyRevenueCents(lines) * MAX_COST_PCT_OF_REVENUE) / 100;

  return lines.map(({ type, targetId, priceCents, weeklyVolume }, index) => {
    if (type === 'EXTRA' || weeklyVolume === 0 || overrides.has(targetId)) return null;
    const newPriceCents = newPricesCents[index]!;

    const crossedPointCents = findCrossedPoint(priceCents, newPriceCents);
    const holdCostCents = (newPriceCents - priceCents) * weeklyVolume;
    if (crossedPointCents !== null && holdCostCents < costLimitCents) {
      return {
        action: 'HOLD',
        pointCents: crossedPointCents,
        priceCents,
        weeklyCostCents: holdCostCents,
      };
    }

    const pointCents = findPointJustBelow(priceCents);
    if (pointCents === null) return null;
    const weeklyCostCents = (newPriceCents - pointCents) * weeklyVolume;
    if (weeklyCostCents >= costLimitCents) return null;
    return { action: 'LOWER', pointCents, priceCents: pointCents, weeklyCostCents };
  });
}

export type SuggestionEffect =
  { kind: 'REBALANCED' } | { kind: 'COVERAGE'; coveragePct: number } | { kind: 'NO_TARGET' };

/** Returns a function that tells what follows from setting the line at `index` to `priceCents`. */
export function createEffectPredictor(lines: readonly PriceLine[], outcome: RuleOutcome) {
  const highestPricesCents = outcome.maxPricesCents ?? outcome.newPricesCents;
  const highestChangeCents = calculateRevenueChangeCents(lines, highestPricesCents);

  return (index: number, priceCents: number): SuggestionEffect => {
    const lostCents = (highestPricesCents[index]! - priceCents) * lines[index]!.weeklyVolume;
    const coveragePct = calculateCoveragePct(
      highestChangeCents - lostCents,
      outcome.weeklyTargetCents,
    );
    if (coveragePct === null) return { kind: 'NO_TARGET' };
    if (outcome.maxPricesCents && coveragePct >= 100) return { kind: 'REBALANCED' };
    return { kind: 'COVERAGE', coveragePct };
  };
}
