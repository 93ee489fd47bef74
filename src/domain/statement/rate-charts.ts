import type { Statement } from './statement';
import { calculateEffectiveRatePct } from './statement-summary';

const SCALE_STEP_PCT = 0.5;
const SCALE_HEADROOM_FACTOR = 1.1;

/** Keeps a change of a few hundredths of a point from filling the height of the trend chart. */
const MIN_TREND_RANGE_POINTS = 0.2;

/** Each fraction is a position from 0 (a rate of 0%) to 1 (`maxRatePct`). */
interface RateScale {
  maxRatePct: number;
  rateFraction: number;
  benchmarkFraction: number;
}

export function calculateRateScale(ratePct: number, benchmarkRatePct: number): RateScale {
  const highestRatePct = Math.max(ratePct, benchmarkRatePct) * SCALE_HEADROOM_FACTOR;
  const maxRatePct = (Math.floor(highestRatePct / SCALE_STEP_PCT) + 1) * SCALE_STEP_PCT;
  return {
    maxRatePct,
    rateFraction: ratePct / maxRatePct,
    benchmarkFraction: benchmarkRatePct / maxRatePct,
  };
}

/** Each fraction is a position from 0 (the bottom of the chart) to 1 (its top). */
export interface RateTrend {
  /** Oldest first. */
  points: { statement: Statement; ratePct: number; heightFraction: number }[];
  /** The benchmark of the selected statement. */
  benchmarkFraction: number | null;
  /** The last point's rate minus the first point's. */
  changePoints: number;
}

/**
 * Charts the latest `maxPointCount` of `statements` (latest first), or the run of that many that
 * starts at `selectedStatement` when it is older than those.
 */
export function calculateRateTrend(
  statements: readonly Statement[],
  selectedStatement: Statement,
  maxPointCount: number,
): RateTrend {
  const endIndex = Math.max(maxPointCount, statements.indexOf(selectedStatement) + 1);
  const chartedStatements = statements.slice(endIndex - maxPointCount, endIndex).reverse();
  const ratesPct = chartedStatements.map(calculateEffectiveRatePct);

  const { benchmark } = selectedStatement;
  const valuesPct = benchmark ? [...ratesPct, benchmark.ratePct] : ratesPct;
  const [lowestPct, highestPct] = [Math.min(...valuesPct), Math.max(...valuesPct)];
  const rangePoints = Math.max(highestPct - lowestPct, MIN_TREND_RANGE_POINTS);
  const toFraction = (ratePct: number) =>
    0.5 + (ratePct - (lowestPct + highestPct) / 2) / rangePoints;

  return {
    points: chartedStatements.map((statement, index) => ({
      statement,
      ratePct: ratesPct[index]!,
      heightFraction: toFraction(ratesPct[index]!),
    })),
    benchmarkFraction: benchmark && toFraction(benchmark.ratePct),
    changePoints: ratesPct.at(-1)! - ratesPct[0]!,
  };
}
