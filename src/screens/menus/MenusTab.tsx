import { useState } from 'react';

import { ListCard } from '@/components/Card';
import { Disclaimer } from '@/components/Disclaimer';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { ScreenBody } from '@/components/ScreenBody';
import { SectionHeader } from '@/components/SectionHeader';
import { insertMenu, listMenuSummaries } from '@/database/menu.repository';
import type { Venue } from '@/domain/venue';
import { MenuNameSheet } from '@/forms/menu-name/menu-name.form';
import { useDatabaseQuery } from '@/hooks/useDatabaseQuery';
import { useDatabaseWrite } from '@/hooks/useDatabaseWrite';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { PendingReviews } from '../photo-capture/PendingReviews';
import { MenuList } from './MenuList';
import { MenuSourceTiles } from './MenuSourceTiles';
import { VenueOverview } from './VenueOverview';

export function MenusTab({ venue }: { venue: Venue }) {
  const venueId = venue.id;
  const navigation = useRootNavigation();
  const [isNamingMenu, setIsNamingMenu] = useState(false);
  const menusQuery = useDatabaseQuery(['menuSummaries', venueId], (transaction) =>
    listMenuSummaries(transaction, venueId),
  );
  const createMenu = useDatabaseWrite(
    (transaction, name: string) => insertMenu(transaction, { venueId, name, source: 'MANUAL' }),
    {
      errorMessage: 'The menu could not be created. Try again.',
      onSuccess: (menuId) => {
        setIsNamingMenu(false);
        navigation.navigate('MenuEditor', { menuId });
      },
    },
  );

  return (
    <QueryView query={menusQuery}>
      {(menus) => (
        <ScreenBody>
          <VenueOverview venue={venue} menus={menus} onNewMenu={() => setIsNamingMenu(true)} />
          <SectionHeader
            title="Menus"
            hint={
              menus.length === 0
                ? 'Type one in, import your till’s file or take a photo.'
                : undefined
            }
          />
          <PendingReviews venueId={venueId} />
          <MenuList menus={menus} />
          <MenuSourceTiles venueId={venueId} onNewMenu={() => setIsNamingMenu(true)} />
          <ListCard>
            <ListRow
              icon="compare-arrows"
              title="Compare scenarios"
              subtitle="With and without a surcharge"
              onPress={() => navigation.navigate('ScenarioCompare', { venueId })}
            />
            <ListRow
              icon="alt-route"
              title="Routing and caps"
              subtitle="What lower fees could save"
              onPress={() => navigation.navigate('Routing', { venueId })}
            />
            <ListRow
              icon="description"
              title="Negotiation brief"
              subtitle="Ask for a better rate"
              onPress={() => navigation.navigate('BriefBuilder', { venueId })}
            />
          </ListCard>
          <Disclaimer />
          {isNamingMenu ? (
            <MenuNameSheet
              title="New menu"
              submitLabel="Create menu"
              initialName={menus.length === 0 ? 'Main menu' : ''}
              saveName={createMenu}
              onClose={() => setIsNamingMenu(false)}
            />
          ) : null}
        </ScreenBody>
      )}
    </QueryView>
  );
}
