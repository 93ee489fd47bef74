import { calculateCardSharePct } from '../payment-mix';
import { calculateBlendedCostPct, type CostInputs } from '../pricing/card-cost';
import type { StatementDraft } from './statement';
import { calculateEffectiveRatePct, classifyGap, type RateComparison } from './statement-summary';

export interface MixCheck {
  mixCardRatePct: number;
  /** The fees that the mix's rates would charge on the statement's turnover. */
  explainedFeesCents: number;
  /** Negative when the mix's rates would charge more than the statement did. */
  unexplainedFeesCents: number;
  /** The effective rate relative to `mixCardRatePct`. */
  comparison: RateComparison;
}

export function hasCardCosts(mix: CostInputs): boolean {
  return calculateBlendedCostPct(mix) > 0;
}

/** Returns the cost of `mix` as a percentage of card sales; 0 when it has no card share. */
export function calculateMixCardRatePct(mix: CostInputs): number {
  const cardSharePct = calculateCardSharePct(mix.rails);
  return cardSharePct > 0 ? (calculateBlendedCostPct(mix) * 100) / cardSharePct : 0;
}

export function checkStatementAgainstMix(statement: StatementDraft, mix: CostInputs): MixCheck {
  const mixCardRatePct = calculateMixCardRatePct(mix);
  const explainedFeesCents = Math.round((statement.turnoverCents * mixCardRatePct) / 100);
  return {
    mixCardRatePct,
    explainedFeesCents,
    unexplainedFeesCents: statement.totalFeesCents - explainedFeesCents,
    comparison: classifyGap(calculateEffectiveRatePct(statement) - mixCardRatePct),
  };
}
