import { Screen, ScreenHeader } from '@/components/Screen';

export function ExportScreen() {
  return (
    <Screen>
      <ScreenHeader title="Export" />
    </Screen>
  );
}
