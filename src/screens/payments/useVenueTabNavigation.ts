import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';

import type { VenueTabParams } from '@/navigation/routes';

export function useVenueTabNavigation() {
  return useNavigation<BottomTabNavigationProp<VenueTabParams>>();
}
