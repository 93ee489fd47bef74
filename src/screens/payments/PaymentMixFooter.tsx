import { Button } from '@/components/Button';
import { ScreenFooter } from '@/components/ScreenFooter';
import { calculateUnassignedSharePct, formatDecimalShare } from '@/domain/payment-mix';
import { formatPercent } from '@/domain/percent';
import { calculateDraftCostPct } from '@/domain/pricing/draft-cost';
import type { Venue } from '@/domain/venue';
import type { PaymentMixFormApi } from '@/forms/payment-mix/usePaymentMixForm';
import { usePaymentMixDraft, type PaymentMixDraft } from './usePaymentMixDraft';

function describeCorrection({ totalSharePct }: PaymentMixDraft): string {
  const unassignedSharePct = calculateUnassignedSharePct(totalSharePct);
  const share = `${formatDecimalShare(Math.abs(unassignedSharePct))}%`;
  return unassignedSharePct > 0 ? `Add ${share} more to save` : `Take off ${share} to save`;
}

function describeCost({ rails, averageTransactionCents }: PaymentMixDraft): string {
  const costPct = calculateDraftCostPct(rails, averageTransactionCents);
  if (costPct === null) return 'Add your average sale to see the cost';
  return `Cards cost ${formatPercent(costPct)} of all sales`;
}

interface PaymentMixFooterProps {
  form: PaymentMixFormApi;
  venue: Venue;
  isSaving: boolean;
  onSave(): void;
}

export function PaymentMixFooter({ form, venue, isSaving, onSave }: PaymentMixFooterProps) {
  const draft = usePaymentMixDraft(form, venue);
  const color = draft.isTotalValid ? undefined : '$danger';
  return (
    <ScreenFooter
      summary={{
        title: `Shares total ${formatDecimalShare(draft.totalSharePct)}%`,
        hint: draft.isTotalValid ? describeCost(draft) : describeCorrection(draft),
        titleColor: color,
        hintColor: color,
      }}
    >
      <Button label="Save" isDisabled={!draft.isTotalValid} isBusy={isSaving} onPress={onSave} />
    </ScreenFooter>
  );
}
