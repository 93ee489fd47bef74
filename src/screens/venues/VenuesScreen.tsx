import { View } from 'tamagui';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { PageHeader, Screen } from '@/components/Screen';
import { ScreenBody, ScreenList } from '@/components/ScreenBody';
import { listVenueSummaries } from '@/database/venue.repository';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { FirstUseDisclaimer } from './FirstUseDisclaimer';
import { VenueCard } from './VenueCard';

export function VenuesScreen() {
  const navigation = useRootNavigation();
  const venuesQuery = useDatabaseQuery(['venueSummaries'], listVenueSummaries);
  const addButtonProps = {
    label: 'Add venue',
    icon: 'add',
    onPress: () => navigation.navigate('VenueForm', {}),
  } as const;

  return (
    <Screen>
      <PageHeader title="Venues">
        {venuesQuery.data?.length ? <Button {...addButtonProps} size="medium" /> : null}
      </PageHeader>
      <QueryView query={venuesQuery}>
        {(venues) =>
          venues.length === 0 ? (
            <ScreenBody isUnderTabBar>
              <FirstUseDisclaimer />
              <EmptyState
                icon="storefront"
                title="No venues yet"
                message="Add your café or restaurant to see which prices to change to cover card costs."
              >
                <Button {...addButtonProps} />
              </EmptyState>
            </ScreenBody>
          ) : (
            <ScreenList
              isUnderTabBar
              data={venues}
              keyExtractor={(venue) => venue.id}
              renderItem={({ item, index }) => (
                <View paddingBottom="$md">
                  <VenueCard venue={item} index={index} />
                </View>
              )}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
