import { useState } from 'react';

import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { formatWholeMoney } from '@/domain/money';
import type { PaymentMix } from '@/domain/payment-mix';
import { SENSITIVITY_MAX_CENTS, SENSITIVITY_MIN_CENTS } from '@/domain/pricing/scenario-comparison';
import type { CapRate } from '@/domain/routing/cap';
import type { Venue } from '@/domain/venue';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { AverageSaleSheet } from './AverageSaleSheet';
import { PricingPlanSheet } from './PricingPlanSheet';

interface ResultFactorsProps {
  venue: Venue;
  mix: PaymentMix;
  capRates: readonly CapRate[];
}

export function ResultFactors({ venue, mix, capRates }: ResultFactorsProps) {
  const navigation = useRootNavigation();
  const [openSheet, setOpenSheet] = useState<'averageSale' | 'pricingPlan' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const minimumSale = formatWholeMoney(SENSITIVITY_MIN_CENTS, venue.currency);
  const maximumSale = formatWholeMoney(SENSITIVITY_MAX_CENTS, venue.currency);
  return (
    <>
      <SectionHeader title="What moves the result" />
      <ListCard>
        <ListRow
          icon="receipt-long"
          title="Average sale"
          subtitle={`See the rise from ${minimumSale} to ${maximumSale} a sale`}
          onPress={() => setOpenSheet('averageSale')}
        />
        <ListRow
          icon="account-balance"
          title="Pricing plan"
          subtitle="Blended, interchange-plus or flat"
          onPress={() => setOpenSheet('pricingPlan')}
        />
      </ListCard>
      {openSheet === 'averageSale' ? (
        <AverageSaleSheet mix={mix} currency={venue.currency} onClose={closeSheet} />
      ) : null}
      {openSheet === 'pricingPlan' ? (
        <PricingPlanSheet
          venue={venue}
          mix={mix}
          capRates={capRates}

          onOpenRouting={() => {
            closeSheet();
            navigation.navigate('Routing', { venueId: venue.id });
          }}
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
}
