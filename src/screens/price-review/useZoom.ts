import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const STEP_FACTOR = 1.6;

/** Held by the screen, so that the viewer reopens on the part of the photo last looked at. */
export function useZoomPosition() {
  const scale = useSharedValue(1);
  // In unscaled points, so that the centre of the window stays in position while zooming.
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  return { scale, offsetX, offsetY };
}

export type ZoomPosition = ReturnType<typeof useZoomPosition>;

/** Pinch, drag and double-tap zooming for a view that fills the window. */
export function useZoom({ scale, offsetX, offsetY }: ZoomPosition) {
  const { width, height } = useWindowDimensions();

  function clampOffset(offset: number, windowLength: number) {
    'worklet';
    const maxOffset = (windowLength * (1 - 1 / scale.get())) / 2;
    return clamp(offset, -maxOffset, maxOffset);
  }

  function animateScale(targetScale: number) {
    'worklet';
    scale.set(withTiming(clamp(targetScale, 1, MAX_SCALE), { duration: motion.transitionMs }));
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
  });
  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(clampOffset(offsetX.get(), width) + changeX / scale.get());
      offsetY.set(clampOffset(offsetY.get(), height) + changeY / scale.get());
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onEnd(({ x, y }) => {
      if (scale.get() > 1) {
        animateScale(1);
        return;
      }
      offsetX.set(width / 2 - x);
      offsetY.set(height / 2 - y);
      animateScale(DOUBLE_TAP_SCALE);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: scale.get() },
      { translateX: clampOffset(offsetX.get(), width) },
      { translateY: clampOffset(offsetY.get(), height) },
    ],
  }));

  return {
    gesture: Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, drag)),
    zoomStyle,
    zoomIn: () => animateScale(scale.get() * STEP_FACTOR),
    zoomOut: () => animateScale(scale.get() / STEP_FACTOR),
  };
}
