import { useState } from 'react';

import { Button, IconButton } from '@/components/Button';
import { QueryScreen } from '@/components/QueryView';
import { Screen, ScreenHeader } from '@/components/Screen';
import { ScreenFooter } from '@/components/ScreenFooter';
import { insertReviewRow, updateReviewRow } from '@/database/photo.repository';
import {
  listConfirmedRows,
  type PriceReview,
  type ReviewRow,
  type ReviewRowValues,
} from '@/domain/capture/price-review';
import type { MenuSummary } from '@/domain/menu/menu';
import type { Venue } from '@/domain/venue';
import { ReviewRowSheet } from '@/forms/review-row/review-row.form';
import { useDatabaseWrite } from '@/hooks/useDatabaseWrite';
import { usePriceReview } from '@/hooks/usePriceReview';
import type { RouteProps } from '@/navigation/routes';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { hideToast, showToast } from '@/stores/toast.store';
import { DiscardReviewDialog } from '../photo-capture/DiscardReviewDialog';
import { AddToMenuSheet } from './AddToMenuSheet';
import { PhotoViewer } from './PhotoViewer';
import { ReviewList } from './ReviewList';
import { useZoomPosition } from './useZoom';

const TITLE = 'Review prices';

/** A longer list scrolls the photo out of reach, so the header then offers it too. */
const MAX_SHORT_LIST_ROW_COUNT = 8;

type OpenOverlay =
  | { name: 'row'; row: ReviewRow | null }
  | { name: 'photo' }
  | { name: 'addToMenu' }
  | { name: 'discard' };

interface ReviewEditorProps {
  review: PriceReview;
  venue: Venue;
  menus: readonly MenuSummary[];
  proposedMenuId?: string;
}

function ReviewEditor({ review, venue, menus, proposedMenuId }: ReviewEditorProps) {
  const navigation = useRootNavigation();
  const [overlay, setOverlay] = useState<OpenOverlay | null>(null);
  const zoomPosition = useZoomPosition();
  const closeOverlay = () => setOverlay(null);
  const editedRow = overlay?.name === 'row' ? overlay.row : null;
  const confirmedCount = listConfirmedRows(review.rows).length;

  function openOverlay(nextOverlay: OpenOverlay) {
    // An "Undo" left on screen would change the rows that the overlay describes.
    hideToast();
    setOverlay(nextOverlay);
  }

  const saveRow = useDatabaseWrite(
    (transaction, values: ReviewRowValues) =>
      editedRow
        ? updateReviewRow(transaction, editedRow.id, values)
        : insertReviewRow(transaction, review.photoId, values),
    {
      errorMessage: 'The item could not be saved. What you typed is still here.',
      onSuccess: () => {
        closeOverlay();
        if (!editedRow) showToast({ message: 'Added to the end of the list, ready to confirm.' });
      },
    },
  );

  return (
    <Screen>
      <ScreenHeader
        title={TITLE}
        subtitle={`${review.rows.length} found · ${confirmedCount} confirmed`}
      >
        {review.rows.length > MAX_SHORT_LIST_ROW_COUNT ? (
          <IconButton
            icon="image"
            label="View photo"
            onPress={() => openOverlay({ name: 'photo' })}
          />
        ) : null}
        <IconButton
          icon="add"
          label="Add a missed item"
          onPress={() => openOverlay({ name: 'row', row: null })}
        />
      </ScreenHeader>
      <ReviewList
        review={review}
        currency={venue.currency}
        onEditRow={(row) => openOverlay({ name: 'row', row })}
        onViewPhoto={() => openOverlay({ name: 'photo' })}
        onDiscard={() => openOverlay({ name: 'discard' })}
      />
      <ScreenFooter>
        <Button
          label={confirmedCount > 0 ? `Add ${confirmedCount} to menu` : 'Add to menu'}
          isDisabled={confirmedCount === 0}
          onPress={() => openOverlay({ name: 'addToMenu' })}
        />
      </ScreenFooter>
      {overlay?.name === 'photo' ? (
        <PhotoViewer
          fileName={review.fileName}
          zoomPosition={zoomPosition}
          onClose={closeOverlay}
        />
      ) : null}
      {overlay?.name === 'row' ? (
        <ReviewRowSheet
          row={overlay.row}
          currency={venue.currency}
          saveRow={saveRow}
          onClose={closeOverlay}
        />
      ) : null}
      {overlay?.name === 'addToMenu' ? (
        <AddToMenuSheet
          review={review}
          venueId={venue.id}
          menus={menus}
          proposedMenuId={proposedMenuId}
          onAdded={(menuId) => {
            closeOverlay();
            navigation.popTo('MenuEditor', { menuId });
          }}
          onClose={closeOverlay}
        />
      ) : null}
      {overlay?.name === 'discard' ? (
        <DiscardReviewDialog
          photoId={review.photoId}
          rowCount={review.rows.length}
          onDiscarded={() => {
            closeOverlay();
            navigation.goBack();
          }}
          onCancel={closeOverlay}
        />
      ) : null}
    </Screen>
  );
}

export function PriceReviewScreen({ route }: RouteProps<'PriceReview'>) {
  const { venueId, photoId, menuId } = route.params;
  return (
    <QueryScreen title={TITLE} query={usePriceReview(venueId, photoId)}>
      {(data) => <ReviewEditor {...data} proposedMenuId={menuId} />}
    </QueryScreen>
  );
}
