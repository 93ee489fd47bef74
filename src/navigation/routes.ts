import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type HomeTabParams = {
  Venues: undefined;
  Settings: undefined;
};

export type VenueTabParams = {
  Menus: undefined;
  Payments: undefined;
  Statement: undefined;
};

export type RootStackParams = {
  Home: NavigatorScreenParams<HomeTabParams> | undefined;
  VenueForm: { venueId?: string };
  VenueDetail: { venueId: string; screen?: keyof VenueTabParams };
  MenuEditor: { menuId: string };
  ItemForm: { menuId: string; itemId?: string; category?: string };
  WeeklyVolumes: { menuId: string };
  /** With `sourcePlanId`, starts from that saved plan's choices. */
  RepricePlan: { menuId: string; sourcePlanId?: string };
  SavedPlans: { menuId: string };
  SavedPlan: { menuId: string; planId: string };
  ScenarioCompare: { venueId: string };
  StatementEntry: { venueId: string; statementId?: string };
  /** With `menuId`, that menu is the proposed target. */
  MenuImport: { venueId: string; menuId?: string };
  /** With `planId`, that plan is selected. */
  Export: { menuId: string; planId?: string };
  PhotoCapture: { venueId: string; menuId?: string };
  PriceReview: { venueId: string; photoId: string; menuId?: string };
  Routing: { venueId: string };
  CapTable: undefined;
  BriefBuilder: { venueId: string };
};

export type RouteProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;

export type RootNavigation = RouteProps<keyof RootStackParams>['navigation'];
