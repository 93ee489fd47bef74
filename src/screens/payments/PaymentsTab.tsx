import { Text } from '@/components/Text';
import type { Venue } from '@/domain/venue';

export function PaymentsTab({ venue }: { venue: Venue }) {
  return <Text>{venue.name}</Text>;
}
