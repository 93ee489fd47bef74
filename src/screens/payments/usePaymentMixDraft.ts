import { useWatch } from 'react-hook-form';

import { parsePriceCents } from '@/domain/money';
import { calculateTotalSharePct, isShareTotalValid } from '@/domain/payment-mix';
import type { Venue } from '@/domain/venue';
import { toPaymentRails } from '@/forms/payment-mix/payment-mix.mapping';
import type { PaymentMixFormApi } from '@/forms/payment-mix/usePaymentMixForm';

/** Returns the mix as typed so far. The caller renders again on every edit of it. */
export function usePaymentMixDraft({ control }: PaymentMixFormApi, venue: Venue) {
  const [cardRails, cashShare, averageTransaction, isEstimate] = useWatch({
    control,
    name: ['cardRails', 'cashShare', 'averageTransaction', 'isEstimate'],
  });
  const rails = toPaymentRails({ cardRails, cashShare }, venue.paymentMix);
  const totalSharePct = calculateTotalSharePct(rails);
  return {
    rails,
    averageTransactionCents: parsePriceCents(averageTransaction),
    isEstimate,
    totalSharePct,
    isTotalValid: isShareTotalValid(totalSharePct),
  };
}

export type PaymentMixDraft = ReturnType<typeof usePaymentMixDraft>;
