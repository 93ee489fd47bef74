import { useQueryClient } from '@tanstack/react-query';

import {
  getPriceReview,
  listPendingReviews,
  updateReviewStatus,
} from '@/database/photo.repository';
import { listMenuSummaries } from '@/database/menu.repository';
import { getVenue } from '@/database/venue.repository';
import type { ReviewStatus } from '@/domain/capture/price-review';
import { hideStatusToast, showToast } from '@/stores/toast.store';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useServices } from './useServices';

const QUERY_KEY_PREFIX = 'priceReviews';

export function usePendingReviews(venueId: string) {
  return useDatabaseQuery([QUERY_KEY_PREFIX, venueId], (transaction) =>
    listPendingReviews(transaction, venueId),
  );
}

export function usePriceReview(venueId: string, photoId: string) {
  return useDatabaseQuery([QUERY_KEY_PREFIX, venueId, photoId], async (transaction) => ({
    review: await getPriceReview(transaction, photoId),
    venue: await getVenue(transaction, venueId),
    menus: await listMenuSummaries(transaction, venueId),
  }));
}

/**
 * Returns a function that stores a row's status and resolves to whether it did. Unlike
 * `useDatabaseWrite` it queues overlapping calls, so that quick taps on several rows all count.
 */
export function useSaveReviewStatus() {
  const { database, haptics } = useServices();
  const queryClient = useQueryClient();
  return async function saveReviewStatus(rowId: string, status: ReviewStatus): Promise<boolean> {
    hideStatusToast();
    try {
      await database.runTransaction((transaction) =>
        updateReviewStatus(transaction, rowId, status),
      );
    } catch {
      showToast({ message: 'That change could not be saved. Try again.', isError: true });
      return false;
    }
    if (status === 'CONFIRMED') haptics.playConfirmation();
    await queryClient.invalidateQueries({ queryKey: [QUERY_KEY_PREFIX] });
    return true;
  };
}
