import { getVenue } from '@/database/venue.repository';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useVenue(venueId: string) {
  return useDatabaseQuery(['venue', venueId], (transaction) => getVenue(transaction, venueId));
}
