import { sumBy } from '../collection';
import { roundToDecimals } from '../percent';
import { calculatePeriodMonths, MONTHS_PER_YEAR } from './period';
import type { Benchmark, StatementDraft } from './statement';

export interface BenchmarkGap {
  benchmark: Benchmark;
  /** The effective rate minus the benchmark, in percentage points. */
  gapPoints: number;
  /** Negative below the benchmark. */
  yearlyValueCents: number;
  /** `AT` when `gapPoints` rounds to 0.00. */
  comparison: 'ABOVE' | 'AT' | 'BELOW';
}

/** Amounts are not rounded to the cent. */
export interface StatementSummary {
  /** Fees as a percentage of card sales. */
  effectiveRatePct: number;
  costPerTransactionCents: number;
  averageTransactionCents: number;
  monthlyTurnoverCents: number;
  yearlyTurnoverCents: number;
  yearlyFeesCents: number;
  /** Fees that the statement assigns to no rail. */
  otherFeesCents: number;
  /** Null without a benchmark. */
  gap: BenchmarkGap | null;
}

export function calculateEffectiveRatePct(
  totals: Pick<StatementDraft, 'totalFeesCents' | 'turnoverCents'>,
): number {
  return (totals.totalFeesCents * 100) / totals.turnoverCents;
}

function compareGap(gapPoints: number): BenchmarkGap['comparison'] {
  if (roundToDecimals(gapPoints, 2) === 0) return 'AT';
  return gapPoints > 0 ? 'ABOVE' : 'BELOW';
}

function calculateGap(
  effectiveRatePct: number,
  benchmark: Benchmark,
  yearlyTurnoverCents: number,
): BenchmarkGap {
  const gapPoints = effectiveRatePct - benchmark.ratePct;
  return {
    benchmark,
    gapPoints,
    yearlyValueCents: (gapPoints / 100) * yearlyTurnoverCents,
    comparison: compareGap(gapPoints),
  };
}

export function summarizeStatement(statement: StatementDraft): StatementSummary {
  const { turnoverCents, totalFeesCents, transactionCount, rails, benchmark } = statement;
  const periodMonths = calculatePeriodMonths(statement);
  const effectiveRatePct = calculateEffectiveRatePct(statement);
  const yearlyTurnoverCents = (turnoverCents * MONTHS_PER_YEAR) / periodMonths;
  return {
    effectiveRatePct,
    costPerTransactionCents: totalFeesCents / transactionCount,
    averageTransactionCents: turnoverCents / transactionCount,
    monthlyTurnoverCents: turnoverCents / periodMonths,
    yearlyTurnoverCents,
    yearlyFeesCents: (totalFeesCents * MONTHS_PER_YEAR) / periodMonths,
    otherFeesCents: totalFeesCents - sumBy(rails, (rail) => rail.feesCents ?? 0),
    gap: benchmark && calculateGap(effectiveRatePct, benchmark, yearlyTurnoverCents),
  };
}

/** `0.3` becomes `+0.30 points`; a gap that rounds to zero has no sign. */
export function formatSignedPoints(gapPoints: number): string {
  const roundedPoints = roundToDecimals(gapPoints, 2);
  return `${roundedPoints > 0 ? '+' : ''}${roundedPoints.toFixed(2).replace('-', '−')} points`;
}
