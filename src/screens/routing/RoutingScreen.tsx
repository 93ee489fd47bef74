import { Screen, ScreenHeader } from '@/components/Screen';

export function RoutingScreen() {
  return (
    <Screen>
      <ScreenHeader title="Routing" />
    </Screen>
  );
}
