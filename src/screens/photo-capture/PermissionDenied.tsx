import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { useAction } from '@/hooks/useAction';
import { useServices } from '@/hooks/useServices';
import type { PhotoSource } from '@/services/photo.service';

const EXPLANATIONS = {
  camera: {
    icon: 'no-photography',
    title: 'Camera access is off',
    message:
      'Tillmark uses the camera only to photograph your menu. Allow it in your phone’s settings, or choose a photo you already have.',
  },
  library: {
    icon: 'hide-image',
    title: 'Photo access is off',
    message:
      'Tillmark reads only the photo you choose. Allow it in your phone’s settings, or take a new photo.',
  },
} as const;

export function PermissionDenied({ source }: { source: PhotoSource }) {
  const { photos } = useServices();
  const openSettings = useAction(() => photos.openPermissionSettings(), {
    errorMessage: 'Settings didn’t open. Find Tillmark in your phone’s Settings app.',
  });
  return (
    <EmptyState tone="warning" {...EXPLANATIONS[source]}>
      <Button label="Open Settings" icon="settings" variant="tonal" onPress={openSettings.run} />
    </EmptyState>
  );
}
