import { useState } from 'react';
import { YStack } from 'tamagui';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ScreenBody } from '@/components/ScreenBody';
import { savePaymentMix } from '@/database/payment-mix.repository';
import type { PaymentMix } from '@/domain/payment-mix';
import type { Venue } from '@/domain/venue';
import { OneRateSheet } from '@/forms/one-rate/one-rate.form';
import { useDatabaseWrite } from '@/hooks/useDatabaseWrite';
import { SAVE_ERROR_MESSAGE } from './save-error-message';
import { useVenueTabNavigation } from './useVenueTabNavigation';

interface PaymentMixEmptyStateProps {
  venue: Venue;
  onOpenEditor(): void;
}

export function PaymentMixEmptyState({ venue, onOpenEditor }: PaymentMixEmptyStateProps) {
  const tabNavigation = useVenueTabNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const saveMix = useDatabaseWrite(
    (transaction, mix: PaymentMix) => savePaymentMix(transaction, venue.id, mix),
    {
      errorMessage: SAVE_ERROR_MESSAGE,
      onSuccess: () => {
        setIsSheetOpen(false);
        tabNavigation.navigate('Menus');
      },
    },
  );

  return (
    <ScreenBody>
      <EmptyState
        icon="credit-card"
        title="What do cards cost you?"
        message="One rate is enough to start. You can add each card type later."
      >
        <YStack alignSelf="stretch" gap="$xs" paddingTop="$sm">
          <Button label="One rate for all cards" onPress={() => setIsSheetOpen(true)} />
          <Button label="Enter each card type" variant="plain" onPress={onOpenEditor} />
        </YStack>
      </EmptyState>
      {isSheetOpen ? (
        <OneRateSheet
          currency={venue.currency}
          submitLabel="Save payment mix"
          isBusy={saveMix.isRunning}
          onSubmit={saveMix.run}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </ScreenBody>
  );
}
