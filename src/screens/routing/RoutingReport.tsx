import { useState } from 'react';

import { ListCard } from '@/components/Card';
import { Disclaimer } from '@/components/Disclaimer';
import { ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { ScreenBody } from '@/components/ScreenBody';
import { SwitchRow } from '@/components/SwitchRow';
import { getVenue, updateRoutingSettings } from '@/database/venue.repository';
import type { PaymentMix } from '@/domain/payment-mix';
import { areCapsCounted, type Savings } from '@/domain/routing/savings';
import type { RoutingSettings, Venue } from '@/domain/venue';
import { DualNetworkShareSheet, MarginSheet } from '@/forms/routing/routing.form';
import { useDatabaseWrite } from '@/hooks/useDatabaseWrite';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { RateTable } from './RateTable';
import { describePricingPlan, PRICING_PLAN_TITLES } from './saving-messages';
import { SavingResult } from './SavingResult';
import { SettingsCard } from './SettingsCard';

interface RoutingReportProps {
  venue: Venue;
  mix: PaymentMix;
  savings: Savings;
  onOpenPayments(): void;
}

export function RoutingReport({ venue, mix, savings, onOpenPayments }: RoutingReportProps) {
  const navigation = useRootNavigation();
  const venueId = venue.id;
  const [openSheet, setOpenSheet] = useState<'MARGIN' | 'DUAL_NETWORK_SHARE' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  const saveSettings = useDatabaseWrite(
    async (transaction, changes: Partial<RoutingSettings>) => {
      const storedVenue = await getVenue(transaction, venueId);
      await updateRoutingSettings(transaction, venueId, { ...storedVenue, ...changes });
    },
    { errorMessage: 'That change could not be saved. Try again.', onSuccess: closeSheet },
  );
  const sheetProps = { settings: venue, saveSettings, onClose: closeSheet };

  function getNextStep() {
    if (savings.caps.reason === 'NO_MARGIN') {
      return { label: 'Add your margin', onPress: () => setOpenSheet('MARGIN') };
    }
    if (venue.monthlyCardTurnoverCents === 0) {
      const onPress = () => navigation.navigate('VenueForm', { venueId });
      return { label: 'Add your card turnover', onPress };
    }
    if (savings.routing.yearlyCents === null) {
      return { label: 'Edit your payment mix', onPress: onOpenPayments };
    }
    return null;
  }

  return (
    <>
      <ScreenBody>
        <SavingResult savings={savings} currency={venue.currency} nextStep={getNextStep()} />
        {venue.mode === 'GENERAL' ? (
          <ListCard>
            <SwitchRow
              label="Count the caps"
              hint="The default caps are Australian. Edit them if yours differ."
              isOn={venue.hasOptedIntoCaps}
              onChange={(hasOptedIntoCaps) => saveSettings.run({ hasOptedIntoCaps })}
            />
          </ListCard>
        ) : null}
        <Notice icon="account-balance" title={PRICING_PLAN_TITLES[mix.pricingPlan]}>
          {describePricingPlan(mix.pricingPlan, areCapsCounted(venue))}
        </Notice>
        {mix.isEstimate ? (
          <Notice
            tone="warning"
            title="Your card split is an estimate."
            action={{
              label: 'Edit',
              accessibilityLabel: 'Edit card split',
              onPress: onOpenPayments,
            }}
          >
            Your own shares give a better figure.
          </Notice>
        ) : null}
        {savings.rails.length > 0 ? (
          <RateTable rails={savings.rails} venue={venue} mix={mix} />
        ) : null}
        <SettingsCard
          settings={venue}
          onEditMargin={() => setOpenSheet('MARGIN')}
          onEditDualNetworkShare={() => setOpenSheet('DUAL_NETWORK_SHARE')}
          onRoutingChange={(isRoutingEnabled) => saveSettings.run({ isRoutingEnabled })}
        />
        <ListCard>
          <ListRow
            icon="percent"
            title="Edit the caps"
            subtitle="The table behind this estimate"
            onPress={() => navigation.navigate('CapTable')}
          />
          <ListRow
            icon="description"
            title="Negotiation brief"
            subtitle="Put these figures to your provider"
            onPress={() => navigation.navigate('BriefBuilder', { venueId })}
          />
        </ListCard>
        <Disclaimer />
      </ScreenBody>
      {openSheet === 'MARGIN' ? <MarginSheet {...sheetProps} /> : null}
      {openSheet === 'DUAL_NETWORK_SHARE' ? <DualNetworkShareSheet {...sheetProps} /> : null}
    </>
  );
}
