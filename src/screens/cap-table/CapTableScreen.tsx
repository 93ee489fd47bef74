import { Screen, ScreenHeader } from '@/components/Screen';

export function CapTableScreen() {
  return (
    <Screen>
      <ScreenHeader title="CapTable" />
    </Screen>
  );
}
