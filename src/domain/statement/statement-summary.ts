import { sumBy } from '../collection';
import { roundToDecimals } from '../percent';
import { calculatePeriodMonths, MONTHS_PER_YEAR } from './period';
import type { Benchmark, StatementDraft } from './statement';

/** `AT` is a difference that rounds to 0.00 points. */
export type RateComparison = 'ABOVE' | 'AT' | 'BELOW';

export interface BenchmarkGap {
  benchmark: Benchmark;
  /** The effective rate minus the benchmark, in percentage points. */
  gapPoints: number;
  /** Negative below the benchmark. */
  yearlyValueCents: number;
  comparison: RateComparison;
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

export function classifyGap(gapPoints: number): RateComparison {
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
    comparison: classifyGap(gapPoints),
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

/** The results that the figures typed so far allow. */
export interface PartialSummary {
  effectiveRatePct: number;
  costPerTransactionCents: number | null;
  gapPoints: number | null;
}

/** Returns null until the turnover and the fees give a rate from 0 to 100%. */
export function summarizePartialStatement(
  figures: Record<
    'turnoverCents' | 'totalFeesCents' | 'transactionCount' | 'benchmarkRatePct',
    number | null
  >,
): PartialSummary | null {
  const { turnoverCents, totalFeesCents, transactionCount, benchmarkRatePct } = figures;
  if (!turnoverCents || totalFeesCents === null || totalFeesCents > turnoverCents) return null;
  const effectiveRatePct = calculateEffectiveRatePct({ totalFeesCents, turnoverCents });
  return {
    effectiveRatePct,
    costPerTransactionCents: transactionCount ? totalFeesCents / transactionCount : null,
    gapPoints: benchmarkRatePct === null ? null : effectiveRatePct - benchmarkRatePct,
  };
}

/** `0.3` becomes `+0.30 points`; a gap that rounds to zero has no sign. */
export function formatSignedPoints(gapPoints: number): string {
  const roundedPoints = roundToDecimals(gapPoints, 2);
  return `${roundedPoints > 0 ? '+' : ''}${roundedPoints.toFixed(2).replace('-', '−')} points`;
}
