import { YStack } from 'tamagui';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenFooter } from '@/components/ScreenFooter';
import { getTaxName, type Venue } from '@/domain/venue';
import { useRootNavigation } from '@/navigation/useRootNavigation';

export function NoStatements({ venue }: { venue: Venue }) {
  const navigation = useRootNavigation();
  return (
    <>
      <ScreenBody>
        <YStack>
          <EmptyState
            icon="receipt-long"
            title="What do cards really cost you?"
            message="Have your merchant statement ready. You need its dates and three numbers."
          />
        </YStack>
        <ListCard>
          <ListRow icon="credit-card" title="Card turnover" subtitle="All card sales, no cash" />
          <ListRow
            icon="account-balance"
            title="Total fees"
            subtitle={`With ${getTaxName(venue.mode)} and terminal rental`}
          />
          <ListRow icon="tag" title="Number of sales" subtitle="Often called transactions" />
        </ListCard>
      </ScreenBody>
      <ScreenFooter>
        <Button
          label="Add statement"
          icon="add"
          onPress={() => navigation.navigate('StatementEntry', { venueId: venue.id })}
        />
      </ScreenFooter>
    </>
  );
}
