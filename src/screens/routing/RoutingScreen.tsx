import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryScreen } from '@/components/QueryView';
import { Screen, ScreenHeader } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { listCapRates } from '@/database/cap.repository';
import { getVenue } from '@/database/venue.repository';
import { calculateSavings } from '@/domain/routing/savings';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useToday } from '@/hooks/useServices';
import type { RouteProps } from '@/navigation/routes';
import { RoutingReport } from './RoutingReport';

const TITLE = 'Routing and caps';

export function RoutingScreen({ route, navigation }: RouteProps<'Routing'>) {
  const { venueId } = route.params;
  const today = useToday();
  const query = useDatabaseQuery(['routing', venueId], async (transaction) => ({
    venue: await getVenue(transaction, venueId),
    capRates: await listCapRates(transaction),
  }));
  const openPayments = () => navigation.popTo('VenueDetail', { venueId, screen: 'Payments' });

  return (
    <QueryScreen title={TITLE} query={query}>
      {({ venue, capRates }) => (
        <Screen>
          <ScreenHeader title={TITLE} subtitle={venue.name} />
          {venue.paymentMix ? (
            <RoutingReport
              venue={venue}
              mix={venue.paymentMix}
              savings={calculateSavings(venue, capRates, today)}
              onOpenPayments={openPayments}
            />
          ) : (
            <ScreenBody>
              <EmptyState
                icon="alt-route"
                title="See what lower fees could save"
                message="The estimate starts from how your customers pay and what each card costs you."
              >
                <Button label="Add your payment mix" onPress={openPayments} />
              </EmptyState>
            </ScreenBody>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
