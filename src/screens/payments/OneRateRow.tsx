import { useState } from 'react';

import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { parsePriceCents } from '@/domain/money';
import type { PaymentMix } from '@/domain/payment-mix';
import { OneRateSheet } from '@/forms/one-rate/one-rate.form';
import { toPaymentMixFormValues } from '@/forms/payment-mix/payment-mix.mapping';
import type { PaymentMixFormApi } from '@/forms/payment-mix/usePaymentMixForm';
import { showToast } from '@/stores/toast.store';

/** Fills `form` from the one-rate questions, and leaves saving it to the user. */
export function OneRateRow({ form, currency }: { form: PaymentMixFormApi; currency: string }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleSubmit(paymentMix: PaymentMix) {
    const values = toPaymentMixFormValues({ paymentMix, acquirerMarginPct: null });
    const acquirerMargin = form.getValues('acquirerMargin');
    form.reset({ ...values, acquirerMargin }, { keepDefaultValues: true });
    setIsSheetOpen(false);
    showToast({ message: 'Card types filled in. Tap Save to keep them.' });
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="percent"
          title="Use one rate instead"
          subtitle="Replaces the shares and rates above"
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen ? (
        <OneRateSheet
          currency={currency}
          initialAverageTransactionCents={
            parsePriceCents(form.getValues('averageTransaction')) ?? undefined
          }
          submitLabel="Fill in card types"
          onSubmit={handleSubmit}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
}
