import { sumBy } from '../collection';
import { hasFixedFee, isCardRail, type PaymentRail } from '../payment-mix';
import { calculateBlendedCostPct } from './card-cost';

/**
 * Returns the blended cost of a mix that is still being entered, or null when it depends on an
 * `averageTransactionCents` that is null or 0.
 */
export function calculateDraftCostPct(
  rails: PaymentRail[],
  averageTransactionCents: number | null,
): number | null {
  if (averageTransactionCents) return calculateBlendedCostPct({ rails, averageTransactionCents });
  if (hasFixedFee(rails)) return null;
  return sumBy(rails.filter(isCardRail), (rail) => (rail.sharePct / 100) * rail.ratePct);
}
