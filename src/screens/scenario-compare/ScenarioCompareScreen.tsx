import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryScreen } from '@/components/QueryView';
import { Screen, ScreenHeader } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { listCapRates } from '@/database/cap.repository';
import { listMenuSummaries } from '@/database/menu.repository';
import { getVenue } from '@/database/venue.repository';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import type { RouteProps } from '@/navigation/routes';
import { ComparisonContent } from './ComparisonContent';

const TITLE = 'Compare scenarios';

export function ScenarioCompareScreen({ navigation, route }: RouteProps<'ScenarioCompare'>) {
  const { venueId } = route.params;
  const query = useDatabaseQuery(['scenarioCompare', venueId], async (transaction) => ({
    venue: await getVenue(transaction, venueId),
    menus: await listMenuSummaries(transaction, venueId),
    capRates: await listCapRates(transaction),
  }));
  const openPayments = () => navigation.popTo('VenueDetail', { venueId, screen: 'Payments' });

  return (
    <QueryScreen title={TITLE} query={query}>
      {({ venue, menus, capRates }) => (
        <Screen>
          <ScreenHeader title={TITLE} subtitle={venue.name} />
          <ScreenBody>
            {venue.paymentMix ? (
              <ComparisonContent
                venue={venue}
                mix={venue.paymentMix}
                capRates={capRates}
                isRepriced={menus.some((menu) => menu.repricedAt !== null)}
                onOpenPayments={openPayments}
              />
            ) : (
              <EmptyState
                icon="compare-arrows"
                title="Nothing to compare yet"
                message="Add what cards cost you to see what you keep with and without a surcharge."
              >
                <Button label="Add your payment mix" onPress={openPayments} />
              </EmptyState>
            )}
          </ScreenBody>
        </Screen>
      )}
    </QueryScreen>
  );
}
