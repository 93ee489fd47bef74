import { sumBy } from '../collection';
import { isCardRail, type PaymentMix, type PaymentRail } from '../payment-mix';
import type { Cap } from '../routing/cap';

export type CostInputs = Pick<PaymentMix, 'rails' | 'averageTransactionCents'>;

/** Returns the cost of `rail` as a percentage of its own sales. Cash costs 0. */
export function calculateAllInRatePct(rail: PaymentRail, averageTransactionCents: number): number {
  return isCardRail(rail) ? rail.ratePct + (rail.fixedFeeCents * 100) / averageTransactionCents : 0;
}

/** Returns the cost of `rail` as a percentage of all sales. */
export function calculateRailCostPct(rail: PaymentRail, averageTransactionCents: number): number {
  return (rail.sharePct / 100) * calculateAllInRatePct(rail, averageTransactionCents);
}

/** Returns the cost of `rails` together as a percentage of all sales. */
export function calculateBlendedCostPct({ rails, averageTransactionCents }: CostInputs): number {
  return sumBy(rails, (rail) => calculateRailCostPct(rail, averageTransactionCents));
}

/** Returns the higher of the cap's two forms at `averageTransactionCents`. */
export function calculateCapRatePct(cap: Cap, averageTransactionCents: number): number {
  return Math.max(cap.capPct, ((cap.capFixedCents ?? 0) * 100) / averageTransactionCents);
}

/** Lowers each capped rail's rate to its cap plus the margin. A null margin lowers none. */
export function applyCaps(
  { rails, averageTransactionCents }: CostInputs,
  caps: readonly Cap[],
  acquirerMarginPct: number | null,
): PaymentRail[] {
  return rails.map((rail) => {
    const cap = caps.find((candidate) => candidate.rail === rail.kind);
    if (!cap || acquirerMarginPct === null) return rail;
    const ceilingPct = calculateCapRatePct(cap, averageTransactionCents) + acquirerMarginPct;
    return { ...rail, ratePct: Math.min(rail.ratePct, ceilingPct) };
  });
}
