import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryScreen, QueryView } from '@/components/QueryView';
import { Screen, ScreenHeader } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { useMenuWithVenue } from '@/hooks/useMenuWithVenue';
import { usePlanSummaries } from '@/hooks/useSavedPlans';
import type { RouteProps } from '@/navigation/routes';
import { ExportFiles } from './ExportFiles';

const TITLE = 'Export';

export function ExportScreen({ route, navigation }: RouteProps<'Export'>) {
  const { menuId, planId } = route.params;
  const menuQuery = useMenuWithVenue(menuId);
  const plansQuery = usePlanSummaries(menuId);

  const emptyState = (
    <ScreenBody>
      <EmptyState
        icon="ios-share"
        title="Nothing to export yet"
        message="Add items to this menu, then print it or send it to your till."
      >
        <Button label="Add an item" onPress={() => navigation.navigate('ItemForm', { menuId })} />
      </EmptyState>
    </ScreenBody>
  );

  return (
    <QueryScreen title={TITLE} query={menuQuery}>
      {({ menu, venue }) => (
        <Screen>
          <ScreenHeader title={TITLE} subtitle={menu.name} />
          <QueryView query={plansQuery}>
            {(plans) =>
              menu.items.length === 0 && plans.length === 0 ? (
                emptyState
              ) : (
                <ExportFiles venue={venue} menu={menu} plans={plans} initialPlanId={planId} />
              )
            }
          </QueryView>
        </Screen>
      )}
    </QueryScreen>
  );
}
