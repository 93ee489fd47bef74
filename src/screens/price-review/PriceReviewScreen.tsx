import { Screen, ScreenHeader } from '@/components/Screen';

export function PriceReviewScreen() {
  return (
    <Screen>
      <ScreenHeader title="PriceReview" />
    </Screen>
  );
}
