import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { renderRouteErrorBoundary } from '@/components/RouteErrorBoundary';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { VenuesScreen } from '@/screens/venues/VenuesScreen';
import { FloatingTabBar } from './FloatingTabBar';
import type { HomeTabParams } from './routes';

const Tabs = createBottomTabNavigator<HomeTabParams>();

export function HomeTabs() {
  return (
    <Tabs.Navigator
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenLayout={renderRouteErrorBoundary}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Venues" component={VenuesScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
