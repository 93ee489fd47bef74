import { Screen, ScreenHeader } from '@/components/Screen';

export function ScenarioCompareScreen() {
  return (
    <Screen>
      <ScreenHeader title="ScenarioCompare" />
    </Screen>
  );
}
