import { Screen, ScreenHeader } from '@/components/Screen';

export function PhotoCaptureScreen() {
  return (
    <Screen>
      <ScreenHeader title="PhotoCapture" />
    </Screen>
  );
}
