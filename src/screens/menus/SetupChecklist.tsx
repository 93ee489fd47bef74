import { Card, DividedList } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import type { Venue } from '@/domain/venue';
import { useRootNavigation } from '@/navigation/useRootNavigation';

const DONE_ROW_PROPS = { icon: 'check', tone: 'success', subtitle: 'Done' } as const;

interface SetupChecklistProps {
  venue: Venue;
  hasMenu: boolean;
  onAddMenu(): void;
}

export function SetupChecklist({ venue, hasMenu, onAddMenu }: SetupChecklistProps) {
  const navigation = useRootNavigation();
  return (
    <Card gap="$xs" paddingBottom="$xs">
      <Text role="heading" variant="header">
        Three steps to new prices
      </Text>
      <DividedList>
        {venue.paymentMix ? (
          <ListRow title="Payment mix" {...DONE_ROW_PROPS} />
        ) : (
          <ListRow
            icon="credit-card"
            title="Add your payment mix"
            subtitle="One card rate is enough to start"
            onPress={() =>
              navigation.navigate('VenueDetail', { venueId: venue.id, screen: 'Payments' })
            }
          />
        )}
        {hasMenu ? (
          <ListRow title="Menu" {...DONE_ROW_PROPS} />
        ) : (
          <ListRow
            icon="restaurant-menu"
            title="Add a menu"
            subtitle="Your items and today’s prices"
            onPress={onAddMenu}
          />
        )}
        <ListRow
          icon="sell"
          tone="textMuted"
          title="Plan new prices"
          subtitle="Ready once the first two are done"
        />
      </DividedList>
    </Card>
  );
}
