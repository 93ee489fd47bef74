import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';
import { useThemeName } from 'tamagui';

import { renderRouteErrorBoundary } from '@/components/RouteErrorBoundary';
import { BriefBuilderScreen } from '@/screens/brief-builder/BriefBuilderScreen';
import { CapTableScreen } from '@/screens/cap-table/CapTableScreen';
import { ExportScreen } from '@/screens/export/ExportScreen';
import { ItemFormScreen } from '@/screens/item-form/ItemFormScreen';
import { MenuEditorScreen } from '@/screens/menu-editor/MenuEditorScreen';
import { MenuImportScreen } from '@/screens/menu-import/MenuImportScreen';
import { PhotoCaptureScreen } from '@/screens/photo-capture/PhotoCaptureScreen';
import { PriceReviewScreen } from '@/screens/price-review/PriceReviewScreen';
import { RepricePlanScreen } from '@/screens/reprice-plan/RepricePlanScreen';
import { RoutingScreen } from '@/screens/routing/RoutingScreen';
import { SavedPlanScreen } from '@/screens/saved-plan/SavedPlanScreen';
import { SavedPlansScreen } from '@/screens/saved-plans/SavedPlansScreen';
import { ScenarioCompareScreen } from '@/screens/scenario-compare/ScenarioCompareScreen';
import { StatementEntryScreen } from '@/screens/statement-entry/StatementEntryScreen';
import { VenueDetailScreen } from '@/screens/venue-detail/VenueDetailScreen';
import { VenueFormScreen } from '@/screens/venue-form/VenueFormScreen';
import { WeeklyVolumesScreen } from '@/screens/weekly-volumes/WeeklyVolumesScreen';
import { useColorResolver } from '@/theme/colors';
import { HomeTabs } from './HomeTabs';
import type { RootStackParams } from './routes';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator() {
  const resolveColor = useColorResolver();
  const isMotionReduced = useReducedMotion();
  const baseTheme = useThemeName() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = { ...baseTheme.colors, background: resolveColor('$background') };
  return (
    <NavigationContainer theme={{ ...baseTheme, colors }} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenLayout={renderRouteErrorBoundary}
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'none' : 'default' }}
      >
        <Stack.Screen name="Home" component={HomeTabs} />
        <Stack.Screen name="VenueForm" component={VenueFormScreen} />
        <Stack.Screen name="VenueDetail" component={VenueDetailScreen} />
        <Stack.Screen name="MenuEditor" component={MenuEditorScreen} />
        <Stack.Screen name="ItemForm" component={ItemFormScreen} />
        <Stack.Screen name="WeeklyVolumes" component={WeeklyVolumesScreen} />
        <Stack.Screen name="RepricePlan" component={RepricePlanScreen} />
        <Stack.Screen name="SavedPlans" component={SavedPlansScreen} />
        <Stack.Screen name="SavedPlan" component={SavedPlanScreen} />
        <Stack.Screen name="ScenarioCompare" component={ScenarioCompareScreen} />
        <Stack.Screen name="StatementEntry" component={StatementEntryScreen} />
        <Stack.Screen name="MenuImport" component={MenuImportScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="PhotoCapture" component={PhotoCaptureScreen} />
        <Stack.Screen name="PriceReview" component={PriceReviewScreen} />
        <Stack.Screen name="Routing" component={RoutingScreen} />
        <Stack.Screen name="CapTable" component={CapTableScreen} />
        <Stack.Screen name="BriefBuilder" component={BriefBuilderScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
