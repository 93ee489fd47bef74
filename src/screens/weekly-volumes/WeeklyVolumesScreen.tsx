import { Screen, ScreenHeader } from '@/components/Screen';

export function WeeklyVolumesScreen() {
  return (
    <Screen>
      <ScreenHeader title="WeeklyVolumes" />
    </Screen>
  );
}
