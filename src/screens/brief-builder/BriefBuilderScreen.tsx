import { Screen, ScreenHeader } from '@/components/Screen';

export function BriefBuilderScreen() {
  return (
    <Screen>
      <ScreenHeader title="BriefBuilder" />
    </Screen>
  );
}
