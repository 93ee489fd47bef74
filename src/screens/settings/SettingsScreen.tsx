import { Screen, ScreenHeader } from '@/components/Screen';

export function SettingsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
    </Screen>
  );
}
