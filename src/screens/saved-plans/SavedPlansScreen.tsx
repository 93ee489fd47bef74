import { Screen, ScreenHeader } from '@/components/Screen';

export function SavedPlansScreen() {
  return (
    <Screen>
      <ScreenHeader title="SavedPlans" />
    </Screen>
  );
}
