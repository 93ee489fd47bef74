import { View } from 'tamagui';

import { Button } from '@/components/Button';
import { CardSegment } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ScreenList } from '@/components/ScreenBody';
import { canConfirmRow, type PriceReview, type ReviewRow } from '@/domain/capture/price-review';
import { useSaveReviewStatus } from '@/hooks/usePriceReview';
import { showToast } from '@/stores/toast.store';
import { PhotoCard } from './PhotoCard';
import { getRowName, ReviewListRow } from './ReviewListRow';

interface ReviewListProps {
  review: PriceReview;
  currency: string;
  /** Receives null to add a row. */
  onEditRow(row: ReviewRow | null): void;
  onViewPhoto(): void;
  onDiscard(): void;
}

export function ReviewList({
  review,
  currency,
  onEditRow,
  onViewPhoto,
  onDiscard,
}: ReviewListProps) {
  const saveReviewStatus = useSaveReviewStatus();

  function handleToggle(row: ReviewRow) {
    if (!canConfirmRow(row)) return onEditRow(row);
    void saveReviewStatus(row.id, row.status === 'CONFIRMED' ? 'PENDING' : 'CONFIRMED');
  }

  async function handleDelete(row: ReviewRow) {
    const isDeleted = await saveReviewStatus(row.id, 'REJECTED');
    if (!isDeleted) return;
    showToast({
      message: `${getRowName(row)} deleted`,
      action: { label: 'Undo', onPress: () => saveReviewStatus(row.id, row.status) },
    });
  }

  return (
    <ScreenList
      data={review.rows}
      keyExtractor={(row) => row.id}
      ListHeaderComponent={<PhotoCard fileName={review.fileName} onPress={onViewPhoto} />}
      renderItem={({ item: row, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === review.rows.length - 1}>
          <ReviewListRow
            row={row}
            currency={currency}
            onToggle={() => handleToggle(row)}
            onEdit={() => onEditRow(row)}
            onDelete={() => handleDelete(row)}
          />
        </CardSegment>
      )}
      ListEmptyComponent={
        <EmptyState
          icon="playlist-remove"
          title="Nothing left to review"
          message="You deleted every item from this photo."
        >
          <Button label="Add an item" icon="add" variant="tonal" onPress={() => onEditRow(null)} />
        </EmptyState>
      }
      ListFooterComponent={
        <View paddingTop="$md">
          <Button label="Discard this scan" variant="plain" size="medium" onPress={onDiscard} />
        </View>
      }
    />
  );
}
