import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Keyboard } from 'react-native';
import { View } from 'tamagui';

import { IconButton } from '@/components/Button';
import { QueryScreen } from '@/components/QueryView';
import { renderRouteErrorBoundary } from '@/components/RouteErrorBoundary';
import { Screen, ScreenHeader } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { describeTaxBasis, VENUE_MODE_LABELS } from '@/domain/venue';
import { useVenue } from '@/hooks/useVenue';
import type { RouteProps, VenueTabParams } from '@/navigation/routes';
import { MenusTab } from '../menus/MenusTab';
import { PaymentsTab } from '../payments/PaymentsTab';
import { StatementTab } from '../statement/StatementTab';

const Tabs = createBottomTabNavigator<VenueTabParams>();

function PillTabBar({ state, navigation }: BottomTabBarProps) {
  return (
    <View paddingHorizontal="$lg" paddingBottom="$md">
      <SegmentedControl
        role="tablist"
        label="Venue sections"
        options={state.routeNames.map((name) => ({ value: name, label: name }))}
        value={state.routeNames[state.index]!}
        onChange={(name) => {
          Keyboard.dismiss();
          navigation.navigate(name);
        }}
      />
    </View>
  );
}

export function VenueDetailScreen({ navigation, route }: RouteProps<'VenueDetail'>) {
  const { venueId } = route.params;
  return (
    <QueryScreen title="Venue" query={useVenue(venueId)}>
      {(venue) => (
        <Screen>
          <ScreenHeader
            title={venue.name}
            subtitle={`${VENUE_MODE_LABELS[venue.mode]} · ${venue.currency} · prices ${describeTaxBasis(venue)}`}
          >
            <IconButton
              icon="edit"
              label="Edit venue"
              onPress={() => navigation.navigate('VenueForm', { venueId })}
            />
          </ScreenHeader>
          <Tabs.Navigator
            backBehavior="none"
            tabBar={(props) => <PillTabBar {...props} />}
            screenLayout={renderRouteErrorBoundary}
            screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
          >
            <Tabs.Screen name="Menus">{() => <MenusTab venue={venue} />}</Tabs.Screen>
            <Tabs.Screen name="Payments">{() => <PaymentsTab venue={venue} />}</Tabs.Screen>
            <Tabs.Screen name="Statement">{() => <StatementTab venue={venue} />}</Tabs.Screen>
          </Tabs.Navigator>
        </Screen>
      )}
    </QueryScreen>
  );
}
