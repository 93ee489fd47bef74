import { Screen, ScreenHeader } from '@/components/Screen';

export function StatementEntryScreen() {
  return (
    <Screen>
      <ScreenHeader title="StatementEntry" />
    </Screen>
  );
}
