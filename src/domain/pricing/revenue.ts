import type { PriceLine } from '../menu/price-line';
import { calculateMonthlySalesCents, type PaymentRail } from '../payment-mix';

const WEEKS_PER_MONTH = 52 / 12;

/** Coverage within these bounds counts as meeting the target. */
const CLOSE_COVERAGE_PCT = { min: 95, max: 110 };

export function calculateWeeklyRevenueCents(lines: readonly PriceLine[]): number {
  let revenueCents = 0;
  for (const line of lines) revenueCents += line.priceCents * line.weeklyVolume;
  return revenueCents;
}

export function calculateRevenueChangeCents(
  lines: readonly PriceLine[],
  newPricesCents: readonly number[],
): number {
  let changeCents = 0;
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index]!;
    changeCents += (newPricesCents[index]! - line.priceCents) * line.weeklyVolume;
  }
  return changeCents;
}

/** Returns a whole percentage that is never 100 for a shortfall, or null without a target above 0. */
export function calculateCoveragePct(
  changeCents: number | null,
  targetCents: number | null,
): number | null {
  if (changeCents === null || targetCents === null || targetCents <= 0) return null;
  const coveragePct = Math.round((100 * changeCents) / targetCents);
  return changeCents < targetCents ? Math.min(coveragePct, 99) : coveragePct;
}

export function isCoverageClose(coveragePct: number): boolean {
  return coveragePct >= CLOSE_COVERAGE_PCT.min && coveragePct <= CLOSE_COVERAGE_PCT.max;
}

/** Returns the part of the venue's weekly sales that the lines' volumes account for, if known. */
export function calculateMeasuredSharePct(
  lines: readonly PriceLine[],
  monthlyCardTurnoverCents: number,
  rails: readonly PaymentRail[],
): number | null {
  const monthlySalesCents = calculateMonthlySalesCents(monthlyCardTurnoverCents, rails);
  if (!monthlySalesCents) return null;
  return (100 * calculateWeeklyRevenueCents(lines) * WEEKS_PER_MONTH) / monthlySalesCents;
}
