import { Screen, ScreenHeader } from '@/components/Screen';

export function MenuImportScreen() {
  return (
    <Screen>
      <ScreenHeader title="MenuImport" />
    </Screen>
  );
}
