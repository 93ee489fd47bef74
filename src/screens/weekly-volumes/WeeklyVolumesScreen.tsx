import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryScreen } from '@/components/QueryView';
import { Screen, ScreenHeader } from '@/components/Screen';
import { useMenuWithVenue } from '@/hooks/useMenuWithVenue';
import type { RouteProps } from '@/navigation/routes';
import { VolumesEditor } from './VolumesEditor';

const TITLE = 'Weekly volumes';

export function WeeklyVolumesScreen({ navigation, route }: RouteProps<'WeeklyVolumes'>) {
  const { menuId } = route.params;
  return (
    <QueryScreen title={TITLE} query={useMenuWithVenue(menuId)}>
      {({ menu, venue }) => (
        <Screen>
          <ScreenHeader title={TITLE} subtitle={menu.name} />
          {menu.items.length > 0 ? (
            <VolumesEditor menu={menu} currency={venue.currency} />
          ) : (
            <EmptyState
              icon="bar-chart"
              title="No items yet"
              message="Add an item, then enter how many you sell."
            >
              <Button
                label="Add item"
                icon="add"
                onPress={() => navigation.navigate('ItemForm', { menuId })}
              />
            </EmptyState>
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
