import { useState } from 'react';
import { XStack } from 'tamagui';

import { IconButton } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ROW_STYLE, RowText } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Touchable } from '@/components/Touchable';
import type { PendingReview } from '@/domain/capture/price-review';
import { formatShortDate } from '@/domain/date';
import { usePendingReviews } from '@/hooks/usePriceReview';
import { useToday } from '@/hooks/useServices';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { space } from '@/theme/tokens';
import { DiscardReviewDialog } from './DiscardReviewDialog';
import { PhotoThumbnail } from './MenuPhoto';

interface PendingReviewRowProps {
  review: PendingReview;
  onResume(): void;
  onDiscard(): void;
}

function PendingReviewRow({ review, onResume, onDiscard }: PendingReviewRowProps) {
  const date = formatShortDate(review.capturedAt, useToday());
  return (
    <XStack alignItems="center" marginRight={-space.sm}>
      <Touchable onPress={() => onResume()} style={{ ...ROW_STYLE, flex: 1 }}>
        <PhotoThumbnail fileName={review.fileName} size="$disc" />
        <RowText
          title="Finish reviewing prices"
          subtitle={`Scanned ${date} · ${review.confirmedCount} of ${review.rowCount} confirmed`}
        />
      </Touchable>
      <IconButton
        icon="delete-outline"
        label={`Discard scan from ${date}`}
        variant="plain"
        onPress={onDiscard}
      />
    </XStack>
  );
}

/** The venue's reviews that were left halfway. */
export function PendingReviews({ venueId }: { venueId: string }) {
  const navigation = useRootNavigation();
  const { data: reviews = [], isError, refetch } = usePendingReviews(venueId);
  const [reviewToDiscard, setReviewToDiscard] = useState<PendingReview | null>(null);
  const closeDialog = () => setReviewToDiscard(null);

  return (
    <>
      {isError ? (
        <Notice tone="danger" icon="error-outline" action={{ label: 'Retry', onPress: refetch }}>
          Unfinished scans didn’t load.
        </Notice>
      ) : null}
      {reviews.length > 0 ? (
        <ListCard>
          {reviews.map((review) => (
            <PendingReviewRow
              key={review.photoId}
              review={review}
              onResume={() =>
                navigation.navigate('PriceReview', { venueId, photoId: review.photoId })
              }
              onDiscard={() => setReviewToDiscard(review)}
            />
          ))}
        </ListCard>
      ) : null}
      {reviewToDiscard ? (
        <DiscardReviewDialog
          photoId={reviewToDiscard.photoId}
          rowCount={reviewToDiscard.rowCount}
          onDiscarded={closeDialog}
          onCancel={closeDialog}
        />
      ) : null}
    </>
  );
}
