import { Screen, ScreenHeader } from '@/components/Screen';

export function SavedPlanScreen() {
  return (
    <Screen>
      <ScreenHeader title="SavedPlan" />
    </Screen>
  );
}
