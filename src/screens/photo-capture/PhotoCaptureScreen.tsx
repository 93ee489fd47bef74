import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen, ScreenHeader } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenFooter } from '@/components/ScreenFooter';
import { useVenue } from '@/hooks/useVenue';
import type { RouteProps } from '@/navigation/routes';
import { CaptureTips } from './CaptureTips';
import { ManualEntryButton } from './ManualEntryButton';
import { PermissionDenied } from './PermissionDenied';
import { ReadingPhoto } from './ReadingPhoto';
import { usePhotoCapture } from './usePhotoCapture';

export function PhotoCaptureScreen({ navigation, route }: RouteProps<'PhotoCapture'>) {
  const { venueId, menuId } = route.params;
  const venue = useVenue(venueId).data;
  const { state, pickPhoto, readPhoto, cancelReading } = usePhotoCapture(venueId, (photoId) =>
    navigation.replace('PriceReview', { venueId, photoId, menuId }),
  );

  function renderStep() {
    switch (state.step) {
      case 'choosing':
        return <CaptureTips />;
      case 'reading':
        return <ReadingPhoto fileName={state.fileName} />;
      case 'denied':
        return <PermissionDenied source={state.source} />;
      case 'recognitionFailed':
        return (
          <EmptyState
            icon="image-not-supported"
            tone="warning"
            title="This phone couldn’t read the photo"
            message="You can type your prices in instead, or try another photo."
          >
            <ManualEntryButton venueId={venueId} menuId={menuId} />
          </EmptyState>
        );
      case 'noPriceFound':
        return (
          <EmptyState
            icon="search-off"
            tone="warning"
            title="No prices found"
            message="Try again closer up and in good light, or type your prices in instead."
          >
            <ManualEntryButton venueId={venueId} menuId={menuId} />
          </EmptyState>
        );
      case 'saveFailed':
        return (
          <EmptyState
            icon="error-outline"
            tone="danger"
            title="The prices could not be saved"
            message="Your photo is still here. Check that this phone has free space."
          >
            <Button label="Try again" variant="tonal" onPress={() => readPhoto(state.fileName)} />
          </EmptyState>
        );
    }
  }

  return (
    <Screen>
      <ScreenHeader title="Scan a menu" subtitle={venue?.name} />
      <ScreenBody>{renderStep()}</ScreenBody>
      <ScreenFooter>
        {state.step === 'reading' ? (
          <Button label="Cancel" variant="tonal" onPress={cancelReading} />
        ) : (
          <>
            <Button
              label="Take photo"
              icon="photo-camera"
              onPress={() => pickPhoto.run('camera')}
            />
            <Button
              label="Choose from library"
              icon="photo-library"
              variant="plain"
              size="medium"
              onPress={() => pickPhoto.run('library')}
            />
          </>
        )}
      </ScreenFooter>
    </Screen>
  );
}
