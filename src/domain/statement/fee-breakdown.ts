import { isCardRail, type CardRailKind } from '../payment-mix';
import {
  calculateBlendedCostPct,
  calculateRailCostPct,
  type CostInputs,
} from '../pricing/card-cost';
import { checkStatementAgainstMix, hasCardCosts } from './mix-check';
import type { StatementDraft } from './statement';
import { summarizeStatement } from './statement-summary';

interface RailFees {
  kind: CardRailKind;
  feesCents: number;
  /** The fees as a percentage of the rail's own sales; null unless the statement gives those. */
  ratePct: number | null;
}

/** The fees of `rails` and `otherFeesCents` add up to the statement's total fees. */
export interface FeeBreakdown {
  /** Highest fees first. */
  rails: RailFees[];
  otherFeesCents: number;
  /** True when the split comes from the payment mix. */
  isEstimate: boolean;
}

function sortByFees(rails: RailFees[]): RailFees[] {
  return [...rails].sort((left, right) => right.feesCents - left.feesCents);
}

function listStatedFees(statement: StatementDraft): RailFees[] {
  return statement.rails.flatMap(({ kind, feesCents, salesCents }) =>
    feesCents === null
      ? []
      : [{ kind, feesCents, ratePct: salesCents ? (feesCents * 100) / salesCents : null }],
  );
}

/** Splits the fees that `mix` explains, up to the statement's total, by each rail's cost. */
function estimateBreakdown(statement: StatementDraft, mix: CostInputs): FeeBreakdown {
  const { explainedFeesCents } = checkStatementAgainstMix(statement, mix);
  const railFeesCents = Math.min(explainedFeesCents, statement.totalFeesCents);
  const blendedCostPct = calculateBlendedCostPct(mix);
  const rails = mix.rails.filter(isCardRail).map((rail) => {
    const costFraction = calculateRailCostPct(rail, mix.averageTransactionCents) / blendedCostPct;
    return { kind: rail.kind, feesCents: railFeesCents * costFraction, ratePct: null };
  });
  return {
    rails: sortByFees(rails.filter((rail) => rail.feesCents > 0)),
    otherFeesCents: statement.totalFeesCents - railFeesCents,
    isEstimate: true,
  };
}

/** Returns null when the statement has no rail fees and `mix` has no card costs to estimate from. */
export function calculateFeeBreakdown(
  statement: StatementDraft,
  mix: CostInputs | null,
): FeeBreakdown | null {
  const statedFees = listStatedFees(statement);
  if (statedFees.length > 0) {
    const { otherFeesCents } = summarizeStatement(statement);
    return { rails: sortByFees(statedFees), otherFeesCents, isEstimate: false };
  }
  return mix && hasCardCosts(mix) ? estimateBreakdown(statement, mix) : null;
}
