import { useState } from 'react';

import { DividedList } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import type { MenuSummary } from '@/domain/menu/menu';
import type { Venue } from '@/domain/venue';
import { useToday } from '@/hooks/useServices';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { describeMenu } from './MenuList';
import { SetupChecklist } from './SetupChecklist';
import { VenueResultCard } from './VenueResultCard';

interface VenueOverviewProps {
  venue: Venue;
  menus: readonly MenuSummary[];
  onNewMenu(): void;
}

/** The venue's result once it can be planned, and until then the steps that are left. */
export function VenueOverview({ venue, menus, onNewMenu }: VenueOverviewProps) {
  const navigation = useRootNavigation();
  const today = useToday();
  const [isChoosingMenu, setIsChoosingMenu] = useState(false);
  const plannableMenus = menus.filter((menu) => menu.itemCount > 0);
  const [firstPlannableMenu] = plannableMenus;

  function openPlan(menu: MenuSummary) {
    setIsChoosingMenu(false);
    navigation.navigate('RepricePlan', { menuId: menu.id });
  }

  function handlePlan(menu: MenuSummary) {
    if (plannableMenus.length === 1) openPlan(menu);
    else setIsChoosingMenu(true);
  }

  function handleAddMenu() {
    const [emptyMenu] = menus;
    if (emptyMenu) navigation.navigate('MenuEditor', { menuId: emptyMenu.id });
    else onNewMenu();
  }

  return (
    <>
      {venue.paymentMix ? (
        <VenueResultCard
          venue={venue}
          mix={venue.paymentMix}
          menus={plannableMenus}
          onPlan={firstPlannableMenu && (() => handlePlan(firstPlannableMenu))}
        />
      ) : null}
      {venue.paymentMix && firstPlannableMenu ? null : (
        <SetupChecklist
          venue={venue}
          hasMenu={firstPlannableMenu !== undefined}
          onAddMenu={handleAddMenu}
        />
      )}
      {isChoosingMenu ? (
        <Sheet title="Which menu?" onClose={() => setIsChoosingMenu(false)}>
          <DividedList>
            {plannableMenus.map((menu) => (
              <ListRow
                key={menu.id}
                icon="restaurant-menu"
                title={menu.name}
                subtitle={describeMenu(menu, today)}
                onPress={() => openPlan(menu)}
              />
            ))}
          </DividedList>
        </Sheet>
      ) : null}
    </>
  );
}
