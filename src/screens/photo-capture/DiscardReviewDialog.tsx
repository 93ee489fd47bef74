import { ConfirmDialog } from '@/components/ConfirmDialog';
import { deletePriceReview } from '@/database/photo.repository';
import { formatNonZeroCounts } from '@/domain/count';
import { useDatabaseWrite } from '@/hooks/useDatabaseWrite';

interface DiscardReviewDialogProps {
  photoId: string;
  rowCount: number;
  onDiscarded(): void;
  onCancel(): void;
}

export function DiscardReviewDialog(props: DiscardReviewDialogProps) {
  const { photoId, rowCount, onDiscarded, onCancel } = props;
  const discardReview = useDatabaseWrite((transaction) => deletePriceReview(transaction, photoId), {
    deletesPhotos: true,
    errorMessage: 'The scan could not be discarded. Nothing was removed.',
    onSuccess: onDiscarded,
  });
  const contents = formatNonZeroCounts({ photo: 1, 'scanned item': rowCount });
  return (
    <ConfirmDialog
      title="Discard this scan?"
      message={`Deletes ${contents}. Your menus stay as they are.`}
      confirmLabel="Discard"
      isDestructive
      isBusy={discardReview.isRunning}
      onConfirm={discardReview.run}
      onCancel={onCancel}
    />
  );
}
