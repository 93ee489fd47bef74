import { useEffect, type ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { motion } from '@/theme/tokens';

interface EnterTransitionProps {
  /** The vertical distance from which the content slides into position. */
  offsetY?: number;
  style?: ViewStyle;
  children: ReactNode;
}

/** Fades its content in when it mounts. */
export function EnterTransition({ offsetY = 0, style, children }: EnterTransitionProps) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: motion.transitionMs })), [progress]);
  const enterStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
  return <Animated.View style={[style, enterStyle]}>{children}</Animated.View>;
}
