import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { insertPriceReview } from '@/database/photo.repository';
import { hasAnyPrice } from '@/domain/capture/price-review';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import { deleteOrphanedPhotos } from '@/services/delete-orphaned-photos';
import type { PhotoSource } from '@/services/photo.service';

type CaptureState =
  | { step: 'choosing' }
  | { step: 'denied'; source: PhotoSource }
  | { step: 'reading'; fileName: string }
  | { step: 'recognitionFailed' }
  | { step: 'noPriceFound' }
  | { step: 'saveFailed'; fileName: string };

/** Takes a photo from the picker, through recognition, to a stored review. */
export function usePhotoCapture(venueId: string, onReviewCreated: (photoId: string) => void) {
  const { database, photos, textRecognition } = useServices();
  const queryClient = useQueryClient();
  const [state, setState] = useState<CaptureState>({ step: 'choosing' });
  // Recognition cannot be stopped, so the result of an aborted reading is discarded.
  const readingRef = useRef<AbortController | null>(null);

  async function readPhoto(fileName: string) {
    readingRef.current?.abort();
    readingRef.current = new AbortController();
    const { signal } = readingRef.current;
    setState({ step: 'reading', fileName });

    const uri = photos.getPhotoUri(fileName);
    const candidates = await textRecognition.recognizePrices(uri).catch(() => null);
    if (signal.aborted) return;
    if (!candidates) return setState({ step: 'recognitionFailed' });
    if (!hasAnyPrice(candidates)) return setState({ step: 'noPriceFound' });

    try {
      const photoId = await database.runTransaction((transaction) =>
        insertPriceReview(transaction, { venueId, fileName, candidates }),
      );
      await queryClient.invalidateQueries();
      if (!signal.aborted) onReviewCreated(photoId);
    } catch {
      setState({ step: 'saveFailed', fileName });
    }
  }

  function cancelReading() {
    readingRef.current?.abort();
    setState({ step: 'choosing' });
  }

  const pickPhoto = useAction((source: PhotoSource) => photos.pickPhoto(source), {
    errorMessage: 'Tillmark could not get that photo. Try again.',
    onSuccess: (result, source) => {
      if (result.status === 'picked') void readPhoto(result.fileName);
      if (result.status === 'denied') setState({ step: 'denied', source });
    },
  });

  const recoverPhoto = useAction(() => photos.recoverPendingPhoto(), {
    errorMessage: 'Your last photo could not be recovered. Take it again.',
    onSuccess: (fileName) => {
      if (fileName) void readPhoto(fileName);
    },
  });

  const handleOpen = useEffectEvent(() => void recoverPhoto.run());
  const handleClose = useEffectEvent(() => {
    readingRef.current?.abort();
    void deleteOrphanedPhotos(database, photos);
  });
  useEffect(() => {
    handleOpen();
    return () => handleClose();
  }, []);

  return { state, pickPhoto, readPhoto, cancelReading };
}
