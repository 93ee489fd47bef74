import { Screen, ScreenHeader } from '@/components/Screen';

export function RepricePlanScreen() {
  return (
    <Screen>
      <ScreenHeader title="RepricePlan" />
    </Screen>
  );
}
