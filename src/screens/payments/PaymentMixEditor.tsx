import { Keyboard } from 'react-native';

import { ScreenBody } from '@/components/ScreenBody';
import type { Transaction } from '@/database/database';
import { savePaymentMix } from '@/database/payment-mix.repository';
import { getVenue, updateRoutingSettings } from '@/database/venue.repository';
import type { Venue } from '@/domain/venue';
import { PaymentMixForm } from '@/forms/payment-mix/payment-mix.form';
import {
  toPaymentMixFormValues,
  toPaymentSettings,
  type PaymentSettings,
} from '@/forms/payment-mix/payment-mix.mapping';
import { usePaymentMixForm } from '@/forms/payment-mix/usePaymentMixForm';
import { useDatabaseWrite } from '@/hooks/useDatabaseWrite';
import { showToast } from '@/stores/toast.store';
import { OneRateRow } from './OneRateRow';
import { PaymentMixFooter } from './PaymentMixFooter';
import { SAVE_ERROR_MESSAGE } from './save-error-message';
import { ShareCard } from './ShareCard';
import { useUnsavedPaymentsGuard } from './useUnsavedPaymentsGuard';
import { useVenueTabNavigation } from './useVenueTabNavigation';

async function savePaymentSettings(
  transaction: Transaction,
  venueId: string,
  { paymentMix, acquirerMarginPct }: PaymentSettings,
) {
  const storedVenue = await getVenue(transaction, venueId);
  await savePaymentMix(transaction, venueId, paymentMix);
  await updateRoutingSettings(transaction, venueId, { ...storedVenue, acquirerMarginPct });
}

export function PaymentMixEditor({ venue }: { venue: Venue }) {
  const tabNavigation = useVenueTabNavigation();
  const form = usePaymentMixForm(venue);
  const discardDialog = useUnsavedPaymentsGuard(form.formState.isDirty);
  const isFirstMix = venue.paymentMix === null;

  const saveSettings = useDatabaseWrite(
    (transaction, settings: PaymentSettings) =>
      savePaymentSettings(transaction, venue.id, settings),
    {
      errorMessage: SAVE_ERROR_MESSAGE,
      onSuccess: (_, settings) => {
        form.reset(toPaymentMixFormValues(settings));
        Keyboard.dismiss();
        if (isFirstMix) tabNavigation.navigate('Menus');
        else showToast({ message: 'Payment mix saved' });
      },
    },
  );
  const handleSave = form.handleSubmit((values) =>
    saveSettings.run(toPaymentSettings(values, venue.paymentMix)),
  );

  return (
    <>
      <ScreenBody>
        <ShareCard form={form} venue={venue} />
        <PaymentMixForm form={form} venue={venue} />
        <OneRateRow form={form} currency={venue.currency} />
      </ScreenBody>
      <PaymentMixFooter
        form={form}
        venue={venue}
        isSaving={saveSettings.isRunning}
        onSave={handleSave}
      />
      {discardDialog}
    </>
  );
}
