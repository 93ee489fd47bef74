import { formatCount, formatNumber } from '@/domain/count';
import { formatMoney, formatSignedMoney } from '@/domain/money';
import { formatSignedPercent } from '@/domain/percent';
import { calculateCoveragePct, isCoverageClose } from '@/domain/pricing/revenue';
import { getRoundingRuleLabel } from '@/domain/pricing/rounding';
import type { PlanResult, SavedPlanSummary } from '@/domain/pricing/saved-plan';
import { SCENARIO_LABELS } from '@/domain/pricing/scenario';

export const NO_VOLUME_TEXT = 'Add volumes for this measure';
export const COMPARISON_ONLY_TEXT = 'Comparison only';

/** Below this, an uplift would read as +0.00%. */
const SMALLEST_SHORT_UPLIFT_PCT = 0.005;

export function formatUplift(upliftPct: number): string {
  if (upliftPct <= 0) return 'No rise needed';
  return formatSignedPercent(upliftPct, upliftPct < SMALLEST_SHORT_UPLIFT_PCT ? 4 : 2);
}

/** `11 of 45 prices` */
export function formatRaisedShare(raisedCount: number, lineCount: number): string {
  return `${formatNumber(raisedCount)} of ${formatCount(lineCount, 'price')}`;
}

/** `399%`, with a typographic minus where lowered prices outweigh the rises. */
export function formatCoverage(coveragePct: number): string {
  return `${coveragePct < 0 ? '−' : ''}${formatNumber(Math.abs(coveragePct))}%`;
}

export function getCoverageTone(coveragePct: number) {
  return isCoverageClose(coveragePct) ? 'success' : 'warning';
}

/** Describes a plan's weekly revenue change against its target. */
export function describeResult(
  result: Omit<PlanResult, 'upliftPct'>,
  lineCount: number,
  currency: string,
) {
  const { weeklyRevenueChangeCents: changeCents, weeklyTargetCents: targetCents } = result;
  if (changeCents === null || targetCents === null) {
    return {
      title:
        result.raisedCount === 0
          ? 'No prices raised'
          : `${formatRaisedShare(result.raisedCount, lineCount)} raised`,
      hint: NO_VOLUME_TEXT,
    };
  }
  const title =
    changeCents === 0 ? 'No change in sales' : `${formatSignedMoney(changeCents, currency)} a week`;
  const coveragePct = calculateCoveragePct(changeCents, targetCents);
  if (coveragePct === null) return { title, hint: 'Nothing to recover' };
  return {
    title,
    hint: `Covers ${formatCoverage(coveragePct)} of the ${formatMoney(targetCents, currency)} needed`,
    hintColor: `$${getCoverageTone(coveragePct)}` as const,
  };
}

/** `No surcharge · Up to 50c · balanced` */
export function describeChoices(plan: SavedPlanSummary, currency: string): string {
  const parts = [SCENARIO_LABELS[plan.scenario], getRoundingRuleLabel(plan.roundingRule, currency)];
  return (plan.isBalanced ? [...parts, 'balanced'] : parts).join(' · ');
}
