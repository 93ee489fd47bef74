import { Notice } from '@/components/Notice';
import { formatMoney } from '@/domain/money';
import { RAIL_LABELS } from '@/domain/payment-mix';
import type { ScenarioComparison } from '@/domain/pricing/scenario-comparison';
import { formatList } from '@/domain/text';

interface DifferenceNoticeProps {
  comparison: ScenarioComparison;
  currency: string;
}

/** Explains the gap between the two net takes, which exists when a rail's cost was absorbed. */
export function DifferenceNotice({ comparison, currency }: DifferenceNoticeProps) {
  const { absorbedRailKinds, hasRecoveredCost, beforeNetTake } = comparison;
  if (absorbedRailKinds.length === 0) return null;
  if (!hasRecoveredCost) {
    return (
      <Notice title="You never surcharged,">
        so no rise is needed. “Keep surcharge” shows prices raised for the card costs you pay
        yourself. To recover them, choose “Cover all card costs” in a plan.
      </Notice>
    );
  }
  return (
    <Notice title="Why they differ.">
      You didn’t surcharge {formatList(absorbedRailKinds.map((kind) => RAIL_LABELS[kind]))}. “Keep
      surcharge” raises prices to recover that cost too. “No surcharge” leaves you the{' '}
      {formatMoney(beforeNetTake.perReferenceSalesCents, currency)} you kept before.
    </Notice>
  );
}
