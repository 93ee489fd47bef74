import { Screen, ScreenHeader } from '@/components/Screen';

export function ItemFormScreen() {
  return (
    <Screen>
      <ScreenHeader title="ItemForm" />
    </Screen>
  );
}
